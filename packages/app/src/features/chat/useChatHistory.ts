import { useEffect, useState } from 'react';
import { useIsScreenActive } from '@/runtime/pollingHooks';
import { useComputer } from '@/runtime/runtimeHooks';
import { ChatHistory } from './ChatHistory';

/**
 * Follows the session only while the user can see the chat, because the daemon counts a subscriber as a viewer.
 * `sessionId` must not change.
 */
export function useChatHistory(sessionId: string): ChatHistory {
    const { connection, cache } = useComputer();
    const [history] = useState(() => new ChatHistory(sessionId, connection, cache));
    const isScreenActive = useIsScreenActive();
    useEffect(() => (isScreenActive ? history.followSession() : undefined), [history, isScreenActive]);
    return history;
}
