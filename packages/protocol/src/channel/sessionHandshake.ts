import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { BinarySocket } from './binarySocket';
import type { CryptoProvider } from './cryptoProvider';
import type { X25519KeyPair } from './keys';
import type { SecureChannel } from './SecureChannel';
import { acceptChannel, type AcceptedChannel, initiateChannel } from './socketHandshake';

export const HANDSHAKE_TIMEOUT_MS = 10_000;
const SESSION_PROLOGUE = utf8ToBytes('sidedesk/1/session');

export function initiateSessionHandshake(
    socket: BinarySocket,
    crypto: CryptoProvider,
    deviceKeys: X25519KeyPair,
    daemonPublicKey: Uint8Array,
): Promise<SecureChannel> {
    return initiateChannel(socket, { crypto, prologue: SESSION_PROLOGUE, staticKeys: deviceKeys }, daemonPublicKey);
}

/** The first message may be a replay: only a frame received on the channel proves that the device is present. */
export function acceptSessionHandshake(
    socket: BinarySocket,
    crypto: CryptoProvider,
    daemonKeys: X25519KeyPair,
): Promise<AcceptedChannel> {
    return acceptChannel(socket, { crypto, prologue: SESSION_PROLOGUE, staticKeys: daemonKeys });
}
