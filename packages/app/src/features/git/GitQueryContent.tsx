import { hasErrorCode } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

interface GitQueryContentProps<Data> {
    query: UseQueryResult<Data>;
    children: (data: Data) => ReactNode;
}

/** Like `QueryContent`, with git's own message when git failed and a way forward when the path is not shared. */
export function GitQueryContent<Data>({ query, children }: GitQueryContentProps<Data>): ReactNode {
    if (hasErrorCode(query.error, 'not_shared')) {
        return <NotSharedState />;
    }
    if (hasErrorCode(query.error, 'git_failed')) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={errorStrings.git_failed}
                description={query.error?.message}
                action={{
                    label: commonStrings.tryAgain,
                    onPress: () => void query.refetch(),
                    isPending: query.isFetching,
                }}
            />
        );
    }
    return <QueryContent query={query}>{children}</QueryContent>;
}
