import type { DriverEvent } from '../agentDriver';
import { type CodexItem, describeToolItem, isMessageFromComputer, joinTextParts } from './codexItems';

/** Reports the messages and tool calls of a running thread. */
export class CodexOutput {
    /** A message whose start was missed is not streamed, but reported whole when it is complete. */
    private streamedMessage?: { itemId: string; length: number };

    private readonly skippedItemIds = new Set<string>();

    constructor(private readonly emitEvent: (event: DriverEvent) => void) {}

    /** The notifications of an item that completed while the history was being read would repeat it. */
    skipCompletedItems(items: CodexItem[]): void {
        items.filter(({ completedAtMs }) => completedAtMs).forEach(({ id }) => this.skippedItemIds.add(id));
    }

    handleStartedItem(item: CodexItem): void {
        if (this.skippedItemIds.has(item.id)) {
            return;
        }
        // Until the model has replied, a failure such as an expired login leaves the prompt available for a retry.
        if (item.type !== 'userMessage') {
            this.emitEvent({ type: 'inputConfirmed' });
        }
        if (item.type === 'agentMessage') {
            this.streamedMessage = { itemId: item.id, length: 0 };
        }
        this.reportToolCall(item);
    }

    handleTextDelta(itemId: string, text: string): void {
        if (this.streamedMessage?.itemId === itemId) {
            this.streamedMessage.length += text.length;
            this.emitEvent({ type: 'text', text });
        }
    }

    handleCompletedItem(item: CodexItem, threadId: string): void {
        if (this.skippedItemIds.has(item.id)) {
            return;
        }
        if (item.type === 'userMessage') {
            this.emitEvent(
                isMessageFromComputer(item)
                    ? { type: 'userMessage', text: joinTextParts(item.content) }
                    : { type: 'conversationIdentified', conversationId: threadId, isResumable: true },
            );
        } else if (item.type === 'agentMessage' || item.type === 'plan') {
            const streamedLength = this.streamedMessage?.itemId === item.id ? this.streamedMessage.length : 0;
            this.emitEvent({ type: 'text', text: item.text.slice(streamedLength), isMessageEnd: true });
        }
        this.reportToolCall(item);
    }

    private reportToolCall(item: CodexItem): void {
        const changes = describeToolItem(item);
        if (changes) {
            this.emitEvent({ type: 'tool', toolCallId: item.id, changes });
        }
    }
}
