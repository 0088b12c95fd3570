import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import type { Database } from 'better-sqlite3';
import spawn from 'cross-spawn';
import { readProcessStartTime, terminateProcessTree } from './processTree';

export interface ProcessExit {
    exitCode: number | null;
    signal: NodeJS.Signals | null;
}

export interface ProcessSpecification {
    command: string;
    args: string[];
    workingDirectory: string;
    environment: NodeJS.ProcessEnv;
}

export interface ManagedProcess {
    pid: number;
    stdin: Writable;
    stdout: Readable;
    stderr: Readable;
    exited: Promise<ProcessExit>;
    /** Ends the process and its descendants. */
    terminateTree: () => Promise<void>;
}

/** Long-running children. They are recorded, so that those of a crashed daemon are ended at the next start. */
export class ChildProcesses {
    private readonly runningProcesses = new Set<ManagedProcess>();

    constructor(private readonly database: Database) {}

    async startProcess({
        command,
        args,
        workingDirectory,
        environment,
    }: ProcessSpecification): Promise<ManagedProcess> {
        // cross-spawn also starts the `.cmd` shims that npm installs on Windows.
        const child = spawn(command, args, {
            cwd: workingDirectory,
            env: environment,
            detached: process.platform !== 'win32',
            windowsHide: true,
        }) as ChildProcessWithoutNullStreams;
        await once(child, 'spawn');
        const pid = child.pid as number;
        // A write after the child's exit fails with EPIPE; `exited` reports the cause.
        child.stdin.on('error', () => undefined);

        const managedProcess: ManagedProcess = {
            pid,
            stdin: child.stdin,
            stdout: child.stdout,
            stderr: child.stderr,
            exited: new Promise((resolve) => child.on('exit', (exitCode, signal) => resolve({ exitCode, signal }))),
            terminateTree: async () => {
                await terminateProcessTree(pid, { isOwnGroup: true });
                await tracking;
            },
        };
        // Recording is best effort: on a full disk the process still runs and ends with the daemon.
        const tracking = this.trackProcess(managedProcess).catch(() => undefined);
        return managedProcess;
    }

    async terminateAll(): Promise<void> {
        await Promise.all([...this.runningProcesses].map((runningProcess) => runningProcess.terminateTree()));
    }

    async terminateOrphans(): Promise<void> {
        const orphans = this.database
            .prepare<[], { pid: number; startTime: string }>('SELECT pid, start_time AS startTime FROM child_processes')
            .all();
        await Promise.all(
            orphans.map(async ({ pid, startTime }) => {
                if ((await readProcessStartTime(pid)) === startTime) {
                    await terminateProcessTree(pid, { isOwnGroup: true });
                }
            }),
        );
        this.database.exec('DELETE FROM child_processes');
    }

    private async trackProcess(managedProcess: ManagedProcess): Promise<void> {
        const { pid, exited } = managedProcess;
        this.runningProcesses.add(managedProcess);
        void exited.then(() => this.runningProcesses.delete(managedProcess));
        const startTime = await readProcessStartTime(pid);
        if (startTime) {
            this.database.prepare('REPLACE INTO child_processes (pid, start_time) VALUES (?, ?)').run(pid, startTime);
            await exited;
            this.database.prepare('DELETE FROM child_processes WHERE pid = ?').run(pid);
        }
    }
}
