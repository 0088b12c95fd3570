/** Replaces a leading `homeDirectory` with `~`. */
export function abbreviatePath(path: string, homeDirectory: string | undefined): string {
    if (!homeDirectory || !path.startsWith(homeDirectory)) {
        return path;
    }
    const remainder = path.slice(homeDirectory.length);
    return /^($|[\\/])/.test(remainder) ? `~${remainder}` : path;
}
