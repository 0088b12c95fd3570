import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { useDaemonEvent } from '@/runtime/daemonHooks';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';

/** Refetches `query` after the repository changes on disk. Changes during a fetch, or behind another screen, wait. */
export function useRefetchOnChange(repositoryPath: string | undefined, { isFetching, refetch }: UseQueryResult): void {
    const { connection } = useComputer();
    const isConnected = useConnectionStatus() === 'connected';
    const canRefetch = useIsFocused() && isConnected && !isFetching;
    const watchId = useId();
    const [changeCount, setChangeCount] = useState(0);
    const fetchedChangeCountRef = useRef(0);

    useEffect(() => {
        if (!isConnected || repositoryPath === undefined) {
            return undefined;
        }
        connection.sendEvent('git.watch', { watchId, repositoryPath });
        return () => connection.sendEvent('git.unwatch', { watchId });
    }, [connection, isConnected, repositoryPath, watchId]);

    useDaemonEvent('git.change', (event) => {
        if (event.watchId === watchId) {
            setChangeCount((count) => count + 1);
        }
    });

    useEffect(() => {
        if (canRefetch && fetchedChangeCountRef.current !== changeCount) {
            fetchedChangeCountRef.current = changeCount;
            void refetch();
        }
    }, [canRefetch, changeCount, refetch]);
}
