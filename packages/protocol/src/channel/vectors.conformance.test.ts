import { bytesToNumberLE } from '@noble/curves/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { nodeCrypto } from '@sidedesk/daemon/transport/nodeCrypto';
import { HAS_CONFORMANCE_DATA, readConformanceFile } from '@sidedesk/harness/conformanceData';
import { describe, expect, it } from 'vitest';
import { deriveGenerator, deriveSessionKey, multiplyPoint } from './cpace';
import { deriveKeyPair } from './keys';
import { initiateNoiseHandshake, respondToNoiseHandshake } from './noiseHandshake';

function readVectors(fileName) {
    const decodeHex = (_key, value) =>
        typeof value === 'string' && /^[\da-f]+$/i.test(value) ? hexToBytes(value) : value;
    return JSON.parse(readConformanceFile(`vectors/${fileName}`), decodeHex);
}

describe.runIf(HAS_CONFORMANCE_DATA)('CPace', () => {
    const readCpaceVectors = () => readVectors('cpace-ristretto255-sha512.json');

    it('derives the generator', () => {
        const { PRS, CI, sid, g } = readCpaceVectors().G_Coffee25519;

        expect(deriveGenerator(PRS, CI, sid)).toEqual(g);
    });

    it.each([
        ['ya', 'g', 'Ya'],
        ['yb', 'g', 'Yb'],
        ['ya', 'Yb', 'K'],
        ['yb', 'Ya', 'K'],
    ])('multiplies %s by %s to give %s', (scalarName, pointName, productName) => {
        const vector = readCpaceVectors().G_Coffee25519;

        expect(multiplyPoint(bytesToNumberLE(vector[scalarName]), vector[pointName])).toEqual(vector[productName]);
    });

    it('derives the session key', () => {
        const { sid, K, Ya, ADa, Yb, ADb, ISK_IR } = readCpaceVectors().G_Coffee25519;

        expect(
            deriveSessionKey(sid, K, { share: Ya, associatedData: ADa }, { share: Yb, associatedData: ADb }),
        ).toEqual(ISK_IR);
    });

    it.each(['Invalid Y1', 'Invalid Y2'])('rejects %s', (pointName) => {
        const points = readCpaceVectors().G_Coffee25519_points;

        expect(() => multiplyPoint(bytesToNumberLE(points.Valid.s), points[pointName])).toThrow();
    });
});

describe.runIf(HAS_CONFORMANCE_DATA)('Noise', () => {
    function createOptions(vector, role) {
        return {
            crypto: { ...nodeCrypto, generateRandomBytes: () => vector[`${role}_ephemeral`] },
            prologue: vector[`${role}_prologue`],
            staticKeys: deriveKeyPair(vector[`${role}_static`]),
            preSharedKey: vector[`${role}_psks`]?.[0],
        };
    }

    it.each(['IK', 'IKpsk1'])('produces the %s transcript', async (pattern) => {
        const { vectors } = readVectors('noise-25519-aesgcm-sha256.json');
        const vector = vectors.find((candidate) => candidate.protocol_name === `Noise_${pattern}_25519_AESGCM_SHA256`);
        const [firstPayload, secondPayload, ...transportPayloads] = vector.messages.map(({ payload }) => payload);
        const ciphertexts = [];
        let responder;

        const initiator = await initiateNoiseHandshake(
            createOptions(vector, 'init'),
            vector.init_remote_static,
            firstPayload,
            async (message) => {
                responder = await respondToNoiseHandshake(createOptions(vector, 'resp'), message, secondPayload);
                ciphertexts.push(message, responder.reply);
                return responder.reply;
            },
        );
        for (const [index, payload] of transportPayloads.entries()) {
            ciphertexts.push(await (index % 2 === 0 ? initiator : responder).sendCipher.encrypt(payload));
        }

        expect(ciphertexts.map(bytesToHex)).toEqual(vector.messages.map(({ ciphertext }) => bytesToHex(ciphertext)));
        expect(initiator.handshakeHash).toEqual(vector.handshake_hash);
    });
});
