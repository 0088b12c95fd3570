import { getErrorMessage } from '@sidedesk/protocol';
import { hasSystemErrorCode } from '../systemErrors';

/** Tells the user why the daemon cannot listen, and what to change. */
export function describeListenError(error: unknown, port: number, host?: string): string {
    if (hasSystemErrorCode(error, 'EADDRINUSE')) {
        return `Port ${port} is in use by another program. Choose another with "sidedesk start --port <port>".`;
    }
    if (hasSystemErrorCode(error, 'EACCES')) {
        return `Port ${port} is reserved by the system. Choose another with "sidedesk start --port <port>".`;
    }
    if (hasSystemErrorCode(error, 'EADDRNOTAVAIL', 'ENOTFOUND')) {
        return `${host} is not an address of this computer. Correct --host, or leave it out.`;
    }
    return getErrorMessage(error);
}
