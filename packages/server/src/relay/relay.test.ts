import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
    connectRawPair,
    createRelaySocket,
    openDeviceSocket,
    registerRawComputer,
    sendRegistration,
    waitForCloseReason,
} from '@sidedesk/harness/rawRelay';
import { signInAccount, signInSubscriber, startTestServer, TEST_SUBSCRIPTION_MS } from '@sidedesk/harness/testServer';
import { encodeRelayMessage, MAX_SOCKET_MESSAGE_BYTES } from '@sidedesk/protocol';
import { expect, it } from 'vitest';
import { generateToken } from '../tokens';

/** 256 MiB, several times what the kernel's socket buffers hold. */
const FLOOD_MESSAGE_COUNT = 4096;
const STALL_TIMEOUT_MS = 500;

async function startRelay(limits) {
    const server = await startTestServer({ limits });
    return { server, sessionToken: await signInSubscriber(server), computer: await registerRawComputer(server.url) };
}

/** Sends full messages until one is no longer taken from this process, and returns how many it sent. */
async function sendUntilStalled(socket) {
    const message = Buffer.alloc(MAX_SOCKET_MESSAGE_BYTES);
    for (let sentCount = 1; sentCount < FLOOD_MESSAGE_COUNT; sentCount += 1) {
        const write = new Promise((resolve) => socket.send(message, resolve));
        if ((await Promise.race([write, delay(STALL_TIMEOUT_MS, 'stalled')])) === 'stalled') {
            return sentCount;
        }
    }
    return FLOOD_MESSAGE_COUNT;
}

it('forwards a message unchanged', async () => {
    const { computer, sessionToken } = await startRelay();
    const { deviceSocket, dataSocket } = await connectRawPair(computer, sessionToken);

    deviceSocket.send(Buffer.of(0, 255, 7));

    expect((await once(dataSocket, 'message'))[0]).toEqual(Buffer.of(0, 255, 7));
});

it("refuses another subscriber, who has only their own computer's token", async () => {
    const { server, computer } = await startRelay();
    const otherSessionToken = await signInSubscriber(server, 'eve@example.test');
    const { relayToken } = await registerRawComputer(server.url);

    const socket = await openDeviceSocket({ ...computer, relayToken }, otherSessionToken);

    expect(await waitForCloseReason(socket)).toBe('unreachable');
});

it('answers an unknown computer id as it answers a wrong token', async () => {
    const { computer, sessionToken } = await startRelay();

    const socket = await openDeviceSocket({ ...computer, computerId: generateToken() }, sessionToken);

    expect(await waitForCloseReason(socket)).toBe('unreachable');
});

it('refuses an account without an entitlement', async () => {
    const { server, computer } = await startRelay();

    const socket = await openDeviceSocket(computer, await signInAccount(server, 'free@example.test'));

    expect(await waitForCloseReason(socket)).toBe('subscription_required');
});

it("refuses a registration under another key's computer id", async () => {
    const server = await startTestServer();

    const { controlSocket } = await sendRegistration(server.url, { computerId: generateToken() });

    expect(await waitForCloseReason(controlSocket)).toBe('authentication_failed');
});

it('refuses a registration that was signed for another relay', async () => {
    const server = await startTestServer();

    const { controlSocket } = await sendRegistration(server.url, { signedHostname: 'other.example.test' });

    expect(await waitForCloseReason(controlSocket)).toBe('authentication_failed');
});

it('limits the registrations from one address', async () => {
    const { server } = await startRelay({ maxRegistrationsPerMinute: 1 });

    await expect(registerRawComputer(server.url)).rejects.toThrow('429');
});

it('limits the connections to one computer', async () => {
    const { computer, sessionToken } = await startRelay({ maxConnectionsPerComputer: 1 });
    await connectRawPair(computer, sessionToken);

    expect(await waitForCloseReason(await openDeviceSocket(computer, sessionToken))).toBe('rate_limited');
});

it.each(['control', 'data', 'device'])('closes a %s socket whose first message is invalid', async (role) => {
    const server = await startTestServer();
    const socket = createRelaySocket({ serverUrl: server.url, computerId: generateToken() }, role);
    await once(socket, 'open');

    socket.send('not JSON');

    expect(await waitForCloseReason(socket)).toBe('invalid_frame');
});

it('ends a connection when the entitlement lapses', async () => {
    const { server, computer, sessionToken } = await startRelay();
    const { deviceSocket } = await connectRawPair(computer, sessionToken);

    server.advanceTime(TEST_SUBSCRIPTION_MS);

    expect(await waitForCloseReason(deviceSocket)).toBe('subscription_required');
});

it('ends a connection when its session signs out', async () => {
    const { server, computer, sessionToken } = await startRelay();
    const closeReason = waitForCloseReason((await connectRawPair(computer, sessionToken)).deviceSocket);

    await server.client.sendRequest('signOut', undefined, sessionToken);

    expect(await closeReason).toBe('signed_out');
});

it('ends a connection when the computer withdraws its token', async () => {
    const { computer, sessionToken } = await startRelay();
    const { deviceSocket } = await connectRawPair(computer, sessionToken);

    computer.controlSocket.send(encodeRelayMessage('tokens', { tokenHashes: [] }));

    expect(await waitForCloseReason(deviceSocket)).toBe('unreachable');
});

it('terminates a silent socket', async () => {
    const { computer } = await startRelay({ socketIdleTimeoutMs: 1000 });

    expect(await waitForCloseReason(computer.controlSocket)).toBe('');
});

it('stops reading a sender, instead of buffering, while the receiver is stalled', async () => {
    const { computer, sessionToken } = await startRelay();
    const { deviceSocket, dataSocket } = await connectRawPair(computer, sessionToken);

    deviceSocket.pause();

    expect(await sendUntilStalled(dataSocket)).toBeLessThan(FLOOD_MESSAGE_COUNT / 2);
});

it('delivers every message once a stalled receiver reads again', async () => {
    const { computer, sessionToken } = await startRelay();
    const { deviceSocket, dataSocket } = await connectRawPair(computer, sessionToken);
    let receivedCount = 0;
    deviceSocket.on('message', () => (receivedCount += 1)).pause();
    const sentCount = await sendUntilStalled(dataSocket);

    deviceSocket.resume();

    await expect.poll(() => receivedCount).toBe(sentCount);
});

it('logs no token', async () => {
    const { server, computer, sessionToken } = await startRelay();

    await connectRawPair(computer, sessionToken);

    expect(server.logLines.join('')).not.toMatch(new RegExp(`${sessionToken}|${computer.relayToken}`));
});
