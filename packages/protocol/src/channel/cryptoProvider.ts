import { bytesToHex } from '@noble/hashes/utils.js';

export const AES_GCM_TAG_BYTES = 16;
const RANDOM_ID_BYTES = 12;

/** An AES-256-GCM key. A ciphertext ends with its authentication tag. */
export interface AesGcmKey {
    encrypt(nonce: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
    decrypt(nonce: Uint8Array, ciphertext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The primitives that each platform supplies, natively where it can. */
export interface CryptoProvider {
    generateRandomBytes(byteCount: number): Uint8Array;
    computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
    /** X25519. Throws for a `publicKey` of low order. */
    computeSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
    importAesKey(keyBytes: Uint8Array): Promise<AesGcmKey>;
}

export function generateRandomId(crypto: CryptoProvider): string {
    return bytesToHex(crypto.generateRandomBytes(RANDOM_ID_BYTES));
}
