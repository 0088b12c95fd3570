import type { DirectoryEntry, MethodResult } from '@sidedesk/protocol';

/** One requested page of a directory. With neither field, it has not arrived. */
export interface PageState {
    data?: MethodResult<'fs.list'>;
    error?: Error;
}

/** What follows the loaded entries of a directory. */
export type ListingStatus =
    { kind: 'pending' | 'empty' } | { kind: 'failed'; error: Error } | { kind: 'partial'; remainingCount: number };

export type TreeRow = { key: string; path: string } & (
    | { type: 'root'; isExpanded: boolean }
    | { type: 'entry'; depth: number; isExpanded: boolean; entry: DirectoryEntry }
    | { type: 'status'; depth: number; status: ListingStatus }
);

function getListingStatus(pages: PageState[]): ListingStatus | undefined {
    const error = pages.find((page) => page.error)?.error;
    const lastPage = pages.at(-1)?.data;
    if (error) {
        return { kind: 'failed', error };
    }
    if (!lastPage) {
        return { kind: 'pending' };
    }
    if (lastPage.remainingCount > 0) {
        return { kind: 'partial', remainingCount: lastPage.remainingCount };
    }
    return pages[0]?.data?.entries.length === 0 ? { kind: 'empty' } : undefined;
}

/** During a refresh, a new page can repeat an entry of an old one. */
function listUniqueEntries(pages: PageState[]): DirectoryEntry[] {
    const entries = pages.flatMap((page) => page.data?.entries ?? []);
    return [...new Map(entries.map((entry) => [entry.name, entry])).values()];
}

/** Flattens the expanded part of the tree. */
export function buildTreeRows(
    rootPaths: string[],
    expandedPaths: Set<string>,
    pagesByPath: Map<string, PageState[]>,
): TreeRow[] {
    function buildChildRows(parentKey: string, parentPath: string, depth: number): TreeRow[] {
        const pages = pagesByPath.get(parentPath);
        if (!pages || !expandedPaths.has(parentPath)) {
            return [];
        }
        const status = getListingStatus(pages);
        const entries = status?.kind === 'failed' ? [] : listUniqueEntries(pages);
        const rows = entries.flatMap((entry): TreeRow[] => {
            const { name, path } = entry;
            const key = `${parentKey}/${name}`;
            const isExpanded = entry.isDirectory && expandedPaths.has(path);
            const childRows = isExpanded ? buildChildRows(key, path, depth + 1) : [];
            return [{ type: 'entry', key, path, depth, isExpanded, entry }, ...childRows];
        });
        return status ? [...rows, { type: 'status', key: `${parentKey}/`, path: parentPath, depth, status }] : rows;
    }

    // Keys start with the root, because one shared directory may also appear inside another.
    return rootPaths.flatMap((path): TreeRow[] => [
        { type: 'root', key: path, path, isExpanded: expandedPaths.has(path) },
        ...buildChildRows(`${path}:`, path, 0),
    ]);
}
