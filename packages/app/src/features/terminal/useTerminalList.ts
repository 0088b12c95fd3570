import type { MethodResult, TerminalSummary } from '@sidedesk/protocol';
import { type UseQueryResult } from '@tanstack/react-query';
import { useDaemonEvent, useDaemonQuery, useDaemonResultSetter } from '@/runtime/daemonHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { deleteCachedScreen } from './screenCache';

/** The computer's terminals, oldest first. */
export function useTerminalList(): UseQueryResult<MethodResult<'term.list'>> {
    const { cache } = useComputer();
    const setList = useDaemonResultSetter('term.list', {});
    const query = useDaemonQuery('term.list', {}, { isCachedOffline: true });

    useDaemonEvent('term.update', (list) => {
        const openIds = new Set(list.terminals.map(({ id }) => id));
        query.data?.terminals.filter(({ id }) => !openIds.has(id)).forEach(({ id }) => deleteCachedScreen(cache, id));
        setList(list);
    });
    return query;
}

export function useAgentTerminals(): TerminalSummary[] {
    return useTerminalList().data?.terminals.filter(({ purposeType }) => purposeType === 'agent') ?? [];
}
