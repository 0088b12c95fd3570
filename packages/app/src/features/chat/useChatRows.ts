import type { ChatMessage } from '@sidedesk/protocol';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useComputer } from '@/runtime/runtimeHooks';
import { groupToolCalls, type ToolGroup } from './groupToolCalls';
import type { OutgoingMessage } from './Outbox';
import { type AgentTextBlock, splitAgentText } from './splitAgentText';

export type ChatRow = ChatMessage | AgentTextBlock | ToolGroup | OutgoingMessage;

function splitRow(row: ChatMessage | ToolGroup): ChatRow[] {
    return 'content' in row && row.content.role === 'agent' ? splitAgentText(row) : [row];
}

/** The stored messages with their tool calls grouped, then the messages that the computer has not stored yet. */
export function useChatRows(
    sessionId: string,
    messages: ChatMessage[] | undefined,
    isTurnInProgress: boolean,
): { rows: ChatRow[]; toggleGroup: (groupId: string) => void } {
    const outgoingMessages = useStore(useComputer().outbox.store, (state) => state.messages);
    const [expandedGroupIds, setExpandedGroupIds] = useState<string[]>([]);

    const rows = useMemo((): ChatRow[] => {
        const isBeingRetried = ({ id, content }: ChatMessage): boolean =>
            content.role === 'user' &&
            content.delivery === 'failed' &&
            outgoingMessages.some((outgoing) => outgoing.id === id);
        const storedMessages = messages?.filter((message) => !isBeingRetried(message)) ?? [];
        const isUnstored = (outgoing: OutgoingMessage): boolean =>
            outgoing.sessionId === sessionId && !storedMessages.some(({ id }) => id === outgoing.id);
        return [
            ...groupToolCalls(storedMessages, isTurnInProgress, expandedGroupIds).flatMap(splitRow),
            ...outgoingMessages.filter(isUnstored),
        ];
    }, [messages, isTurnInProgress, expandedGroupIds, outgoingMessages, sessionId]);

    const toggleGroup = useCallback((groupId: string) => {
        setExpandedGroupIds((ids) => (ids.includes(groupId) ? ids.filter((id) => id !== groupId) : [...ids, groupId]));
    }, []);

    return { rows, toggleGroup };
}
