import { readFileSync } from 'node:fs';
import { hasSystemErrorCode } from '../systemErrors';

/** Indexes among the fields of /proc/<pid>/stat that follow the command name. */
const FIELD_INDEXES = { state: 0, userTicks: 11, systemTicks: 12, startTime: 19 };
const CLOCK_TICK_MS = 10;

/** Undefined once the process has exited. The read is synchronous because procfs involves no disk access. */
export function readLinuxProcessStat(pid: number): { startTime: string; cpuTimeMs: number } | undefined {
    try {
        const statLine = readFileSync(`/proc/${pid}/stat`, 'utf8');
        const fields = statLine.slice(statLine.lastIndexOf(')') + 2).split(' ');
        const getField = (name: keyof typeof FIELD_INDEXES): string => fields[FIELD_INDEXES[name]] ?? '';
        const tickCount = Number(getField('userTicks')) + Number(getField('systemTicks'));
        const isZombie = getField('state') === 'Z';
        return isZombie ? undefined : { startTime: getField('startTime'), cpuTimeMs: tickCount * CLOCK_TICK_MS };
    } catch (error) {
        if (hasSystemErrorCode(error, 'ENOENT', 'ESRCH')) {
            return undefined;
        }
        throw error;
    }
}
