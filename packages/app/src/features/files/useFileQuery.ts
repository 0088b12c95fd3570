import { hasErrorCode, type MethodParams, type MethodResult } from '@sidedesk/protocol';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';

/**
 * Like `useDaemonQuery`, for a result that must not outlive its share. The query is discarded with its component, and
 * `not_shared` replaces its data with null, where an error would keep that data.
 */
export function useFileQuery<Name extends 'fs.preview' | 'fs.search'>(
    name: Name,
    params: MethodParams<Name>,
): UseQueryResult<MethodResult<Name> | null> {
    const { fingerprint, connection } = useComputer();
    const isConnected = useConnectionStatus() === 'connected';

    async function fetchResult(): Promise<MethodResult<Name> | null> {
        try {
            return await connection.sendRequest(name, params);
        } catch (error) {
            if (hasErrorCode(error, 'not_shared')) {
                return null;
            }
            throw error;
        }
    }

    return useQuery({
        queryKey: [fingerprint, name, params],
        queryFn: fetchResult,
        enabled: isConnected,
        placeholderData: isConnected ? keepPreviousData : undefined,
        gcTime: 0,
    });
}
