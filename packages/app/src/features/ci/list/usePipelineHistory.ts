import type { CiProjectReference, Pipeline } from '@sidedesk/protocol';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useCanPoll } from '@/runtime/pollingHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { LIST_POLL_INTERVAL_MS } from '../ciQueries';

/** A pipeline that starts between two requests moves another one to the next page. */
function removeDuplicates(pipelines: Pipeline[]): Pipeline[] {
    return [...new Map(pipelines.map((pipeline) => [pipeline.id, pipeline])).values()];
}

/** A project's pipelines, page by page. It starts from the page that the project's card has cached. */
export function usePipelineHistory(reference: CiProjectReference): UseInfiniteQueryResult<Pipeline[]> {
    const { fingerprint, connection } = useComputer();
    const cacheOptions = { isEnabled: false, isCachedOffline: true };
    const cachedPage = useDaemonQuery('ci.pipelines', { ...reference, pageIndex: 0 }, cacheOptions).data;
    return useInfiniteQuery({
        queryKey: [fingerprint, 'pipelineHistory', reference],
        queryFn: ({ pageParam }) => connection.sendRequest('ci.pipelines', { ...reference, pageIndex: pageParam }),
        initialPageParam: 0,
        getNextPageParam: ({ hasNextPage }, pages) => (hasNextPage ? pages.length : undefined),
        initialData: cachedPage && { pages: [cachedPage], pageParams: [0] },
        initialDataUpdatedAt: 0,
        select: ({ pages }) => removeDuplicates(pages.flatMap(({ pipelines }) => pipelines)),
        enabled: useCanPoll(),
        // A poll reloads every page, so this keeps the request rate constant.
        refetchInterval: ({ state }) => LIST_POLL_INTERVAL_MS * (state.data?.pages.length ?? 1),
        gcTime: 0,
    });
}
