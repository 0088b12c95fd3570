import type { MethodResult, TerminalSummary } from '@sidedesk/protocol';
import { hashKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDaemonEvent, useDaemonQuery } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { deleteCachedScreen } from './screenCache';

/** The computer's terminals, oldest first. */
export function useTerminalList(): UseQueryResult<MethodResult<'term.list'>> {
    const { fingerprint, cache } = useComputer();
    const queryClient = useQueryClient();
    const query = useDaemonQuery('term.list', {}, { isCachedOffline: true });

    useDaemonEvent('term.update', (list) => {
        const openIds = new Set(list.terminals.map(({ id }) => id));
        query.data?.terminals.filter(({ id }) => !openIds.has(id)).forEach(({ id }) => deleteCachedScreen(cache, id));
        queryClient.setQueryData([fingerprint, 'term.list', {}], list);
        cache.writeSnapshot(hashKey(['term.list', {}]), list);
    });
    return query;
}

export function useAgentTerminals(): TerminalSummary[] {
    return useTerminalList().data?.terminals.filter(({ purposeType }) => purposeType === 'agent') ?? [];
}
