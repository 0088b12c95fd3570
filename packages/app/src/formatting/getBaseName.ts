/** The last segment of a POSIX or Windows path. */
export function getBaseName(path: string): string {
    return path.split(/[\\/]/).findLast((segment) => segment !== '') ?? path;
}
