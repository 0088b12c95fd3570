import { useIsFocused } from '@react-navigation/native';
import type { MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer, useRuntime } from '@/runtime/runtimeHooks';

const REFRESH_INTERVAL_MS = 2000;

function useIsForeground(): boolean {
    const { lifecycle } = useRuntime().services;
    const subscribeToLifecycle = useCallback(
        (onChange: () => void) => lifecycle.onForegroundChange(onChange),
        [lifecycle],
    );
    return useSyncExternalStore(subscribeToLifecycle, () => lifecycle.isForeground());
}

/** A cached query that refreshes only while its screen is on top and the app is in the foreground. */
export function usePolledQuery<Name extends MethodName>(
    name: Name,
    params: MethodParams<Name>,
): UseQueryResult<MethodResult<Name>> {
    const isForeground = useIsForeground();
    const isEnabled = useIsFocused() && isForeground;
    return useDaemonQuery(name, params, { isEnabled, isCachedOffline: true, refetchIntervalMs: REFRESH_INTERVAL_MS });
}

/** A mutation that stays pending until the process list reflects its result. */
export function useProcessMutation<Name extends MethodName>(
    name: Name,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    const { fingerprint, connection } = useComputer();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (params: MethodParams<Name>) => connection.sendRequest(name, params),
        onSettled: () => queryClient.invalidateQueries({ queryKey: [fingerprint, 'proc.list'] }),
    });
}

/** Saves a script as a dev server and starts it. The result is the dev server's id. */
export function useSaveAndStartScript(): UseMutationResult<string, Error, MethodParams<'proc.devServer.add'>> {
    const { connection } = useComputer();
    return useMutation({
        mutationFn: async (params) => {
            const { devServerId } = await connection.sendRequest('proc.devServer.add', params);
            await connection.sendRequest('proc.devServer.restart', { devServerId });
            return devServerId;
        },
    });
}
