import type { Dirent } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import type { DirectoryEntry } from '@sidedesk/protocol';
import type { SharedDirectories } from '../sharing/SharedDirectories';

/** A symbolic link takes the type and size of its target, but only if that target is shared. */
export async function describeEntry(
    sharedDirectories: SharedDirectories,
    realParentPath: string,
    dirent: Dirent,
): Promise<DirectoryEntry> {
    const path = join(realParentPath, dirent.name);
    const entry = { name: dirent.name, path, isSymbolicLink: dirent.isSymbolicLink() };
    try {
        const stats = await lstat(entry.isSymbolicLink ? sharedDirectories.resolveSharedPath(path) : path);
        return { ...entry, isDirectory: stats.isDirectory(), byteCount: stats.isFile() ? stats.size : undefined };
    } catch {
        // The entry stays listed, and opening it reports the error.
        return { ...entry, isDirectory: dirent.isDirectory() };
    }
}
