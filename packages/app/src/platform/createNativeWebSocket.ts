import type { StandardWebSocket } from '@sidedesk/protocol';

/** On Android, React Native ignores `close` until a socket is open, so the call is repeated if it opens later. */
export function createNativeWebSocket(url: string): StandardWebSocket {
    const webSocket = new WebSocket(url);
    const closeSocket = webSocket.close.bind(webSocket);
    webSocket.close = (code, reason): void => {
        webSocket.addEventListener('open', () => closeSocket(code, reason));
        closeSocket(code, reason);
    };
    return webSocket;
}
