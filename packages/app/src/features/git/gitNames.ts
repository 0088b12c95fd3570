import type { BranchStatus, CommitSummary, PushDestination } from '@sidedesk/protocol';
import { abbreviateCommitId } from '@/formatting/abbreviateCommitId';
import { gitStrings } from '@/strings/git';

export function formatBranchName({ name, commitId }: BranchStatus): string {
    return name ?? gitStrings.formatDetached(abbreviateCommitId(commitId ?? ''));
}

export function formatDestination({ remote, branchName }: PushDestination): string {
    return `${remote}/${branchName}`;
}

export function formatCommitByline({ commitId, authorName }: CommitSummary): string {
    return `${abbreviateCommitId(commitId)} · ${authorName}`;
}
