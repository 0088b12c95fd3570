import type { IndexEntry } from '../changes/storedChanges';
import type { Repository } from '../repository/Repository';
import { joinRecords } from '../repository/runGit';

export interface IndexUpdate {
    relativePath: string;
    /** Absent to remove the path from the index. */
    entry?: IndexEntry;
}

/** Applies all of `updates` or none. The working tree is neither read nor written. */
export async function writeIndexEntries(repository: Repository, updates: IndexUpdate[]): Promise<void> {
    const objectIdLength = repository.getConfigValue('extensions.objectformat') === 'sha256' ? 64 : 40;
    const removal: IndexEntry = { mode: '0', objectId: '0'.repeat(objectIdLength) };
    const records = updates.map(
        ({ relativePath, entry = removal }) => `${entry.mode} ${entry.objectId}\t${relativePath}`,
    );
    await repository.runUpdate(['update-index', '--add', '--replace', '-z', '--index-info'], {
        input: joinRecords(records),
    });
}
