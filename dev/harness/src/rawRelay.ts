/** Both ends of the relay protocol without a daemon or an app, for load and for what those would never send. */
import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import {
    createRegistrationPayload,
    decodeRelayMessage,
    encodeRelayMessage,
    getRelayUrl,
    KEY_BYTES,
    type RelayMessageBody,
    type RelayMessageName,
    type RelaySocketRole,
} from '@sidedesk/protocol';
import { computeSha256Hex, generateToken } from '@sidedesk/server/tokens';
import { WebSocket } from 'ws';
import { addCleanup } from './cleanups';

export interface RelayTarget {
    serverUrl: string;
    computerId: string;
    /** Sent as `X-Forwarded-For`, as a reverse proxy would. */
    clientAddress?: string;
}

export interface RawComputer extends RelayTarget {
    relayToken: string;
    controlSocket: WebSocket;
}

export function createRelaySocket(
    { serverUrl, computerId, clientAddress }: RelayTarget,
    role: RelaySocketRole,
): WebSocket {
    const headers = clientAddress ? { 'x-forwarded-for': clientAddress } : undefined;
    const socket = new WebSocket(getRelayUrl(serverUrl, computerId, role), { headers });
    addCleanup(() => socket.terminate());
    return socket;
}

async function receiveMessage<Name extends RelayMessageName>(
    socket: WebSocket,
    name: Name,
): Promise<RelayMessageBody<Name>> {
    const [message] = (await once(socket, 'message')) as [Buffer];
    return decodeRelayMessage(name, message);
}

export async function waitForCloseReason(socket: WebSocket): Promise<string> {
    const [, reason] = (await once(socket, 'close')) as [number, Buffer];
    return reason.toString();
}

/** Answers the relay's challenge with a new key, and does not wait for the outcome. */
export async function sendRegistration(
    serverUrl: string,
    overrides: Partial<RelayTarget> & { signedHostname?: string } = {},
): Promise<RawComputer> {
    const { publicKey, privateKey } = generateKeyPairSync('ed25519');
    const keyBytes = publicKey.export({ format: 'der', type: 'spki' }).subarray(-KEY_BYTES);
    const target = { serverUrl, computerId: computeSha256Hex(keyBytes), ...overrides };
    const relayToken = generateToken();
    const controlSocket = createRelaySocket(target, 'control');
    const { challenge } = await receiveMessage(controlSocket, 'challenge');
    const payload = createRegistrationPayload(challenge, overrides.signedHostname ?? new URL(serverUrl).hostname);
    controlSocket.send(
        encodeRelayMessage('register', {
            publicKey: keyBytes.toString('hex'),
            signature: sign(null, payload, privateKey).toString('hex'),
            tokenHashes: [computeSha256Hex(relayToken)],
        }),
    );
    return { ...target, relayToken, controlSocket };
}

export async function registerRawComputer(serverUrl: string, clientAddress?: string): Promise<RawComputer> {
    const computer = await sendRegistration(serverUrl, { clientAddress });
    await receiveMessage(computer.controlSocket, 'registered');
    return computer;
}

/** Opens a device socket and presents the credentials, without waiting for the outcome. */
export async function openDeviceSocket(
    computer: RelayTarget & { relayToken: string },
    sessionToken: string,
): Promise<WebSocket> {
    const socket = createRelaySocket(computer, 'device');
    await once(socket, 'open');
    socket.send(encodeRelayMessage('authenticate', { sessionToken, relayToken: computer.relayToken }));
    return socket;
}

export interface RawPair {
    deviceSocket: WebSocket;
    dataSocket: WebSocket;
}

/** Two sockets between which the relay forwards. */
export async function connectRawPair(computer: RawComputer, sessionToken: string): Promise<RawPair> {
    const deviceSocket = await openDeviceSocket(computer, sessionToken);
    const { ticket } = await receiveMessage(computer.controlSocket, 'connect');
    const dataSocket = createRelaySocket(computer, 'data');
    await once(dataSocket, 'open');
    dataSocket.send(encodeRelayMessage('accept', { ticket }));
    await receiveMessage(deviceSocket, 'ready');
    return { deviceSocket, dataSocket };
}
