import type { ProcessRecord } from './platforms/processReader';

/** `rootPid`, the members of its process group, and all their descendants. */
export function collectTreePids(records: ProcessRecord[], rootPid: number): Set<number> {
    const groupMembers = records.filter(({ groupId }) => groupId === rootPid);
    const treePids = new Set([rootPid, ...groupMembers.map(({ pid }) => pid)]);
    // Iterating over a Set also visits the entries added meanwhile.
    for (const treePid of treePids) {
        records.filter(({ parentPid }) => parentPid === treePid).forEach(({ pid }) => treePids.add(pid));
    }
    return treePids;
}

/** The daemon and its ancestors. Stopping its terminal or its `npm run` wrapper would end the daemon too. */
export function collectProtectedPids(records: ProcessRecord[], daemonPid: number): Set<number> {
    const parentPids = new Map(records.map(({ pid, parentPid }) => [pid, parentPid]));
    const protectedPids = new Set<number>();
    let pid: number | undefined = daemonPid;
    // Windows keeps the PID of an exited parent, so PID reuse can form a cycle.
    while (pid !== undefined && !protectedPids.has(pid)) {
        protectedPids.add(pid);
        pid = parentPids.get(pid);
    }
    return protectedPids;
}
