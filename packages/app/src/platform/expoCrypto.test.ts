import { aesEncryptAsync, getRandomValues } from 'expo-crypto';
import { expoCrypto } from './expoCrypto';

jest.mock('expo-crypto', () => ({
    getRandomValues: jest.fn((bytes) => bytes),
    AESEncryptionKey: { import: async () => 'key' },
    AESSealedData: { fromParts: () => 'sealed data' },
    aesEncryptAsync: jest.fn(async () => ({ ciphertext: async () => undefined })),
    aesDecryptAsync: async () => Uint8Array.of(1, 2, 0, 0),
}));

it('takes random bytes from the secure generator', () => {
    const bytes = expoCrypto.generateRandomBytes(32);

    expect(getRandomValues).toHaveBeenCalledWith(bytes);
});

it("encrypts with the caller's nonce and additional data", async () => {
    const [nonce, plaintext, additionalData] = [1, 2, 3].map((byte) => Uint8Array.of(byte));
    const key = await expoCrypto.importAesKey(new Uint8Array(32));

    await key.encrypt(nonce, plaintext, additionalData);

    expect(aesEncryptAsync).toHaveBeenCalledWith(plaintext, 'key', { nonce: { bytes: nonce }, additionalData });
});

it('drops the unused end of the output buffer after decrypting', async () => {
    const key = await expoCrypto.importAesKey(new Uint8Array(32));

    expect(await key.decrypt(new Uint8Array(12), new Uint8Array(18), new Uint8Array(0))).toEqual(Uint8Array.of(1, 2));
});
