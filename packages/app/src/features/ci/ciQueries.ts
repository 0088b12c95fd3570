import { useIsFocused } from '@react-navigation/native';
import { hasErrorCode, type MethodName, type MethodParams, type MethodResult } from '@sidedesk/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer, useConnectionStatus, useRuntime } from '@/runtime/runtimeHooks';

export const LIST_POLL_INTERVAL_MS = 10_000;
export const DETAIL_POLL_INTERVAL_MS = 5000;

export interface ProviderQuery<Data> {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

/** Polling uses the user's quota at the provider, so it runs only while they can see the screen. */
export function useCanPoll(): boolean {
    const { lifecycle } = useRuntime().services;
    const subscribe = useCallback((onChange: () => void) => lifecycle.onForegroundChange(onChange), [lifecycle]);
    const isForeground = useSyncExternalStore(subscribe, () => lifecycle.isForeground());
    const isFocused = useIsFocused();
    return useConnectionStatus() === 'connected' && isForeground && isFocused;
}

export function usePolledQuery<Name extends MethodName>(
    name: Name,
    params: MethodParams<Name>,
    refetchIntervalMs: number,
): UseQueryResult<MethodResult<Name>> {
    return useDaemonQuery(name, params, { isEnabled: useCanPoll(), isCachedOffline: true, refetchIntervalMs });
}

/** The last result stays visible while a provider fails, but not after the computer stops sharing the project. */
export function getVisibleData<Data>({ data, error }: ProviderQuery<Data>): Data | undefined {
    return hasErrorCode(error, 'not_shared') ? undefined : data;
}

/** Returns a function that reloads the visible queries of the given methods. */
export function useRefetchQueries(): (...names: MethodName[]) => Promise<unknown> {
    const queryClient = useQueryClient();
    const { fingerprint } = useComputer();
    return (...names) =>
        Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [fingerprint, name] })));
}
