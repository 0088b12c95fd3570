import { useFocusEffect } from '@react-navigation/native';
import { DIRECTORY_PAGE_SIZE, hasErrorCode } from '@sidedesk/protocol';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useQueryReloader } from '@/runtime/reloadingHooks';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';
import { buildTreeRows, type PageState, type TreeRow } from './buildTreeRows';

export interface FileTreeState {
    rows: TreeRow[];
    toggleDirectory: (path: string) => void;
    loadNextPage: (path: string) => void;
    refreshTree: () => Promise<unknown>;
}

/** Fetches `pageCounts` pages of each expanded directory. Collapsing one or going offline keeps its loaded pages. */
function useDirectoryPages(pageCounts: Record<string, number>, expandedPaths: string[]): Map<string, PageState[]> {
    const { fingerprint, connection } = useComputer();
    const isConnected = useConnectionStatus() === 'connected';
    const requests = Object.entries(pageCounts).flatMap(([path, pageCount]) =>
        Array.from({ length: pageCount }, (_, pageIndex) => ({ path, offset: pageIndex * DIRECTORY_PAGE_SIZE })),
    );
    const queries = useQueries({
        queries: requests.map((params) => ({
            queryKey: [fingerprint, 'fs.list', params],
            queryFn: () => connection.sendRequest('fs.list', params),
            enabled: isConnected && expandedPaths.includes(params.path),
            // A listing must not outlive the tree, which is what hides it when its share is removed.
            gcTime: 0,
        })),
    });
    const pagesByPath = new Map<string, PageState[]>();
    requests.forEach(({ path }, index) => {
        const { data, error } = queries[index] ?? {};
        const page = error && !hasErrorCode(error, 'unreachable') ? { error } : { data };
        pagesByPath.set(path, [...(pagesByPath.get(path) ?? []), page]);
    });
    return pagesByPath;
}

/** A tree that loads each directory when it is expanded. A single root starts expanded. */
export function useFileTree(rootPaths: string[]): FileTreeState {
    const reloadQueries = useQueryReloader();
    const [expandedPaths, setExpandedPaths] = useState(rootPaths.length === 1 ? rootPaths : []);
    const [pageCounts, setPageCounts] = useState(() => Object.fromEntries(rootPaths.map((path) => [path, 1])));
    const refreshTree = useCallback(() => reloadQueries('fs.list'), [reloadQueries]);
    useFocusEffect(useCallback(() => void refreshTree(), [refreshTree]));

    function toggleDirectory(path: string): void {
        const isExpanded = expandedPaths.includes(path);
        setExpandedPaths(
            isExpanded ? expandedPaths.filter((otherPath) => otherPath !== path) : [...expandedPaths, path],
        );
        setPageCounts({ ...pageCounts, [path]: pageCounts[path] ?? 1 });
    }

    return {
        rows: buildTreeRows(rootPaths, new Set(expandedPaths), useDirectoryPages(pageCounts, expandedPaths)),
        toggleDirectory,
        loadNextPage: (path) => setPageCounts({ ...pageCounts, [path]: (pageCounts[path] ?? 0) + 1 }),
        refreshTree,
    };
}
