import { readFileSync } from 'node:fs';
import { signInAccount, signInSubscriber, startTestServer, TEST_EMAIL } from '@sidedesk/harness/testServer';
import { expect, it, vi } from 'vitest';
import { SESSION_IDLE_LIFETIME_MS } from './SessionStore';
import { CODE_LIFETIME_MS, MAX_ATTEMPTS_PER_CODE, MAX_CODES_PER_HOUR } from './SignInCodeStore';

const requestCode = (server, email = TEST_EMAIL) => server.client.sendRequest('requestCode', { email });
const verifyCode = (server, code, email = TEST_EMAIL) => server.client.sendRequest('verifyCode', { email, code });
const getEntitlement = (server, sessionToken) => server.client.sendRequest('getEntitlement', undefined, sessionToken);

/** Runs `count` requests at once, and returns their sorted outcomes: `ok` or an error code. */
async function runInParallel(count, sendRequest) {
    const results = await Promise.allSettled(Array.from({ length: count }, (_, index) => sendRequest(index)));
    return results.map((result) => result.reason?.code ?? 'ok').sort();
}

async function startServerWithCode() {
    const server = await startTestServer();
    await requestCode(server);
    const code = server.getLatestCode();
    return { server, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

it('signs in with the mailed code, on the free plan', async () => {
    const { server, code } = await startServerWithCode();

    const { sessionToken } = await verifyCode(server, code);

    expect(await getEntitlement(server, sessionToken)).toEqual({
        plan: 'free',
        active: false,
        userId: expect.any(String),
    });
});

it('matches an address whatever its letter case and surrounding spaces', async () => {
    const server = await startTestServer();
    await signInSubscriber(server, 'ada@example.test');

    await requestCode(server, ' Ada@Example.TEST\n');
    const { entitlement } = await verifyCode(server, server.getLatestCode(), 'ADA@example.test ');

    expect(entitlement.active).toBe(true);
});

it.each(['', 'ada', 'ada@example.test, eve@example.test', 'ada@example.test\r\nBcc: eve@example.test'])(
    'refuses the address %j',
    async (email) => {
        const server = await startTestServer();

        await expect(requestCode(server, email)).rejects.toMatchObject({
            code: 'invalid_request',
            message: expect.stringContaining('email'),
        });
    },
);

it('accepts a code once, even from parallel requests', async () => {
    const { server, code } = await startServerWithCode();

    expect(await runInParallel(2, () => verifyCode(server, code))).toEqual(['ok', 'sign_in_code_expired']);
});

it("refuses another address's code", async () => {
    const { server, code } = await startServerWithCode();

    await expect(verifyCode(server, code, 'eve@example.test')).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

it('refuses an expired code', async () => {
    const { server, code } = await startServerWithCode();

    server.advanceTime(CODE_LIFETIME_MS);

    await expect(verifyCode(server, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

it('refuses the right code after five wrong ones', async () => {
    const { server, code, wrongCode } = await startServerWithCode();

    await runInParallel(MAX_ATTEMPTS_PER_CODE, () => verifyCode(server, wrongCode));

    await expect(verifyCode(server, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

it('limits the mails to one address', async () => {
    const server = await startTestServer();

    await runInParallel(MAX_CODES_PER_HOUR + 2, () => requestCode(server));

    expect(server.mails).toHaveLength(MAX_CODES_PER_HOUR);
});

it('limits the codes that one client requests', async () => {
    const server = await startTestServer({ limits: { maxCodeRequestsPerHour: 1 } });

    const outcomes = await runInParallel(2, (index) => requestCode(server, `user${index}@example.test`));

    expect(outcomes).toEqual(['ok', 'sign_in_limit_reached']);
});

it('keeps the earlier code valid when a later mail fails', async () => {
    const sendSignInCode = vi.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('Mailbox unavailable'));
    const server = await startTestServer({ mailer: { sendSignInCode } });
    await requestCode(server);

    await expect(requestCode(server)).rejects.toMatchObject({ code: 'mail_failed' });

    await expect(verifyCode(server, sendSignInCode.mock.calls[0][1])).resolves.toHaveProperty('sessionToken');
});

it('writes neither the code nor the session token to the database or the log', async () => {
    const server = await startTestServer();
    const sessionToken = await signInSubscriber(server);
    await server.stop();

    const writtenText = readFileSync(server.databasePath, 'latin1') + server.logLines.join('');

    expect(writtenText).not.toMatch(new RegExp(`\\b${server.getLatestCode()}\\b|${sessionToken}`));
});

it('signs out only the calling session', async () => {
    const server = await startTestServer();
    const [phoneToken, tabletToken] = [await signInAccount(server), await signInAccount(server)];

    await server.client.sendRequest('signOut', undefined, phoneToken);

    await expect(getEntitlement(server, phoneToken)).rejects.toMatchObject({ code: 'signed_out' });
    await expect(getEntitlement(server, tabletToken)).resolves.toMatchObject({ plan: 'free' });
});

it('ends a session that has not been used for its lifetime', async () => {
    const server = await startTestServer();
    const sessionToken = await signInAccount(server);

    server.advanceTime(SESSION_IDLE_LIFETIME_MS);

    await expect(getEntitlement(server, sessionToken)).rejects.toMatchObject({ code: 'signed_out' });
});

it('ends every session of a deleted account', async () => {
    const server = await startTestServer();
    const [phoneToken, tabletToken] = [await signInAccount(server), await signInAccount(server)];

    await server.client.sendRequest('deleteAccount', undefined, phoneToken);

    await expect(getEntitlement(server, tabletToken)).rejects.toMatchObject({ code: 'signed_out' });
});
