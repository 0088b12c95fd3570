/** A directory and a file name with an extension, then an optional line number. */
const FILE_REFERENCE_PATTERN =
    /^((?:[a-z]:)?[^:#*?<>|\n]*[\\/][^\s:#*?<>|\\/]*\.[a-z]\w*)(?::\d+(?:[:-]\d+)?|#L\d+.*)?$/i;
const ABSOLUTE_PATH_PATTERN = /^(?:[a-z]:)?[\\/]/i;
const RELATIVE_PATH_PATTERN = /^[^\s~@]\S*$/;

/** The absolute path that `text` names, such as `src/cart.js:12`, or undefined if it does not look like a path. */
export function resolveFileReference(text: string, workingDirectory: string): string | undefined {
    const path = FILE_REFERENCE_PATTERN.exec(text)?.[1];
    if (path === undefined || ABSOLUTE_PATH_PATTERN.test(path)) {
        return path;
    }
    return RELATIVE_PATH_PATTERN.test(path) ? toAbsolutePath(path, workingDirectory) : undefined;
}

export function toAbsolutePath(path: string, workingDirectory: string): string {
    return ABSOLUTE_PATH_PATTERN.test(path) ? path : `${workingDirectory}/${path.replace(/^\.\//, '')}`;
}

/** Also true for `directory` itself. */
export function isWithinDirectory(path: string, directory: string): boolean {
    return path.startsWith(directory) && ['', '/', '\\'].includes(path.charAt(directory.length));
}

/** A path outside `workingDirectory` is returned as it is. */
export function toRelativePath(path: string, workingDirectory: string): string {
    const isInside = path !== workingDirectory && isWithinDirectory(path, workingDirectory);
    return isInside ? path.slice(workingDirectory.length + 1) : path;
}
