import { getErrorMessage } from '@sidedesk/protocol';

export const DISK_FULL_MESSAGE = 'The disk is full. Free some space and try again. Paired devices stay paired.';

/** Whether `error` is a Node.js or SQLite error with one of `codes`. */
export function hasSystemErrorCode(error: unknown, ...codes: string[]): boolean {
    return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Includes a disk quota and a file size limit, which SQLite both reports as `SQLITE_IOERR_WRITE`. */
export function isDiskFullError(error: unknown): boolean {
    return hasSystemErrorCode(error, 'ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE');
}

/** The text that the CLI prints for `error`. */
export function describeError(error: unknown): string {
    return isDiskFullError(error) ? DISK_FULL_MESSAGE : getErrorMessage(error);
}
