import {
    decodeRelayMessage,
    ERROR_CLOSE_CODE,
    type ErrorCode,
    HANDSHAKE_TIMEOUT_MS,
    type RelayMessageBody,
    type RelayMessageName,
    toProtocolError,
} from '@sidedesk/protocol';
import type { FastifyBaseLogger } from 'fastify';
import { WebSocket } from 'ws';

/** With more than this queued for a receiver, its sender is no longer read. */
export const MAX_BUFFERED_BYTES = 64 * 1024;

export function closeSocket(socket: WebSocket, reason: ErrorCode = 'unreachable'): void {
    socket.close(ERROR_CLOSE_CODE, reason);
    // A paused socket would never read the peer's close frame.
    socket.resume();
}

/** A `message` listener that closes `socket` when the message is not a valid `name`, or when `handleBody` throws. */
export function createMessageListener<Name extends RelayMessageName>(
    socket: WebSocket,
    logger: FastifyBaseLogger,
    name: Name,
    handleBody: (body: RelayMessageBody<Name>) => void,
): (message: Buffer) => void {
    return (message) => {
        if (socket.readyState !== WebSocket.OPEN) {
            return;
        }
        try {
            handleBody(decodeRelayMessage(name, message));
        } catch (error) {
            const { code } = toProtocolError(error);
            if (code === 'internal') {
                logger.error({ err: error }, 'A relay message failed');
            } else {
                logger.info({ cause: code }, 'Relay socket refused');
            }
            closeSocket(socket, code);
        }
    };
}

/** Handles the message that authenticates `socket`, and terminates the socket if none arrives in time. */
export function onFirstMessage<Name extends RelayMessageName>(
    socket: WebSocket,
    logger: FastifyBaseLogger,
    name: Name,
    handleBody: (body: RelayMessageBody<Name>) => void,
): void {
    const timer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', () => clearTimeout(timer));
    socket.once('message', createMessageListener(socket, logger, name, handleBody));
}

/** Forwards one direction, and stops reading `source` while `destination` is behind. */
export function forwardMessages(source: WebSocket, destination: WebSocket): void {
    function resumeWhenDrained(): void {
        if (source.isPaused && destination.bufferedAmount <= MAX_BUFFERED_BYTES) {
            source.resume();
        }
    }
    source.on('message', (message: Buffer) => {
        if (destination.readyState !== WebSocket.OPEN) {
            return;
        }
        destination.send(message, resumeWhenDrained);
        if (destination.bufferedAmount > MAX_BUFFERED_BYTES) {
            source.pause();
        }
    });
    source.once('close', () => closeSocket(destination));
}
