import { createHash } from 'node:crypto';
import type { Stats } from 'node:fs';
import { lstat, readlink } from 'node:fs/promises';
import { type DiffSource, type FileChange, type GitDiff, isChangeArea, ProtocolError } from '@sidedesk/protocol';
import { buildDiffCommand, getStatusLetter, listChangePaths, MAX_DIFF_FILE_BYTES } from '../changes/diffCommand';
import { findChange } from '../changes/findChange';
import { findFilteredPaths } from '../changes/findFilteredPaths';
import type { StoredChange } from '../changes/storedChanges';
import type { RepositoryFile } from '../repository/openRepository';
import type { Repository } from '../repository/Repository';
import { GitOutputLimitError } from '../repository/runGit';
import { parsePatch, type Patch } from './parsePatch';

/** Also the size of the context, so a patch within this limit holds every line of the file. */
const MAX_PATCH_LINE_COUNT = 250_000;
const LINE_FEED = 0x0a;
const SYMLINK_MODE = '120000';
const SUBMODULE_MODE = '160000';

export interface FilePatch extends Patch, Pick<GitDiff, 'diffId' | 'contentKind' | 'canSelectLines'> {
    change: StoredChange;
}

function selectFile(change: FileChange): string[] {
    switch (change.status) {
        case 'untracked':
            // Without the prefix, a file named "-" would mean standard input.
            return ['--no-index', '--', '/dev/null', `./${change.relativePath}`];
        case 'conflicted':
            return ['--ours', '--', change.relativePath];
        default:
            // The filter drops the files of a directory that replaced this file, or that this file replaced.
            return [`--diff-filter=${getStatusLetter(change)}`, '--', ...listChangePaths(change)];
    }
}

function hasTooManyLines(output: Buffer): boolean {
    let offset = -1;
    for (let lineCount = 0; lineCount <= MAX_PATCH_LINE_COUNT; lineCount += 1) {
        offset = output.indexOf(LINE_FEED, offset + 1);
        if (offset === -1) {
            return false;
        }
    }
    return true;
}

/** Undefined when the patch is too large. */
async function runDiff(
    repository: Repository,
    source: DiffSource,
    change: FileChange,
    stats?: Stats,
): Promise<Buffer | undefined> {
    if (change.status === 'untracked' && stats?.isSymbolicLink()) {
        // `git diff --no-index` would follow a link to a directory.
        const target = await readlink(repository.getAbsolutePath(change.relativePath));
        return Buffer.from(`new file mode ${SYMLINK_MODE}\n@@ -0,0 +1 @@\n+${target}\n`);
    }
    const formatOptions = ['--patch', '--full-index', `--unified=${MAX_PATCH_LINE_COUNT}`];
    const command = buildDiffCommand(source, [...formatOptions, ...selectFile(change)]);
    try {
        const output = await repository.runQuery(command, { isDifferenceExpected: true });
        return hasTooManyLines(output) ? undefined : output;
    } catch (error) {
        if (error instanceof GitOutputLimitError) {
            return undefined;
        }
        throw error;
    }
}

function classifyContent(patch: Patch, isFiltered: boolean, workingFileSize: number): GitDiff['contentKind'] {
    if (patch.isBinary) {
        return workingFileSize > MAX_DIFF_FILE_BYTES ? 'tooLarge' : 'binary';
    }
    switch (patch.newMode ?? patch.oldMode) {
        case SYMLINK_MODE:
            return 'symlink';
        case SUBMODULE_MODE:
            return 'submodule';
        default:
            return isFiltered ? 'filtered' : 'text';
    }
}

/** Reads both sides of a change as git would store them, that is, after its conversion of line endings. */
export async function readFilePatch(
    repository: Repository,
    source: DiffSource,
    change: StoredChange,
): Promise<FilePatch> {
    const isFiltered = (await findFilteredPaths(repository, [change.relativePath])).size > 0;
    const stats = await lstat(repository.getAbsolutePath(change.relativePath)).catch(() => undefined);
    // Only the filter could tell what git would store for the working file.
    const output = isFiltered && source === 'unstaged' ? undefined : await runDiff(repository, source, change, stats);
    if (!output) {
        const contentKind = isFiltered ? 'filtered' : 'tooLarge';
        const diffId = `${stats?.size}:${stats?.mtimeMs}`;
        return { change, lines: [], isBinary: false, diffId, contentKind, canSelectLines: false };
    }

    const patch = parsePatch(output);
    const contentKind = classifyContent(patch, isFiltered, stats?.size ?? 0);
    const hasTextLines = contentKind === 'text' && patch.lines.length > 0;
    const isWholeFileChange = change.status === 'conflicted' || change.status === 'typeChanged';
    return {
        ...patch,
        change,
        diffId: createHash('sha256').update(output).digest('hex'),
        contentKind,
        canSelectLines: hasTextLines && !isWholeFileChange && isChangeArea(source),
    };
}

/** Reads the patch that a device has displayed. Throws `git_outdated` if either side has changed since. */
export async function readDisplayedPatch(file: RepositoryFile, source: DiffSource, diffId: string): Promise<FilePatch> {
    const change = await findChange(file, source);
    const patch = change && (await readFilePatch(file.repository, source, change));
    if (patch?.diffId !== diffId) {
        throw new ProtocolError('git_outdated', `diffId "${diffId}" is not the current diff of "${file.relativePath}"`);
    }
    return patch;
}
