import {
    HANDSHAKE_TIMEOUT_MS,
    type HelloResult,
    methods,
    parseBody,
    PROTOCOL_VERSION,
    ProtocolError,
    type SecureChannel,
} from '@sidedesk/protocol';

/** Sends the first request of a connection, after which the daemon starts sending events on `channel`. */
export function exchangeHello(channel: SecureChannel): Promise<HelloResult> {
    channel.sendFrame({ type: 'request', id: 'hello', name: 'hello', body: { protocolVersion: PROTOCOL_VERSION } });
    return channel.socket.runWithTimeout(HANDSHAKE_TIMEOUT_MS, async () => {
        const reply = await channel.receiveFrame();
        if (reply.type === 'error') {
            throw new ProtocolError(reply.code, reply.message);
        }
        if (reply.type === 'event' && reply.name === 'unpaired') {
            throw new ProtocolError('unpaired', 'The daemon does not know the key of this device');
        }
        return parseBody(methods.hello.result, reply.body, 'hello');
    });
}
