import { lstat, readFile } from 'node:fs/promises';
import type { ChangedLineCounts, DiffSource, FileChange, FileChangeList } from '@sidedesk/protocol';
import { mapConcurrently, splitIntoBatches } from '../../system/batches';
import type { Repository } from '../repository/Repository';
import { buildDiffCommand, listChangePaths, MAX_DIFF_FILE_BYTES } from './diffCommand';
import { findFilteredPaths } from './findFilteredPaths';

/** Keeps a command line within the limit of Windows. */
const FILES_PER_COMMAND = 100;
const COUNT_CONCURRENCY = 4;
/** Git calls a file binary when this much of its start contains NUL. */
const BINARY_PROBE_BYTES = 8000;
/** A record of `--numstat -z`. A binary file has "-" for its counts, and a rename has its old path first. */
const NUMSTAT_RECORD_PATTERN = /([\d-]+)\t([\d-]+)\t(?:\0[^\0]+\0)?([^\0]+)\0/g;

type CountEntry = [relativePath: string, lineCounts: ChangedLineCounts];

async function countTrackedLines(
    repository: Repository,
    source: DiffSource,
    changes: FileChange[],
): Promise<CountEntry[]> {
    const command = buildDiffCommand(source, ['--numstat', '-z', '--', ...changes.flatMap(listChangePaths)]);
    const output = await repository.runQuery(command);
    return [...output.toString().matchAll(NUMSTAT_RECORD_PATTERN)]
        .filter(([, added]) => added !== '-')
        .map(([, added, removed, path = '']) => [path, { added: Number(added), removed: Number(removed) }]);
}

/** Git would need one process for each untracked file. */
async function countUntrackedLines(repository: Repository, { relativePath }: FileChange): Promise<CountEntry[]> {
    const path = repository.getAbsolutePath(relativePath);
    const stats = await lstat(path);
    if (!stats.isFile() || stats.size > MAX_DIFF_FILE_BYTES) {
        return [];
    }
    const content = await readFile(path);
    if (content.subarray(0, BINARY_PROBE_BYTES).includes(0)) {
        return [];
    }
    const lines = content.toString('latin1').split('\n');
    return [[relativePath, { added: lines.at(-1) === '' ? lines.length - 1 : lines.length, removed: 0 }]];
}

async function countLines(
    repository: Repository,
    source: DiffSource,
    changes: FileChange[],
): Promise<Map<string, ChangedLineCounts>> {
    const untrackedChanges = changes.filter(({ status }) => status === 'untracked');
    const trackedChanges = changes.filter(({ status }) => status !== 'untracked' && status !== 'conflicted');
    // A file that is unreadable or was just deleted must not fail the list. Opening its diff shows the cause.
    const omitCounts = (): CountEntry[] => [];
    const entries = await Promise.all([
        mapConcurrently(splitIntoBatches(trackedChanges, FILES_PER_COMMAND), COUNT_CONCURRENCY, (batch) =>
            countTrackedLines(repository, source, batch).catch(omitCounts),
        ),
        mapConcurrently(untrackedChanges, COUNT_CONCURRENCY, (change) =>
            countUntrackedLines(repository, change).catch(omitCounts),
        ),
    ]);
    return new Map(entries.flat(2));
}

/** Counting lines is the slow part of a status, so only the first `fileLimit` files are counted and returned. */
export async function buildChangeList(
    repository: Repository,
    source: DiffSource,
    changes: FileChange[],
    fileLimit: number,
): Promise<FileChangeList> {
    const listedChanges = changes.slice(0, fileLimit);
    const listedPaths = listedChanges.map(({ relativePath }) => relativePath);
    const filteredPaths = await findFilteredPaths(repository, listedPaths);
    const countedChanges = listedChanges.filter(({ relativePath }) => !filteredPaths.has(relativePath));
    const countsByPath = await countLines(repository, source, countedChanges);
    return {
        files: listedChanges.map(({ relativePath, renamedFrom, status }) => ({
            relativePath,
            renamedFrom,
            status,
            lineCounts: countsByPath.get(relativePath),
        })),
        totalCount: changes.length,
    };
}
