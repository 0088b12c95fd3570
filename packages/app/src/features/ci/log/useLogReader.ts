import { hasErrorCode, type JobReference } from '@sidedesk/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCanPoll } from '@/runtime/pollingHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { LogReader, type LogReaderState } from './LogReader';

const LOG_POLL_INTERVAL_MS = 3000;

/** When to request the next page, or undefined if that is up to the user. */
function getPollDelayMs({
    logWindow,
    isLoaded,
    isFollowing,
    pendingPosition,
    failure,
}: LogReaderState): number | undefined {
    const continuation = logWindow?.pages.at(-1)?.continuation;
    if (pendingPosition || (isLoaded && (!isFollowing || continuation === 'none'))) {
        return undefined;
    }
    if (failure) {
        return hasErrorCode(failure.error, 'ci_log_too_large') ? undefined : LOG_POLL_INTERVAL_MS;
    }
    return !isLoaded || continuation === 'stored' ? 0 : LOG_POLL_INTERVAL_MS;
}

/** Opens a log at its end and follows it. The caller must remount when `reference` changes. */
export function useLogReader(reference: JobReference): LogReaderState & { reader: LogReader } {
    const { connection, cache } = useComputer();
    const [reader] = useState(() => new LogReader(reference, connection, cache));
    const state = useStore(reader.store);
    const canPoll = useCanPoll();

    useEffect(() => {
        const delayMs = getPollDelayMs(state);
        if (!canPoll || delayMs === undefined) {
            return undefined;
        }
        const timer = setTimeout(() => reader.loadNewerPage(), delayMs);
        return () => clearTimeout(timer);
    }, [reader, state, canPoll]);

    return { ...state, reader };
}
