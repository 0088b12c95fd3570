/** Changes to a list of messages. Each keeps the identity of unchanged messages, so that their rows do not render again. */
import type { ChatMessage, ChatPage, DaemonEventBody } from '@sidedesk/protocol';

export function upsertMessage(messages: ChatMessage[], message: ChatMessage): ChatMessage[] {
    const isOlderThanLoaded = message.sequence < (messages[0]?.sequence ?? 0);
    if (isOlderThanLoaded) {
        return messages;
    }
    return [...messages.filter(({ id }) => id !== message.id), message].sort(
        (first, second) => first.sequence - second.sequence,
    );
}

export function applyDelta(messages: ChatMessage[], delta: DaemonEventBody<'message.delta'>): ChatMessage[] {
    return messages.map((message) => {
        const { id, content, blocks = [] } = message;
        if (id !== delta.messageId || content.role !== 'agent') {
            return message;
        }
        return {
            ...message,
            content: { ...content, text: content.text + delta.text },
            blocks: [...blocks.slice(0, delta.firstBlockIndex), ...delta.blocks],
        };
    });
}

function canStillChange({ content }: ChatMessage): boolean {
    return (
        (content.role === 'tool' && content.status === 'running') ||
        (content.role === 'user' && (content.delivery === 'queued' || content.delivery === 'sent'))
    );
}

/** Keeps the loaded older messages, and with them the scroll offset, if they adjoin the snapshot and are final. */
export function mergeSnapshot(loadedPage: ChatPage | undefined, snapshot: ChatPage): ChatPage {
    const joinIndex =
        loadedPage?.messages.findIndex(({ sequence }) => sequence === snapshot.messages[0]?.sequence) ?? -1;
    if (!loadedPage || joinIndex <= 0) {
        return snapshot;
    }
    // A failed message that has been sent again keeps its id, and moves to the end.
    const snapshotIds = new Set(snapshot.messages.map(({ id }) => id));
    const olderMessages = loadedPage.messages.slice(0, joinIndex).filter(({ id }) => !snapshotIds.has(id));
    const firstKeptIndex = olderMessages.findLastIndex(canStillChange) + 1;
    return {
        messages: [...olderMessages.slice(firstKeptIndex), ...snapshot.messages],
        hasOlderMessages: loadedPage.hasOlderMessages || firstKeptIndex > 0,
    };
}
