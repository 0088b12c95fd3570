import { isDeepStrictEqual } from 'node:util';
import { type GitPushResult, type MethodParams, ProtocolError } from '@sidedesk/protocol';
import type { DaemonContext } from '../../daemonContext';
import { readBranchStatus } from '../changes/workingTreeStatus';
import type { Repository } from '../repository/Repository';
import { getUpstream, listPushDestinations } from './pushDestinations';
import { type HookedCommandResult, runGitWithHooks } from './runGitWithHooks';

const REJECTION_PATTERN = /! \[(remote )?rejected\]/;
const AUTHENTICATION_FAILURE_PATTERN =
    /could not read (Username|Password)|Authentication failed|Permission denied \(|Host key verification|error: 40[13]/;

function classifyPush({ outcome, output }: HookedCommandResult): GitPushResult['outcome'] {
    if (outcome !== 'failed') {
        return outcome === 'succeeded' ? 'pushed' : outcome;
    }
    if (REJECTION_PATTERN.test(output)) {
        return 'rejected';
    }
    return AUTHENTICATION_FAILURE_PATTERN.test(output) ? 'authenticationFailed' : 'failed';
}

/** Pushes the current branch with an explicit refspec, so that no setting can redirect or force it. */
export async function pushBranch(
    { childProcesses, limits }: DaemonContext,
    repository: Repository,
    { destination, commitId }: MethodParams<'git.push'>,
): Promise<GitPushResult> {
    const branch = await readBranchStatus(repository);
    if (branch.name === null || branch.commitId !== commitId) {
        throw new ProtocolError('git_outdated', `commitId "${commitId}" is not the tip of the current branch`);
    }
    if (!listPushDestinations(repository, branch.name).some((choice) => isDeepStrictEqual(choice, destination))) {
        const destinationName = `${destination.remote}/${destination.branchName}`;
        throw new ProtocolError('git_outdated', `"${destinationName}" is not a destination of "${branch.name}"`);
    }

    const shouldSetUpstream =
        destination.branchName === branch.name && getUpstream(repository, branch.name)?.branchName !== branch.name;
    const options = shouldSetUpstream ? ['--set-upstream'] : [];
    const refspec = `refs/heads/${branch.name}:refs/heads/${destination.branchName}`;
    const result = await runGitWithHooks(childProcesses, repository, {
        args: ['-c', 'advice.pushUpdateRejected=false', 'push', ...options, '--', destination.remote, refspec],
        timeoutMs: limits.gitPushTimeoutMs,
    });
    return { outcome: classifyPush(result), output: result.output };
}
