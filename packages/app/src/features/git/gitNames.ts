import type { BranchStatus, CommitSummary, PushDestination } from '@sidedesk/protocol';
import { gitStrings } from '@/strings/git';

const SHORT_COMMIT_ID_LENGTH = 7;

export function abbreviateCommitId(commitId: string): string {
    return commitId.slice(0, SHORT_COMMIT_ID_LENGTH);
}

export function formatBranchName({ name, commitId }: BranchStatus): string {
    return name ?? gitStrings.formatDetached(abbreviateCommitId(commitId ?? ''));
}

export function formatDestination({ remote, branchName }: PushDestination): string {
    return `${remote}/${branchName}`;
}

export function formatCommitByline({ commitId, authorName }: CommitSummary): string {
    return `${abbreviateCommitId(commitId)} · ${authorName}`;
}
