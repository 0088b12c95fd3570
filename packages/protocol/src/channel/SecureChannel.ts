import { concatBytes } from '@noble/hashes/utils.js';
import { ProtocolError, toProtocolError } from '../errors';
import type { BinarySocket } from './binarySocket';
import { assertFrameSize, decodeFrame, encodeFrame, type Frame } from './frames';
import type { TransportCiphers } from './noiseHandshake';

const HEARTBEAT_INTERVAL_MS = 4000;
export const RECEIVE_TIMEOUT_MS = 12_000;
const CHUNK_BYTES = 16 * 1024;

// The first plaintext byte of each socket message.
const PARTIAL_CHUNK = 0;
const FINAL_CHUNK = 1;
const HEARTBEAT = 2;

/** Encrypted frames over a socket. Both ends send heartbeats, and close after `RECEIVE_TIMEOUT_MS` of silence. */
export class SecureChannel {
    private lastReceivedAt = Date.now();
    /** Encryption is asynchronous, and messages must reach the socket in nonce order. */
    private sendQueue: Promise<void> = Promise.resolve();

    constructor(
        readonly socket: BinarySocket,
        private readonly ciphers: TransportCiphers,
    ) {
        const heartbeatTimer = setInterval(() => this.enqueueMessage(Uint8Array.of(HEARTBEAT)), HEARTBEAT_INTERVAL_MS);
        void socket.closed.then(() => clearInterval(heartbeatTimer));
    }

    /** True after a suspension, during which the receive timeout does not run. */
    isHeartbeatOverdue(): boolean {
        return Date.now() - this.lastReceivedAt > HEARTBEAT_INTERVAL_MS * 1.5;
    }

    /** Throws `frame_too_large` before sending anything, so the channel stays usable. */
    sendFrame(frame: Frame): void {
        const bytes = encodeFrame(frame);
        for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
            const endOffset = offset + CHUNK_BYTES;
            const marker = endOffset >= bytes.length ? FINAL_CHUNK : PARTIAL_CHUNK;
            this.enqueueMessage(concatBytes(Uint8Array.of(marker), bytes.subarray(offset, endOffset)));
        }
    }

    /** Any failure closes the channel. */
    async receiveFrame(): Promise<Frame> {
        try {
            return decodeFrame(await this.receiveChunks());
        } catch (error) {
            this.socket.close(toProtocolError(error));
            throw error;
        }
    }

    /** Closes the socket after the frames already passed to `sendFrame`. */
    async flushAndClose(error?: ProtocolError): Promise<void> {
        await this.sendQueue;
        this.socket.close(error);
    }

    private async receiveChunks(): Promise<Uint8Array> {
        const chunks: Uint8Array[] = [];
        for (;;) {
            const ciphertext = await this.socket.runWithTimeout(RECEIVE_TIMEOUT_MS, () => this.socket.receiveMessage());
            const plaintext = await this.ciphers.receiveCipher.decrypt(ciphertext);
            // After a suspension, a message may have waited in the socket's buffer and says nothing about the peer.
            if (Date.now() - this.lastReceivedAt < RECEIVE_TIMEOUT_MS) {
                this.lastReceivedAt = Date.now();
            }
            if (plaintext[0] === HEARTBEAT) {
                continue;
            }
            const chunk = plaintext.subarray(1);
            assertFrameSize(chunks.length * CHUNK_BYTES + chunk.length);
            if (plaintext[0] === FINAL_CHUNK) {
                return concatBytes(...chunks, chunk);
            }
            if (chunk.length !== CHUNK_BYTES) {
                throw new ProtocolError(
                    'invalid_frame',
                    `A partial chunk has ${chunk.length} bytes, not ${CHUNK_BYTES}`,
                );
            }
            chunks.push(chunk);
        }
    }

    private enqueueMessage(plaintext: Uint8Array): void {
        this.sendQueue = this.sendQueue
            .then(async () => this.socket.sendMessage(await this.ciphers.sendCipher.encrypt(plaintext)))
            .catch((error: unknown) => this.socket.close(toProtocolError(error)));
    }
}
