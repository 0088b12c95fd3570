import {
    type DevServer,
    MAX_PROCESS_COUNT,
    type ProcessInfo,
    type ProcessList,
    type ResourceUsage,
    searchProcessList,
} from '@sidedesk/protocol';
import { collectProtectedPids, collectTreePids } from './processRelations';
import type { MeasuredProcess } from './ProcessSampler';

const MAX_NAME_LENGTH = 60;
const MAX_COMMAND_LENGTH = 400;

function truncateText(text: string, maxLength: number): string {
    return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}

function summarizeUsage(usages: ResourceUsage[]): ResourceUsage {
    return {
        cpuPercent: Math.round(usages.reduce((total, { cpuPercent }) => total + cpuPercent, 0)),
        ports: [...new Set(usages.flatMap(({ ports }) => ports))].sort((first, second) => first - second),
    };
}

function compareProcesses(first: ProcessInfo, second: ProcessInfo): number {
    const getLowestPort = ({ ports }: ProcessInfo): number => ports[0] ?? Number.MAX_SAFE_INTEGER;
    return (
        Number(second.devServerId !== undefined) - Number(first.devServerId !== undefined) ||
        getLowestPort(first) - getLowestPort(second) ||
        second.cpuPercent - first.cpuPercent ||
        first.name.localeCompare(second.name)
    );
}

function mapPidsToDevServers(processes: MeasuredProcess[], devServers: DevServer[]): Map<number, string> {
    const devServerIds = new Map<number, string>();
    for (const { id, status } of devServers) {
        if (status.state === 'running') {
            collectTreePids(processes, status.pid).forEach((pid) => devServerIds.set(pid, id));
        }
    }
    return devServerIds;
}

export function buildProcessList(
    measuredProcesses: MeasuredProcess[],
    devServers: DevServer[],
    daemonPid: number,
    searchText = '',
): ProcessList {
    const devServerIds = mapPidsToDevServers(measuredProcesses, devServers);
    const protectedPids = collectProtectedPids(measuredProcesses, daemonPid);
    const processes = measuredProcesses.map((measured) => ({
        pid: measured.pid,
        startTime: measured.startTime,
        name: truncateText(measured.name, MAX_NAME_LENGTH),
        command: truncateText(measured.command, MAX_COMMAND_LENGTH),
        devServerId: devServerIds.get(measured.pid),
        isProtected: protectedPids.has(measured.pid),
        ...summarizeUsage([measured]),
    }));
    const completeList = {
        devServers: devServers.map((devServer) => ({
            ...devServer,
            ...summarizeUsage(processes.filter(({ devServerId }) => devServerId === devServer.id)),
        })),
        processes,
        isTruncated: false,
    };
    const matches = searchProcessList(completeList, searchText);
    return {
        devServers: matches.devServers,
        processes: matches.processes.toSorted(compareProcesses).slice(0, MAX_PROCESS_COUNT),
        isTruncated: matches.processes.length > MAX_PROCESS_COUNT,
    };
}
