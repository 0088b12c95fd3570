import { randomUUID } from 'node:crypto';
import type { ChatContent, ChatMessage, DaemonEventBody, ToolInvocation } from '@sidedesk/protocol';
import type { DeviceConnection } from '../transport/DeviceConnections';
import type { SessionServices } from './sessionServices';

/** Streamed text is stored and sent at most this often. */
const TEXT_FLUSH_INTERVAL_MS = 50;
const MAX_AGENT_MESSAGE_LENGTH = 64_000;
const MAX_TOOL_TEXT_LENGTH = 8000;
const NEW_TOOL_INVOCATION: ToolInvocation = { toolKind: 'other', text: '', output: '', status: 'running' };

function truncateToolText(text: string): string {
    const omittedLength = text.length - MAX_TOOL_TEXT_LENGTH;
    return omittedLength > 0 ? `${text.slice(0, MAX_TOOL_TEXT_LENGTH)}\n… ${omittedLength} more characters` : text;
}

/** One session's messages. Each change is stored, then sent to the devices that are viewing the session. */
export class Transcript {
    private readonly subscribers = new Set<DeviceConnection>();
    private readonly toolMessages = new Map<string, ChatMessage>();
    private streamingMessage?: ChatMessage;
    private unflushedText = '';
    private flushTimer?: NodeJS.Timeout;

    constructor(
        private readonly sessionId: string,
        private readonly services: SessionServices,
    ) {}

    addSubscriber(connection: DeviceConnection): void {
        const { sessionId } = this;
        connection.sendEvent('message.snapshot', { sessionId, ...this.services.messageStore.readPage(sessionId) });
        this.subscribers.add(connection);
    }

    removeSubscriber(connection: DeviceConnection): void {
        this.subscribers.delete(connection);
    }

    hasSubscribers(): boolean {
        return this.subscribers.size > 0;
    }

    /** Whether a message with this id is stored and has not failed. */
    hasAcceptedMessage(messageId: string): boolean {
        const content = this.services.messageStore.findMessage(this.sessionId, messageId)?.content;
        return content !== undefined && !(content.role === 'user' && content.delivery === 'failed');
    }

    appendMessage(content: ChatContent, id: string = randomUUID()): ChatMessage {
        this.endAgentMessage();
        return this.insertMessage(content, id);
    }

    /** Does not end the agent's message, so that its text is not split by a message sent during the turn. */
    queueUserMessage(text: string, id: string): void {
        this.insertMessage({ role: 'user', text, delivery: 'queued' }, id);
    }

    /** Marks the oldest queued message as sent, moves it to the end of the conversation and returns its text. */
    takeQueuedText(): string | undefined {
        for (const { id, content } of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (content.role === 'user' && content.delivery === 'queued') {
                this.appendMessage({ ...content, delivery: 'sent' }, id);
                return content.text;
            }
        }
        return undefined;
    }

    confirmSentMessages(): void {
        for (const message of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (message.content.role === 'user' && message.content.delivery === 'sent') {
                this.updateMessage(message, { ...message.content, delivery: 'confirmed' });
            }
        }
    }

    failUnconfirmedMessages(): void {
        for (const message of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (message.content.role === 'user') {
                this.updateMessage(message, { ...message.content, delivery: 'failed' });
            }
        }
    }

    appendAgentText(text: string): void {
        if (this.streamingMessage) {
            this.unflushedText += text;
            this.flushTimer ??= setTimeout(() => this.flushTextOnTimer(), TEXT_FLUSH_INTERVAL_MS);
        } else if (text.trim() !== '') {
            this.streamingMessage = this.appendMessage({ role: 'agent', text });
        }
    }

    applyToolChanges(toolCallId: string, changes: Partial<ToolInvocation>): void {
        const message = this.toolMessages.get(toolCallId);
        const content: ChatContent = {
            ...(message?.content.role === 'tool' ? message.content : NEW_TOOL_INVOCATION),
            ...changes,
            ...(changes.text && { text: truncateToolText(changes.text) }),
            ...(changes.output && { output: truncateToolText(changes.output) }),
            role: 'tool',
        };
        this.toolMessages.set(toolCallId, message ? this.updateMessage(message, content) : this.appendMessage(content));
    }

    /** Stores the remaining text, and marks tool calls that never reported a result as failed. */
    endTurn(): void {
        this.endAgentMessage();
        this.toolMessages.clear();
        for (const message of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (message.content.role === 'tool') {
                this.updateMessage(message, { ...message.content, status: 'failed' });
            }
        }
    }

    private insertMessage(content: ChatContent, id: string): ChatMessage {
        const { messageStore, getTime } = this.services;
        const message = messageStore.appendMessage({ id, sessionId: this.sessionId, createdAt: getTime(), content });
        this.publishEvent('message.update', message);
        return message;
    }

    private updateMessage(message: ChatMessage, content: ChatContent): ChatMessage {
        const updatedMessage = { ...message, content };
        this.services.messageStore.saveContent(updatedMessage);
        this.publishEvent('message.update', updatedMessage);
        return updatedMessage;
    }

    private endAgentMessage(): void {
        this.flushText();
        this.streamingMessage = undefined;
    }

    private flushTextOnTimer(): void {
        try {
            this.flushText();
        } catch (error) {
            // The text stays in `unflushedText`, and the next flush stores it or fails the turn.
            this.services.logger.error({ err: error }, 'Cannot store agent text');
        }
    }

    private flushText(): void {
        clearTimeout(this.flushTimer);
        this.flushTimer = undefined;
        const message = this.streamingMessage;
        if (message?.content.role !== 'agent' || this.unflushedText === '') {
            return;
        }
        const text = message.content.text + this.unflushedText;
        const updatedMessage: ChatMessage = { ...message, content: { role: 'agent', text } };
        this.services.messageStore.saveContent(updatedMessage);
        this.publishEvent('message.delta', {
            sessionId: this.sessionId,
            messageId: message.id,
            text: this.unflushedText,
        });
        this.unflushedText = '';
        this.streamingMessage = text.length < MAX_AGENT_MESSAGE_LENGTH ? updatedMessage : undefined;
    }

    private publishEvent<Name extends 'message.update' | 'message.delta'>(
        name: Name,
        body: DaemonEventBody<Name>,
    ): void {
        this.subscribers.forEach((connection) => connection.sendEvent(name, body));
    }
}
