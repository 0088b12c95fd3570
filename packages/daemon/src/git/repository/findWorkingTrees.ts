import type { Dirent } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mapConcurrently } from '../../system/batches';

const MAX_DEPTH = 6;
const MAX_DIRECTORY_COUNT = 20_000;
const MAX_WORKING_TREE_COUNT = 200;
const READ_CONCURRENCY = 8;
/** Package managers keep their own clones in these. */
const SKIPPED_NAMES = new Set(['.git', 'node_modules', '.venv', '.cache', '.build', '.terraform', 'Pods']);

export interface WorkingTreeSearch {
    paths: string[];
    isTruncated: boolean;
}

/** Finds the directories that contain `.git`. The search is breadth-first, so that a limit drops the deepest ones. */
export async function findWorkingTrees(startDirectories: string[]): Promise<WorkingTreeSearch> {
    const foundPaths = new Set<string>();

    async function visitDirectory(directory: string): Promise<string[]> {
        const entries = await readdir(directory, { withFileTypes: true }).catch((): Dirent[] => []);
        if (entries.some(({ name }) => name === '.git')) {
            foundPaths.add(directory);
        }
        return entries
            .filter((entry) => entry.isDirectory() && !SKIPPED_NAMES.has(entry.name))
            .map(({ name }) => join(directory, name));
    }

    let directories = startDirectories;
    let remainingCount = MAX_DIRECTORY_COUNT;
    for (let depth = 0; depth <= MAX_DEPTH && remainingCount >= 0; depth += 1) {
        const visitedDirectories = directories.slice(0, remainingCount);
        remainingCount -= directories.length;
        directories = (await mapConcurrently(visitedDirectories, READ_CONCURRENCY, visitDirectory)).flat();
    }
    return {
        paths: [...foundPaths].slice(0, MAX_WORKING_TREE_COUNT),
        isTruncated: remainingCount < 0 || foundPaths.size > MAX_WORKING_TREE_COUNT,
    };
}
