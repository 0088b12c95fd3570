/**
 * Noise IK, and IKpsk1 when `preSharedKey` is given:
 *
 *     <- s
 *     ...
 *     -> e, es, s, ss [, psk]
 *     <- e, ee, se
 */
import { concatBytes } from '@noble/hashes/utils.js';
import { AES_GCM_TAG_BYTES, type CryptoProvider } from './cryptoProvider';
import { generateKeyPair, KEY_BYTES, type X25519KeyPair } from './keys';
import { type CipherState, SymmetricState } from './noiseState';

const INITIATOR_PAYLOAD_OFFSET = KEY_BYTES + KEY_BYTES + AES_GCM_TAG_BYTES;
export const EMPTY_INITIATOR_MESSAGE_BYTES = INITIATOR_PAYLOAD_OFFSET + AES_GCM_TAG_BYTES;
export const EMPTY_RESPONDER_MESSAGE_BYTES = KEY_BYTES + AES_GCM_TAG_BYTES;

export interface NoiseOptions {
    crypto: CryptoProvider;
    prologue: Uint8Array;
    staticKeys: X25519KeyPair;
    preSharedKey?: Uint8Array;
}

export interface TransportCiphers {
    sendCipher: CipherState;
    receiveCipher: CipherState;
}

export interface NoiseResult extends TransportCiphers {
    remoteStaticKey: Uint8Array;
    remotePayload: Uint8Array;
    handshakeHash: Uint8Array;
}

function createState(options: NoiseOptions, responderStaticKey: Uint8Array): SymmetricState {
    const pattern = options.preSharedKey ? 'IKpsk1' : 'IK';
    const state = new SymmetricState(options.crypto, `Noise_${pattern}_25519_AESGCM_SHA256`);
    state.mixHash(options.prologue);
    state.mixHash(responderStaticKey);
    return state;
}

function mixEphemeralKey(state: SymmetricState, options: NoiseOptions, ephemeralKey: Uint8Array): void {
    state.mixHash(ephemeralKey);
    if (options.preSharedKey) {
        state.mixKey(ephemeralKey);
    }
}

/** Runs the initiator's side. `exchangeMessages` sends the first message and resolves with the responder's. */
export async function initiateNoiseHandshake(
    options: NoiseOptions,
    remoteStaticKey: Uint8Array,
    payload: Uint8Array,
    exchangeMessages: (message: Uint8Array) => Promise<Uint8Array>,
): Promise<NoiseResult> {
    const { crypto, staticKeys, preSharedKey } = options;
    const state = createState(options, remoteStaticKey);

    const ephemeralKeys = generateKeyPair(crypto);
    mixEphemeralKey(state, options, ephemeralKeys.publicKey);
    state.mixKey(crypto.computeSharedSecret(ephemeralKeys.privateKey, remoteStaticKey));
    const encryptedStaticKey = await state.encryptAndHash(staticKeys.publicKey);
    state.mixKey(crypto.computeSharedSecret(staticKeys.privateKey, remoteStaticKey));
    if (preSharedKey) {
        state.mixKeyAndHash(preSharedKey);
    }
    const encryptedPayload = await state.encryptAndHash(payload);

    const reply = await exchangeMessages(concatBytes(ephemeralKeys.publicKey, encryptedStaticKey, encryptedPayload));

    const remoteEphemeralKey = reply.subarray(0, KEY_BYTES);
    mixEphemeralKey(state, options, remoteEphemeralKey);
    state.mixKey(crypto.computeSharedSecret(ephemeralKeys.privateKey, remoteEphemeralKey));
    state.mixKey(crypto.computeSharedSecret(staticKeys.privateKey, remoteEphemeralKey));
    const remotePayload = await state.decryptAndHash(reply.subarray(KEY_BYTES));

    const { initiatorCipher: sendCipher, responderCipher: receiveCipher } = await state.splitCiphers();
    return { sendCipher, receiveCipher, remoteStaticKey, remotePayload, handshakeHash: state.handshakeHash };
}

/** Runs the responder's side on the initiator's `message`. The caller sends `reply`. */
export async function respondToNoiseHandshake(
    options: NoiseOptions,
    message: Uint8Array,
    payload: Uint8Array,
): Promise<NoiseResult & { reply: Uint8Array }> {
    const { crypto, staticKeys, preSharedKey } = options;
    const state = createState(options, staticKeys.publicKey);

    const remoteEphemeralKey = message.subarray(0, KEY_BYTES);
    mixEphemeralKey(state, options, remoteEphemeralKey);
    state.mixKey(crypto.computeSharedSecret(staticKeys.privateKey, remoteEphemeralKey));
    const remoteStaticKey = await state.decryptAndHash(message.subarray(KEY_BYTES, INITIATOR_PAYLOAD_OFFSET));
    state.mixKey(crypto.computeSharedSecret(staticKeys.privateKey, remoteStaticKey));
    if (preSharedKey) {
        state.mixKeyAndHash(preSharedKey);
    }
    const remotePayload = await state.decryptAndHash(message.subarray(INITIATOR_PAYLOAD_OFFSET));

    const ephemeralKeys = generateKeyPair(crypto);
    mixEphemeralKey(state, options, ephemeralKeys.publicKey);
    state.mixKey(crypto.computeSharedSecret(ephemeralKeys.privateKey, remoteEphemeralKey));
    state.mixKey(crypto.computeSharedSecret(ephemeralKeys.privateKey, remoteStaticKey));
    const reply = concatBytes(ephemeralKeys.publicKey, await state.encryptAndHash(payload));

    const { initiatorCipher: receiveCipher, responderCipher: sendCipher } = await state.splitCiphers();
    return { sendCipher, receiveCipher, remoteStaticKey, remotePayload, handshakeHash: state.handshakeHash, reply };
}
