import { type ErrorCode, ProtocolError, toProtocolError } from '../errors';
import { pairingErrorCodes } from '../features/pairing';

/** The limit of a Noise message, and so of a WebSocket message. */
export const MAX_SOCKET_MESSAGE_BYTES = 65_535;

/** A close code from the private range. The close reason is an `ErrorCode`. */
export const ERROR_CLOSE_CODE = 4000;

/** Close reasons are not authenticated, so only those that change no stored state are passed on. */
const ACCEPTED_CLOSE_REASONS: readonly ErrorCode[] = [
    ...pairingErrorCodes,
    'disk_full',
    'rate_limited',
    'signed_out',
    'subscription_required',
];

/** The part of the WebSocket API that React Native, browsers and `ws` have in common. */
export interface StandardWebSocket {
    binaryType: string;
    send(data: Uint8Array<ArrayBuffer>): void;
    close(code: number, reason: string): void;
    addEventListener(type: 'open' | 'error', listener: () => void): void;
    addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
    addEventListener(type: 'close', listener: (event: { code: number; reason: string }) => void): void;
}

/** A WebSocket whose binary messages are awaited one at a time. */
export class BinarySocket {
    /** Resolves with the cause once either side has closed the socket. */
    readonly closed: Promise<ProtocolError>;
    /** A larger incoming message closes the socket. */
    maxMessageBytes = MAX_SOCKET_MESSAGE_BYTES;
    private readonly opened: Promise<undefined>;
    private readonly receivedMessages: Uint8Array[] = [];
    private closeError?: ProtocolError;
    private resolveClosed?: (error: ProtocolError) => void;
    private notifyReceiver?: () => void;

    constructor(private readonly webSocket: StandardWebSocket) {
        this.closed = new Promise((resolve) => (this.resolveClosed = resolve));
        this.opened = new Promise((resolve) => webSocket.addEventListener('open', () => resolve(undefined)));
        webSocket.binaryType = 'arraybuffer';
        webSocket.addEventListener('message', ({ data }) => this.handleMessage(data as string | ArrayBuffer));
        webSocket.addEventListener('error', () => this.close(new ProtocolError('unreachable', 'The socket failed')));
        webSocket.addEventListener('close', ({ code, reason }) => {
            const errorCode = ACCEPTED_CLOSE_REASONS.find((accepted) => accepted === reason) ?? 'unreachable';
            this.close(new ProtocolError(errorCode, `The socket closed with code ${code} and reason "${reason}"`));
        });
    }

    /** For a socket that was still connecting when it was wrapped. */
    async waitUntilOpen(): Promise<void> {
        const closeError = await Promise.race([this.opened, this.closed]);
        if (closeError) {
            throw closeError;
        }
    }

    sendMessage(message: Uint8Array): void {
        if (!this.closeError) {
            this.webSocket.send(message as Uint8Array<ArrayBuffer>);
        }
    }

    async receiveMessage(): Promise<Uint8Array> {
        const message = await this.peekMessage();
        this.receivedMessages.shift();
        return message;
    }

    /** Rejects once the socket is closed and every earlier message has been received. */
    async peekMessage(): Promise<Uint8Array> {
        for (;;) {
            const [message] = this.receivedMessages;
            if (message) {
                return message;
            }
            if (this.closeError) {
                throw this.closeError;
            }
            await new Promise<void>((resolve) => (this.notifyReceiver = resolve));
        }
    }

    async receiveMessageOfSize(byteCount: number): Promise<Uint8Array> {
        const message = await this.receiveMessage();
        if (message.length !== byteCount) {
            throw new ProtocolError('invalid_frame', `Expected ${byteCount} bytes, received ${message.length}`);
        }
        return message;
    }

    /** Runs `operation`, and closes the socket if it fails or takes longer than `timeoutMs`. */
    async runWithTimeout<Result>(timeoutMs: number, operation: () => Promise<Result>): Promise<Result> {
        const timer = setTimeout(() => {
            this.close(new ProtocolError('unreachable', `The peer did not respond within ${timeoutMs} ms`));
        }, timeoutMs);
        try {
            return await operation();
        } catch (error) {
            // The curve library throws a plain error for a malformed key.
            const protocolError = toProtocolError(error, 'invalid_frame');
            this.close(protocolError);
            throw protocolError;
        } finally {
            clearTimeout(timer);
        }
    }

    /** Sends `error.code` to the peer, unencrypted, as the close reason. */
    close(error = new ProtocolError('unreachable', 'The socket was closed locally')): void {
        if (this.closeError) {
            return;
        }
        this.closeError = error;
        this.webSocket.close(ERROR_CLOSE_CODE, error.code);
        this.resolveClosed?.(error);
        this.notifyReceiver?.();
    }

    private handleMessage(data: string | ArrayBuffer): void {
        if (typeof data === 'string') {
            this.close(new ProtocolError('invalid_frame', 'Expected a binary message, received text'));
        } else if (data.byteLength > this.maxMessageBytes) {
            const message = `A message of ${data.byteLength} bytes exceeds ${this.maxMessageBytes} bytes`;
            this.close(new ProtocolError('frame_too_large', message));
        } else if (!this.closeError) {
            this.receivedMessages.push(new Uint8Array(data));
            this.notifyReceiver?.();
        }
    }
}
