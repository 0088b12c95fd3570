import { isDeepStrictEqual } from 'node:util';
import type { ChatMessage, DaemonEventBody, MarkdownBlock } from '@sidedesk/protocol';
import { MAX_AGENT_MESSAGE_LENGTH } from './contentLimits';
import { parseMarkdown } from './parseMarkdown';
import type { SessionServices } from './sessionServices';

const MIN_FLUSH_INTERVAL_MS = 50;
/** Each flush parses the whole message, so a long one is flushed less often. */
const MAX_PARSED_CHARACTERS_PER_MS = 100;

interface StreamCallbacks {
    insertMessage: (text: string) => ChatMessage;
    publishDelta: (delta: DaemonEventBody<'message.delta'>) => void;
    /** Fails the turn if `runStep` throws. */
    runTurnStep: (runStep: () => void) => void;
}

/** The agent message that is being written. Its text is stored and sent in batches. */
export class AgentTextStream {
    private flushed?: { message: ChatMessage; text: string; blocks: MarkdownBlock[] };
    private unflushedText = '';
    private flushTimer?: NodeJS.Timeout;

    constructor(
        private readonly services: Pick<SessionServices, 'messageStore'>,
        private readonly callbacks: StreamCallbacks,
    ) {}

    appendText(text: string): void {
        for (let offset = 0; offset < text.length; offset += MAX_AGENT_MESSAGE_LENGTH) {
            this.appendChunk(text.slice(offset, offset + MAX_AGENT_MESSAGE_LENGTH));
        }
    }

    endMessage(): void {
        this.flushText();
        this.flushed = undefined;
    }

    private appendChunk(text: string): void {
        if (this.flushed && this.flushed.text.length + this.unflushedText.length >= MAX_AGENT_MESSAGE_LENGTH) {
            this.endMessage();
        }
        if (this.flushed) {
            const intervalMs = Math.max(MIN_FLUSH_INTERVAL_MS, this.flushed.text.length / MAX_PARSED_CHARACTERS_PER_MS);
            this.unflushedText += text;
            this.flushTimer ??= setTimeout(() => this.callbacks.runTurnStep(() => this.flushText()), intervalMs);
        } else if (text.trim() !== '') {
            this.flushed = { message: this.callbacks.insertMessage(text), text, blocks: parseMarkdown(text) };
        }
    }

    private flushText(): void {
        clearTimeout(this.flushTimer);
        this.flushTimer = undefined;
        if (!this.flushed || this.unflushedText === '') {
            return;
        }
        const { message, blocks: oldBlocks } = this.flushed;
        const text = this.flushed.text + this.unflushedText;
        const blocks = parseMarkdown(text);
        const changedIndex = blocks.findIndex((block, index) => !isDeepStrictEqual(block, oldBlocks[index]));
        const firstBlockIndex = changedIndex === -1 ? blocks.length : changedIndex;
        this.services.messageStore.saveContent(message, { role: 'agent', text });
        this.callbacks.publishDelta({
            sessionId: message.sessionId,
            messageId: message.id,
            text: this.unflushedText,
            firstBlockIndex,
            blocks: blocks.slice(firstBlockIndex),
        });
        this.flushed = { message, text, blocks };
        this.unflushedText = '';
    }
}
