import type { MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '@/navigation/paneHooks';
import { useDaemonQuery } from './daemonHooks';
import { useConnectionStatus, useRuntime } from './runtimeHooks';

/** Whether the screen is visible and the app is in the foreground. */
export function useIsScreenActive(): boolean {
    const { lifecycle } = useRuntime().services;
    const subscribeToLifecycle = useCallback(
        (onChange: () => void) => lifecycle.onForegroundChange(onChange),
        [lifecycle],
    );
    const isForeground = useSyncExternalStore(subscribeToLifecycle, () => lifecycle.isForeground());
    return useIsScreenVisible() && isForeground;
}

/** Polling costs battery, and quota at a CI provider, so it runs only while the user can see the result. */
export function useCanPoll(): boolean {
    const isScreenActive = useIsScreenActive();
    return useConnectionStatus() === 'connected' && isScreenActive;
}

export function usePolledQuery<Name extends MethodName>(
    name: Name,
    params: MethodParams<Name>,
    refetchIntervalMs: number,
): UseQueryResult<MethodResult<Name>> {
    return useDaemonQuery(name, params, { isEnabled: useCanPoll(), isCachedOffline: true, refetchIntervalMs });
}
