import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';
import type { DaemonLimits } from './daemonLimits';
import type { SharedDirectories } from './sharing/SharedDirectories';
import type { SyntaxHighlighter } from './syntax/SyntaxHighlighter';
import type { ChildProcesses } from './system/ChildProcesses';
import type { LoginShell } from './system/LoginShell';
import type { DeviceConnections } from './transport/DeviceConnections';

/** Stops one part of the daemon. Cleanups run in reverse order of registration. */
export type Cleanup = () => unknown;

/** The services that every feature of the daemon may use. */
export interface DaemonContext {
    stateDirectory: string;
    homeDirectory: string;
    database: Database;
    logger: Logger;
    getTime: () => number;
    limits: DaemonLimits;
    connections: DeviceConnections;
    sharedDirectories: SharedDirectories;
    loginShell: LoginShell;
    childProcesses: ChildProcesses;
    highlighter: SyntaxHighlighter;
}
