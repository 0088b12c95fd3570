import type { ComputerConnection, Unsubscribe } from '@sidedesk/client';
import { type ChatMessage, type ChatPage, chatPageSchema, hasErrorCode } from '@sidedesk/protocol';
import { createStore, type StoreApi } from 'zustand';
import type { ComputerCache } from '@/runtime/ComputerCache';
import { applyDelta, mergeSnapshot, upsertMessage } from './chatPages';

const MAX_CACHED_MESSAGE_COUNT = 50;

export interface ChatHistoryState {
    /** Undefined until the cache or the computer has supplied messages. */
    page?: ChatPage;
    loadError?: unknown;
    /** The computer may still be reading a conversation that was started there. */
    isSubscribing: boolean;
    isLoadingOlder: boolean;
}

/** The loaded messages of one session. */
export class ChatHistory {
    readonly store: StoreApi<ChatHistoryState>;
    private readonly cacheKey: string;

    constructor(
        private readonly sessionId: string,
        private readonly connection: ComputerConnection,
        private readonly cache: ComputerCache,
    ) {
        this.cacheKey = `chat/${sessionId}`;
        this.store = createStore<ChatHistoryState>(() => ({
            page: cache.readValue(this.cacheKey, chatPageSchema),
            isSubscribing: false,
            isLoadingOlder: false,
        }));
    }

    /** Keeps the messages current, across reconnections, until the returned function is called. */
    followSession(): Unsubscribe {
        const { connection, sessionId } = this;
        const subscriptions = [
            connection.onHello(() => void this.requestSnapshot()),
            connection.onEvent('message.snapshot', (snapshot) => {
                if (snapshot.sessionId === sessionId) {
                    this.setPage(mergeSnapshot(this.store.getState().page, snapshot));
                }
            }),
            connection.onEvent('message.update', (message) => {
                this.updateMessages(message.sessionId, (messages) => upsertMessage(messages, message));
            }),
            connection.onEvent('message.delta', (delta) => {
                this.updateMessages(delta.sessionId, (messages) => applyDelta(messages, delta));
            }),
        ];
        if (connection.getStatus() === 'connected') {
            void this.requestSnapshot();
        }
        return () => {
            subscriptions.forEach((unsubscribe) => unsubscribe());
            connection.sendEvent('session.unsubscribe', { sessionId });
        };
    }

    async requestSnapshot(): Promise<void> {
        this.store.setState({ loadError: undefined, isSubscribing: true });
        await this.connection
            .sendRequest('session.subscribe', { sessionId: this.sessionId })
            .catch((error: unknown) => this.handleLoadError(error));
        this.store.setState({ isSubscribing: false });
    }

    async loadOlderMessages(): Promise<void> {
        const { page, isLoadingOlder } = this.store.getState();
        if (!page?.hasOlderMessages || isLoadingOlder) {
            return;
        }
        const beforeSequence = page.messages[0]?.sequence;
        this.store.setState({ isLoadingOlder: true });
        try {
            const olderPage = await this.connection.sendRequest('session.history', {
                sessionId: this.sessionId,
                beforeSequence,
            });
            const messages = this.store.getState().page?.messages ?? [];
            // A snapshot may have replaced the messages meanwhile, and the older page would then leave a gap.
            if (messages[0]?.sequence === beforeSequence) {
                this.setPage({ ...olderPage, messages: [...olderPage.messages, ...messages] });
            }
        } catch (error) {
            this.handleLoadError(error);
        }
        this.store.setState({ isLoadingOlder: false });
    }

    private handleLoadError(error: unknown): void {
        // The connection banner reports a drop, and reconnecting loads the messages again.
        if (!hasErrorCode(error, 'unreachable')) {
            this.store.setState({ loadError: error });
        }
    }

    private updateMessages(sessionId: string, applyChange: (messages: ChatMessage[]) => ChatMessage[]): void {
        const { page } = this.store.getState();
        if (page && sessionId === this.sessionId) {
            this.setPage({ ...page, messages: applyChange(page.messages) });
        }
    }

    private setPage(page: ChatPage): void {
        this.store.setState({ page });
        this.cache.writeSnapshot(this.cacheKey, {
            messages: page.messages.slice(-MAX_CACHED_MESSAGE_COUNT),
            hasOlderMessages: page.hasOlderMessages || page.messages.length > MAX_CACHED_MESSAGE_COUNT,
        });
    }
}
