import { z } from 'zod';
import { accountErrorCodes } from './features/account';
import { agentErrorCodes } from './features/agents';
import { ciErrorCodes } from './features/ci';
import { connectionErrorCodes } from './features/connection';
import { fileErrorCodes } from './features/files';
import { gitErrorCodes } from './features/git';
import { notificationErrorCodes } from './features/notifications';
import { pairingErrorCodes } from './features/pairing';
import { processErrorCodes } from './features/processes';
import { questionErrorCodes } from './features/questions';
import { sessionErrorCodes } from './features/sessions';
import { sharingErrorCodes } from './features/sharing';
import { terminalErrorCodes } from './features/terminal';

export const errorCodeSchema = z.enum([
    ...accountErrorCodes,
    ...agentErrorCodes,
    ...connectionErrorCodes,
    ...notificationErrorCodes,
    ...pairingErrorCodes,
    ...questionErrorCodes,
    ...ciErrorCodes,
    ...fileErrorCodes,
    ...gitErrorCodes,
    ...processErrorCodes,
    ...terminalErrorCodes,
    ...sessionErrorCodes,
    ...sharingErrorCodes,
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An error that can cross the connection. `message` is technical; the app derives its text from `code`. */
export class ProtocolError extends Error {
    override readonly name = 'ProtocolError';

    constructor(
        readonly code: ErrorCode,
        message: string,
    ) {
        super(message);
    }
}

export function getErrorMessage(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}

export function toProtocolError(error: unknown, defaultCode: ErrorCode = 'internal'): ProtocolError {
    return error instanceof ProtocolError ? error : new ProtocolError(defaultCode, getErrorMessage(error));
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ProtocolError && error.code === code;
}

/** Validates the body of the frame called `frameName`. */
export function parseBody<Schema extends z.ZodType>(schema: Schema, body: unknown, frameName: string): z.infer<Schema> {
    const result = schema.safeParse(body);
    if (!result.success) {
        throw new ProtocolError('invalid_frame', `Invalid body of "${frameName}": ${z.prettifyError(result.error)}`);
    }
    return result.data;
}
