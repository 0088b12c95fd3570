import type { MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useComputer } from './runtimeHooks';

interface ReloadingMutationOptions<Name extends MethodName> {
    /** The mutation stays pending until this query has reloaded, so that its screen never offers it twice. */
    displayedQuery?: MethodName;
    /** Reloaded without being awaited. */
    backgroundQueries?: MethodName[];
    /** Also called when the screen has closed in the meantime. */
    onSuccess?: (result: MethodResult<Name>) => void;
}

/** Returns a function that reloads the visible queries of the given methods. */
export function useQueryReloader(): (...names: MethodName[]) => Promise<unknown> {
    const queryClient = useQueryClient();
    const { fingerprint } = useComputer();
    return useCallback(
        (...names) =>
            Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [fingerprint, name] }))),
        [queryClient, fingerprint],
    );
}

/** Like `useDaemonMutation`, and reloads the affected queries whatever the outcome. */
export function useReloadingMutation<Name extends MethodName>(
    name: Name,
    { displayedQuery, backgroundQueries = [], onSuccess }: ReloadingMutationOptions<Name>,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    const { connection } = useComputer();
    const reloadQueries = useQueryReloader();
    return useMutation({
        mutationFn: (params: MethodParams<Name>) => connection.sendRequest(name, params),
        onSuccess,
        onSettled: async () => {
            void reloadQueries(...backgroundQueries);
            if (displayedQuery) {
                await reloadQueries(displayedQuery);
            }
        },
    });
}
