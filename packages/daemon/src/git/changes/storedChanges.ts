import type { DiffSource, FileChange } from '@sidedesk/protocol';
import type { Repository } from '../repository/Repository';
import { buildDiffCommand, listChangePaths, parseStatusLetter } from './diffCommand';

/** A record of `--raw -z`: modes, object ids and status, then one path, or two for a rename. */
const RAW_RECORD_PATTERN = /:(\d+) \d+ (\w+) \w+ (?:R\d+\0([^\0]+)|([A-Z]))\0([^\0]+)\0/g;
const UNMERGED_LETTER = 'U';

export interface IndexEntry {
    mode: string;
    objectId: string;
}

/** A change of which both sides are in the object database: a staged or a committed one. */
export interface StoredChange extends FileChange {
    /** Absent for an added file. */
    oldEntry?: IndexEntry;
}

export interface StoredChanges {
    sharedChanges: StoredChange[];
    unsharedCount: number;
    conflictCount: number;
}

function parseRawRecord(match: RegExpMatchArray): StoredChange {
    const [, mode = '', objectId = '', renamedFrom, statusLetter = 'R', relativePath = ''] = match;
    const status = statusLetter === UNMERGED_LETTER ? 'conflicted' : parseStatusLetter(statusLetter);
    return { relativePath, renamedFrom, status, oldEntry: status === 'added' ? undefined : { mode, objectId } };
}

/** A rename into or out of the shared directories would reveal the other side, so it becomes two changes. */
function splitUnsharedRename(repository: Repository, change: StoredChange): StoredChange[] {
    if (change.renamedFrom === undefined || listChangePaths(change).every((path) => repository.isPathShared(path))) {
        return [change];
    }
    return [
        { relativePath: change.renamedFrom, status: 'deleted', oldEntry: change.oldEntry },
        { relativePath: change.relativePath, status: 'added' },
    ];
}

export async function readStoredChanges(
    repository: Repository,
    source: Exclude<DiffSource, 'unstaged'>,
): Promise<StoredChanges> {
    const output = await repository.runQuery(buildDiffCommand(source, ['--raw', '--no-abbrev', '-z']));
    const records = [...output.toString().matchAll(RAW_RECORD_PATTERN)].map(parseRawRecord);
    const mergedRecords = records.filter(({ status }) => status !== 'conflicted');
    const changes = mergedRecords.flatMap((change) => splitUnsharedRename(repository, change));
    const sharedChanges = changes.filter(({ relativePath }) => repository.isPathShared(relativePath));
    return {
        sharedChanges,
        unsharedCount: changes.length - sharedChanges.length,
        conflictCount: records.length - mergedRecords.length,
    };
}
