import {
    type AgentSession,
    hasErrorCode,
    matchesSessionFilter,
    SESSION_PAGE_SIZE,
    type SessionFilter,
} from '@sidedesk/protocol';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';
import { sortByActivity } from './sessionOverview';

export interface FilteredSessions {
    sessions: AgentSession[];
    isLoading: boolean;
    loadError?: Error;
    loadMoreSessions: () => void;
    retryLoading: () => void;
}

/** The matching sessions of the overview, joined by older ones from the computer when the user searches or scrolls. */
export function useFilteredSessions({ searchText, isArchived }: SessionFilter): FilteredSessions {
    const { fingerprint, connection, overview } = useComputer();
    const recentSessions = useStore(overview, (state) => state.sessions);
    const [hasReachedEnd, setHasReachedEnd] = useState(false);
    const mayHaveOlderSessions = recentSessions.length >= SESSION_PAGE_SIZE && (hasReachedEnd || searchText !== '');
    const isEnabled = useConnectionStatus() === 'connected' && (isArchived || mayHaveOlderSessions);
    const query = useInfiniteQuery({
        queryKey: [fingerprint, 'session.list', searchText, isArchived],
        queryFn: ({ pageParam }) =>
            connection.sendRequest('session.list', { searchText, isArchived, offset: pageParam }),
        // The overview already has the first page of the unfiltered list.
        initialPageParam: isArchived || searchText !== '' ? 0 : SESSION_PAGE_SIZE,
        getNextPageParam: (page) => page.nextOffset,
        placeholderData: keepPreviousData,
        enabled: isEnabled,
    });

    const sessions = useMemo(() => {
        const listedSessions = query.data?.pages.flatMap((page) => page.sessions) ?? [];
        // The overview comes last and so wins, because events keep it current.
        const sessionsById = new Map([...listedSessions, ...recentSessions].map((session) => [session.id, session]));
        return sortByActivity(
            [...sessionsById.values()].filter((session) => matchesSessionFilter(session, { searchText, isArchived })),
        );
    }, [query.data, recentSessions, searchText, isArchived]);

    return {
        sessions,
        isLoading: query.isFetching,
        loadError: query.error && !hasErrorCode(query.error, 'unreachable') ? query.error : undefined,
        retryLoading: () => void query.refetch(),
        loadMoreSessions: () => {
            setHasReachedEnd(true);
            if (isEnabled && query.hasNextPage && !query.isFetching) {
                void query.fetchNextPage();
            }
        },
    };
}
