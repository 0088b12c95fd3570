import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { LogPage, MethodParams } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import type { CiProvider } from '../ciProvider';
import { JobLog } from './JobLog';

const MAX_CACHED_LOG_COUNT = 4;

/** Keeps the most recently read logs in the state directory. */
export class JobLogCache {
    /** Ordered from least to most recently read. */
    private readonly logs = new Map<string, JobLog>();
    private readonly directory: string;

    constructor(private readonly context: Pick<DaemonContext, 'stateDirectory' | 'getTime'>) {
        this.directory = join(context.stateDirectory, 'ci-logs');
        // A daemon that crashed leaves its files behind.
        this.deleteDirectory();
    }

    async readPage(provider: CiProvider, { position, ...reference }: MethodParams<'ci.log'>): Promise<LogPage | null> {
        const key = JSON.stringify([
            reference.connectionName,
            reference.project,
            reference.pipelineId,
            reference.jobId,
        ]);
        const log = this.logs.get(key) ?? new JobLog(reference, this.directory, this.context.getTime);
        this.logs.delete(key);
        this.logs.set(key, log);
        const [page] = await Promise.all([log.readPage(provider, position), this.evictLogs(MAX_CACHED_LOG_COUNT)]);
        return page;
    }

    deleteLogs(): Promise<void> {
        return this.evictLogs(0);
    }

    /** Does not wait for a provider, which may take until its timeout to answer. */
    stop(): void {
        this.logs.forEach((log) => log.cancelDownload());
        this.deleteDirectory();
    }

    private deleteDirectory(): void {
        rmSync(this.directory, { recursive: true, force: true });
    }

    private async evictLogs(retainedCount: number): Promise<void> {
        const evictedEntries = [...this.logs].reverse().slice(retainedCount);
        evictedEntries.forEach(([key]) => this.logs.delete(key));
        await Promise.all(evictedEntries.map(([, log]) => log.deleteCopy()));
    }
}
