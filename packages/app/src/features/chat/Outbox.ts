import type { ComputerConnection } from '@sidedesk/client';
import { type CryptoProvider, generateRandomId, hasErrorCode } from '@sidedesk/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ComputerCache } from '@/runtime/ComputerCache';
import { describeError } from '@/strings/errors';

const CACHE_KEY = 'outbox';

const outgoingMessageSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    text: z.string(),
    imageIds: z.array(z.string()).optional(),
    /** The question that the text answers. */
    questionId: z.string().optional(),
    isSending: z.boolean(),
    errorText: z.string().optional(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
type MessageInput = Pick<OutgoingMessage, 'id' | 'sessionId' | 'text' | 'imageIds' | 'questionId'>;

/** Text that the user sent and the computer has not stored yet. It survives an app restart. */
export class Outbox {
    readonly store: StoreApi<{ messages: OutgoingMessage[] }>;

    constructor(
        private readonly connection: ComputerConnection,
        cache: ComputerCache,
        private readonly crypto: CryptoProvider,
    ) {
        const storedMessages = cache.readValue(CACHE_KEY, z.array(outgoingMessageSchema)) ?? [];
        this.store = createStore(() => ({
            messages: storedMessages.map((message): OutgoingMessage => ({ ...message, isSending: false })),
        }));
        this.store.subscribe(({ messages }) => cache.writeValue(CACHE_KEY, messages));
    }

    /** With `questionId`, the text is the answer to that question. Resolves with whether the computer took it. */
    sendMessage(message: Omit<MessageInput, 'id'>, questionId?: string): Promise<boolean> {
        return this.deliverMessage({ ...message, id: generateRandomId(this.crypto), questionId });
    }

    /** The id is reused, so the daemon ignores the retry if the first attempt did arrive. */
    retryMessage(message: MessageInput): Promise<boolean> {
        return this.deliverMessage(message);
    }

    discardMessage(messageId: string): void {
        this.store.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
    }

    private async deliverMessage(message: MessageInput): Promise<boolean> {
        const { id, sessionId, text, imageIds, questionId } = message;
        this.saveMessage({ ...message, isSending: true });
        try {
            await this.connection.sendRequest('session.send', { sessionId, messageId: id, text, imageIds, questionId });
            this.discardMessage(id);
            return true;
        } catch (error) {
            // Once the question is gone, a retry sends the text as an ordinary message.
            const remainingQuestionId = hasErrorCode(error, 'question_not_pending') ? undefined : questionId;
            this.saveMessage({
                ...message,
                questionId: remainingQuestionId,
                isSending: false,
                errorText: describeError(error),
            });
            return false;
        }
    }

    saveMessage(message: OutgoingMessage): void {
        this.store.setState(({ messages }) => ({
            messages: [...messages.filter(({ id }) => id !== message.id), message],
        }));
    }
}
