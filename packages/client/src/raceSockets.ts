import {
    BinarySocket,
    formatAddress,
    HANDSHAKE_TIMEOUT_MS,
    type NetworkAddress,
    ProtocolError,
    toProtocolError,
} from '@sidedesk/protocol';
import type { ClientEnvironment } from './clientEnvironment';

export function createSockets(
    environment: ClientEnvironment,
    addresses: NetworkAddress[],
    path: string,
): BinarySocket[] {
    const urls = new Set(addresses.map((address) => `ws://${formatAddress(address)}${path}`));
    return [...urls].map((url) => new BinarySocket(environment.createWebSocket(url)));
}

/** When all `attempts` fail, an error that a peer reported takes precedence over `unreachable`. */
export async function waitForFirstSuccess<Result>(attempts: Promise<Result>[]): Promise<Result> {
    try {
        return await Promise.any(attempts);
    } catch (aggregateError) {
        const errors = (aggregateError as AggregateError).errors.map((error) =>
            toProtocolError(error, 'invalid_frame'),
        );
        throw (
            errors.find((error) => error.code !== 'unreachable') ??
            new ProtocolError('unreachable', `None of ${attempts.length} connection attempts succeeded`)
        );
    }
}

/** Runs `operation` on each socket as soon as it opens, resolves with the first success and closes the other sockets. */
export async function raceSockets<Result>(
    sockets: BinarySocket[],
    operation: (socket: BinarySocket) => Result | Promise<Result>,
): Promise<Result> {
    const attempts = sockets.map((socket) =>
        socket.runWithTimeout(HANDSHAKE_TIMEOUT_MS, async () => {
            await socket.waitUntilOpen();
            return { socket, result: await operation(socket) };
        }),
    );
    const firstSuccess = await waitForFirstSuccess(attempts);
    sockets.filter((socket) => socket !== firstSuccess.socket).forEach((socket) => socket.close());
    return firstSuccess.result;
}
