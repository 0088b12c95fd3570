import { concatBytes } from '@noble/hashes/utils.js';
import { nodeCrypto } from '@sidedesk/daemon/transport/nodeCrypto';
import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { ProtocolError } from '../errors';
import { BinarySocket } from './binarySocket';
import { decodeFrame, encodeFrame, MAX_FRAME_BYTES } from './frames';
import { generateKeyPair } from './keys';
import { acceptPairingHandshake, initiatePairingHandshake } from './pairingHandshake';
import { SecureChannel } from './SecureChannel';
import { acceptSessionHandshake, initiateSessionHandshake } from './sessionHandshake';

const SEED = 1;

/** A socket that has received `messages` and was then closed by the peer. */
function createReplayingSocket(messages) {
    const listeners = {};
    const socket = new BinarySocket({
        send: () => undefined,
        close: () => undefined,
        addEventListener: (type, listener) => (listeners[type] = listener),
    });
    messages.forEach((data) => listeners.message({ data }));
    listeners.close({ code: 1006, reason: '' });
    return socket;
}

describe('the frame decoder', () => {
    const encodedFrame = fc
        .oneof(fc.record({ text: fc.string({ maxLength: 3000, size: 'max' }) }), fc.record({ bytes: fc.uint8Array() }))
        .map((body) => encodeFrame({ type: 'event', name: 'test', body }));

    function decodeOrGetError(bytes) {
        try {
            return decodeFrame(bytes).type;
        } catch (error) {
            return error.code;
        }
    }

    it.each([
        [
            'random bytes',
            fc.tuple(fc.nat(3), fc.uint8Array()).map(([encoding, bytes]) => Uint8Array.of(encoding, ...bytes)),
        ],
        [
            'a truncated frame',
            fc.tuple(encodedFrame, fc.nat()).map(([bytes, offset]) => bytes.subarray(0, offset % bytes.length)),
        ],
        [
            'a frame with a changed byte',
            fc
                .tuple(encodedFrame, fc.nat(), fc.nat(255))
                .map(([bytes, offset, byte]) => bytes.with(offset % bytes.length, byte)),
        ],
    ])('returns a frame or a typed error for %s', (_description, arbitraryBytes) => {
        fc.assert(
            fc.property(arbitraryBytes, (bytes) => {
                expect(['event', 'invalid_frame', 'frame_too_large']).toContain(decodeOrGetError(bytes));
            }),
            { seed: SEED, numRuns: 500 },
        );
    });

    it('does not inflate past the declared size', () => {
        const json = Buffer.from(
            JSON.stringify({ type: 'event', name: 'test', body: { text: 'a'.repeat(1_000_000) } }),
        );

        expect(decodeOrGetError(concatBytes(Uint8Array.of(1, 0, 0, 0, 100), deflateSync(json)))).toBe('invalid_frame');
    });

    it('stops collecting chunks at the frame limit', async () => {
        const chunk = new Uint8Array(1 + 16 * 1024);
        const socket = createReplayingSocket(Array(MAX_FRAME_BYTES / (16 * 1024) + 1).fill(chunk));
        const channel = new SecureChannel(socket, { receiveCipher: { decrypt: async (bytes) => bytes } });

        await expect(channel.receiveFrame()).rejects.toMatchObject({ code: 'frame_too_large' });
    });
});

describe('a handshake', () => {
    const staticKeys = generateKeyPair(nodeCrypto);
    const pairingOptions = { crypto: nodeCrypto, code: '123456', staticKeys, onAttempt: () => undefined };
    const messageSize = fc.oneof(fc.constantFrom(48, 64, 96), fc.nat(300));
    const message = fc.oneof(
        messageSize.chain((size) => fc.uint8Array({ minLength: size, maxLength: size })),
        fc.oneof(messageSize, fc.constant(70_000)).map((size) => new Uint8Array(size)),
    );

    it.each([
        ['session responder', (socket) => acceptSessionHandshake(socket, nodeCrypto, staticKeys)],
        [
            'session initiator',
            (socket) => initiateSessionHandshake(socket, nodeCrypto, staticKeys, staticKeys.publicKey),
        ],
        ['pairing responder', (socket) => acceptPairingHandshake({ ...pairingOptions, socket })],
        ['pairing initiator', (socket) => initiatePairingHandshake({ ...pairingOptions, socket })],
    ])('as the %s fails with a typed error on malformed messages', async (_role, runHandshake) => {
        await fc.assert(
            fc.asyncProperty(fc.array(message, { maxLength: 2 }), async (messages) => {
                const socket = createReplayingSocket(messages);

                await expect(socket.runWithTimeout(30_000, () => runHandshake(socket))).rejects.toBeInstanceOf(
                    ProtocolError,
                );
            }),
            { seed: SEED, numRuns: 60 },
        );
    });
});
