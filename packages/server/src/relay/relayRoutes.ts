import websocket from '@fastify/websocket';
import { getRelayPath, MAX_SOCKET_MESSAGE_BYTES, tokenSchema } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HOUR_MS } from '../durations';
import { scheduleTask } from '../http/scheduleTask';
import type { ServerContext } from '../serverOptions';
import { Relay } from './Relay';

/** `closeTimeout` bounds how long a peer that ignores the close frame can delay a shutdown. */
const WEB_SOCKET_OPTIONS = { maxPayload: MAX_SOCKET_MESSAGE_BYTES, autoPong: false, closeTimeout: 2000 };

const SOCKET_ROUTE = { websocket: true, schema: { params: z.object({ computerId: tokenSchema }) } } as const;

export const relayRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
    const { limits, registrations } = context;
    const relay = new Relay(context);

    await server.register(websocket, { options: WEB_SOCKET_OPTIONS });
    server.websocketServer.on('connection', (socket, request) => {
        request.socket.setTimeout(limits.socketIdleTimeoutMs, () => socket.terminate());
        // Automatic pongs would queue without limit for a peer that pings and never reads.
        socket.on('ping', (data) => {
            if (socket.bufferedAmount === 0) {
                socket.pong(data);
            }
        });
    });

    server.get(
        getRelayPath(':computerId', 'control'),
        { ...SOCKET_ROUTE, config: { rateLimit: { max: limits.maxRegistrationsPerMinute } } },
        (socket, { params, log }) => relay.serveControlSocket(socket, params.computerId, log),
    );
    server.get(getRelayPath(':computerId', 'device'), SOCKET_ROUTE, (socket, { params, log }) =>
        relay.serveDeviceSocket(socket, params.computerId, log),
    );
    server.get(getRelayPath(':computerId', 'data'), SOCKET_ROUTE, (socket, { params, log }) =>
        relay.serveDataSocket(socket, params.computerId, log),
    );

    // Polled, because an expiry has no event and an operator command runs in another process.
    scheduleTask(server, limits.accessCheckIntervalMs, () => relay.closeUnauthorizedConnections());
    scheduleTask(server, HOUR_MS, () => registrations.deleteStaleRegistrations(relay.listComputerIds()));
};
