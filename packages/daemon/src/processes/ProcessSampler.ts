import { setTimeout as delay } from 'node:timers/promises';
import type { ResourceUsage } from '@sidedesk/protocol';
import type { ProcessReader, ProcessRecord } from './platforms/processReader';

/** CPU time advances in steps of 10 to 16 ms, so a shorter interval gives erratic percentages. */
const MIN_BASELINE_AGE_MS = 250;
const MAX_BASELINE_AGE_MS = 10_000;

export type MeasuredProcess = ProcessRecord & ResourceUsage;

interface CpuSample {
    sampledAt: number;
    cpuTimeMsByProcess: Map<string, number>;
}

function getProcessKey({ pid, startTime }: ProcessRecord): string {
    return `${pid}/${startTime}`;
}

/** Measures current CPU usage as the growth of CPU time since a recent sample. It does no work between calls. */
export class ProcessSampler {
    private recentSamples: CpuSample[] = [];

    constructor(
        private readonly reader: ProcessReader,
        private readonly getMonotonicTime: () => number,
    ) {}

    async measureProcesses(): Promise<MeasuredProcess[]> {
        const baseline = await this.getBaseline();
        const [{ records, sample }, listeners] = await Promise.all([
            this.takeSample(),
            this.reader.listPortListeners(),
        ]);
        const intervalMs = sample.sampledAt - baseline.sampledAt;
        return records.map((record) => {
            const usedMs = record.cpuTimeMs - (baseline.cpuTimeMsByProcess.get(getProcessKey(record)) ?? 0);
            return {
                ...record,
                cpuPercent: (100 * Math.max(usedMs, 0)) / intervalMs,
                ports: listeners.filter(({ pid }) => pid === record.pid).map(({ port }) => port),
            };
        });
    }

    private async getBaseline(): Promise<CpuSample> {
        const now = this.getMonotonicTime();
        this.recentSamples = this.recentSamples.filter(({ sampledAt }) => now - sampledAt <= MAX_BASELINE_AGE_MS);
        const baseline = this.recentSamples.findLast(({ sampledAt }) => now - sampledAt >= MIN_BASELINE_AGE_MS);
        if (baseline) {
            return baseline;
        }
        const { sample } = await this.takeSample();
        await delay(MIN_BASELINE_AGE_MS);
        return sample;
    }

    private async takeSample(): Promise<{ records: ProcessRecord[]; sample: CpuSample }> {
        const records = await this.reader.listProcesses();
        const sample = {
            sampledAt: this.getMonotonicTime(),
            cpuTimeMsByProcess: new Map(records.map((record) => [getProcessKey(record), record.cpuTimeMs])),
        };
        this.recentSamples.push(sample);
        return { records, sample };
    }
}
