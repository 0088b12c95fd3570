import type { RepositoryStatus } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { gitStrings } from '@/strings/git';

export function canCommit({ staged, conflictCount, unsharedStagedCount }: RepositoryStatus): boolean {
    return staged.totalCount > 0 && conflictCount === 0 && unsharedStagedCount === 0;
}

/** Says why staged changes cannot be committed. */
export function CommitBlockers({ status }: { status: RepositoryStatus }): ReactNode {
    const { conflictCount, unsharedStagedCount } = status;
    return (
        <>
            {conflictCount > 0 && (
                <Banner icon="git-merge-outline" message={gitStrings.formatConflicts(conflictCount)} />
            )}
            {unsharedStagedCount > 0 && (
                <Banner icon="lock-closed-outline" message={gitStrings.formatUnsharedStaged(unsharedStagedCount)} />
            )}
        </>
    );
}
