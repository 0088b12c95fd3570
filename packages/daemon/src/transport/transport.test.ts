import { openRawChannel, openRawSocket } from '@sidedesk/harness/rawChannel';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { expect, it } from 'vitest';

async function connectRawChannel({ daemon, keys }) {
    const channel = await openRawChannel(daemon.address, keys);
    await channel.receiveFrame();
    return channel;
}

async function sendRawRequest(channel, name, body) {
    channel.sendFrame({ type: 'request', id: 'request-1', name, body });
    for (;;) {
        const frame = await channel.receiveFrame();
        if (frame.type !== 'event') {
            return frame;
        }
    }
}

it.each([10, 96, 300, 70_000])(
    'closes a socket that starts with %i invalid bytes, and serves others',
    async (byteCount) => {
        const { daemon, client } = await startPairedDaemon();
        const socket = await openRawSocket(daemon.address);

        socket.sendMessage(new Uint8Array(byteCount).fill(7));
        await socket.closed;

        expect((await client.sendRequest('share.list', {})).directories).toHaveLength(1);
    },
);

it('closes a channel on a message that does not decrypt', async () => {
    const channel = await connectRawChannel(await startPairedDaemon());

    channel.socket.sendMessage(new Uint8Array(40));

    expect((await channel.socket.closed).message).toContain('authentication_failed');
});

it('names the invalid field of a request', async () => {
    const channel = await connectRawChannel(await startPairedDaemon());

    const reply = await sendRawRequest(channel, 'session.interrupt', { sessionId: 5 });

    expect(reply).toMatchObject({ code: 'invalid_frame', message: expect.stringContaining('sessionId') });
});

it('refuses an unknown method', async () => {
    const channel = await connectRawChannel(await startPairedDaemon());

    expect(await sendRawRequest(channel, 'constructor', {})).toMatchObject({ code: 'unknown_method' });
});

it.each([
    [0, 'app_outdated'],
    [99, 'daemon_outdated'],
])('answers protocol version %i with %s', async (protocolVersion, code) => {
    const { daemon, keys } = await startPairedDaemon();

    const channel = await openRawChannel(daemon.address, keys, protocolVersion);

    expect(await channel.receiveFrame()).toMatchObject({ code });
});

it('repeats the reply to a mutation that is resent after a restart', async () => {
    const { daemon, keys } = await startPairedDaemon();
    const params = {
        agentId: 'demo',
        workingDirectory: daemon.home.projectDirectory,
        text: '/say hi',
        shouldTrustDirectory: true,
    };
    const firstReply = await sendRawRequest(await connectRawChannel({ daemon, keys }), 'session.start', params);
    await daemon.stop();

    const channel = await connectRawChannel({ daemon: await startTestDaemon({ home: daemon.home }), keys });

    expect(await sendRawRequest(channel, 'session.start', params)).toEqual({ ...firstReply, type: 'response' });
});

it('refuses a fifth unauthenticated socket from one address', async () => {
    const { address } = await startTestDaemon();
    await Promise.all([1, 2, 3, 4].map(() => openRawSocket(address)));

    const socket = await openRawSocket(address);

    expect(await socket.closed).toMatchObject({ code: 'rate_limited' });
});

it('refuses an address with too many failed handshakes', async () => {
    const { address } = await startTestDaemon({ limits: { maxFailedHandshakesPerMinute: 1 } });
    const failingSocket = await openRawSocket(address);
    failingSocket.sendMessage(new Uint8Array(1));
    await failingSocket.closed;

    const socket = await openRawSocket(address);

    expect(await socket.closed).toMatchObject({ code: 'rate_limited' });
});
