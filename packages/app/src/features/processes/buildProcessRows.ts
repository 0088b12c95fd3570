import type { ProcessInfo } from '@sidedesk/protocol';
import { processStrings } from '@/strings/processes';

export type ProcessListRow =
    | { type: 'caption'; text: string }
    | { type: 'process'; processInfo: ProcessInfo; isFirst: boolean; isLast: boolean };

function buildSection(caption: string, processes: ProcessInfo[]): ProcessListRow[] {
    const processRows = processes.map((processInfo, index): ProcessListRow => ({
        type: 'process',
        processInfo,
        isFirst: index === 0,
        isLast: index === processes.length - 1,
    }));
    return processRows.length === 0 ? [] : [{ type: 'caption', text: caption }, ...processRows];
}

/** Omits the processes of dev servers, which their cards represent. */
export function buildProcessRows(processes: ProcessInfo[]): ProcessListRow[] {
    const standaloneProcesses = processes.filter(({ devServerId }) => devServerId === undefined);
    const listeners = standaloneProcesses.filter(({ ports }) => ports.length > 0);
    const otherProcesses = standaloneProcesses.filter(({ ports }) => ports.length === 0);
    return [
        ...buildSection(processStrings.listenersCaption, listeners),
        ...buildSection(processStrings.otherProcessesCaption, otherProcesses),
    ];
}
