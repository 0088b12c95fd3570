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
import type { DaemonStatus } from './statusControlHandlers';

const STATUS_TIMEOUT_MS = 10_000;
const UNRESPONSIVE_MESSAGE =
    'Sidedesk is running but does not answer. If you suspended it with Ctrl-Z, resume it with "fg". ' +
    'Otherwise end its process, whose ID is in "sidedesk logs", and start it again.';

class DaemonNotRunningError extends Error {}

type ControlResult<Method extends ControlMethod> = Awaited<ReturnType<ControlHandlers[Method]>>;

/** Calls the control handlers of the daemon that runs for `stateDirectory`. */
export class ControlClient {
    constructor(private readonly stateDirectory: string) {}

    /** Undefined when the daemon is not running. Rejects when it is suspended or hung. */
    async findStatus(): Promise<DaemonStatus | undefined> {
        const signal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
        try {
            return await this.callHandler('status.get', undefined, { signal, reportProgress: () => undefined });
        } catch (error) {
            if (error instanceof DaemonNotRunningError) {
                return undefined;
            }
            throw signal.aborted ? new Error(UNRESPONSIVE_MESSAGE) : error;
        }
    }

    /** Takes the same arguments as the handler. Aborting `call.signal` disconnects, which aborts it on the daemon too. */
    sendRequest<Method extends ControlMethod>(
        method: Method,
        ...handlerArguments: Parameters<ControlHandlers[Method]>
    ): Promise<ControlResult<Method>> {
        const [params, call] = handlerArguments as [unknown?, ControlCall<unknown>?];
        return this.callHandler(method, params, call);
    }

    private async callHandler<Method extends ControlMethod>(
        method: Method,
        params: unknown,
        call?: ControlCall<unknown>,
    ): Promise<ControlResult<Method>> {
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
                throw new DaemonNotRunningError('Sidedesk is not running. Start it with "sidedesk start".');
            }
            throw error;
        } finally {
            socket.destroy();
        }
    }
}
