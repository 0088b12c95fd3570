import { type DiffSource, type FileChange, MAX_DIFF_FILE_MIB } from '@sidedesk/protocol';

export const MAX_DIFF_FILE_BYTES = MAX_DIFF_FILE_MIB * 1024 * 1024;

/** Looking inside a submodule would run git there, with the submodule's own filters. */
export const IGNORE_SUBMODULE_CONTENTS = '--ignore-submodules=dirty';

/** With `FIXED_OPTIONS`, these override each setting that changes a diff, runs a program or writes the index. */
const FIXED_SETTINGS = [
    'diff.autoRefreshIndex=false',
    'diff.suppressBlankEmpty=false',
    'diff.renameLimit=1000',
    // Git reports a larger file as binary without comparing it.
    `core.bigFileThreshold=${MAX_DIFF_FILE_BYTES}`,
].flatMap((setting) => ['-c', setting]);

const FIXED_OPTIONS = [
    '--no-ext-diff',
    '--no-textconv',
    '--no-color',
    '--no-prefix',
    '--diff-algorithm=myers',
    '--indent-heuristic',
    '--submodule=short',
    '-O/dev/null',
    IGNORE_SUBMODULE_CONTENTS,
];

const STATUS_LETTERS: [status: FileChange['status'], letter: string][] = [
    ['added', 'A'],
    ['deleted', 'D'],
    ['modified', 'M'],
    ['renamed', 'R'],
    ['typeChanged', 'T'],
];

export function parseStatusLetter(statusLetter: string): FileChange['status'] {
    return STATUS_LETTERS.find(([, letter]) => letter === statusLetter)?.[0] ?? 'modified';
}

export function getStatusLetter(change: FileChange): string {
    return STATUS_LETTERS.find(([status]) => status === change.status)?.[1] ?? 'M';
}

function selectComparison(source: DiffSource): string[] {
    switch (source) {
        case 'unstaged':
            return ['diff', '--no-renames'];
        case 'staged':
            return ['diff', '--cached', '--find-renames'];
        default: {
            const commitOptions = ['-r', '--root', '--no-commit-id', '--diff-merges=first-parent'];
            return ['diff-tree', ...commitOptions, '--find-renames', source.commitId];
        }
    }
}

/** The arguments of a git command that compares `source`, whatever the user has configured. */
export function buildDiffCommand(source: DiffSource, args: string[]): string[] {
    return [...FIXED_SETTINGS, ...selectComparison(source), ...FIXED_OPTIONS, ...args];
}

/** Git detects a rename only when it is given both paths. */
export function listChangePaths({ relativePath, renamedFrom }: FileChange): string[] {
    return renamedFrom === undefined ? [relativePath] : [renamedFrom, relativePath];
}
