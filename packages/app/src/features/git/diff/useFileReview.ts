import { type DiffSource, type FileReview, isChangeArea } from '@sidedesk/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { useRefetchOnChange } from '../useRefetchOnChange';

interface FileReviewQuery {
    query: UseQueryResult<FileReview>;
    /** Displays a review that a mutation returned. */
    replaceReview: (review: FileReview) => void;
}

export function useFileReview(path: string, source: DiffSource | undefined): FileReviewQuery {
    const queryClient = useQueryClient();
    const queryKey = [useComputer().fingerprint, 'git.diff', { path, source }];
    const query = useDaemonQuery('git.diff', { path, source }, { isCachedOffline: true });
    const isCommit = source !== undefined && !isChangeArea(source);
    useRefetchOnChange(isCommit ? undefined : query.data?.repositoryPath, query);

    function replaceReview(review: FileReview): void {
        // A fetch that began before the mutation would bring the old diff back.
        void queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData(queryKey, review);
    }

    return { query, replaceReview };
}
