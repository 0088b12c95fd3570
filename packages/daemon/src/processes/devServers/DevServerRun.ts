import { finished } from 'node:stream/promises';
import type { DevServerStoppedStatus } from '@sidedesk/protocol';
import type { ManagedProcess } from '../../system/ChildProcesses';
import { OutputTail } from '../../system/OutputTail';

/** A descendant that left the process tree can hold the pipes open indefinitely. */
const OUTPUT_DRAIN_TIMEOUT_MS = 1000;

export type StopCause = 'requested' | 'daemon_stopped';

/** One execution of a dev server's command. */
export class DevServerRun {
    readonly pid: number;
    readonly startedAt: number;
    readonly output = new OutputTail();
    /** Resolves once the whole process tree has ended and its output has been read. */
    readonly ended: Promise<DevServerStoppedStatus>;
    private resolveStopRequest?: (cause: StopCause) => void;

    constructor(
        private readonly child: ManagedProcess,
        private readonly getTime: () => number,
    ) {
        this.pid = child.pid;
        this.startedAt = getTime();
        for (const stream of [child.stdout, child.stderr]) {
            stream.setEncoding('utf8').on('data', (text: string) => this.output.appendText(text));
        }
        this.ended = this.superviseProcess();
    }

    requestStop(cause: StopCause): void {
        this.resolveStopRequest?.(cause);
    }

    private async superviseProcess(): Promise<DevServerStoppedStatus> {
        const stopRequest = new Promise<StopCause>((resolve) => (this.resolveStopRequest = resolve));
        const cause = await Promise.race([stopRequest, this.child.exited.then(() => 'exited' as const)]);
        // Also after an exit: a wrapper that died can leave a child that still holds the port.
        await this.child.terminateTree();
        const { exitCode, signal } = await this.child.exited;
        await this.drainOutput();
        return {
            state: 'stopped',
            cause,
            exitCode: exitCode ?? undefined,
            signal: signal ?? undefined,
            stoppedAt: this.getTime(),
        };
    }

    private async drainOutput(): Promise<void> {
        const streams = [this.child.stdout, this.child.stderr];
        const signal = AbortSignal.timeout(OUTPUT_DRAIN_TIMEOUT_MS);
        await Promise.allSettled(streams.map((stream) => finished(stream, { signal, writable: false })));
        streams.forEach((stream) => stream.destroy());
    }
}
