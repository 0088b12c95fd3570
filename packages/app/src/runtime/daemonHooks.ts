import type { DaemonEventBody, DaemonEventName, MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import { hasErrorCode, methods } from '@sidedesk/protocol';
import {
    hashKey,
    useMutation,
    type UseMutationResult,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useComputer, useConnectionStatus } from './runtimeHooks';

export interface DaemonQueryOptions {
    isEnabled?: boolean;
    /** Keeps the last result in the offline cache, and shows it until a new one arrives. */
    isCachedOffline?: boolean;
    refetchIntervalMs?: number;
}

/** A query's result is cached under the JSON of `[name, params]`. */
export function isQuerySnapshotKey(cacheKey: string): boolean {
    return cacheKey.startsWith('[');
}

/**
 * Runs a query on the selected computer, and again after each reconnection and change of the shared directories.
 * Its key is `[fingerprint, name, params]`.
 */
export function useDaemonQuery<Name extends MethodName>(
    name: Name,
    params: MethodParams<Name>,
    { isEnabled = true, isCachedOffline = false, refetchIntervalMs }: DaemonQueryOptions = {},
): UseQueryResult<MethodResult<Name>> {
    const { fingerprint, connection, cache } = useComputer();
    const cacheKey = isCachedOffline ? hashKey([name, params]) : undefined;

    async function fetchResult(): Promise<MethodResult<Name>> {
        try {
            const result = await connection.sendRequest(name, params);
            if (cacheKey) {
                cache.writeSnapshot(cacheKey, result);
            }
            return result;
        } catch (error) {
            if (cacheKey && hasErrorCode(error, 'not_shared')) {
                cache.writeSnapshot(cacheKey, undefined);
            }
            throw error;
        }
    }

    return useQuery({
        queryKey: [fingerprint, name, params],
        queryFn: fetchResult,
        enabled: useConnectionStatus() === 'connected' && isEnabled,
        refetchInterval: refetchIntervalMs,
        initialData: () => (cacheKey ? cache.readValue(cacheKey, methods[name].result) : undefined) as never,
        initialDataUpdatedAt: 0,
    });
}

/** Returns a function that replaces the result of an offline-cached query, for a result that an event carries. */
export function useDaemonResultSetter<Name extends MethodName>(
    name: Name,
    params: MethodParams<Name>,
): (result: MethodResult<Name>) => void {
    const { fingerprint, cache } = useComputer();
    const queryClient = useQueryClient();
    return (result) => {
        queryClient.setQueryData<unknown>([fingerprint, name, params], result);
        cache.writeSnapshot(hashKey([name, params]), result);
    };
}

export function useDaemonMutation<Name extends MethodName>(
    name: Name,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    const { connection } = useComputer();
    return useMutation({ mutationFn: (params: MethodParams<Name>) => connection.sendRequest(name, params) });
}

export function useDaemonEvent<Name extends DaemonEventName>(
    name: Name,
    listener: (body: DaemonEventBody<Name>) => void,
): void {
    const { connection } = useComputer();
    const handleEvent = useEffectEvent(listener);
    useEffect(() => connection.onEvent(name, (body) => handleEvent(body)), [connection, name]);
}
