import { randomUUID } from 'node:crypto';
import { startTestServer } from '@sidedesk/harness/testServer';
import { expect, it, vi } from 'vitest';
import { PUSH_REGISTRATION_LIFETIME_MS } from './PushRegistrationStore';
import { unavailablePushSender } from './pushSender';

const PUSH_TOKEN = 'push-token-1';
const SESSION_ID = randomUUID();

function registerDevice(server) {
    return server.client.sendRequest('registerPush', { pushToken: PUSH_TOKEN });
}

function requestPush(server, handle, sessionId: string = SESSION_ID) {
    return server.client.sendRequest('sendPush', { handle, kind: 'question', sessionId });
}

async function startServerWithDevice(options?) {
    const server = await startTestServer(options);
    return { server, ...(await registerDevice(server)) };
}

it('sends generic text to the token behind a handle, without an account', async () => {
    const { server, handle, registrationId } = await startServerWithDevice();

    await requestPush(server, handle);

    expect(server.pushes).toEqual([
        {
            pushToken: PUSH_TOKEN,
            title: 'An agent needs your answer',
            body: 'Open Sidedesk to see the question.',
            data: { registrationId, kind: 'question', sessionId: SESSION_ID },
        },
    ]);
});

it('refuses text in place of the session id', async () => {
    const { server, handle } = await startServerWithDevice();

    await expect(requestPush(server, handle, 'rm -rf build')).rejects.toMatchObject({ code: 'invalid_request' });
});

it('refuses an unregistered handle', async () => {
    const { server, handle } = await startServerWithDevice();

    await server.client.sendRequest('unregisterPush', { handle });

    await expect(requestPush(server, handle)).rejects.toMatchObject({ code: 'unknown_push_handle' });
});

it('refuses an expired handle', async () => {
    const { server, handle } = await startServerWithDevice();

    server.advanceTime(PUSH_REGISTRATION_LIFETIME_MS);

    await expect(requestPush(server, handle)).rejects.toMatchObject({ code: 'unknown_push_handle' });
});

it('stops using a token that the vendor rejected', async () => {
    const sendPush = vi.fn(async () => 'token_rejected');
    const { server, handle } = await startServerWithDevice({ pushSender: { isAvailable: true, sendPush } });

    await expect(requestPush(server, handle)).rejects.toMatchObject({ code: 'unknown_push_handle' });
    await expect(requestPush(server, handle)).rejects.toMatchObject({ code: 'unknown_push_handle' });

    expect(sendPush).toHaveBeenCalledTimes(1);
});

it('limits the pushes of each handle separately', async () => {
    const { server, handle } = await startServerWithDevice({ limits: { maxPushesPerHandlePerMinute: 1 } });
    const otherRegistration = await registerDevice(server);

    await requestPush(server, handle);

    await expect(requestPush(server, handle)).rejects.toMatchObject({ code: 'rate_limited' });
    await expect(requestPush(server, otherRegistration.handle)).resolves.toEqual({});
});

it('limits the registrations of a client', async () => {
    const { server } = await startServerWithDevice({ limits: { maxPushRegistrationsPerHour: 1 } });

    await expect(registerDevice(server)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('refuses a registration when it has no push vendor', async () => {
    const server = await startTestServer({ pushSender: unavailablePushSender });

    await expect(registerDevice(server)).rejects.toMatchObject({ code: 'push_unavailable' });
});

it('logs neither the token nor the handle', async () => {
    const { server, handle } = await startServerWithDevice();

    await requestPush(server, handle);

    expect(server.logLines.join()).not.toMatch(new RegExp(`${PUSH_TOKEN}|${handle}`));
});
