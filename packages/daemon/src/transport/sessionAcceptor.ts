import {
    acceptSessionHandshake,
    methods,
    parseBody,
    PROTOCOL_VERSION,
    ProtocolError,
    type RequestFrame,
    type SecureChannel,
    toProtocolError,
} from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { DeviceStore } from '../pairing/DeviceStore';
import type { DaemonIdentity } from '../pairing/identity';
import { closeAsUnpaired, DeviceConnection } from './DeviceConnections';
import type { FrameDispatcher } from './FrameDispatcher';
import type { SocketAcceptor } from './HandshakeLimiter';
import { nodeCrypto } from './nodeCrypto';

async function receiveHello(channel: SecureChannel): Promise<RequestFrame> {
    const frame = await channel.receiveFrame();
    if (frame.type !== 'request' || frame.name !== 'hello') {
        throw new ProtocolError('invalid_frame', 'The first frame must be the request "hello"');
    }
    const { protocolVersion } = parseBody(methods.hello.params, frame.body, frame.name);
    if (protocolVersion !== PROTOCOL_VERSION) {
        const code = protocolVersion < PROTOCOL_VERSION ? 'app_outdated' : 'daemon_outdated';
        const message = `protocolVersion must be ${PROTOCOL_VERSION}, received ${protocolVersion}`;
        channel.sendFrame({ type: 'error', id: frame.id, code, message });
        await channel.flushAndClose();
        throw new ProtocolError(code, message);
    }
    return frame;
}

/** Authenticates a paired device on a socket, then serves it until the socket closes. */
export function createSessionAcceptor(
    { connections, logger }: DaemonContext,
    identity: DaemonIdentity,
    devices: DeviceStore,
    dispatcher: FrameDispatcher,
): SocketAcceptor {
    async function serveConnection(connection: DeviceConnection, hello: RequestFrame): Promise<void> {
        const deviceId = connection.device.id;
        logger.info({ deviceId }, 'Device connected');
        // The `hello` handler is synchronous, so no event falls between its snapshot and the first broadcast.
        await dispatcher.dispatchFrame(hello, connection);
        connections.addConnection(connection);
        try {
            for (;;) {
                void dispatcher.dispatchFrame(await connection.channel.receiveFrame(), connection);
            }
        } catch (error) {
            connections.removeConnection(connection);
            logger.info({ deviceId, cause: toProtocolError(error).code }, 'Device disconnected');
        }
    }

    return async (socket) => {
        const { channel, devicePublicKey } = await acceptSessionHandshake(socket, nodeCrypto, identity.staticKeys);
        const hello = await receiveHello(channel);
        const device = devices.findDeviceByKey(devicePublicKey);
        if (!device) {
            await closeAsUnpaired(channel);
            throw new ProtocolError('unpaired', 'The device key is not paired');
        }
        void serveConnection(new DeviceConnection(device, channel), hello);
    };
}
