import { hexToBytes } from '@noble/hashes/utils.js';
import {
    type BinarySocket,
    type CryptoProvider,
    type HelloResult,
    initiateSessionHandshake,
    methods,
    parseBody,
    PROTOCOL_VERSION,
    ProtocolError,
    type SecureChannel,
} from '@sidedesk/protocol';
import type { PairingKeys } from './clientEnvironment';

export interface SessionChannel {
    channel: SecureChannel;
    hello: HelloResult;
}

/** Runs the handshake and the `hello` exchange on an open socket. */
export async function openSessionChannel(
    socket: BinarySocket,
    crypto: CryptoProvider,
    keys: PairingKeys,
): Promise<SessionChannel> {
    const deviceKeys = { privateKey: hexToBytes(keys.devicePrivateKey), publicKey: hexToBytes(keys.devicePublicKey) };
    const channel = await initiateSessionHandshake(socket, crypto, deviceKeys, hexToBytes(keys.daemonPublicKey));
    channel.sendFrame({ type: 'request', id: 'hello', name: 'hello', body: { protocolVersion: PROTOCOL_VERSION } });

    const reply = await channel.receiveFrame();
    if (reply.type === 'error') {
        throw new ProtocolError(reply.code, reply.message);
    }
    if (reply.type === 'event' && reply.name === 'unpaired') {
        throw new ProtocolError('unpaired', 'The daemon does not know the key of this device');
    }
    return { channel, hello: parseBody(methods.hello.result, reply.body, 'hello') };
}
