import { setTimeout as delay } from 'node:timers/promises';
import { executeFile } from './executeFile';
import { readLinuxProcessStat } from './readLinuxProcessStat';

const TERMINATION_GRACE_MS = 2000;
const EXIT_POLL_INTERVAL_MS = 20;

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
            return readLinuxProcessStat(pid)?.startTime;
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

/** Resolves with false when one of `pids` is still running after the grace period. */
export async function waitForProcessExit(pids: number[]): Promise<boolean> {
    const deadline = performance.now() + TERMINATION_GRACE_MS;
    while (await isAnyProcessRunning(pids)) {
        if (performance.now() >= deadline) {
            return false;
        }
        await delay(EXIT_POLL_INTERVAL_MS);
    }
    return true;
}

/** Includes the members whose parent has exited, which are no longer descendants of the group's leader. */
async function listGroupPids(groupId: number): Promise<number[]> {
    // pgrep fails when the group is empty.
    const { stdout } = await executeFile('pgrep', ['-g', String(groupId)]).catch(() => ({ stdout: '' }));
    return stdout.split('\n').filter(Boolean).map(Number);
}

/** Sends SIGTERM, then SIGKILL, to a process and its descendants, and to its group if the daemon created that group. */
export async function terminateProcessTree(pid: number, { isOwnGroup }: { isOwnGroup: boolean }): Promise<void> {
    if (process.platform === 'win32') {
        // taskkill fails when the process has already exited.
        await executeFile('taskkill', ['/pid', String(pid), '/T', '/F']).catch(() => undefined);
        return;
    }
    const { pidtree } = await import('pidtree');
    const [treePids, groupPids] = await Promise.all([
        pidtree(pid, { root: true }).catch((): number[] => []),
        isOwnGroup ? listGroupPids(pid) : ([] as number[]),
    ]);
    const pidsOutsideGroup = treePids.filter((treePid) => !groupPids.includes(treePid));
    // Each process gets one SIGTERM, because many servers skip their cleanup on a second one.
    const targets = isOwnGroup ? [-pid, ...pidsOutsideGroup] : pidsOutsideGroup;
    for (const signal of ['SIGTERM', 'SIGKILL'] as const) {
        targets.forEach((target) => signalProcess(target, signal));
        await waitForProcessExit([...groupPids, ...pidsOutsideGroup]);
    }
}
