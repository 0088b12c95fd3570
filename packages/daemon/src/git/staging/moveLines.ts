import { type ChangeArea, type MethodParams, ProtocolError } from '@sidedesk/protocol';
import type { GitPatchLine } from '../diff/parsePatch';
import { type FilePatch, readDisplayedPatch } from '../diff/readFilePatch';
import type { RepositoryFile } from '../repository/openRepository';
import type { Repository } from '../repository/Repository';
import { applyChanges } from './applyChanges';
import { writeIndexEntries } from './writeIndexEntries';

const REGULAR_FILE_MODE = '100644';

/** A file that is in the index keeps its mode there, since a mode change is not a line. */
async function selectMode(repository: Repository, { oldMode, newMode }: FilePatch, from: ChangeArea): Promise<string> {
    if (from === 'staged') {
        return newMode ?? oldMode ?? REGULAR_FILE_MODE;
    }
    if (oldMode) {
        return oldMode;
    }
    const fileModeSetting = await repository.queryText(['config', '--type=bool', '--default=true', 'core.fileMode']);
    return fileModeSetting === 'true' && newMode ? newMode : REGULAR_FILE_MODE;
}

/** Stages or unstages lines by computing the file's new content and storing it in the index. */
export async function moveLines(
    file: RepositoryFile,
    { from, diffId, changeIndexes }: MethodParams<'git.moveLines'>,
): Promise<void> {
    const { repository, relativePath } = file;
    const patch = await readDisplayedPatch(file, from, diffId);
    if (!patch.canSelectLines) {
        throw new ProtocolError('git_whole_file_only', `The lines of "${relativePath}" cannot be moved separately`);
    }
    const changeCount = patch.lines.filter(({ kind }) => kind !== 'ctx').length;
    if (changeIndexes.some((changeIndex) => changeIndex >= changeCount)) {
        throw new ProtocolError('invalid_frame', `Each of changeIndexes must be less than ${changeCount}`);
    }

    const selectedIndexes = new Set<number | undefined>(changeIndexes);
    const isAbsentFromOtherSide = (from === 'unstaged' ? patch.newMode : patch.oldMode) === undefined;
    if (isAbsentFromOtherSide && selectedIndexes.size === changeCount) {
        // Staging all of a deletion, or unstaging all of a new file, must not leave an empty file in the index.
        await writeIndexEntries(repository, [{ relativePath }]);
        return;
    }

    // Staging applies the selected changes to the index. Unstaging applies the other changes to HEAD.
    const isSelected = (line: GitPatchLine): boolean => selectedIndexes.has(line.changeIndex);
    const content = applyChanges(patch.lines, from === 'unstaged' ? isSelected : (line) => !isSelected(line));
    const objectId = await repository.runUpdate(['hash-object', '-w', '--no-filters', '--stdin'], { input: content });
    const mode = await selectMode(repository, patch, from);
    await writeIndexEntries(repository, [{ relativePath, entry: { mode, objectId } }]);
}
