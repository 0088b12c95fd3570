import type { ChatContent, ChatMessage } from '@sidedesk/protocol';
import type { History, HistoryEntry } from '../agents/history';
import { MAX_AGENT_MESSAGE_LENGTH, mergeToolChanges } from './contentLimits';
import type { SessionServices } from './sessionServices';

function createContent(entry: HistoryEntry, storedContent?: ChatContent): ChatContent | undefined {
    if (entry.role === 'tool') {
        const isResultWithoutCall = !storedContent && !entry.changes.toolKind;
        return isResultWithoutCall ? undefined : mergeToolChanges(storedContent, entry.changes);
    }
    const text =
        entry.text.length > MAX_AGENT_MESSAGE_LENGTH ? `${entry.text.slice(0, MAX_AGENT_MESSAGE_LENGTH)}…` : entry.text;
    return entry.role === 'user' ? { role: 'user', text, delivery: 'confirmed' } : { role: 'agent', text };
}

/** Merges each tool result into the entry of its call, so that the message is written once. */
function mergeToolEntries(entries: HistoryEntry[]): HistoryEntry[] {
    const entriesById = new Map<string, HistoryEntry>();
    for (const entry of entries) {
        const earlierEntry = entriesById.get(entry.id);
        if (entry.role === 'tool' && earlierEntry?.role === 'tool') {
            entriesById.set(entry.id, { ...earlierEntry, changes: { ...earlierEntry.changes, ...entry.changes } });
        } else {
            entriesById.set(entry.id, entry);
        }
    }
    return [...entriesById.values()];
}

/** Stores the entries that the daemon has not recorded yet, and returns the messages that changed. */
export function storeHistory(
    { database, sessionStore, messageStore }: SessionServices,
    sessionId: string,
    { entries, cursor }: History,
): ChatMessage[] {
    const { recordedUntil, historyCursor } = sessionStore.getConversationLink(sessionId);
    const changedMessages = new Map<string, ChatMessage>();

    function storeEntry(entry: HistoryEntry): void {
        const { id, createdAt } = entry;
        const storedMessage = messageStore.findMessage(sessionId, id);
        const content = createContent(entry, storedMessage?.content);
        if (content && !storedMessage) {
            changedMessages.set(id, messageStore.appendMessage({ id, sessionId, createdAt, content }));
        } else if (content && storedMessage && JSON.stringify(content) !== JSON.stringify(storedMessage.content)) {
            changedMessages.set(id, messageStore.saveContent(storedMessage, content));
        }
    }

    database.transaction(() => {
        mergeToolEntries(entries.filter(({ createdAt }) => createdAt > recordedUntil)).forEach(storeEntry);
        if (cursor !== undefined && cursor !== historyCursor) {
            sessionStore.saveHistoryCursor(sessionId, cursor);
        }
    })();
    return [...changedMessages.values()];
}
