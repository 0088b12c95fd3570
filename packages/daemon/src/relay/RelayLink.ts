import { ed25519 } from '@noble/curves/ed25519.js';
import {
    BinarySocket,
    createRegistrationPayload,
    decodeRelayMessage,
    encodeRelayMessage,
    type ErrorCode,
    getBackoffDelayMs,
    getRelayUrl,
    HANDSHAKE_TIMEOUT_MS,
    MAX_SOCKET_MESSAGE_BYTES,
    type RelayMessageBody,
    type RelaySocketRole,
    toProtocolError,
} from '@sidedesk/protocol';
import type { Logger } from 'pino';
import { WebSocket } from 'ws';
import type { DaemonIdentity } from '../pairing/identity';
import type { HandshakeLimiter, SocketAcceptor } from '../transport/HandshakeLimiter';
import { terminateWhenUnresponsive } from './terminateWhenUnresponsive';

export interface RelayLinkServices {
    identity: DaemonIdentity;
    logger: Logger;
    limiter: HandshakeLimiter;
    pingIntervalMs: number;
    /** The only acceptor of relayed sockets, so pairing is impossible through the relay. */
    acceptSession: SocketAcceptor;
}

export interface RelayStatus {
    serverUrl: string;
    isConnected: boolean;
    /** Why the last attempt failed. Undefined during the first attempt and while connected. */
    failureCode?: ErrorCode;
}

/** The control socket to one relay, which reconnects until `stop` is called, and a data socket for each device. */
export class RelayLink {
    private controlSocket?: BinarySocket;
    private readonly dataSockets = new Set<WebSocket>();
    private state: 'connecting' | 'registered' | 'stopped' = 'connecting';
    private failureCount = 0;
    private failureCode?: ErrorCode;
    private retryTimer?: NodeJS.Timeout;

    constructor(
        private readonly services: RelayLinkServices,
        private readonly serverUrl: string,
        private tokenHashes: string[],
    ) {}

    getStatus(): RelayStatus {
        return { serverUrl: this.serverUrl, isConnected: this.state === 'registered', failureCode: this.failureCode };
    }

    start(): void {
        this.runControlSocket().catch((error: unknown) => this.scheduleRetry(error));
    }

    setTokenHashes(tokenHashes: string[]): void {
        this.tokenHashes = tokenHashes;
        if (this.state === 'registered') {
            this.controlSocket?.sendMessage(encodeRelayMessage('tokens', { tokenHashes }));
        }
    }

    stop(): void {
        this.state = 'stopped';
        clearTimeout(this.retryTimer);
        this.controlSocket?.close();
        this.dataSockets.forEach((webSocket) => webSocket.terminate());
    }

    private async runControlSocket(): Promise<void> {
        const webSocket = this.createWebSocket('control');
        webSocket.once('open', () => terminateWhenUnresponsive(webSocket, this.services.pingIntervalMs));
        const socket = new BinarySocket(webSocket);
        this.controlSocket = socket;
        const { tokenHashes } = this;
        await socket.runWithTimeout(HANDSHAKE_TIMEOUT_MS, () => this.registerComputer(socket, tokenHashes));
        if (this.state === 'stopped') {
            return;
        }
        this.state = 'registered';
        this.failureCount = 0;
        this.failureCode = undefined;
        this.services.logger.info({ serverUrl: this.serverUrl }, 'Relay connected');
        if (this.tokenHashes !== tokenHashes) {
            // The list changed during the registration.
            this.setTokenHashes(this.tokenHashes);
        }
        for (;;) {
            this.openDataSocket(decodeRelayMessage('connect', await socket.receiveMessage()));
        }
    }

    private async registerComputer(socket: BinarySocket, tokenHashes: string[]): Promise<void> {
        const { relayPrivateKey } = this.services.identity;
        const { challenge } = decodeRelayMessage('challenge', await socket.receiveMessage());
        const payload = createRegistrationPayload(challenge, new URL(this.serverUrl).hostname);
        socket.sendMessage(
            encodeRelayMessage('register', {
                publicKey: Buffer.from(ed25519.getPublicKey(relayPrivateKey)).toString('hex'),
                signature: Buffer.from(ed25519.sign(payload, relayPrivateKey)).toString('hex'),
                tokenHashes,
            }),
        );
        decodeRelayMessage('registered', await socket.receiveMessage());
    }

    private openDataSocket({ ticket, tokenHash }: RelayMessageBody<'connect'>): void {
        const webSocket = this.createWebSocket('data');
        this.dataSockets.add(webSocket);
        webSocket.on('close', () => this.dataSockets.delete(webSocket));
        // A relayed device has no address here, so the per-address limits apply to its token.
        void this.services.limiter.runHandshake(webSocket, tokenHash, async (socket) => {
            await socket.waitUntilOpen();
            socket.sendMessage(encodeRelayMessage('accept', { ticket }));
            await this.services.acceptSession(socket, tokenHash);
        });
    }

    private scheduleRetry(error: unknown): void {
        if (this.state === 'stopped') {
            return;
        }
        this.failureCode = toProtocolError(error).code;
        if (this.failureCount === 0) {
            this.services.logger.warn({ serverUrl: this.serverUrl, cause: this.failureCode }, 'Relay disconnected');
        }
        this.state = 'connecting';
        // The jitter spreads out the daemons that one server restart disconnected together.
        const delayMs = getBackoffDelayMs(this.failureCount) * (0.5 + Math.random() / 2);
        this.retryTimer = setTimeout(() => this.start(), delayMs);
        this.failureCount += 1;
    }

    private createWebSocket(role: RelaySocketRole): WebSocket {
        const url = getRelayUrl(this.serverUrl, this.services.identity.computerId, role);
        return new WebSocket(url, { maxPayload: MAX_SOCKET_MESSAGE_BYTES, perMessageDeflate: false });
    }
}
