import type { MethodName, MethodParams, MethodResult } from '@sidedesk/protocol';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useComputer } from '@/runtime/runtimeHooks';

interface GitMutationOptions<Name extends MethodName> {
    /** The mutation stays pending until this query has reloaded, so that its screen never offers it twice. */
    displayedQuery?: MethodName;
    /** Reloaded without being awaited. */
    backgroundQueries?: MethodName[];
    /** Also called when the screen has closed in the meantime. */
    onSuccess?: (result: MethodResult<Name>) => void;
}

/** Like `useDaemonMutation`, and reloads the affected queries whatever the outcome. */
export function useGitMutation<Name extends MethodName>(
    name: Name,
    { displayedQuery, backgroundQueries = [], onSuccess }: GitMutationOptions<Name>,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    const { connection, fingerprint } = useComputer();
    const queryClient = useQueryClient();

    function reloadQuery(queryName: MethodName): Promise<void> {
        return queryClient.invalidateQueries({ queryKey: [fingerprint, queryName] });
    }

    return useMutation({
        mutationFn: (params: MethodParams<Name>) => connection.sendRequest(name, params),
        onSuccess,
        onSettled: async () => {
            backgroundQueries.forEach((queryName) => void reloadQuery(queryName));
            if (displayedQuery) {
                await reloadQuery(displayedQuery);
            }
        },
    });
}
