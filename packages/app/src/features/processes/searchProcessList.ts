import type { DevServerInfo, ProcessInfo, ProcessList } from '@sidedesk/protocol';

/** Matches part of a name or command, the start of a port, or a whole PID. A dev server also matches by its processes. */
export function searchProcessList(processList: ProcessList, searchText: string): ProcessList {
    const query = searchText.trim().toLowerCase();
    const portQuery = query.replace(/^:/, '');
    const isMatch = ({ name, command, ports }: ProcessInfo | DevServerInfo): boolean =>
        name.toLowerCase().includes(query) ||
        command.toLowerCase().includes(query) ||
        ports.some((port) => String(port).startsWith(portQuery));

    const processes = processList.processes.filter(
        (processInfo) => isMatch(processInfo) || String(processInfo.pid) === query,
    );
    const devServers = processList.devServers.filter(
        (devServer) => isMatch(devServer) || processes.some(({ devServerId }) => devServerId === devServer.id),
    );
    return { ...processList, devServers, processes };
}
