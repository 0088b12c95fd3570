import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { executeFile } from './executeFile';

const TERMINATION_GRACE_MS = 2000;
const EXIT_POLL_INTERVAL_MS = 20;
/** The index of `starttime` among the fields of /proc/<pid>/stat that follow the command name. */
const START_TIME_FIELD_INDEX = 19;

/** Returns false when no such process exists or it belongs to another user. A negative `pid` is a process group. */
export function signalProcess(pid: number, signal: NodeJS.Signals | 0): boolean {
    try {
        return process.kill(pid, signal);
    } catch {
        return false;
    }
}

/** An opaque value that tells a process from a later one with the same PID. Undefined once it has exited. */
export async function readProcessStartTime(pid: number): Promise<string | undefined> {
    try {
        if (process.platform === 'linux') {
            const statLine = await readFile(`/proc/${pid}/stat`, 'utf8');
            const fields = statLine.slice(statLine.lastIndexOf(')') + 2).split(' ');
            const isZombie = fields[0] === 'Z';
            return isZombie ? undefined : fields[START_TIME_FIELD_INDEX];
        }
        const { stdout } =
            process.platform === 'win32'
                ? await executeFile('powershell.exe', ['-NoProfile', `(Get-Process -Id ${pid}).StartTime.Ticks`])
                : await executeFile('/bin/ps', ['-o', 'lstart=', '-p', String(pid)], { env: { TZ: 'UTC' } });
        return stdout.trim() || undefined;
    } catch {
        return undefined;
    }
}

async function isAnyProcessRunning(pids: number[]): Promise<boolean> {
    const startTimes = await Promise.all(pids.map(readProcessStartTime));
    return startTimes.some((startTime) => startTime !== undefined);
}

/** Sends SIGTERM, then SIGKILL, to a process and its descendants, and to its group if the daemon created that group. */
export async function terminateProcessTree(pid: number, { isOwnGroup }: { isOwnGroup: boolean }): Promise<void> {
    if (process.platform === 'win32') {
        // taskkill fails when the process has already exited.
        await executeFile('taskkill', ['/pid', String(pid), '/T', '/F']).catch(() => undefined);
        return;
    }
    const { pidtree } = await import('pidtree');
    const treePids = await pidtree(pid, { root: true }).catch((): number[] => []);
    const targets = isOwnGroup ? [-pid, ...treePids] : treePids;
    targets.forEach((target) => signalProcess(target, 'SIGTERM'));
    const deadline = performance.now() + TERMINATION_GRACE_MS;
    while (performance.now() < deadline && (await isAnyProcessRunning(treePids))) {
        await delay(EXIT_POLL_INTERVAL_MS);
    }
    targets.forEach((target) => signalProcess(target, 'SIGKILL'));
}
