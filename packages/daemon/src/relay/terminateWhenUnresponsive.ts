import type { WebSocket } from 'ws';

/** Pings the open `webSocket`, and terminates it when a ping has no pong by the time of the next one. */
export function terminateWhenUnresponsive(webSocket: WebSocket, pingIntervalMs: number): void {
    let isPongPending = false;
    webSocket.on('pong', () => (isPongPending = false));
    const timer = setInterval(() => {
        if (isPongPending) {
            webSocket.terminate();
        } else {
            isPongPending = true;
            webSocket.ping();
        }
    }, pingIntervalMs);
    webSocket.once('close', () => clearInterval(timer));
}
