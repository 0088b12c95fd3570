import { createFakeDaemon } from '@sidedesk/fakes/network/createFakeDaemon';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { addCleanup, stopAfterTest } from '@sidedesk/harness/cleanups';
import { connectClient, createClient, waitForEvent, waitForStatus } from '@sidedesk/harness/testClient';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { ProtocolError } from '@sidedesk/protocol';
import { expect, it, vi } from 'vitest';
import { ComputerConnection } from './ComputerConnection';
import { MUTATION_RESEND_TIMEOUT_MS } from './PendingRequests';

const withholdReply = () => new Promise(() => undefined);

function installFakeTimers() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    addCleanup(() => vi.useRealTimers());
}

async function connectToFakeDaemon(script) {
    const daemon = stopAfterTest(await createFakeDaemon(script));
    return { daemon, client: await connectClient(createClient(daemon.pairing.keys, daemon.address)) };
}

/** A connection whose every socket is closed at once with `reason`. */
function createRefusedConnection(reason = '') {
    const attemptTimes = [];
    const createWebSocket = () => {
        attemptTimes.push(Date.now());
        return {
            close: () => undefined,
            addEventListener: (type, listener) => type === 'close' && listener({ code: 4000, reason }),
        };
    };
    const connection = new ComputerConnection({
        environment: { ...nodeClientEnvironment, createWebSocket },
        keys: {},
        getAddresses: () => [{ host: 'localhost', port: 1 }],
    });
    return { connection: stopAfterTest(connection), attemptTimes };
}

it('retries after 1, 2, 4 … 30 seconds', async () => {
    installFakeTimers();
    const { connection, attemptTimes } = createRefusedConnection();

    connection.connect();
    await vi.advanceTimersByTimeAsync(100_000);

    const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('connects at once when asked during the longest backoff', async () => {
    installFakeTimers();
    const { connection, attemptTimes } = createRefusedConnection();
    connection.connect();
    await vi.advanceTimersByTimeAsync(100_000);

    connection.connect();

    expect(attemptTimes.at(-1)).toBe(Date.now());
});

it('ignores the unauthenticated close reason "unpaired"', async () => {
    const { connection } = createRefusedConnection('unpaired');

    connection.connect();

    await expect.poll(() => connection.getStatus()).toBe('unreachable');
});

it('detects a half-open socket within 15 seconds', async () => {
    installFakeTimers();
    const daemon = stopAfterTest(await createFakeDaemon());
    const link = stopAfterTest(await createFakeLink(daemon.address.port));
    const client = await connectClient(createClient(daemon.pairing.keys, link.address));

    link.discardTraffic();
    await vi.advanceTimersByTimeAsync(15_000);

    expect(client.getStatus()).toBe('unreachable');
});

it('does not connect to another computer at a known address', async () => {
    const [pairedDaemon, otherDaemon] = [
        stopAfterTest(await createFakeDaemon()),
        stopAfterTest(await createFakeDaemon()),
    ];
    const client = createClient(pairedDaemon.pairing.keys, otherDaemon.address);

    client.connect();
    await waitForStatus(client, 'unreachable');

    expect(otherDaemon.listReceived('hello')).toEqual([]);
});

it('rejects a query when its connection drops', async () => {
    const { daemon, client } = await connectToFakeDaemon({ 'share.list': withholdReply });
    const response = client.sendRequest('share.list', {});

    daemon.closeConnections();

    await expect(response).rejects.toMatchObject({ code: 'unreachable' });
});

it('does not resend a mutation after a long suspension', async () => {
    installFakeTimers();
    const { daemon, client } = await connectToFakeDaemon({ 'session.interrupt': withholdReply });
    const response = client.sendRequest('session.interrupt', { sessionId: 'session-1' });
    daemon.closeConnections();
    await waitForStatus(client, 'unreachable');

    vi.setSystemTime(Date.now() + MUTATION_RESEND_TIMEOUT_MS + 1);
    client.connect();

    await expect(response).rejects.toMatchObject({ code: 'outcome_unknown' });
});

it('replaces a socket whose last message was read only after a suspension', async () => {
    installFakeTimers();
    const { daemon, client } = await connectToFakeDaemon();
    const bufferedEvent = waitForEvent(client, 'share.update');
    daemon.sendEvent('share.update', {});
    vi.setSystemTime(Date.now() + 60_000);
    await bufferedEvent;

    await connectClient(client);

    expect(daemon.listReceived('hello')).toHaveLength(2);
});

it('ignores an event from a newer daemon', async () => {
    const { daemon, client } = await connectToFakeDaemon();
    const laterEvent = waitForEvent(client, 'share.update');

    daemon.sendEvent('not.yet.invented', {});
    daemon.sendEvent('share.update', { newField: 1 });

    expect(await laterEvent).toEqual({});
});

it('says which side to update', async () => {
    const daemon = stopAfterTest(
        await createFakeDaemon({ hello: () => Promise.reject(new ProtocolError('app_outdated', '')) }),
    );
    const client = createClient(daemon.pairing.keys, daemon.address);

    client.connect();

    await expect.poll(() => client.getStatus()).toBe('app_outdated');
});
