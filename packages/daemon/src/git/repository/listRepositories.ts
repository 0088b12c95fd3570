import { hasErrorCode, type MethodResult, type RepositorySummary } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { mapConcurrently } from '../../system/batches';
import { readWorkingTreeStatus } from '../changes/workingTreeStatus';
import { findWorkingTrees } from './findWorkingTrees';
import { openRepository } from './openRepository';

const STATUS_CONCURRENCY = 4;

type SummaryEntry = [rootPath: string, summary: RepositorySummary];

async function summarizeRepository(context: DaemonContext, path: string): Promise<SummaryEntry | undefined> {
    try {
        const repository = await openRepository(context, path);
        const { branch, changedFileCount } = await readWorkingTreeStatus(repository);
        const listedPath = repository.isPathShared('.') ? repository.rootPath : path;
        return [repository.rootPath, { path: listedPath, branch, changedFileCount }];
    } catch (error) {
        if (hasErrorCode(error, 'git_not_installed') || hasErrorCode(error, 'shell_timeout')) {
            throw error;
        }
        // A damaged repository stays in the list, and opening it shows git's message.
        return hasErrorCode(error, 'git_failed') ? [path, { path, branch: null, changedFileCount: 0 }] : undefined;
    }
}

/** The repositories inside the shared directories, and those that a shared directory is a part of. */
export async function listRepositories(context: DaemonContext): Promise<MethodResult<'git.repositories'>> {
    const sharedPaths = context.sharedDirectories.listDirectories().map(({ path }) => path);
    const { paths, isTruncated } = await findWorkingTrees(sharedPaths);
    const candidatePaths = [...new Set([...sharedPaths, ...paths])].sort(new Intl.Collator().compare);
    const entries = await mapConcurrently(candidatePaths, STATUS_CONCURRENCY, (path) =>
        summarizeRepository(context, path),
    );
    const summariesByRoot = new Map(entries.filter((entry) => entry !== undefined));
    return { repositories: [...summariesByRoot.values()], isTruncated };
}
