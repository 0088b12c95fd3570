import { stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { isPathInside, resolveRealPath } from '../../system/paths';
import { readConfig } from './gitConfig';
import { getGitEnvironment } from './gitEnvironment';
import { Repository } from './Repository';
import { runGit } from './runGit';

export interface RepositoryFile {
    repository: Repository;
    relativePath: string;
}

async function findEnclosingRepository(context: DaemonContext, directory: string): Promise<Repository> {
    const location = { workingDirectory: directory, environment: await getGitEnvironment(context.loginShell) };
    const [rootOutput, config] = await Promise.all([
        runGit(location, ['rev-parse', '--show-toplevel']),
        readConfig(location),
    ]);
    const rootPath = resolveRealPath(rootOutput.toString().replace(/\n$/, ''));
    if (!isPathInside(rootPath, directory)) {
        throw new ProtocolError('git_not_repository', `directory "${directory}" is outside its core.worktree`);
    }
    return new Repository(rootPath, config, location.environment, context.sharedDirectories);
}

/** A deleted file's directory may be gone too. */
async function findExistingAncestor(path: string): Promise<string> {
    const parentPath = dirname(path);
    const stats = await stat(parentPath).catch(() => undefined);
    return stats?.isDirectory() || parentPath === path ? parentPath : findExistingAncestor(parentPath);
}

export async function openRepository(context: DaemonContext, repositoryPath: string): Promise<Repository> {
    return findEnclosingRepository(context, await context.sharedDirectories.resolveSharedDirectory(repositoryPath));
}

/** Git stores a symbolic link as the text of its target, so a link at the end of `path` is not followed. */
export async function openRepositoryFile(context: DaemonContext, path: string): Promise<RepositoryFile> {
    const filePath = join(context.sharedDirectories.resolveSharedPath(dirname(path)), basename(path));
    if (!context.sharedDirectories.isRealPathShared(filePath)) {
        throw new ProtocolError('not_shared', `path "${path}" is outside the shared directories`);
    }
    const repository = await findEnclosingRepository(context, await findExistingAncestor(filePath));
    return { repository, relativePath: repository.getRelativePath(filePath) };
}
