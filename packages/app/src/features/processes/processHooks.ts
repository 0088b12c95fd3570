import {
    type MethodName,
    type MethodParams,
    type MethodResult,
    type ProcessList,
    searchProcessList,
} from '@sidedesk/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebouncedText } from '@/components/useDebouncedText';
import { useReloadingMutation } from '@/runtime/reloadingHooks';
import { useDaemonQuery } from '@/runtime/daemonHooks';
import { useCanPoll } from '@/runtime/pollingHooks';
import { useComputer } from '@/runtime/runtimeHooks';

export const REFRESH_INTERVAL_MS = 2000;

/** The matches in `processList` or, when that list is truncated, among all of the computer's processes. */
export function useProcessSearch(processList: ProcessList, searchText: string): ProcessList {
    const debouncedText = useDebouncedText(searchText);
    const needsDaemonSearch = processList.isTruncated && searchText !== '' && debouncedText !== '';
    const { data: daemonMatches } = useDaemonQuery(
        'proc.list',
        { searchText: debouncedText },
        { isEnabled: useCanPoll() && needsDaemonSearch, refetchIntervalMs: REFRESH_INTERVAL_MS },
    );
    const candidates = needsDaemonSearch && daemonMatches ? daemonMatches : processList;
    return useMemo(() => searchProcessList(candidates, searchText), [candidates, searchText]);
}

/** A mutation that stays pending until the process list reflects its result. */
export function useProcessMutation<Name extends MethodName>(
    name: Name,
): UseMutationResult<MethodResult<Name>, Error, MethodParams<Name>> {
    return useReloadingMutation(name, { displayedQuery: 'proc.list' });
}

/** Saves a script as a dev server and starts it. The result is the dev server's id. */
export function useSaveAndStartScript(): UseMutationResult<string, Error, MethodParams<'proc.devServer.add'>> {
    const { connection } = useComputer();
    return useMutation({
        mutationFn: async (params) => {
            const { devServerId } = await connection.sendRequest('proc.devServer.add', params);
            await connection.sendRequest('proc.devServer.restart', { devServerId });
            return devServerId;
        },
    });
}
