/** CPace turns the pairing code into a pre-shared key, which Noise IKpsk1 then confirms in both directions. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { parseBody, ProtocolError } from '../errors';
import { type PairingEventBody, type PairingEventName, pairingEvents } from '../features/pairing';
import type { BinarySocket } from './binarySocket';
import { CPACE_SHARE_BYTES, deriveGenerator, deriveSessionKey, generateScalar, multiplyPoint } from './cpace';
import type { CryptoProvider } from './cryptoProvider';
import { KEY_BYTES, type X25519KeyPair } from './keys';
import { EMPTY_BYTES } from './noiseState';
import type { SecureChannel } from './SecureChannel';
import { acceptChannel, type AcceptedChannel, initiateChannel } from './socketHandshake';

const PAIRING_CONTEXT = utf8ToBytes('sidedesk/1/pairing');
const PRE_SHARED_KEY_INFO = utf8ToBytes('sidedesk/1/psk');
const SESSION_ID_BYTES = 16;

export interface PairingHandshakeOptions {
    socket: BinarySocket;
    crypto: CryptoProvider;
    code: string;
    staticKeys: X25519KeyPair;
    /** Called just before this side sends the message that lets the peer test one guess of the code. */
    onAttempt: () => void;
}

interface CpaceTranscript {
    sessionId: Uint8Array;
    deviceShare: Uint8Array;
    daemonShare: Uint8Array;
    daemonPublicKey: Uint8Array;
}

function computeShare(scalar: bigint, code: string, sessionId: Uint8Array): Uint8Array {
    return multiplyPoint(scalar, deriveGenerator(utf8ToBytes(code), PAIRING_CONTEXT, sessionId));
}

function derivePreSharedKey(sharedPoint: Uint8Array, transcript: CpaceTranscript): Uint8Array {
    const sessionKey = deriveSessionKey(
        transcript.sessionId,
        sharedPoint,
        { share: transcript.deviceShare, associatedData: EMPTY_BYTES },
        { share: transcript.daemonShare, associatedData: transcript.daemonPublicKey },
    );
    return hkdf(sha256, sessionKey, EMPTY_BYTES, PRE_SHARED_KEY_INFO, KEY_BYTES);
}

export async function initiatePairingHandshake(
    options: PairingHandshakeOptions,
): Promise<{ channel: SecureChannel; daemonPublicKey: Uint8Array }> {
    const { socket, crypto, code, staticKeys } = options;
    const sessionId = crypto.generateRandomBytes(SESSION_ID_BYTES);
    const scalar = generateScalar(crypto);
    const deviceShare = computeShare(scalar, code, sessionId);
    socket.sendMessage(concatBytes(sessionId, deviceShare));

    const reply = await socket.receiveMessageOfSize(CPACE_SHARE_BYTES + KEY_BYTES);
    const daemonShare = reply.slice(0, CPACE_SHARE_BYTES);
    const daemonPublicKey = reply.slice(CPACE_SHARE_BYTES);
    const transcript = { sessionId, deviceShare, daemonShare, daemonPublicKey };
    const preSharedKey = derivePreSharedKey(multiplyPoint(scalar, daemonShare), transcript);

    options.onAttempt();
    const noiseOptions = { crypto, prologue: PAIRING_CONTEXT, staticKeys, preSharedKey };
    return { channel: await initiateChannel(socket, noiseOptions, daemonPublicKey), daemonPublicKey };
}

export async function acceptPairingHandshake(options: PairingHandshakeOptions): Promise<AcceptedChannel> {
    const { socket, crypto, code, staticKeys } = options;
    const message = await socket.receiveMessageOfSize(SESSION_ID_BYTES + CPACE_SHARE_BYTES);
    const sessionId = message.slice(0, SESSION_ID_BYTES);
    const deviceShare = message.slice(SESSION_ID_BYTES);
    const scalar = generateScalar(crypto);
    const daemonShare = computeShare(scalar, code, sessionId);
    const transcript = { sessionId, deviceShare, daemonShare, daemonPublicKey: staticKeys.publicKey };
    const preSharedKey = derivePreSharedKey(multiplyPoint(scalar, deviceShare), transcript);

    options.onAttempt();
    socket.sendMessage(concatBytes(daemonShare, staticKeys.publicKey));
    return acceptChannel(socket, { crypto, prologue: PAIRING_CONTEXT, staticKeys, preSharedKey });
}

export function sendPairingEvent<Name extends PairingEventName>(
    channel: SecureChannel,
    name: Name,
    body: PairingEventBody<Name>,
): void {
    channel.sendFrame({ type: 'event', name, body });
}

export async function receivePairingEvent<Name extends PairingEventName>(
    channel: SecureChannel,
    name: Name,
): Promise<PairingEventBody<Name>> {
    const frame = await channel.receiveFrame();
    if (frame.type !== 'event' || frame.name !== name) {
        throw new ProtocolError('invalid_frame', `Expected the event "${name}", received another ${frame.type} frame`);
    }
    return parseBody(pairingEvents[name], frame.body, name) as PairingEventBody<Name>;
}
