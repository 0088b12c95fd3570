import type { DiffSource } from '@sidedesk/protocol';
import type { RepositoryFile } from '../repository/openRepository';
import { readStoredChanges, type StoredChange } from './storedChanges';
import { readWorkingTreeStatus } from './workingTreeStatus';

/** Undefined when the file has no change in `source`. */
export async function findChange(
    { repository, relativePath }: RepositoryFile,
    source: DiffSource,
): Promise<StoredChange | undefined> {
    const changes =
        source === 'unstaged'
            ? (await readWorkingTreeStatus(repository, [relativePath])).unstagedChanges
            : (await readStoredChanges(repository, source)).sharedChanges;
    return changes.find((change) => change.relativePath === relativePath);
}
