import { once } from 'node:events';
import { chmod, rm } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { describeError } from '../systemErrors';
import type { ControlCall } from './controlCall';
import {
    type ControlHandlers,
    type ControlReplyLine,
    type ControlRequestLine,
    getControlSocketPath,
} from './controlProtocol';

async function handleControlRequest(line: string, socket: Socket, handlers: ControlHandlers): Promise<void> {
    const sendReply = (reply: ControlReplyLine): void => void socket.write(`${JSON.stringify(reply)}\n`);
    const controller = new AbortController();
    socket.on('close', () => controller.abort());
    try {
        const { method, params } = JSON.parse(line) as ControlRequestLine;
        if (!Object.hasOwn(handlers, method)) {
            throw new Error(`The running Sidedesk does not know "${method}". Restart it to finish the update.`);
        }
        const handler = handlers[method] as (params: unknown, call: ControlCall<unknown>) => unknown;
        const result = await handler(params, {
            reportProgress: (progress) => sendReply({ type: 'progress', progress }),
            signal: controller.signal,
        });
        sendReply({ type: 'result', result });
    } catch (error) {
        sendReply({ type: 'error', message: describeError(error) });
    }
    socket.end();
}

/** Serves the CLI on a socket that only the daemon's user can open. The caller holds the single-instance lock. */
export async function startControlServer(
    stateDirectory: string,
    handlers: ControlHandlers,
): Promise<{ stop: () => Promise<void> }> {
    const socketPath = getControlSocketPath(stateDirectory);
    const sockets = new Set<Socket>();
    const server = createServer((socket) => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
        createInterface({ input: socket })
            .on('error', () => socket.destroy())
            .once('line', (line) => void handleControlRequest(line, socket, handlers));
    });

    if (process.platform !== 'win32') {
        await chmod(stateDirectory, 0o700);
        await rm(socketPath, { force: true });
    }
    await once(server.listen(socketPath), 'listening');

    return {
        stop: async () => {
            sockets.forEach((socket) => socket.destroy());
            await once(server.close(), 'close');
        },
    };
}
