import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { CryptoProvider } from './cryptoProvider';

export const KEY_BYTES = 32;
const VERIFICATION_WORD_COUNT = 4;
const BITS_PER_WORD = 11;

export interface X25519KeyPair {
    privateKey: Uint8Array;
    publicKey: Uint8Array;
}

export function deriveKeyPair(privateKey: Uint8Array): X25519KeyPair {
    return { privateKey, publicKey: x25519.getPublicKey(privateKey) };
}

export function generateKeyPair(crypto: CryptoProvider): X25519KeyPair {
    return deriveKeyPair(crypto.generateRandomBytes(KEY_BYTES));
}

export async function computeFingerprint(crypto: CryptoProvider, publicKey: Uint8Array): Promise<string> {
    return bytesToHex(await crypto.computeSha256(publicKey));
}

/** The first 44 bits of SHA-256(deviceKey || daemonKey), as four indexes into the BIP-39 English list. */
export async function computeVerificationWords(
    crypto: CryptoProvider,
    deviceKey: Uint8Array,
    daemonKey: Uint8Array,
): Promise<string[]> {
    const digest = await crypto.computeSha256(concatBytes(deviceKey, daemonKey));
    const bits = Array.from(digest, (byte) => byte.toString(2).padStart(8, '0')).join('');
    return Array.from({ length: VERIFICATION_WORD_COUNT }, (_, position) => {
        const wordIndex = parseInt(bits.slice(position * BITS_PER_WORD, (position + 1) * BITS_PER_WORD), 2);
        return wordlist[wordIndex] as string;
    });
}
