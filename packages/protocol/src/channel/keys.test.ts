import { utf8ToBytes } from '@noble/hashes/utils.js';
import { nodeCrypto } from '@sidedesk/daemon/transport/nodeCrypto';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { expect, it } from 'vitest';
import { computeVerificationWords } from './keys';

it('takes four 11-bit indexes from the hash of both keys', async () => {
    // SHA-256("abc") begins ba7816bf8f0.
    const expectedIndexes = [0b10111010011, 0b11000000101, 0b10101111111, 0b00011110000];

    const words = await computeVerificationWords(nodeCrypto, utf8ToBytes('a'), utf8ToBytes('bc'));

    expect(words).toEqual(expectedIndexes.map((index) => wordlist[index]));
});
