import { type CiProviderKind, hasErrorCode } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { PendingState } from '@/components/PendingState';
import { getVisibleData, type ProviderQuery } from './ciQueries';
import { ProviderErrorBanner } from './ProviderErrorBanner';

interface ProviderContentProps<Data> {
    provider: CiProviderKind;
    query: ProviderQuery<Data>;
    children: (data: Data) => ReactNode;
}

/** Like `QueryContent`, but a failed poll adds a banner above the last data instead of replacing it. */
export function ProviderContent<Data>({ provider, query, children }: ProviderContentProps<Data>): ReactNode {
    const data = getVisibleData(query);
    if (data !== undefined) {
        return (
            <>
                <ProviderErrorBanner provider={provider} query={query} />
                {children(data)}
            </>
        );
    }
    if (!query.error || hasErrorCode(query.error, 'unreachable')) {
        return <PendingState />;
    }
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} isRetrying={query.isFetching} />;
}
