import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HANDSHAKE_TIMEOUT_MS, MAX_SOCKET_MESSAGE_BYTES, PAIRING_PATH, SESSION_PATH } from '@sidedesk/protocol';
import { WebSocketServer } from 'ws';
import { describeListenError } from './describeListenError';
import type { HandshakeLimiter, SocketAcceptor } from './HandshakeLimiter';

const MAX_TCP_CONNECTIONS = 256;

export interface DeviceListenerOptions {
    host?: string;
    port: number;
    limiter: HandshakeLimiter;
    acceptPairing: SocketAcceptor;
    acceptSession: SocketAcceptor;
}

export interface DeviceListener {
    port: number;
    stop: () => Promise<void>;
}

/** `Origin` is not checked: React Native sends one, and the handshake is the only authentication. */
export async function startDeviceListener(options: DeviceListenerOptions): Promise<DeviceListener> {
    const acceptorsByPath = new Map([
        [PAIRING_PATH, options.acceptPairing],
        [SESSION_PATH, options.acceptSession],
    ]);
    const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
    const httpServer = createServer((_request, response) => response.writeHead(426, { connection: 'close' }).end());
    httpServer.maxConnections = MAX_TCP_CONNECTIONS;
    httpServer.timeout = HANDSHAKE_TIMEOUT_MS;
    httpServer.on('upgrade', (request, tcpSocket, head) => {
        const acceptSocket = acceptorsByPath.get(request.url ?? '');
        const remoteAddress = request.socket.remoteAddress?.replace(/^::ffff:/, '');
        if (!acceptSocket || !remoteAddress) {
            tcpSocket.destroy();
            return;
        }
        webSocketServer.handleUpgrade(request, tcpSocket, head, (webSocket) => {
            void options.limiter.runHandshake(webSocket, remoteAddress, acceptSocket);
        });
    });

    try {
        await once(httpServer.listen(options.port, options.host), 'listening');
    } catch (error) {
        throw new Error(describeListenError(error, options.port, options.host), { cause: error });
    }

    return {
        port: (httpServer.address() as AddressInfo).port,
        stop: async () => {
            webSocketServer.clients.forEach((webSocket) => webSocket.terminate());
            httpServer.close().closeAllConnections();
            await once(httpServer, 'close');
        },
    };
}
