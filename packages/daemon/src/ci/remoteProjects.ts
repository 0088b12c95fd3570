import type { DaemonContext } from '../daemonContext';
import { mapConcurrently } from '../system/batches';
import { findWorkingTrees } from '../git/repository/findWorkingTrees';
import { getGitEnvironment } from '../git/repository/gitEnvironment';
import { runGit } from '../git/repository/runGit';
import { type ConnectionSettings, isValidProject } from './connectionSettings';

const GIT_CONCURRENCY = 4;
/** `git@host:path`, which git reads as `ssh://git@host/path`. */
const SCP_ADDRESS_PATTERN = /^([^/:]+):(?!\/\/)\/?/;

/** The remote URLs of the repositories in the shared directories. */
export async function listRemoteUrls({ sharedDirectories, loginShell }: DaemonContext): Promise<string[]> {
    const environment = await getGitEnvironment(loginShell);
    const { paths } = await findWorkingTrees(sharedDirectories.listDirectories().map(({ path }) => path));
    const outputs = await mapConcurrently(paths, GIT_CONCURRENCY, (workingDirectory) =>
        // A damaged repository must not hide the projects of the others.
        runGit({ workingDirectory, environment }, ['remote', '--verbose']).catch(() => ''),
    );
    return outputs.flatMap((output) => output.toString().match(/(?<=\t)\S+/g) ?? []);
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
