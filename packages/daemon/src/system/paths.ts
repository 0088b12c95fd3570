import { existsSync, realpathSync } from 'node:fs';
import { basename, dirname, isAbsolute, join, relative, sep } from 'node:path';

/** Whether `path` is `directory` or lies below it. Compares text only, so resolve symbolic links first. */
export function isPathInside(directory: string, path: string): boolean {
    const relativePath = relative(directory, path);
    return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}

function findRealPath(path: string): string | undefined {
    try {
        return realpathSync.native(path);
    } catch {
        return undefined;
    }
}

/** Like `realpath`, but a tail that does not exist is appended to the real path of its nearest ancestor that does. */
export function resolveRealPath(path: string): string {
    const realPath = findRealPath(path);
    if (realPath || dirname(path) === path) {
        return realPath ?? path;
    }
    // Joining can produce a path that exists, as in `missing/../link`.
    const joinedPath = join(resolveRealPath(dirname(path)), basename(path));
    return findRealPath(joinedPath) ?? joinedPath;
}

/** Whether `path` exists although `realpath` fails on it, as it does when its symbolic links expand past PATH_MAX. */
export function isPathUnresolvable(path: string): boolean {
    return existsSync(path) && findRealPath(path) === undefined;
}
