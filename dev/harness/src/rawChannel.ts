import type { PairingKeys } from '@sidedesk/client';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import {
    BinarySocket,
    deriveKeyPair,
    formatAddress,
    initiateSessionHandshake,
    type NetworkAddress,
    PROTOCOL_VERSION,
    type SecureChannel,
    SESSION_PATH,
} from '@sidedesk/protocol';
import { addCleanup } from './cleanups';

export async function openRawSocket(address: NetworkAddress, path = SESSION_PATH): Promise<BinarySocket> {
    const socket = new BinarySocket(nodeClientEnvironment.createWebSocket(`ws://${formatAddress(address)}${path}`));
    addCleanup(() => socket.close());
    await socket.waitUntilOpen();
    return socket;
}

/** An encrypted channel on which `hello` has been sent, for tests that send what the client never would. */
export async function openRawChannel(
    address: NetworkAddress,
    keys: PairingKeys,
    protocolVersion = PROTOCOL_VERSION,
): Promise<SecureChannel> {
    const channel = await initiateSessionHandshake(
        await openRawSocket(address),
        nodeClientEnvironment.crypto,
        deriveKeyPair(Buffer.from(keys.devicePrivateKey, 'hex')),
        Buffer.from(keys.daemonPublicKey, 'hex'),
    );
    channel.sendFrame({ type: 'request', id: 'hello', name: 'hello', body: { protocolVersion } });
    return channel;
}
