import type { GitPushPreview, GitPushResult, PushDestination } from '@sidedesk/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useReloadingMutation } from '@/runtime/reloadingHooks';
import { useRefetchOnChange } from '../useRefetchOnChange';

export type ReadyPushPreview = Extract<GitPushPreview, { state: 'ready' }>;

export interface PushController {
    previewQuery: UseQueryResult<GitPushPreview>;
    selectDestination: (destination: PushDestination) => void;
    submitPush: (preview: ReadyPushPreview) => void;
    isPending: boolean;
    result?: GitPushResult;
    error: Error | null;
}

export function usePush(repositoryPath: string): PushController {
    const [selectedDestination, setSelectedDestination] = useState<PushDestination>();
    const previewParams = { repositoryPath, destination: selectedDestination };
    const previewQuery = useDaemonQuery('git.pushPreview', previewParams, { isCachedOffline: true });
    useRefetchOnChange(repositoryPath, previewQuery);
    const { mutate, reset, isPending, data, error } = useReloadingMutation('git.push', {
        displayedQuery: 'git.pushPreview',
        backgroundQueries: ['git.status', 'git.repositories'],
    });
    return {
        previewQuery,
        selectDestination: (destination) => {
            reset();
            setSelectedDestination(destination);
        },
        submitPush: ({ destination, commitId }) => mutate({ repositoryPath, destination, commitId }),
        isPending,
        result: data,
        error,
    };
}
