import { createRegistrationPayload, encodeRelayMessage, ProtocolError } from '@sidedesk/protocol';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../serverOptions';
import { computeSha256Hex, generateToken } from '../tokens';
import { findAccessRefusal } from './findAccessRefusal';
import { OnlineComputer } from './OnlineComputer';
import { createMessageListener, onFirstMessage } from './relaySockets';
import { verifyRegistration } from './verifyRegistration';

/** Authenticates the three kinds of relay socket, and hands each to its computer. */
export class Relay {
    private readonly computersById = new Map<string, OnlineComputer>();

    constructor(private readonly context: ServerContext) {}

    serveControlSocket(socket: WebSocket, computerId: string, logger: FastifyBaseLogger): void {
        const { publicUrl, registrations } = this.context;
        const challenge = generateToken();
        socket.send(encodeRelayMessage('challenge', { challenge }));
        onFirstMessage(socket, logger, 'register', (registration) => {
            const payload = createRegistrationPayload(challenge, new URL(publicUrl).hostname);
            verifyRegistration(computerId, payload, registration);
            registrations.replaceTokenHashes(computerId, registration.tokenHashes);
            const computer = this.addComputer(computerId, socket);
            const handleTokens = createMessageListener(socket, logger, 'tokens', ({ tokenHashes }) => {
                registrations.replaceTokenHashes(computerId, tokenHashes);
                computer.closeUnauthorizedConnections();
            });
            socket.on('message', handleTokens);
            socket.send(encodeRelayMessage('registered', {}));
        });
    }

    serveDeviceSocket(socket: WebSocket, computerId: string, logger: FastifyBaseLogger): void {
        onFirstMessage(socket, logger, 'authenticate', ({ sessionToken, relayToken }) => {
            const credentials = {
                computerId,
                sessionTokenHash: computeSha256Hex(sessionToken),
                relayTokenHash: computeSha256Hex(relayToken),
            };
            const refusal = findAccessRefusal(this.context, credentials);
            if (refusal) {
                throw new ProtocolError(refusal, 'The credentials do not permit a relayed connection');
            }
            this.requireComputer(computerId).connectDevice(socket, credentials);
        });
    }

    serveDataSocket(socket: WebSocket, computerId: string, logger: FastifyBaseLogger): void {
        onFirstMessage(socket, logger, 'accept', ({ ticket }) => {
            this.requireComputer(computerId).acceptDataSocket(socket, ticket);
        });
    }

    closeUnauthorizedConnections(): void {
        this.computersById.forEach((computer) => computer.closeUnauthorizedConnections());
    }

    listComputerIds(): string[] {
        return [...this.computersById.keys()];
    }

    /** Replaces an earlier control socket, which is half-open after the computer has changed networks. */
    private addComputer(computerId: string, controlSocket: WebSocket): OnlineComputer {
        const computer = new OnlineComputer(this.context, controlSocket);
        this.computersById.get(computerId)?.close();
        this.computersById.set(computerId, computer);
        controlSocket.once('close', () => {
            computer.close();
            if (this.computersById.get(computerId) === computer) {
                this.computersById.delete(computerId);
            }
        });
        return computer;
    }

    private requireComputer(computerId: string): OnlineComputer {
        const computer = this.computersById.get(computerId);
        if (!computer) {
            throw new ProtocolError('unreachable', `The computer "${computerId}" is offline`);
        }
        return computer;
    }
}
