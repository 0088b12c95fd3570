import { encodeRelayMessage, HANDSHAKE_TIMEOUT_MS, ProtocolError } from '@sidedesk/protocol';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../serverOptions';
import { generateToken } from '../tokens';
import { type DeviceCredentials, findAccessRefusal } from './findAccessRefusal';
import { closeSocket, forwardMessages, MAX_BUFFERED_BYTES } from './relaySockets';

interface RelayedConnection {
    credentials: DeviceCredentials;
    deviceSocket: WebSocket;
    /** Undefined until the daemon accepts the ticket. */
    dataSocket?: WebSocket;
    acceptTimer: NodeJS.Timeout;
}

/** A registered control socket and the connections to its computer, which end with it. */
export class OnlineComputer {
    private readonly connectionsByTicket = new Map<string, RelayedConnection>();

    constructor(
        private readonly context: ServerContext,
        private readonly controlSocket: WebSocket,
    ) {}

    /** Asks the daemon for a data socket on behalf of an authorized device. */
    connectDevice(deviceSocket: WebSocket, credentials: DeviceCredentials): void {
        const { maxConnectionsPerComputer } = this.context.limits;
        if (this.connectionsByTicket.size >= maxConnectionsPerComputer) {
            throw new ProtocolError(
                'rate_limited',
                `The computer already has ${maxConnectionsPerComputer} connections`,
            );
        }
        if (this.controlSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
            throw new ProtocolError('unreachable', 'The computer does not read its control socket');
        }
        const ticket = generateToken();
        const acceptTimer = setTimeout(() => closeSocket(deviceSocket), HANDSHAKE_TIMEOUT_MS);
        this.connectionsByTicket.set(ticket, { credentials, deviceSocket, acceptTimer });
        deviceSocket.once('close', () => {
            clearTimeout(acceptTimer);
            this.connectionsByTicket.delete(ticket);
        });
        this.controlSocket.send(encodeRelayMessage('connect', { ticket, tokenHash: credentials.relayTokenHash }));
    }

    acceptDataSocket(dataSocket: WebSocket, ticket: string): void {
        const connection = this.connectionsByTicket.get(ticket);
        if (!connection || connection.dataSocket) {
            throw new ProtocolError('unreachable', 'No device is waiting for ticket');
        }
        clearTimeout(connection.acceptTimer);
        connection.dataSocket = dataSocket;
        connection.deviceSocket.send(encodeRelayMessage('ready', {}));
        forwardMessages(connection.deviceSocket, dataSocket);
        forwardMessages(dataSocket, connection.deviceSocket);
    }

    closeUnauthorizedConnections(): void {
        for (const { credentials, deviceSocket, dataSocket } of this.connectionsByTicket.values()) {
            const refusal = findAccessRefusal(this.context, credentials);
            if (refusal) {
                closeSocket(deviceSocket, refusal);
                // A device that ignores the close frame must not be able to go on sending.
                dataSocket?.terminate();
            }
        }
    }

    close(): void {
        closeSocket(this.controlSocket);
        this.connectionsByTicket.forEach(({ deviceSocket }) => closeSocket(deviceSocket));
    }
}
