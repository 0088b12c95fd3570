/** The CipherState and SymmetricState objects of the Noise specification, revision 34, for AESGCM and SHA256. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { ProtocolError } from '../errors';
import type { AesGcmKey, CryptoProvider } from './cryptoProvider';

export const EMPTY_BYTES: Uint8Array = new Uint8Array(0);
const HASH_BYTES = 32;
const NONCE_BYTES = 12;
const NONCE_COUNTER_OFFSET = 4;

export class CipherState {
    private counter = 0n;

    constructor(private readonly key: AesGcmKey) {}

    encrypt(plaintext: Uint8Array, additionalData = EMPTY_BYTES): Promise<Uint8Array> {
        return this.key.encrypt(this.takeNonce(), plaintext, additionalData);
    }

    async decrypt(ciphertext: Uint8Array, additionalData = EMPTY_BYTES): Promise<Uint8Array> {
        try {
            return await this.key.decrypt(this.takeNonce(), ciphertext, additionalData);
        } catch {
            throw new ProtocolError('authentication_failed', `Cannot decrypt a message of ${ciphertext.length} bytes`);
        }
    }

    private takeNonce(): Uint8Array {
        const nonce = new Uint8Array(NONCE_BYTES);
        new DataView(nonce.buffer).setBigUint64(NONCE_COUNTER_OFFSET, this.counter);
        this.counter += 1n;
        return nonce;
    }
}

export class SymmetricState {
    handshakeHash: Uint8Array;
    private chainingKey: Uint8Array;
    private cipherKey = EMPTY_BYTES;

    constructor(
        private readonly crypto: CryptoProvider,
        protocolName: string,
    ) {
        const nameBytes = utf8ToBytes(protocolName.padEnd(HASH_BYTES, '\0'));
        this.handshakeHash = nameBytes.length > HASH_BYTES ? sha256(nameBytes) : nameBytes;
        this.chainingKey = this.handshakeHash;
    }

    mixHash(data: Uint8Array): void {
        this.handshakeHash = sha256(concatBytes(this.handshakeHash, data));
    }

    mixKey(keyMaterial: Uint8Array): void {
        [this.chainingKey, this.cipherKey] = this.deriveKeys(keyMaterial);
    }

    mixKeyAndHash(keyMaterial: Uint8Array): void {
        const [chainingKey, hashInput, cipherKey] = this.deriveKeys(keyMaterial);
        this.chainingKey = chainingKey;
        this.cipherKey = cipherKey;
        this.mixHash(hashInput);
    }

    async encryptAndHash(plaintext: Uint8Array): Promise<Uint8Array> {
        const cipher = await this.takeHandshakeCipher();
        const ciphertext = await cipher.encrypt(plaintext, this.handshakeHash);
        this.mixHash(ciphertext);
        return ciphertext;
    }

    async decryptAndHash(ciphertext: Uint8Array): Promise<Uint8Array> {
        const cipher = await this.takeHandshakeCipher();
        const plaintext = await cipher.decrypt(ciphertext, this.handshakeHash);
        this.mixHash(ciphertext);
        return plaintext;
    }

    async splitCiphers(): Promise<{ initiatorCipher: CipherState; responderCipher: CipherState }> {
        const [initiatorKey, responderKey] = this.deriveKeys(EMPTY_BYTES);
        return {
            initiatorCipher: new CipherState(await this.crypto.importAesKey(initiatorKey)),
            responderCipher: new CipherState(await this.crypto.importAesKey(responderKey)),
        };
    }

    /** IK mixes in a new key before each encryption. Clearing the key makes a second use fail, not reuse nonce 0. */
    private async takeHandshakeCipher(): Promise<CipherState> {
        const key = await this.crypto.importAesKey(this.cipherKey);
        this.cipherKey = EMPTY_BYTES;
        return new CipherState(key);
    }

    private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
        const output = hkdf(sha256, keyMaterial, this.chainingKey, EMPTY_BYTES, 3 * HASH_BYTES);
        return [output.slice(0, HASH_BYTES), output.slice(HASH_BYTES, 2 * HASH_BYTES), output.slice(2 * HASH_BYTES)];
    }
}
