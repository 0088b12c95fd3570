import type { ClientEnvironment } from '@sidedesk/client';
import { nodeCrypto } from '@sidedesk/daemon/transport/nodeCrypto';
import { WebSocket } from 'ws';

/** Lets the phone's client run on Node.js, in tests and benchmarks. */
export const nodeClientEnvironment: ClientEnvironment = {
    crypto: nodeCrypto,
    createWebSocket: (url) => new WebSocket(url),
};
