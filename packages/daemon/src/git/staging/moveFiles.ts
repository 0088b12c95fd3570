import { type ChangeArea, type FileChange, type MethodParams, ProtocolError } from '@sidedesk/protocol';
import { findChange } from '../changes/findChange';
import { readStoredChanges, type StoredChange } from '../changes/storedChanges';
import { readWorkingTreeStatus } from '../changes/workingTreeStatus';
import { readDisplayedPatch, readFilePatch } from '../diff/readFilePatch';
import type { RepositoryFile } from '../repository/openRepository';
import type { Repository } from '../repository/Repository';
import { joinRecords } from '../repository/runGit';
import { writeIndexEntries } from './writeIndexEntries';

const CONFLICT_MARKER_PATTERN = /^(<{7,}|>{7,}) /;

/** Equivalent to `git add`, whose time grows with the square of the number of paths. */
async function stageChanges(repository: Repository, changes: FileChange[]): Promise<void> {
    const deletions = changes.filter(({ status }) => status === 'deleted');
    if (deletions.length > 0) {
        await writeIndexEntries(repository, deletions);
    }
    const paths = changes.filter(({ status }) => status !== 'deleted').map(({ relativePath }) => relativePath);
    await repository.runUpdate(['update-index', '--add', '--remove', '--replace', '-z', '--stdin'], {
        input: joinRecords(paths),
    });
}

/** Equivalent to `git restore --staged`, which fails before the first commit. */
function unstageChanges(repository: Repository, changes: StoredChange[]): Promise<void> {
    const renames = changes.filter(({ status }) => status === 'renamed');
    return writeIndexEntries(repository, [
        ...renames.map(({ relativePath }) => ({ relativePath })),
        ...changes.map((change) => ({
            relativePath: change.renamedFrom ?? change.relativePath,
            entry: change.oldEntry,
        })),
    ]);
}

async function assertNoConflictMarkers(repository: Repository, change: FileChange): Promise<void> {
    const { lines } = await readFilePatch(repository, 'unstaged', change);
    if (lines.some(({ kind, content }) => kind === 'add' && CONFLICT_MARKER_PATTERN.test(content))) {
        throw new ProtocolError('git_conflict_markers', `"${change.relativePath}" contains conflict markers`);
    }
}

export async function moveFile(file: RepositoryFile, { from, diffId }: MethodParams<'git.moveFile'>): Promise<void> {
    const change = diffId ? (await readDisplayedPatch(file, from, diffId)).change : await findChange(file, from);
    if (!change) {
        throw new ProtocolError('git_outdated', `"${file.relativePath}" has no ${from} change`);
    }
    if (change.status === 'conflicted') {
        await assertNoConflictMarkers(file.repository, change);
    }
    await (from === 'unstaged' ? stageChanges(file.repository, [change]) : unstageChanges(file.repository, [change]));
}

export async function moveAllFiles(repository: Repository, from: ChangeArea): Promise<void> {
    if (from === 'staged') {
        await unstageChanges(repository, (await readStoredChanges(repository, 'staged')).sharedChanges);
        return;
    }
    const { unstagedChanges } = await readWorkingTreeStatus(repository);
    const changesWithoutConflict = unstagedChanges.filter(({ status }) => status !== 'conflicted');
    await stageChanges(repository, changesWithoutConflict);
}
