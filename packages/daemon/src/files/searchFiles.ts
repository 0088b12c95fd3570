import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
    type DirectoryEntry,
    MAX_FILE_SEARCH_RESULT_COUNT,
    type MethodParams,
    type MethodResult,
} from '@sidedesk/protocol';
import type { SharedDirectories } from '../sharing/SharedDirectories';
import { describeEntry } from './describeEntry';

const SEARCH_TIMEOUT_MS = 2000;
const SKIPPED_DIRECTORY_NAMES = new Set(['.git', '.venv', 'node_modules']);

/** macOS may store a name decomposed, while a keyboard produces the composed form. */
function normalizeName(name: string): string {
    return name.normalize().toLowerCase();
}

/** Searches breadth-first, so a truncated result holds the shallowest matches. Follows no symbolic link. */
export async function searchFiles(
    sharedDirectories: SharedDirectories,
    { text, path }: MethodParams<'fs.search'>,
): Promise<MethodResult<'fs.search'>> {
    const deadline = performance.now() + SEARCH_TIMEOUT_MS;
    const searchText = normalizeName(text);
    const entries: DirectoryEntry[] = [];
    // A set, because one shared directory may contain another. The loop also visits the paths that it adds.
    const directoryPaths = new Set(
        path ? [sharedDirectories.resolveSharedPath(path)] : sharedDirectories.listRealPaths(),
    );

    for (const directoryPath of directoryPaths) {
        if (performance.now() > deadline) {
            return { entries, isTruncated: true };
        }
        // One unreadable or deleted directory must not fail the whole search.
        for (const dirent of await readdir(directoryPath, { withFileTypes: true }).catch(() => [])) {
            if (dirent.isDirectory() && !SKIPPED_DIRECTORY_NAMES.has(dirent.name)) {
                const childPath = join(directoryPath, dirent.name);
                if (!sharedDirectories.isRealPathShared(childPath)) {
                    continue;
                }
                directoryPaths.add(childPath);
            }
            if (normalizeName(dirent.name).includes(searchText)) {
                if (entries.length === MAX_FILE_SEARCH_RESULT_COUNT) {
                    return { entries, isTruncated: true };
                }
                entries.push(await describeEntry(sharedDirectories, directoryPath, dirent));
            }
        }
    }
    return { entries, isTruncated: false };
}
