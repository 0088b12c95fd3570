import {
    type ChangeArea,
    type DiffSource,
    type FileChange,
    type FileReview,
    type GitDiff,
    type HunkLine,
    isChangeArea,
} from '@sidedesk/protocol';
import type { SyntaxHighlighter } from '../../syntax/SyntaxHighlighter';
import { findChange } from '../changes/findChange';
import type { RepositoryFile } from '../repository/openRepository';
import { buildDiffPage } from './buildDiffPage';
import { type FilePatch, readFilePatch } from './readFilePatch';

const CHANGE_AREAS: ChangeArea[] = ['unstaged', 'staged'];

interface SelectedChange extends Pick<FileReview, 'source' | 'changedAreas'> {
    change?: FileChange;
}

async function selectChange(file: RepositoryFile, requestedSource?: DiffSource): Promise<SelectedChange> {
    if (requestedSource && !isChangeArea(requestedSource)) {
        return { source: requestedSource, changedAreas: [], change: await findChange(file, requestedSource) };
    }
    const [unstaged, staged] = await Promise.all([findChange(file, 'unstaged'), findChange(file, 'staged')]);
    const changesByArea = { unstaged, staged };
    const changedAreas = CHANGE_AREAS.filter((area) => changesByArea[area]);
    const source = requestedSource ?? changedAreas[0] ?? 'unstaged';
    return { source, changedAreas, change: changesByArea[source] };
}

async function describePatch(highlighter: SyntaxHighlighter, patch: FilePatch): Promise<GitDiff> {
    const { change, lines, oldMode, newMode, diffId, contentKind, canSelectLines } = patch;
    const countLines = (kind: HunkLine['kind']): number => lines.filter((line) => line.kind === kind).length;
    return {
        relativePath: change.relativePath,
        renamedFrom: change.renamedFrom,
        status: change.status,
        lineCounts: lines.length > 0 ? { added: countLines('add'), removed: countLines('del') } : undefined,
        modeChange: oldMode && newMode && oldMode !== newMode ? { oldMode, newMode } : undefined,
        diffId,
        contentKind,
        canSelectLines,
        ...(await buildDiffPage(highlighter, patch, 0)),
    };
}

/** The root of the working tree or, when that is not shared, the shared directory that holds the file. */
function getRepositoryPath({ repository, relativePath }: RepositoryFile): string {
    const sharedPath = repository.listSharedPaths().find((path) => relativePath.startsWith(`${path}/`));
    return repository.getAbsolutePath(sharedPath ?? '.');
}

export async function readFileReview(
    highlighter: SyntaxHighlighter,
    file: RepositoryFile,
    requestedSource?: DiffSource,
): Promise<FileReview> {
    const { source, changedAreas, change } = await selectChange(file, requestedSource);
    const patch = change && (await readFilePatch(file.repository, source, change));
    return {
        repositoryPath: getRepositoryPath(file),
        source,
        changedAreas,
        diff: patch ? await describePatch(highlighter, patch) : null,
    };
}
