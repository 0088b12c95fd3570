import { dirname } from 'node:path';
import type { DaemonContext } from '../daemonContext';
import { executeFile } from '../system/executeFile';
import { type ConnectionSettings, isValidProject } from './connectionSettings';

/** `git@host:path`, which git reads as `ssh://git@host/path`. */
const SCP_ADDRESS_PATTERN = /^([^/:]+):(?!\/\/)\/?/;

/** The remote URLs of the repositories in the shared directories. */
export async function listRemoteUrls({ sharedDirectories, loginShell }: DaemonContext): Promise<string[]> {
    const { glob } = await import('tinyglobby');
    const env = await loginShell.getEnvironment();
    const urls: string[] = [];
    for (const { path } of sharedDirectories.listDirectories()) {
        const options = { cwd: path, onlyFiles: false, expandDirectories: false, absolute: true };
        for (const gitPath of await glob(['.git', '*/.git', '*/*/.git'], options)) {
            const { stdout } = await executeFile('git', ['remote', '--verbose'], { cwd: dirname(gitPath), env }).catch(
                () => ({ stdout: '' }),
            );
            urls.push(...(stdout.match(/(?<=\t)\S+/g) ?? []));
        }
    }
    return urls;
}

/** The project that `remoteUrl` names, if it is on the connection's host. A remote never decides where a token goes. */
export function findRemoteProject(
    remoteUrl: string,
    { provider, address }: Pick<ConnectionSettings, 'provider' | 'address'>,
): string | undefined {
    const remote = URL.parse(remoteUrl.replace(SCP_ADDRESS_PATTERN, 'ssh://$1/'));
    const server = new URL(`${address}/`);
    if (remote?.hostname.toLowerCase() !== server.hostname) {
        return undefined;
    }
    // An SSH remote omits the path under which a self-hosted server is installed.
    const prefix = remote.protocol !== 'ssh:' && remote.pathname.startsWith(server.pathname) ? server.pathname : '/';
    const project = remote.pathname.slice(prefix.length).replace(/(?:\.git)?\/?$/, '');
    return isValidProject(provider, project) ? project : undefined;
}
