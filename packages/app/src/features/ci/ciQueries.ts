import { hasErrorCode } from '@sidedesk/protocol';

export const LIST_POLL_INTERVAL_MS = 10_000;
export const DETAIL_POLL_INTERVAL_MS = 5000;

export interface ProviderQuery<Data> {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

/** The last result stays visible while a provider fails, but not after the computer stops sharing the project. */
export function getVisibleData<Data>({ data, error }: ProviderQuery<Data>): Data | undefined {
    return hasErrorCode(error, 'not_shared') ? undefined : data;
}
