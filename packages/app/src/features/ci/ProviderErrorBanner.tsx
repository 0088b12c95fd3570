import { type CiProviderKind, hasErrorCode } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { ciStrings } from '@/strings/ci';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import type { ProviderQuery } from './ciQueries';

interface ProviderErrorBannerProps {
    provider: CiProviderKind;
    query: ProviderQuery<unknown>;
}

/** Shows why a request to `provider` failed. A lost connection to the computer has its own banner. */
export function ProviderErrorBanner({ provider, query }: ProviderErrorBannerProps): ReactNode {
    if (useIsOffline() || !query.error || hasErrorCode(query.error, 'unreachable')) {
        return null;
    }
    return (
        <Banner
            title={ciStrings.providers[provider]}
            message={describeError(query.error)}
            action={{ label: commonStrings.retry, onPress: () => void query.refetch(), isPending: query.isFetching }}
            isFullWidth
        />
    );
}
