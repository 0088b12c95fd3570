import type { BranchStatus, FileChange } from '@sidedesk/protocol';
import type { Repository } from '../repository/Repository';
import { splitRecords } from '../repository/runGit';
import { IGNORE_SUBMODULE_CONTENTS, parseStatusLetter } from './diffCommand';

/** The number of fields before the path in an ordinary, an unmerged and an untracked record of porcelain v2. */
const FIELD_COUNTS_BY_RECORD_TYPE: Record<string, number> = { '1': 8, u: 10, '?': 1 };

export interface WorkingTreeStatus {
    branch: BranchStatus;
    /** Conflicts come first. */
    unstagedChanges: FileChange[];
    /** Files with a staged or an unstaged change. */
    changedFileCount: number;
}

function parseBranch(headers: string[]): BranchStatus {
    const findHeader = (name: string): string | null =>
        headers.find((header) => header.startsWith(`# branch.${name} `))?.replace(/^# \S+ /, '') ?? null;
    const distances = /^\+(\d+) -(\d+)$/.exec(findHeader('ab') ?? '');
    return {
        name: findHeader('head') === '(detached)' ? null : findHeader('head'),
        commitId: findHeader('oid') === '(initial)' ? null : findHeader('oid'),
        upstream: distances ? findHeader('upstream') : null,
        ahead: Number(distances?.[1] ?? 0),
        behind: Number(distances?.[2] ?? 0),
    };
}

function parsePath(record: string): string {
    return record.split(' ').slice(FIELD_COUNTS_BY_RECORD_TYPE[record.charAt(0)]).join(' ');
}

function parseUnstagedChange(record: string): FileChange | undefined {
    const relativePath = parsePath(record);
    if (record.startsWith('?')) {
        return { relativePath, status: 'untracked' };
    }
    if (record.startsWith('u')) {
        return { relativePath, status: 'conflicted' };
    }
    const workingTreeLetter = record.charAt('1 X'.length);
    return workingTreeLetter === '.' ? undefined : { relativePath, status: parseStatusLetter(workingTreeLetter) };
}

function compareChanges(first: FileChange, second: FileChange): number {
    const conflictOrder = Number(second.status === 'conflicted') - Number(first.status === 'conflicted');
    return conflictOrder || (first.relativePath < second.relativePath ? -1 : 1);
}

/** Reports the shared files at or below `relativePaths`. */
export async function readWorkingTreeStatus(
    repository: Repository,
    relativePaths = repository.listSharedPaths(),
): Promise<WorkingTreeStatus> {
    const formatOptions = ['--porcelain=v2', '-z', '--branch', '--ahead-behind'];
    const fileOptions = ['--untracked-files=all', '--no-renames', IGNORE_SUBMODULE_CONTENTS];
    const output = await repository.runQuery(['status', ...formatOptions, ...fileOptions, '--', ...relativePaths]);
    const records = splitRecords(output);
    // A path that ends with a slash is an untracked nested repository, which has its own entry in the repository list.
    const fileRecords = records.filter(
        (record) => !record.startsWith('#') && !record.endsWith('/') && repository.isPathShared(parsePath(record)),
    );
    return {
        branch: parseBranch(records.filter((record) => record.startsWith('#'))),
        unstagedChanges: fileRecords.flatMap((record) => parseUnstagedChange(record) ?? []).sort(compareChanges),
        changedFileCount: new Set(fileRecords.map(parsePath)).size,
    };
}

export async function readBranchStatus(repository: Repository): Promise<BranchStatus> {
    // No file is ever tracked below .git, so this path spares git the scan of the working tree.
    return (await readWorkingTreeStatus(repository, ['.git'])).branch;
}
