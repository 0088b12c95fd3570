import { isDeepStrictEqual } from 'node:util';
import type { GitPushPreview, PushDestination } from '@sidedesk/protocol';
import { readBranchStatus } from '../changes/workingTreeStatus';
import type { Repository } from '../repository/Repository';
import { listPushDestinations } from './pushDestinations';
import { countCommits, listCommits } from './readCommits';

const MAX_LISTED_COMMIT_COUNT = 200;

/** What a push would send, judged by the remote-tracking branches. The remote is not contacted. */
export async function readPushPreview(
    repository: Repository,
    requestedDestination?: PushDestination,
): Promise<GitPushPreview> {
    const { name: branchName, commitId } = await readBranchStatus(repository);
    if (branchName === null || commitId === null) {
        return { state: branchName === null ? 'detached' : 'noCommits' };
    }
    const destinationChoices = listPushDestinations(repository, branchName);
    const destination =
        destinationChoices.find((choice) => isDeepStrictEqual(choice, requestedDestination)) ?? destinationChoices[0];
    if (!destination) {
        return { state: 'noRemote' };
    }

    const trackingReference = `refs/remotes/${destination.remote}/${destination.branchName}`;
    const references = await repository.queryText(['for-each-ref', '--format=%(refname)', trackingReference]);
    const isNewBranch = !references.split('\n').includes(trackingReference);
    const range = [commitId, '--not', isNewBranch ? `--remotes=${destination.remote}` : trackingReference, '--'];
    const sharedRange = repository.isPathShared('.')
        ? range
        : ['--full-history', ...range, ...repository.listSharedPaths()];
    const [commitCount, sharedCommitCount, newestCommits] = await Promise.all([
        countCommits(repository, range),
        countCommits(repository, sharedRange),
        listCommits(repository, [`--max-count=${MAX_LISTED_COMMIT_COUNT}`, ...sharedRange]),
    ]);
    return {
        state: 'ready',
        branchName,
        commitId,
        destination,
        destinationChoices,
        isNewBranch,
        commitCount,
        unsharedCommitCount: commitCount - sharedCommitCount,
        newestCommits,
    };
}
