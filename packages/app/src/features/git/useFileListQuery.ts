import {
    INITIAL_CHANGED_FILE_LIMIT,
    MAX_CHANGED_FILE_LIMIT,
    type MethodParams,
    type MethodResult,
} from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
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

    function showMore(): void {
        setShorterResult(query.data);
        setFileLimit(Math.min(fileLimit * FILE_LIMIT_GROWTH_FACTOR, MAX_CHANGED_FILE_LIMIT));
    }

    return {
        query: { ...query, data: query.data ?? shorterResult } as typeof query,
        paging: { canShowMore: fileLimit < MAX_CHANGED_FILE_LIMIT, isLoadingMore: query.isPending, showMore },
    };
}
