import {
    deviceEvents,
    type ErrorCode,
    type Frame,
    isNameInTable,
    type MethodName,
    methods,
    parseBody,
    ProtocolError,
    type ReplyFrame,
    type RequestFrame,
    toProtocolError,
} from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import { hasSystemErrorCode, isDiskFullError } from '../systemErrors';
import type { DeviceConnection } from './DeviceConnections';
import type { EventHandlers, RequestHandlers } from './handlers';
import { MutationLog } from './MutationLog';

const MAX_ERROR_MESSAGE_LENGTH = 32_000;

function getSystemErrorCode(error: unknown): ErrorCode {
    if (hasSystemErrorCode(error, 'ENOENT', 'ENOTDIR')) {
        return 'not_found';
    }
    if (hasSystemErrorCode(error, 'EACCES', 'EPERM')) {
        return 'permission_denied';
    }
    return isDiskFullError(error) ? 'disk_full' : 'internal';
}

/** Validates each frame from a device, calls its handler and sends the reply. */
export class FrameDispatcher {
    private readonly mutationLog: MutationLog;

    constructor(
        private readonly context: DaemonContext,
        private readonly requestHandlers: RequestHandlers<typeof methods>,
        private readonly eventHandlers: EventHandlers<typeof deviceEvents>,
    ) {
        this.mutationLog = new MutationLog(context);
    }

    /** Never rejects. An unknown event is ignored, since it may come from a newer app. */
    async dispatchFrame(frame: Frame, connection: DeviceConnection): Promise<void> {
        try {
            if (frame.type === 'request') {
                connection.channel.sendFrame(await this.handleRequest(frame, connection));
            } else if (frame.type === 'event' && isNameInTable(deviceEvents, frame.name)) {
                const body = parseBody(deviceEvents[frame.name], frame.body, frame.name) as never;
                this.eventHandlers[frame.name](body, connection);
            }
        } catch (error) {
            if (frame.type === 'request') {
                connection.channel.sendFrame(this.createErrorReply(frame, error));
            } else {
                this.context.logger.warn({ err: error }, 'A device event failed');
            }
        }
    }

    private handleRequest(frame: RequestFrame, connection: DeviceConnection): Promise<ReplyFrame> {
        const { name } = frame;
        if (!isNameInTable(methods, name)) {
            throw new ProtocolError('unknown_method', `The daemon has no method "${name}"`);
        }
        return methods[name].kind === 'mutation'
            ? this.mutationLog.runOnce(connection.device.id, frame, () => this.callHandler(name, frame, connection))
            : this.callHandler(name, frame, connection);
    }

    private async callHandler(
        name: MethodName,
        frame: RequestFrame,
        connection: DeviceConnection,
    ): Promise<ReplyFrame> {
        try {
            // TypeScript cannot correlate `name` with the type of its parameters.
            const params = parseBody(methods[name].params, frame.body, name) as never;
            return { type: 'response', id: frame.id, body: await this.requestHandlers[name](params, connection) };
        } catch (error) {
            return this.createErrorReply(frame, error);
        }
    }

    private createErrorReply(frame: RequestFrame, error: unknown): ReplyFrame {
        const { code, message } = toProtocolError(error, getSystemErrorCode(error));
        if (code === 'internal') {
            this.context.logger.error({ err: error, method: frame.name }, 'A request failed');
        }
        return { type: 'error', id: frame.id, code, message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH) };
    }
}
