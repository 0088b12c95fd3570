import { statSync } from 'node:fs';
import type { DevServer } from '@sidedesk/protocol';
import { describeDirectory } from '../../sharing/SharedDirectories';
import { resolveRealPath } from '../../system/paths';
import type { DevServerStore } from './DevServerStore';
import type { DevServerSupervisor } from './DevServerSupervisor';

export interface DevServerControlHandlers {
    'devServers.add': (params: { command: string; workingDirectory: string; name?: string }) => DevServer;
    'devServers.restart': (params: { devServerId: string }) => Promise<void>;
    'devServers.remove': (params: { nameOrId: string }) => Promise<void>;
    'devServers.list': () => DevServer[];
}

function resolveDevServer(devServers: DevServer[], nameOrId: string): DevServer {
    const [match, ...otherMatches] = devServers.filter(({ id, name }) => id === nameOrId || name === nameOrId);
    if (!match) {
        throw new Error(`"${nameOrId}" is not a saved dev server. See "sidedesk dev-servers list".`);
    }
    if (otherMatches.length > 0) {
        throw new Error(`Several dev servers are called "${nameOrId}". Use an id from "sidedesk dev-servers list".`);
    }
    return match;
}

export function createDevServerControlHandlers(
    store: DevServerStore,
    supervisor: DevServerSupervisor,
    shellPath: string,
): DevServerControlHandlers {
    return {
        'devServers.add': (params) => {
            const command = params.command.trim();
            const workingDirectory = resolveRealPath(params.workingDirectory);
            if (command === '') {
                throw new Error('The command is empty.');
            }
            if (!statSync(workingDirectory, { throwIfNoEntry: false })?.isDirectory()) {
                throw new Error(`${params.workingDirectory} is not a folder.`);
            }
            const devServerId = store.saveDevServer({
                name: params.name?.trim() || describeDirectory(workingDirectory).label,
                command,
                workingDirectory,
                program: shellPath,
                args: ['-c', command],
                source: 'cli',
            });
            return resolveDevServer(supervisor.listDevServers(), devServerId);
        },
        'devServers.restart': ({ devServerId }) => supervisor.restartDevServer(devServerId),
        'devServers.remove': ({ nameOrId }) =>
            supervisor.removeDevServer(resolveDevServer(supervisor.listDevServers(), nameOrId).id),
        'devServers.list': () => supervisor.listDevServers(),
    };
}
