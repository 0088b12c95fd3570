import { EventEmitter } from 'node:events';
import { stat } from 'node:fs/promises';
import { basename, isAbsolute } from 'node:path';
import { ProtocolError, type SharedDirectory } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import { isPathInside, isPathUnresolvable, resolveRealPath } from '../system/paths';

async function isDirectory(path: string): Promise<boolean> {
    const stats = await stat(path).catch(() => undefined);
    return stats?.isDirectory() ?? false;
}

export function describeDirectory(path: string): SharedDirectory {
    return { path, label: basename(path) || path };
}

/** The directories that devices may see. Emits `change` after one is added or removed. */
export class SharedDirectories extends EventEmitter<{ change: [] }> {
    private paths: string[] = [];

    constructor(
        private readonly database: Database,
        private readonly stateDirectory: string,
    ) {
        super();
        this.reloadPaths();
    }

    listDirectories(): SharedDirectory[] {
        return this.paths.map(describeDirectory);
    }

    /** Omits a directory that a symbolic link has replaced since it was shared. */
    listRealPaths(): string[] {
        return this.paths.filter((path) => resolveRealPath(path) === path);
    }

    async addDirectory(path: string): Promise<SharedDirectory> {
        const realPath = resolveRealPath(path);
        if (!(await isDirectory(realPath))) {
            throw new Error(`${path} is not a folder.`);
        }
        if (isPathInside(this.stateDirectory, realPath)) {
            throw new Error(`${path} holds Sidedesk's keys and cannot be shared.`);
        }
        this.database.prepare('INSERT OR IGNORE INTO shared_directories (path) VALUES (?)').run(realPath);
        this.reloadPaths();
        return describeDirectory(realPath);
    }

    async removeDirectory(path: string): Promise<void> {
        const { changes } = this.database
            .prepare('DELETE FROM shared_directories WHERE path IN (?, ?)')
            .run(path, resolveRealPath(path));
        if (changes === 0) {
            throw new Error(`${path} is not a shared folder. See "sidedesk share list".`);
        }
        this.reloadPaths();
    }

    /**
     * Every path from a device goes through this function. It returns the real path, which need not exist, or throws
     * `not_shared`.
     */
    resolveSharedPath(path: string): string {
        const realPath = resolveRealPath(path);
        if (!isAbsolute(path) || !this.isRealPathShared(realPath) || isPathUnresolvable(realPath)) {
            throw new ProtocolError('not_shared', `path "${path}" is outside the shared directories`);
        }
        return realPath;
    }

    /** Like `resolveSharedPath`, and throws `not_found` unless the path is a directory. */
    async resolveSharedDirectory(path: string): Promise<string> {
        const realPath = this.resolveSharedPath(path);
        if (!(await isDirectory(realPath))) {
            throw new ProtocolError('not_found', `path "${path}" is not a directory`);
        }
        return realPath;
    }

    isRealPathShared(realPath: string): boolean {
        return (
            !isPathInside(this.stateDirectory, realPath) &&
            this.paths.some((sharedPath) => isPathInside(sharedPath, realPath))
        );
    }

    private reloadPaths(): void {
        this.paths = this.database
            .prepare<[], string>('SELECT path FROM shared_directories ORDER BY path')
            .pluck()
            .all();
        this.emit('change');
    }
}
