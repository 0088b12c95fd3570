import type { DiffRow, DiffSource, GitDiff } from '@sidedesk/protocol';
import { useQuery } from '@tanstack/react-query';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';

const UNUSED_PAGE_LIFETIME_MS = 30_000;

export interface DisplayedDiff {
    path: string;
    source: DiffSource;
    diff: GitDiff;
}

/** One row of a diff. Past the first page, the rows on screen share one request for their page. */
export function useDiffRow(
    { path, source, diff }: DisplayedDiff,
    rowIndex: number,
): { row?: DiffRow; isLoading: boolean } {
    const { fingerprint, connection } = useComputer();
    const indexInPage = rowIndex % diff.rows.length;
    const params = { path, source, diffId: diff.diffId, offset: rowIndex - indexInPage };
    const { data: laterPage, isLoading } = useQuery({
        queryKey: [fingerprint, 'git.diffRows', params],
        queryFn: () => connection.sendRequest('git.diffRows', params),
        enabled: useConnectionStatus() === 'connected' && params.offset > 0,
        // `diffId` is a digest of the content, so a page never changes.
        staleTime: Infinity,
        gcTime: UNUSED_PAGE_LIFETIME_MS,
    });
    const page = params.offset === 0 ? diff : laterPage;
    return { row: page?.rows[indexInPage], isLoading };
}
