import { connect, createServer, type Socket } from 'node:net';
import type { NetworkAddress } from '@sidedesk/protocol';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';

/** A TCP proxy on loopback that fails on demand. */
export interface FakeLink {
    address: NetworkAddress;
    /** Drops bytes without closing any socket, which leaves connections half-open. */
    discardTraffic: (directions?: LinkDirection[]) => void;
    /** Like `discardTraffic`, but only for the connections that are open now, and permanently. */
    stallConnections: (directions: LinkDirection[]) => void;
    /** Closes every connection, and each new one until `restoreTraffic`. */
    refuseConnections: () => void;
    restoreTraffic: () => void;
    closeConnections: () => void;
    stop: () => void;
}

export type LinkDirection = 'toServer' | 'toClient';

export async function createFakeLink(serverPort: number): Promise<FakeLink> {
    const streams = new Set<{ source: Socket; direction: LinkDirection; isStalled: boolean }>();
    let discardedDirections: LinkDirection[] = [];
    let isRefusing = false;

    function forwardTraffic(source: Socket, destination: Socket, direction: LinkDirection): void {
        const stream = { source: source.setNoDelay(), direction, isStalled: false };
        const isForwarding = (): boolean => !stream.isStalled && !discardedDirections.includes(direction);
        streams.add(stream);
        source.on('error', () => source.destroy());
        source.on('data', (bytes) => {
            if (isForwarding()) {
                destination.write(bytes);
            }
        });
        source.on('close', () => {
            streams.delete(stream);
            if (isForwarding()) {
                destination.end();
            }
        });
    }

    const server = createServer((clientSocket) => {
        if (isRefusing) {
            clientSocket.destroy();
            return;
        }
        const serverSocket = connect(serverPort, LOOPBACK_HOST);
        forwardTraffic(clientSocket, serverSocket, 'toServer');
        forwardTraffic(serverSocket, clientSocket, 'toClient');
    });
    const closeConnections = (): void => streams.forEach(({ source }) => source.destroy());
    return {
        address: { host: LOOPBACK_HOST, port: await listenOnLoopback(server) },
        discardTraffic: (directions = ['toServer', 'toClient']) => (discardedDirections = directions),
        stallConnections: (directions) =>
            streams.forEach((stream) => (stream.isStalled ||= directions.includes(stream.direction))),
        refuseConnections: () => {
            isRefusing = true;
            closeConnections();
        },
        restoreTraffic: () => {
            isRefusing = false;
            discardedDirections = [];
        },
        closeConnections,
        stop: () => {
            server.close();
            closeConnections();
        },
    };
}
