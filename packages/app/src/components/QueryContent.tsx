import { hasErrorCode } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { PendingState } from './PendingState';

interface QueryContentProps<Data> {
    query: UseQueryResult<Data>;
    children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. A dropped connection keeps the last data visible. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
    if (query.error && !hasErrorCode(query.error, 'unreachable')) {
        return <ErrorState error={query.error} onRetry={() => void query.refetch()} isRetrying={query.isFetching} />;
    }
    return query.data === undefined ? <PendingState /> : children(query.data);
}
