import type { ChatMessage } from '@sidedesk/protocol';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useComputer } from '@/runtime/runtimeHooks';
import { groupToolCalls, type ToolGroup } from './groupToolCalls';
import type { OutgoingMessage } from './Outbox';

export type ChatRow = ChatMessage | ToolGroup | OutgoingMessage;

/** The stored messages with their tool calls grouped, then the messages that the computer has not stored yet. */
export function useChatRows(
    sessionId: string,
    messages: ChatMessage[] | undefined,
    isTurnInProgress: boolean,
): { rows: ChatRow[]; toggleGroup: (groupId: string) => void } {
    const outgoingMessages = useStore(useComputer().outbox.store, (state) => state.messages);
    const [expandedGroupIds, setExpandedGroupIds] = useState<string[]>([]);

    const rows = useMemo((): ChatRow[] => {
        const isUnstored = (outgoing: OutgoingMessage): boolean =>
            outgoing.sessionId === sessionId && !messages?.some(({ id }) => id === outgoing.id);
        return [
            ...groupToolCalls(messages ?? [], isTurnInProgress, expandedGroupIds),
            ...outgoingMessages.filter(isUnstored),
        ];
    }, [messages, isTurnInProgress, expandedGroupIds, outgoingMessages, sessionId]);

    const toggleGroup = useCallback((groupId: string) => {
        setExpandedGroupIds((ids) => (ids.includes(groupId) ? ids.filter((id) => id !== groupId) : [...ids, groupId]));
    }, []);

    return { rows, toggleGroup };
}
