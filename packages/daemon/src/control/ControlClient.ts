import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { hasSystemErrorCode } from '../systemErrors';
import type { ControlCall } from './controlCall';
import {
    type ControlHandlers,
    type ControlMethod,
    type ControlReplyLine,
    getControlSocketPath,
} from './controlProtocol';

type ControlResult<Method extends ControlMethod> = Awaited<ReturnType<ControlHandlers[Method]>>;

/** Calls the control handlers of the daemon that runs for `stateDirectory`. */
export class ControlClient {
    constructor(readonly stateDirectory: string) {}

    /** Takes the same arguments as the handler. Aborting `call.signal` disconnects, which aborts it on the daemon too. */
    async sendRequest<Method extends ControlMethod>(
        method: Method,
        ...handlerArguments: Parameters<ControlHandlers[Method]>
    ): Promise<ControlResult<Method>> {
        const [params, call] = handlerArguments as [unknown?, ControlCall<unknown>?];
        const socket = connect({ path: getControlSocketPath(this.stateDirectory), signal: call?.signal });
        try {
            await once(socket, 'connect');
            socket.write(`${JSON.stringify({ method, params })}\n`);
            for await (const line of createInterface({ input: socket })) {
                const reply = JSON.parse(line) as ControlReplyLine;
                if (reply.type === 'result') {
                    return reply.result as ControlResult<Method>;
                }
                if (reply.type === 'error') {
                    throw new Error(reply.message);
                }
                call?.reportProgress(reply.progress);
            }
            throw new Error('Sidedesk stopped before it answered.');
        } catch (error) {
            if (hasSystemErrorCode(error, 'ENOENT', 'ECONNREFUSED')) {
                throw new Error('Sidedesk is not running. Start it with "sidedesk start".');
            }
            throw error;
        } finally {
            socket.destroy();
        }
    }
}
