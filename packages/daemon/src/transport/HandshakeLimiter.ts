import {
    BinarySocket,
    HANDSHAKE_TIMEOUT_MS,
    hasErrorCode,
    MAX_SOCKET_MESSAGE_BYTES,
    ProtocolError,
    type StandardWebSocket,
} from '@sidedesk/protocol';
import type { DaemonLimits } from '../daemonLimits';

const MAX_HANDSHAKE_MESSAGE_BYTES = 256;
const FAILURE_WINDOW_MS = 60_000;

/** Resolves once the peer is authenticated, and goes on serving it. Rejects when authentication fails. */
export type SocketAcceptor = (socket: BinarySocket, remoteAddress: string) => Promise<void>;

/** Bounds the time, memory and number of sockets that are not yet authenticated. */
export class HandshakeLimiter {
    private readonly activeHandshakes = new Set<{ remoteAddress: string }>();
    private readonly failureCounts = new Map<string, number>();
    private failureWindowEnd = 0;

    constructor(
        private readonly limits: DaemonLimits,
        private readonly getTime: () => number,
    ) {}

    /** Runs `acceptSocket` on an open `webSocket` within the limits. Never rejects: a failure closes the socket. */
    async runHandshake(
        webSocket: StandardWebSocket,
        remoteAddress: string,
        acceptSocket: SocketAcceptor,
    ): Promise<void> {
        const socket = new BinarySocket(webSocket);
        if (this.isLimitReached(remoteAddress)) {
            socket.close(new ProtocolError('rate_limited', `Too many handshakes from ${remoteAddress}`));
            return;
        }
        const handshake = { remoteAddress };
        this.activeHandshakes.add(handshake);
        socket.maxMessageBytes = MAX_HANDSHAKE_MESSAGE_BYTES;
        try {
            await socket.runWithTimeout(HANDSHAKE_TIMEOUT_MS, () => acceptSocket(socket, remoteAddress));
            socket.maxMessageBytes = MAX_SOCKET_MESSAGE_BYTES;
        } catch (error) {
            // A device closes the slower of its parallel sockets during the handshake, which is not a failure.
            if (!hasErrorCode(error, 'unreachable')) {
                this.failureCounts.set(remoteAddress, this.getFailureCount(remoteAddress) + 1);
            }
        } finally {
            this.activeHandshakes.delete(handshake);
        }
    }

    private isLimitReached(remoteAddress: string): boolean {
        const addressHandshakes = [...this.activeHandshakes].filter((active) => active.remoteAddress === remoteAddress);
        return (
            this.activeHandshakes.size >= this.limits.maxHandshakes ||
            addressHandshakes.length >= this.limits.maxHandshakesPerAddress ||
            this.getFailureCount(remoteAddress) >= this.limits.maxFailedHandshakesPerMinute
        );
    }

    private getFailureCount(remoteAddress: string): number {
        if (this.getTime() >= this.failureWindowEnd) {
            this.failureWindowEnd = this.getTime() + FAILURE_WINDOW_MS;
            this.failureCounts.clear();
        }
        return this.failureCounts.get(remoteAddress) ?? 0;
    }
}
