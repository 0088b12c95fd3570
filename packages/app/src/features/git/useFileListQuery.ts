import {
    INITIAL_CHANGED_FILE_LIMIT,
    MAX_CHANGED_FILE_LIMIT,
    type MethodParams,
    type MethodResult,
} from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDaemonQuery } from '@/runtime/daemonHooks';

const FILE_LIMIT_GROWTH_FACTOR = 5;

type FileListMethod = 'git.status' | 'git.commitDetails';

export interface FileListPaging {
    canShowMore: boolean;
    isLoadingMore: boolean;
    showMore: () => void;
}

/** Runs a query that takes a `fileLimit`. The shorter list stays visible while a longer one loads. */
export function useFileListQuery<Name extends FileListMethod>(
    name: Name,
    params: Omit<MethodParams<Name>, 'fileLimit'>,
): { query: UseQueryResult<MethodResult<Name>>; paging: FileListPaging } {
    const [fileLimit, setFileLimit] = useState(INITIAL_CHANGED_FILE_LIMIT);
    const [shorterResult, setShorterResult] = useState<MethodResult<Name>>();
    const query = useDaemonQuery(name, { ...params, fileLimit } as MethodParams<Name>, {
        isCachedOffline: fileLimit === INITIAL_CHANGED_FILE_LIMIT,
    });

    const { data, isPending } = query;
    const paging = useMemo(
        () => ({
            canShowMore: fileLimit < MAX_CHANGED_FILE_LIMIT,
            isLoadingMore: isPending,
            showMore: (): void => {
                setShorterResult(data);
                setFileLimit(Math.min(fileLimit * FILE_LIMIT_GROWTH_FACTOR, MAX_CHANGED_FILE_LIMIT));
            },
        }),
        [fileLimit, data, isPending],
    );
    return { query: { ...query, data: data ?? shorterResult } as typeof query, paging };
}
