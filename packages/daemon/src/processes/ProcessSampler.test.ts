import { expect, it } from 'vitest';
import { ProcessSampler } from './ProcessSampler';

/** Each read of the process table takes one second and returns the next of `readings` for one process. */
function createSampler(readings) {
    const clock = { time: 0 };
    const reader = {
        listProcesses: async () => {
            clock.time += 1000;
            return [{ pid: 7, startTime: 'first', ...readings.shift() }];
        },
        listPortListeners: async () => [],
    };
    return { clock, sampler: new ProcessSampler(reader, () => clock.time) };
}

it('measures current CPU usage, not the lifetime average', async () => {
    const { sampler } = createSampler([{ cpuTimeMs: 90_000 }, { cpuTimeMs: 90_250 }]);

    expect(await sampler.measureProcesses()).toMatchObject([{ cpuPercent: 25 }]);
});

it('measures a refresh against the previous sample', async () => {
    const { sampler, clock } = createSampler([{ cpuTimeMs: 0 }, { cpuTimeMs: 1000 }, { cpuTimeMs: 1200 }]);
    await sampler.measureProcesses();

    clock.time += 1000;

    expect(await sampler.measureProcesses()).toMatchObject([{ cpuPercent: 10 }]);
});

it('takes a new baseline after a long pause', async () => {
    const { sampler, clock } = createSampler([0, 0, 30_000, 30_000].map((cpuTimeMs) => ({ cpuTimeMs })));
    await sampler.measureProcesses();

    clock.time += 60_000;

    expect(await sampler.measureProcesses()).toMatchObject([{ cpuPercent: 0 }]);
});

it('ignores the CPU time of an earlier process with the same PID', async () => {
    const { sampler } = createSampler([{ cpuTimeMs: 90_000 }, { cpuTimeMs: 500, startTime: 'second' }]);

    expect(await sampler.measureProcesses()).toMatchObject([{ cpuPercent: 50 }]);
});
