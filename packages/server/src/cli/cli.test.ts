import { ServerClient } from '@sidedesk/client';
import { createFakeReceipt } from '@sidedesk/fakes/billing/fakeReceipts';
import { registerRawComputer } from '@sidedesk/harness/rawRelay';
import { openServerStores, startServerCommand, startServerProcess } from '@sidedesk/harness/serverProcess';
import { TEST_EMAIL } from '@sidedesk/harness/testServer';
import { expect, it } from 'vitest';
import { DAY_MS } from '../durations';
import { parseConfiguration, serverConfigurationSchema } from './configuration';

async function startServerWithAccount() {
    const server = await startServerProcess();
    const { accounts, sessions } = openServerStores(server.databasePath);
    const sessionToken = sessions.createSession(accounts.findOrCreateAccount(TEST_EMAIL));
    return {
        server,
        runCommand: (...args) => startServerCommand(args, server.environment).result,
        sendRequest: (name, body) => new ServerClient(fetch, server.url).sendRequest(name, body, sessionToken),
    };
}

it('exits and names each missing variable', async () => {
    const { exitCode, output } = await startServerCommand(['start'], { SIDEDESK_MAIL_FROM: '' }).result;

    expect(exitCode).toBe(1);
    expect(output.match(/\w+(?=: Not set)/g)).toEqual([
        'SIDEDESK_DATABASE_PATH',
        'SIDEDESK_PUBLIC_URL',
        'SIDEDESK_SMTP_URL',
        'SIDEDESK_MAIL_FROM',
    ]);
});

it.each([
    ['SIDEDESK_PUBLIC_URL', 'http://relay.example.test'],
    ['SIDEDESK_SMTP_URL', 'mail.example.test'],
    ['SIDEDESK_PORT', '70000'],
])('names %s when it is %s', (name, value) => {
    expect(() => parseConfiguration(serverConfigurationSchema.partial(), { [name]: value })).toThrow(name);
});

it('accepts no fake receipt in production', async () => {
    const { sendRequest } = await startServerWithAccount();
    const receipt = createFakeReceipt({ purchaseId: '1', plan: 'yearly', expiresAt: Date.now() + DAY_MS });

    await expect(sendRequest('submitReceipt', { receipt })).rejects.toMatchObject({ code: 'billing_unavailable' });
});

it('grants an entitlement while the server runs', async () => {
    const { runCommand, sendRequest } = await startServerWithAccount();

    await runCommand('entitlement', 'grant', TEST_EMAIL.toUpperCase(), 'yearly');

    expect(await sendRequest('getEntitlement')).toMatchObject({ plan: 'yearly', active: true });
});

it('revokes an entitlement while the server runs', async () => {
    const { runCommand, sendRequest } = await startServerWithAccount();
    await runCommand('entitlement', 'grant', TEST_EMAIL, 'yearly');

    await runCommand('entitlement', 'revoke', TEST_EMAIL);

    expect(await sendRequest('getEntitlement')).toMatchObject({ active: false });
});

it('backs up the database while the server runs', async () => {
    const { server, runCommand } = await startServerWithAccount();
    const backupPath = `${server.databasePath}.backup`;

    await runCommand('backup', backupPath);

    expect(openServerStores(backupPath).accounts.findAccountId(TEST_EMAIL)).toBeDefined();
});

it('exits cleanly on SIGTERM with a relay socket open', async () => {
    const server = await startServerProcess();
    await registerRawComputer(server.url);

    expect(await server.stop()).toMatchObject({ exitCode: 0 });
});
