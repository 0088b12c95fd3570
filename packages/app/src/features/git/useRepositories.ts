import { useIsFocused } from '@react-navigation/native';
import type { MethodResult } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDaemonQuery } from '@/runtime/daemonHooks';

const REFETCH_INTERVAL_MS = 15_000;

/** Only an open repository is watched, so the list is refetched on focus and polled while it is focused. */
export function useRepositories(): UseQueryResult<MethodResult<'git.repositories'>> {
    const isFocused = useIsFocused();
    const refetchIntervalMs = isFocused ? REFETCH_INTERVAL_MS : undefined;
    const query = useDaemonQuery('git.repositories', {}, { isCachedOffline: true, refetchIntervalMs });
    const { isEnabled, refetch } = query;
    useEffect(() => {
        if (isFocused && isEnabled) {
            void refetch({ cancelRefetch: false });
        }
    }, [isFocused, isEnabled, refetch]);
    return query;
}
