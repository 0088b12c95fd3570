import { randomUUID } from 'node:crypto';
import type {
    ChatContent,
    ChatMessage,
    ChatPage,
    DaemonEventBody,
    DaemonEventName,
    ToolInvocation,
} from '@sidedesk/protocol';
import type { History } from '../agents/history';
import type { DeviceConnection } from '../transport/DeviceConnections';
import { AgentTextStream } from './AgentTextStream';
import { mergeToolChanges } from './contentLimits';
import { addMarkdownBlocks } from './parseMarkdown';
import type { SessionServices } from './sessionServices';
import { storeHistory } from './storeHistory';

/** A larger import is sent as a new snapshot. */
const MAX_IMPORT_UPDATE_COUNT = 20;

export type UserInput = Pick<Extract<ChatContent, { role: 'user' }>, 'text' | 'images'>;

/** One session's messages. Each change is stored, then sent to the devices that are viewing the session. */
export class Transcript {
    readonly agentText: AgentTextStream;
    private readonly subscribers = new Set<DeviceConnection>();
    private readonly toolMessages = new Map<string, ChatMessage>();

    constructor(
        private readonly sessionId: string,
        private readonly services: SessionServices,
        runTurnStep: (runStep: () => void) => void,
    ) {
        this.agentText = new AgentTextStream(services, {
            insertMessage: (text) => this.insertMessage({ role: 'agent', text }, randomUUID()),
            publishDelta: (delta) => this.publishEvent('message.delta', delta),
            runTurnStep,
        });
    }

    readPage(beforeSequence?: number): ChatPage {
        const page = this.services.messageStore.readPage(this.sessionId, beforeSequence);
        return { ...page, messages: page.messages.map(addMarkdownBlocks) };
    }

    addSubscriber(connection: DeviceConnection): void {
        connection.sendEvent('message.snapshot', { sessionId: this.sessionId, ...this.readPage() });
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
        this.agentText.endMessage();
        return this.insertMessage(content, id);
    }

    /** Does not end the agent's message, so that its text is not split by a message sent during the turn. */
    queueUserMessage(input: UserInput, id: string): void {
        this.insertMessage({ role: 'user', ...input, delivery: 'queued' }, id);
    }

    /** Marks the oldest queued message as sent, moves it to the end of the conversation and returns it. */
    takeQueuedInput(): UserInput | undefined {
        for (const { id, content } of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (content.role === 'user' && content.delivery === 'queued') {
                this.appendMessage({ ...content, delivery: 'sent' }, id);
                return content;
            }
        }
        return undefined;
    }

    changeDelivery(oldDeliveries: ('queued' | 'sent')[], newDelivery: 'confirmed' | 'failed'): void {
        for (const message of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            const { content } = message;
            if (content.role === 'user' && oldDeliveries.some((delivery) => delivery === content.delivery)) {
                this.updateMessage(message, { ...content, delivery: newDelivery });
            }
        }
    }

    applyToolChanges(toolCallId: string, changes: Partial<ToolInvocation>): void {
        const message = this.toolMessages.get(toolCallId);
        const content = mergeToolChanges(message?.content, changes);
        this.toolMessages.set(toolCallId, message ? this.updateMessage(message, content) : this.appendMessage(content));
    }

    importHistory(history: History): void {
        const messages = storeHistory(this.services, this.sessionId, history);
        messages
            .filter(({ content }) => content.role === 'tool' && content.status === 'running')
            .forEach((message) => this.toolMessages.set(message.id, message));
        if (messages.length > MAX_IMPORT_UPDATE_COUNT) {
            this.publishEvent('message.snapshot', { sessionId: this.sessionId, ...this.readPage() });
        } else {
            messages.forEach((message) => this.publishMessage(message));
        }
    }

    /** Excludes what the daemon has seen from later imports. The time is compared with the agent's, so it is the real one. */
    markRecorded({ isAfterCrash }: { isAfterCrash: boolean }): void {
        const time = isAfterCrash ? this.readPage().messages.at(-1)?.createdAt : Date.now();
        this.services.sessionStore.saveRecordedUntil(this.sessionId, time ?? 0);
    }

    /** Stores the remaining text, and marks tool calls that never reported a result as failed. */
    endTurn(): void {
        this.agentText.endMessage();
        this.toolMessages.clear();
        for (const message of this.services.messageStore.listUnsettledMessages(this.sessionId)) {
            if (message.content.role === 'tool') {
                this.updateMessage(message, { ...message.content, status: 'failed' });
            }
        }
    }

    private insertMessage(content: ChatContent, id: string): ChatMessage {
        const { messageStore, getTime } = this.services;
        return this.publishMessage(
            messageStore.appendMessage({ id, sessionId: this.sessionId, createdAt: getTime(), content }),
        );
    }

    private updateMessage(message: ChatMessage, content: ChatContent): ChatMessage {
        return this.publishMessage(this.services.messageStore.saveContent(message, content));
    }

    private publishMessage(message: ChatMessage): ChatMessage {
        this.publishEvent('message.update', addMarkdownBlocks(message));
        return message;
    }

    private publishEvent<Name extends DaemonEventName>(name: Name, body: DaemonEventBody<Name>): void {
        this.subscribers.forEach((connection) => connection.sendEvent(name, body));
    }
}
