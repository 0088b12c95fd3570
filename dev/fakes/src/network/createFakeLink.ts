import { connect, createServer, type Socket } from 'node:net';
import type { NetworkAddress } from '@sidedesk/protocol';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';

/** A TCP proxy on loopback that fails on demand. */
export interface FakeLink {
    address: NetworkAddress;
    /** Drops bytes without closing any socket, which leaves connections half-open. */
    discardTraffic: (directions?: LinkDirection[]) => void;
    /** Closes every connection, and each new one until `restoreTraffic`. */
    refuseConnections: () => void;
    restoreTraffic: () => void;
    closeConnections: () => void;
    stop: () => void;
}

export type LinkDirection = 'toServer' | 'toClient';

export async function createFakeLink(serverPort: number): Promise<FakeLink> {
    const sockets = new Set<Socket>();
    let discardedDirections: LinkDirection[] = [];
    let isRefusing = false;

    function forwardTraffic(source: Socket, destination: Socket, direction: LinkDirection): void {
        sockets.add(source.setNoDelay());
        source.on('error', () => source.destroy());
        source.on('data', (bytes) => {
            if (!discardedDirections.includes(direction)) {
                destination.write(bytes);
            }
        });
        source.on('close', () => {
            sockets.delete(source);
            if (!discardedDirections.includes(direction)) {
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
    const closeConnections = (): void => sockets.forEach((socket) => socket.destroy());
    return {
        address: { host: LOOPBACK_HOST, port: await listenOnLoopback(server) },
        discardTraffic: (directions = ['toServer', 'toClient']) => (discardedDirections = directions),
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
