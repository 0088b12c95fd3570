import type { gitDeviceEvents, gitMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { EventHandlers, RequestHandlers } from '../transport/handlers';
import { readRepositoryStatus } from './changes/readRepositoryStatus';
import { buildDiffPage } from './diff/buildDiffPage';
import { readDisplayedPatch } from './diff/readFilePatch';
import { readFileReview } from './diff/readFileReview';
import { createCommit } from './history/createCommit';
import { pushBranch } from './history/pushBranch';
import { readCommitDetails } from './history/readCommits';
import { readPushPreview } from './history/readPushPreview';
import { KeyedQueue } from '../system/KeyedQueue';
import { listRepositories } from './repository/listRepositories';
import { openRepository, openRepositoryFile } from './repository/openRepository';
import { moveAllFiles, moveFile } from './staging/moveFiles';
import { moveLines } from './staging/moveLines';
import { RepositoryWatches } from './watching/RepositoryWatches';

export interface GitFeature {
    requestHandlers: RequestHandlers<typeof gitMethods>;
    eventHandlers: EventHandlers<typeof gitDeviceEvents>;
    stop: () => unknown;
}

export function createGitFeature(context: DaemonContext): GitFeature {
    const { highlighter } = context;
    // Git fails while another command holds the lock on the index.
    const indexQueue = new KeyedQueue();
    const watches = new RepositoryWatches(context);
    return {
        requestHandlers: {
            'git.repositories': () => {
                // A diff is likely to follow either list, and the grammars take a moment to load.
                highlighter.startWorker();
                return listRepositories(context);
            },
            'git.status': async ({ repositoryPath, fileLimit }) => {
                highlighter.startWorker();
                return readRepositoryStatus(await openRepository(context, repositoryPath), fileLimit);
            },
            'git.diff': async ({ path, source }) =>
                readFileReview(highlighter, await openRepositoryFile(context, path), source),
            'git.diffRows': async ({ path, source, diffId, offset }) => {
                const patch = await readDisplayedPatch(await openRepositoryFile(context, path), source, diffId);
                return buildDiffPage(highlighter, patch, offset);
            },
            'git.moveLines': async (params) => {
                const file = await openRepositoryFile(context, params.path);
                await indexQueue.runExclusively(file.repository.rootPath, () => moveLines(file, params));
                return readFileReview(highlighter, file, params.from);
            },
            'git.moveFile': async (params) => {
                const file = await openRepositoryFile(context, params.path);
                await indexQueue.runExclusively(file.repository.rootPath, () => moveFile(file, params));
                return {};
            },
            'git.moveAllFiles': async ({ repositoryPath, from }) => {
                const repository = await openRepository(context, repositoryPath);
                await indexQueue.runExclusively(repository.rootPath, () => moveAllFiles(repository, from));
                return {};
            },
            'git.commit': async ({ repositoryPath, message }) => {
                const repository = await openRepository(context, repositoryPath);
                return indexQueue.runExclusively(repository.rootPath, () => createCommit(context, repository, message));
            },
            'git.commitDetails': async ({ repositoryPath, commitId, fileLimit }) =>
                readCommitDetails(await openRepository(context, repositoryPath), commitId, fileLimit),
            'git.pushPreview': async ({ repositoryPath, destination }) =>
                readPushPreview(await openRepository(context, repositoryPath), destination),
            'git.push': async (params) =>
                pushBranch(context, await openRepository(context, params.repositoryPath), params),
        },
        eventHandlers: {
            'git.watch': (watch, connection) => watches.addWatch({ ...watch, connection }),
            'git.unwatch': ({ watchId }, connection) => watches.removeWatch(connection, watchId),
        },
        stop: () => watches.stop(),
    };
}
