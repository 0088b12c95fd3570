import { type CommitResult, ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { readStoredChanges } from '../changes/storedChanges';
import { readBranchStatus } from '../changes/workingTreeStatus';
import type { Repository } from '../repository/Repository';
import { runGitWithHooks } from './runGitWithHooks';

async function assertReadyToCommit(repository: Repository, message: string): Promise<void> {
    if (message.trim() === '') {
        throw new ProtocolError('git_message_required', 'message must contain more than white space');
    }
    const { sharedChanges, unsharedCount, conflictCount } = await readStoredChanges(repository, 'staged');
    if (conflictCount > 0) {
        throw new ProtocolError('git_conflict', `The index has ${conflictCount} unmerged paths`);
    }
    if (unsharedCount > 0) {
        throw new ProtocolError('git_staged_outside_share', `${unsharedCount} staged paths are not shared`);
    }
    if (sharedChanges.length === 0) {
        throw new ProtocolError('git_nothing_staged', 'The index does not differ from HEAD');
    }
}

export async function createCommit(
    { childProcesses, limits }: DaemonContext,
    repository: Repository,
    message: string,
): Promise<CommitResult> {
    await assertReadyToCommit(repository, message);
    const { commitId: parentId } = await readBranchStatus(repository);
    const stagedTreeId = await repository.runUpdate(['write-tree']);

    const { outcome, output } = await runGitWithHooks(childProcesses, repository, {
        // A configured `commit.cleanup=strip` would drop a line such as "#12 is fixed".
        args: ['commit', '--quiet', '--cleanup=whitespace', '--file=-'],
        input: message,
        timeoutMs: limits.gitCommitTimeoutMs,
    });
    // When it is the post-commit hook that times out, the commit already exists.
    if (
        outcome === 'failed' ||
        (outcome === 'timedOut' && (await readBranchStatus(repository)).commitId === parentId)
    ) {
        return { outcome, output };
    }
    const [commitId = '', treeId] = (await repository.queryText(['rev-parse', 'HEAD', 'HEAD^{tree}'])).split('\n');
    return { outcome: 'committed', output, commitId, wasAltered: treeId !== stagedTreeId };
}
