import { readlink } from 'node:fs/promises';
import { readLinuxProcessStat } from '../../system/readLinuxProcessStat';
import { listPosixProcesses } from './posixProcesses';
import { type PortListener, type ProcessReader, runSystemTool } from './processReader';

/** Parses lines such as `LISTEN 0 511 [::1]:5173 [::]:* users:(("node",pid=812,fd=18))`. */
export function parseSsOutput(output: string): PortListener[] {
    return output.split('\n').flatMap((line) => {
        const port = Number(/:(\d+) /.exec(line)?.[1]);
        return [...line.matchAll(/",pid=(\d+),/g)].map(([, pid]) => ({ pid: Number(pid), port }));
    });
}

export const linuxProcessReader: ProcessReader = {
    // On Linux, ps rounds CPU time to seconds, and its start time shifts when the system clock is adjusted.
    listProcesses: async () =>
        (await listPosixProcesses('C.UTF-8')).flatMap((record) => {
            const stat = readLinuxProcessStat(record.pid);
            return stat ? { ...record, ...stat } : [];
        }),
    listPortListeners: async () =>
        parseSsOutput(await runSystemTool('ss', ['--listening', '--tcp', '--numeric', '--processes'])),
    readWorkingDirectory: (pid) => readlink(`/proc/${pid}/cwd`).catch(() => undefined),
};
