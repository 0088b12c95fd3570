import type { RepositoryStatus } from '@sidedesk/protocol';
import type { Repository } from '../repository/Repository';
import { buildChangeList } from './buildChangeList';
import { readStoredChanges } from './storedChanges';
import { readWorkingTreeStatus } from './workingTreeStatus';

export async function readRepositoryStatus(repository: Repository, fileLimit: number): Promise<RepositoryStatus> {
    const [{ branch, unstagedChanges }, { sharedChanges, unsharedCount, conflictCount }] = await Promise.all([
        readWorkingTreeStatus(repository),
        readStoredChanges(repository, 'staged'),
    ]);
    const [staged, unstaged] = await Promise.all([
        buildChangeList(repository, 'staged', sharedChanges, fileLimit),
        buildChangeList(repository, 'unstaged', unstagedChanges, fileLimit),
    ]);
    const { rootPath } = repository;
    return { rootPath, branch, staged, unstaged, conflictCount, unsharedStagedCount: unsharedCount };
}
