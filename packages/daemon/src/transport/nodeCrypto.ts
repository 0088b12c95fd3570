import {
    createCipheriv,
    createDecipheriv,
    createHash,
    createPrivateKey,
    createPublicKey,
    createSecretKey,
    diffieHellman,
    randomFillSync,
} from 'node:crypto';
import { AES_GCM_TAG_BYTES, type CryptoProvider } from '@sidedesk/protocol';

const CIPHER_NAME = 'aes-256-gcm';
/** The DER that precedes a raw X25519 key (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');
const SPKI_PREFIX = Buffer.from('302a300506032b656e032100', 'hex');

export const nodeCrypto: CryptoProvider = {
    generateRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
    computeSharedSecret: (privateKey, publicKey) =>
        diffieHellman({
            privateKey: createPrivateKey({
                key: Buffer.concat([PKCS8_PREFIX, privateKey]),
                format: 'der',
                type: 'pkcs8',
            }),
            publicKey: createPublicKey({ key: Buffer.concat([SPKI_PREFIX, publicKey]), format: 'der', type: 'spki' }),
        }),
    importAesKey: async (keyBytes) => {
        const key = createSecretKey(keyBytes);
        return {
            encrypt: async (nonce, plaintext, additionalData) => {
                const cipher = createCipheriv(CIPHER_NAME, key, nonce).setAAD(additionalData);
                return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
            },
            decrypt: async (nonce, ciphertext, additionalData) => {
                const decipher = createDecipheriv(CIPHER_NAME, key, nonce, { authTagLength: AES_GCM_TAG_BYTES })
                    .setAAD(additionalData)
                    .setAuthTag(ciphertext.subarray(-AES_GCM_TAG_BYTES));
                return Buffer.concat([decipher.update(ciphertext.subarray(0, -AES_GCM_TAG_BYTES)), decipher.final()]);
            },
        };
    },
};
