import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ComputerConnection, revokePairing } from '@sidedesk/client';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { addCleanup, stopAfterTest } from '@sidedesk/harness/cleanups';
import { openServerStores } from '@sidedesk/harness/serverProcess';
import { connectClient, createClient, startPairedDaemon, waitForStatus } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { completePairing } from '@sidedesk/harness/testPairing';
import { signInSubscriber, startTestServer, TEST_SUBSCRIPTION_MS } from '@sidedesk/harness/testServer';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { formatAddress } from '@sidedesk/protocol';
import { computeSha256Hex } from '@sidedesk/server/tokens';
import { expect, it, vi } from 'vitest';

const listRelays = async (daemon) => (await daemon.control.sendRequest('status.get')).relays;
const isRelayConnected = async (daemon) => (await listRelays(daemon))[0]?.isConnected;

/** A client environment that appends every message, sent or received, to `messages`. */
function createRecordingEnvironment(messages) {
    function createWebSocket(url) {
        const socket = nodeClientEnvironment.createWebSocket(url);
        const sendMessage = socket.send.bind(socket);
        socket.send = (message) => {
            messages.push(Buffer.from(message));
            sendMessage(message);
        };
        return socket.on('message', (message) => messages.push(Buffer.from(message)));
    }
    return { ...nodeClientEnvironment, createWebSocket };
}

/** A subscriber's client, connected through the relay because `directAddresses` is empty. */
async function connectThroughRelay() {
    const [server, daemon] = [await startTestServer(), await startTestDaemon()];
    const { keys, computerId } = await completePairing(daemon);
    const localClient = await connectClient(createClient(keys, daemon.address));
    const { relayToken } = await localClient.sendRequest('relay.enable', { serverUrl: server.url });
    localClient.stop();
    const route = { serverUrl: server.url, computerId, relayToken, sessionToken: await signInSubscriber(server) };
    await waitUntil(() => isRelayConnected(daemon));

    const [directAddresses, messages, onAccountRefusal] = [[], [], vi.fn()];
    const client = new ComputerConnection({
        environment: createRecordingEnvironment(messages),
        keys,
        getAddresses: () => directAddresses,
        getRelayRoute: () => route,
        onAccountRefusal,
    });
    await connectClient(stopAfterTest(client));
    const { registrations } = openServerStores(server.databasePath);
    const isTokenRegistered = () => registrations.hasTokenHash(computerId, computeSha256Hex(relayToken));
    return { server, daemon, client, route, directAddresses, messages, onAccountRefusal, isTokenRegistered };
}

it('has no relay link before remote access is turned on', async () => {
    const { daemon } = await startPairedDaemon();

    expect(await listRelays(daemon)).toEqual([]);
});

it('passes no plaintext through the relay', async () => {
    const { client, messages } = await connectThroughRelay();

    const { directories } = await client.sendRequest('share.list', {});

    expect(directories[0].label).toBe('corner-shop');
    expect(Buffer.concat(messages).toString('latin1')).not.toMatch(/share\.list|corner-shop|hello|Studio/);
});

it('stores no relay token on the computer', async () => {
    const { daemon, route } = await connectThroughRelay();

    await daemon.stop();

    expect(readFileSync(join(daemon.home.stateDirectory, 'sidedesk.db')).includes(route.relayToken)).toBe(false);
});

it('moves to a direct channel without failing a request or reporting "unreachable"', async () => {
    const { daemon, client, directAddresses } = await connectThroughRelay();
    const requestsByStatus = {};
    addCleanup(client.onStatusChange((status) => (requestsByStatus[status] = client.sendRequest('share.list', {}))));

    directAddresses.push(daemon.address);
    client.connect();
    await waitUntil(() => client.getMode() === 'local');

    expect(Object.keys(requestsByStatus)).toEqual(['connecting', 'connected']);
    await expect(Promise.all(Object.values(requestsByStatus))).resolves.toHaveLength(2);
});

it('recovers at both ends from a server restart', async () => {
    const { server, client } = await connectThroughRelay();
    await server.stop();
    await waitForStatus(client, 'unreachable');

    await startTestServer({ port: server.port, databasePath: server.databasePath });

    await expect.poll(() => client.getMode()).toBe('relay');
});

it('registers again after a daemon restart', async () => {
    const { daemon } = await connectThroughRelay();
    await daemon.stop();

    const restartedDaemon = await startTestDaemon({ home: daemon.home });

    await expect.poll(() => isRelayConnected(restartedDaemon)).toBe(true);
});

it('detects a half-open control socket', async () => {
    const link = stopAfterTest(await createFakeLink((await startTestServer()).port));
    const { daemon, client } = await startPairedDaemon({ limits: { relayPingIntervalMs: 300 } });
    await client.sendRequest('relay.enable', { serverUrl: `http://${formatAddress(link.address)}` });
    await waitUntil(() => isRelayConnected(daemon));

    link.discardTraffic();

    await expect.poll(() => isRelayConnected(daemon)).toBe(false);
});

it('tells the app when the relay ends a connection for a lapse', async () => {
    const { server, client, onAccountRefusal } = await connectThroughRelay();

    server.advanceTime(TEST_SUBSCRIPTION_MS);
    await waitForStatus(client, 'unreachable');

    expect(onAccountRefusal).toHaveBeenCalled();
});

it('leaves the relay when remote access is turned off through it', async () => {
    const { daemon, client } = await connectThroughRelay();

    client.sendRequest('relay.disable', {}).catch(() => undefined);

    await expect.poll(() => listRelays(daemon)).toEqual([]);
});

it('withdraws the token of a device that is revoked on the computer', async () => {
    const { daemon, isTokenRegistered } = await connectThroughRelay();
    const [device] = await daemon.control.sendRequest('devices.list');

    await daemon.control.sendRequest('devices.revoke', { deviceId: device.id });

    await expect.poll(isTokenRegistered).toBe(false);
});

it('deletes the key and the token of a device that unpairs itself', async () => {
    const { daemon, client, isTokenRegistered } = await connectThroughRelay();

    await revokePairing(client);

    await expect.poll(isTokenRegistered).toBe(false);
    expect(await daemon.control.sendRequest('devices.list')).toEqual([]);
});
