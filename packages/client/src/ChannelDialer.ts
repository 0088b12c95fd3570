import { hexToBytes } from '@noble/hashes/utils.js';
import {
    BinarySocket,
    decodeRelayMessage,
    encodeRelayMessage,
    getRelayUrl,
    initiateSessionHandshake,
    type SecureChannel,
    SESSION_PATH,
} from '@sidedesk/protocol';
import type { ComputerConnectionOptions, ConnectionMode, RelayRoute } from './connectionOptions';
import { createSockets, raceSockets, waitForFirstSuccess } from './raceSockets';
import { resolveWithin } from './resolveWithin';

/** How long the direct addresses are tried alone. On another network they often time out instead of failing. */
const RELAY_DELAY_MS = 400;

export interface DialedChannel {
    channel: SecureChannel;
    mode: ConnectionMode;
}

/** Opens authenticated channels to one computer, and owns their sockets. */
export class ChannelDialer {
    private readonly sockets = new Set<BinarySocket>();
    private isClosed = false;

    constructor(private readonly options: ComputerConnectionOptions) {}

    /** Prefers a direct channel, and falls back to the relay. */
    async dialComputer(): Promise<DialedChannel> {
        const directAttempt = this.dialDirect();
        const earlyResult = await resolveWithin(RELAY_DELAY_MS, directAttempt).catch(() => undefined);
        const route = this.options.getRelayRoute?.();
        if (earlyResult || !route || this.isClosed) {
            return directAttempt;
        }
        const result = await waitForFirstSuccess([this.dialRelay(route), directAttempt]);
        [...this.sockets].filter((socket) => socket !== result.channel.socket).forEach((socket) => socket.close());
        return result;
    }

    async dialDirect(): Promise<DialedChannel> {
        const sockets = createSockets(this.options.environment, this.options.getAddresses(), SESSION_PATH);
        sockets.forEach((socket) => this.trackSocket(socket));
        return { mode: 'local', channel: await raceSockets(sockets, (socket) => this.runHandshake(socket)) };
    }

    close(): void {
        this.isClosed = true;
        this.sockets.forEach((socket) => socket.close());
    }

    private async dialRelay({ serverUrl, computerId, sessionToken, relayToken }: RelayRoute): Promise<DialedChannel> {
        const url = getRelayUrl(serverUrl, computerId, 'device');
        const socket = new BinarySocket(this.options.environment.createWebSocket(url));
        this.trackSocket(socket);
        const channel = await raceSockets([socket], async () => {
            socket.sendMessage(encodeRelayMessage('authenticate', { sessionToken, relayToken }));
            decodeRelayMessage('ready', await socket.receiveMessage());
            return this.runHandshake(socket);
        });
        return { mode: 'relay', channel };
    }

    private runHandshake(socket: BinarySocket): Promise<SecureChannel> {
        const { environment, keys } = this.options;
        const deviceKeys = {
            privateKey: hexToBytes(keys.devicePrivateKey),
            publicKey: hexToBytes(keys.devicePublicKey),
        };
        return initiateSessionHandshake(socket, environment.crypto, deviceKeys, hexToBytes(keys.daemonPublicKey));
    }

    private trackSocket(socket: BinarySocket): void {
        this.sockets.add(socket);
        void socket.closed.then(() => this.sockets.delete(socket));
    }
}
