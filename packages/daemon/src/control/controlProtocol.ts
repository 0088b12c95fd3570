/** The CLI sends one JSON line; the daemon replies with progress lines and one result or error line. */
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import type { CiControlHandlers } from '../ci/ciFeature';
import type { PairingControlHandlers } from '../pairing/pairingControlHandlers';
import type { ProcessControlHandlers } from '../processes/processFeature';
import type { SessionControlHandlers } from '../sessions/sessionFeature';
import type { SharingControlHandlers } from '../sharing/sharingFeature';
import type { DaemonControlHandlers } from './daemonControlHandlers';
import type { StatusControlHandlers } from './statusControlHandlers';

export type FeatureControlHandlers = CiControlHandlers &
    ProcessControlHandlers &
    SessionControlHandlers &
    SharingControlHandlers;
export type ControlHandlers = DaemonControlHandlers &
    FeatureControlHandlers &
    PairingControlHandlers &
    StatusControlHandlers;
export type ControlMethod = keyof ControlHandlers;

export interface ControlRequestLine {
    method: ControlMethod;
    params: unknown;
}

export type ControlReplyLine =
    { type: 'progress'; progress: unknown } | { type: 'result'; result: unknown } | { type: 'error'; message: string };

/** `sun_path` holds 104 bytes on macOS, and a longer path is silently truncated. */
const MAX_SOCKET_PATH_BYTES = 103;

export function getControlSocketPath(stateDirectory: string): string {
    if (process.platform === 'win32') {
        return `\\\\.\\pipe\\sidedesk-${createHash('sha256').update(stateDirectory.toLowerCase()).digest('hex')}`;
    }
    const socketPath = join(stateDirectory, 'control.sock');
    if (Buffer.byteLength(socketPath) > MAX_SOCKET_PATH_BYTES) {
        throw new Error(`${socketPath} is longer than ${MAX_SOCKET_PATH_BYTES} bytes. Set a shorter SIDEDESK_HOME.`);
    }
    return socketPath;
}
