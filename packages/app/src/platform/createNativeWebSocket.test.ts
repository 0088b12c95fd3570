import { createNativeWebSocket } from './createNativeWebSocket';

it('closes a socket that opens after it was closed', () => {
    const listeners = {};
    const closeSocket = jest.fn();
    globalThis.WebSocket = jest.fn(() => ({
        close: closeSocket,
        addEventListener: (type, listener) => (listeners[type] = listener),
    }));
    createNativeWebSocket('ws://127.0.0.1').close(4000, 'unreachable');
    closeSocket.mockClear();

    listeners.open();

    expect(closeSocket).toHaveBeenCalledWith(4000, 'unreachable');
});
