import { setTimeout as delay } from 'node:timers/promises';
import type { TerminalExit, TerminalSize } from '@sidedesk/protocol';
import { type IPty, spawn } from 'node-pty';
import { pidtree } from 'pidtree';
import type { ProcessSpecification } from '../system/ChildProcesses';
import { signalProcess, terminateProcessTree } from '../system/processTree';
import { startSessionReaper } from './sessionReaper';

const HANGUP_TIMEOUT_MS = 1000;

/** A program on a pseudoterminal. */
export class PtyProcess {
    /** Resolves after the last output. */
    readonly exited: Promise<void>;
    exit?: TerminalExit;
    private readonly pty: IPty;
    private readonly reaped: Promise<void>;

    constructor(
        { command, args, workingDirectory, environment }: ProcessSpecification,
        { columnCount, rowCount }: TerminalSize,
        onOutput: (output: string) => void,
    ) {
        this.pty = spawn(command, args, { cwd: workingDirectory, env: environment, cols: columnCount, rows: rowCount });
        this.pty.onData(onOutput);
        this.exited = new Promise((resolve) => {
            this.pty.onExit(({ exitCode, signal }) => {
                this.exit = { exitCode, signal: signal || undefined };
                resolve();
            });
        });
        this.reaped = this.exited.then(startSessionReaper(this.pty.pid));
    }

    writeInput(text: string): void {
        if (!this.exit) {
            this.pty.write(text);
        }
    }

    resizeWindow({ columnCount, rowCount }: TerminalSize): void {
        if (this.exit) {
            return;
        }
        try {
            this.pty.resize(columnCount, rowCount);
        } catch {
            // The descriptor closes shortly before node-pty reports the exit.
        }
    }

    /** Hangs up, as closing a terminal window does, then terminates the processes that are left. */
    async terminateTree(): Promise<void> {
        if (!this.exit) {
            // Listed first, because a process cannot be traced to a parent that has exited.
            const pids = await pidtree(this.pty.pid, { root: true }).catch(() => [this.pty.pid]);
            this.pty.kill();
            await Promise.race([this.exited, delay(HANGUP_TIMEOUT_MS, undefined, { ref: false })]);
            const remainingPids = pids.filter((pid) => signalProcess(pid, 0));
            await Promise.all(remainingPids.map((pid) => terminateProcessTree(pid, { isOwnGroup: false })));
        }
        await this.reaped;
    }
}
