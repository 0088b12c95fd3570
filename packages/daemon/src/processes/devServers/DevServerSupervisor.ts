import { type DevServer, getErrorMessage, ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { KeyedQueue } from '../../system/KeyedQueue';
import type { ProcessReader } from '../platforms/processReader';
import type { DevServerRun, StopCause } from './DevServerRun';
import type { DevServerStore } from './DevServerStore';
import { launchDevServer } from './launchDevServer';

interface ActiveRun {
    run: DevServerRun;
    /** Resolves once the run has ended and its result is stored. */
    recorded: Promise<void>;
}

/** Starts and stops saved dev servers. Operations on one server run in sequence, so it never has two runs at once. */
export class DevServerSupervisor {
    private readonly activeRuns = new Map<string, ActiveRun>();
    private readonly queue = new KeyedQueue();
    private isShuttingDown = false;

    constructor(
        private readonly context: DaemonContext,
        private readonly store: DevServerStore,
        private readonly reader: ProcessReader,
    ) {}

    listDevServers(): DevServer[] {
        return this.store.listDevServers().map(({ id, name, command, workingDirectory, stoppedStatus }) => {
            const run = this.activeRuns.get(id)?.run;
            const runningStatus = run && { state: 'running' as const, pid: run.pid, startedAt: run.startedAt };
            return { id, name, command, workingDirectory, status: runningStatus ?? stoppedStatus };
        });
    }

    readOutput(devServerId: string): string {
        return this.activeRuns.get(devServerId)?.run.output.getPlainText() ?? this.store.readOutput(devServerId);
    }

    restartDevServer(devServerId: string): Promise<void> {
        return this.queue.runExclusively(devServerId, async () => {
            const devServer = this.store.getDevServer(devServerId);
            if (devServer.source === 'device') {
                // Throws if the directory is no longer shared.
                this.context.sharedDirectories.resolveSharedPath(devServer.workingDirectory);
            }
            await this.endRun(devServerId, 'requested');
            if (!this.isShuttingDown) {
                const run = await launchDevServer(this.context, this.reader, devServer);
                this.activeRuns.set(devServerId, { run, recorded: this.recordRunResult(devServerId, run) });
                // This result remains only if the daemon crashes during the run.
                this.store.saveRunResult(devServerId, { state: 'stopped', cause: 'daemon_stopped' }, '');
            }
        });
    }

    stopDevServer(devServerId: string, expectedPid: number): Promise<void> {
        return this.queue.runExclusively(devServerId, async () => {
            const run = this.activeRuns.get(devServerId)?.run;
            if (run && run.pid !== expectedPid) {
                throw new ProtocolError('process_changed', `The dev server has pid ${run.pid}, not ${expectedPid}`);
            }
            await this.endRun(devServerId, 'requested');
        });
    }

    removeDevServer(devServerId: string): Promise<void> {
        return this.queue.runExclusively(devServerId, async () => {
            await this.endRun(devServerId, 'requested');
            this.store.deleteDevServer(devServerId);
        });
    }

    async stopAll(): Promise<void> {
        this.isShuttingDown = true;
        await this.queue.waitForOperations();
        await Promise.all([...this.activeRuns.keys()].map((id) => this.endRun(id, 'daemon_stopped')));
    }

    private async endRun(devServerId: string, cause: StopCause): Promise<void> {
        const activeRun = this.activeRuns.get(devServerId);
        activeRun?.run.requestStop(cause);
        await activeRun?.recorded;
    }

    private async recordRunResult(devServerId: string, run: DevServerRun): Promise<void> {
        try {
            const status = await run.ended;
            this.store.saveRunResult(devServerId, status, run.output.getPlainText());
        } catch (error) {
            this.context.logger.error({ devServerId, cause: getErrorMessage(error) }, 'The run result was not stored');
        } finally {
            this.activeRuns.delete(devServerId);
        }
    }
}
