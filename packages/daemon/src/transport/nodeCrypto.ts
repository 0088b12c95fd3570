import { createCipheriv, createDecipheriv, createHash, createSecretKey, randomFillSync } from 'node:crypto';
import { AES_GCM_TAG_BYTES, type CryptoProvider } from '@sidedesk/protocol';

const CIPHER_NAME = 'aes-256-gcm';

export const nodeCrypto: CryptoProvider = {
    generateRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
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
