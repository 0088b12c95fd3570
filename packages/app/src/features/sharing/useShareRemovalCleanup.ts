import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isQuerySnapshotKey, useDaemonQuery, useDaemonResultSetter } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';

/** Forgets cached results, such as diffs, when a directory is no longer shared, also if it was removed while offline. */
export function useShareRemovalCleanup(): void {
    const { fingerprint, cache } = useComputer();
    const queryClient = useQueryClient();
    const { data: shareList } = useDaemonQuery('share.list', {}, { isCachedOffline: true });
    const setShareList = useDaemonResultSetter('share.list', {});
    const previousListRef = useRef(shareList);

    const handleListChange = useEffectEvent((list: NonNullable<typeof shareList>) => {
        const sharedPaths = list.directories.map(({ path }) => path);
        if (previousListRef.current?.directories.some(({ path }) => !sharedPaths.includes(path))) {
            queryClient.removeQueries({
                queryKey: [fingerprint],
                predicate: (query) => query.getObserversCount() === 0,
            });
            cache.deleteEntries(isQuerySnapshotKey);
            setShareList(list);
        }
        previousListRef.current = list;
    });
    useEffect(() => shareList && handleListChange(shareList), [shareList]);
}
