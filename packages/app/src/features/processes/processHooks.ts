import type { MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useReloadingMutation } from '@/features/git/reloadingHooks';
import { useComputer } from '@/runtime/runtimeHooks';

export const REFRESH_INTERVAL_MS = 2000;

/** A mutation that stays pending until the process list reflects its result. */
export function useProcessMutation<Name extends MethodName>(
    name: Name,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    return useReloadingMutation(name, { displayedQuery: 'proc.list' });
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
