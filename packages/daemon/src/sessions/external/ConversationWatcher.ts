import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isTurnInProgress } from '@sidedesk/protocol';
import type { ChatAgentDefinition } from '../../agents/agentDefinition';
import type { ConversationSource, LiveConversation } from '../../agents/conversationSource';
import { resolveRealPath } from '../../system/paths';
import type { SessionController } from '../SessionController';
import type { SessionControllers } from '../SessionControllers';
import type { SessionServices } from '../sessionServices';
import { storeHistory } from '../storeHistory';
import { saveStoredConversations } from './saveStoredConversations';

/** Keeps terminals and questions responsive while a long history is stored. */
const IMPORT_BATCH_SIZE = 200;

/** Whether `conversation` may be the daemon's own process, or must wait for the end of that process's turn. */
function isHeldByDaemon(
    { session, agent }: SessionController,
    conversation: LiveConversation,
    listedAt: number,
): boolean {
    return (
        !session.externalControl &&
        agent.hadOwnProcessSince(listedAt) &&
        (conversation.isHeadless || isTurnInProgress(session))
    );
}

/** Mirrors one agent's conversations on the computer as sessions. Its methods must not run concurrently. */
export class ConversationWatcher {
    private liveConversations: LiveConversation[] = [];
    /** By session id. */
    private followedConversations = new Map<string, LiveConversation>();

    constructor(
        readonly source: ConversationSource,
        private readonly agent: ChatAgentDefinition,
        private readonly services: SessionServices,
        private readonly controllers: SessionControllers,
    ) {}

    async scanStoredConversations(): Promise<void> {
        const directories = this.services.sharedDirectories.listDirectories().map(({ path }) => path);
        const conversations = directories.length > 0 ? await this.source.listStoredConversations(directories) : [];
        // The daemon's own process can save its conversation before it has reported the id.
        const headlessIds = (await this.source.listLiveConversations())
            .filter(({ isHeadless }) => isHeadless)
            .map(({ conversationId }) => conversationId);
        const otherConversations = conversations.filter(({ conversationId }) => !headlessIds.includes(conversationId));
        saveStoredConversations(this.services, this.agent, otherConversations);
    }

    async pollLiveConversations(): Promise<void> {
        const listedAt = performance.now();
        const conversations = (await this.source.listLiveConversations()).filter(({ workingDirectory }) =>
            this.services.sharedDirectories.isRealPathShared(resolveRealPath(workingDirectory)),
        );
        if (this.needsScan(conversations)) {
            await this.scanStoredConversations();
        }
        this.liveConversations = conversations;

        const closedSessionIds = new Set(this.followedConversations.keys());
        for (const conversation of conversations) {
            const controller = this.findController(conversation);
            if (controller && !isHeldByDaemon(controller, conversation, listedAt)) {
                closedSessionIds.delete(controller.session.id);
                await this.followConversation(controller, conversation);
            }
        }
        for (const sessionId of closedSessionIds) {
            this.followedConversations.delete(sessionId);
            const controller = this.controllers.findController(sessionId);
            if (controller) {
                controller.finishSession();
                await this.importHistory(controller);
            }
        }
    }

    /** Adds what was said on the computer. A session with a driver gets that from the driver. */
    async importHistory(controller: SessionController): Promise<void> {
        const isDriven = (): boolean => controller.agent.driver !== undefined || isTurnInProgress(controller.session);
        const { conversationId, historyCursor } = this.services.sessionStore.getConversationLink(controller.session.id);
        if (!conversationId || isDriven()) {
            return;
        }
        const { entries, cursor } = await this.source.readHistory(conversationId, historyCursor);
        // A turn can start during each pause. Devices are told only of the last batch, which is never a small one.
        while (entries.length > 2 * IMPORT_BATCH_SIZE && !isDriven()) {
            storeHistory(this.services, controller.session.id, { entries: entries.splice(0, IMPORT_BATCH_SIZE) });
            await yieldToEventLoop();
        }
        if (!isDriven()) {
            controller.transcript.importHistory({ entries, cursor });
            if (!controller.session.externalControl) {
                controller.transcript.endTurn();
            }
        }
    }

    /** Brings a session up to date, so that a message to it does not start a second process for its conversation. */
    async prepareForMessage(controller: SessionController): Promise<void> {
        await this.pollLiveConversations();
        await this.importHistory(controller);
        const conversation = this.followedConversations.get(controller.session.id);
        if (conversation) {
            controller.agent.attachConversation(conversation);
        }
    }

    private needsScan(conversations: LiveConversation[]): boolean {
        const describeActivity = (list: LiveConversation[]): string =>
            list.map((conversation) => `${conversation.conversationId}/${conversation.isTurnInProgress}`).join();
        const isUnlisted = ({ conversationId, isHeadless, isTurnInProgress }: LiveConversation): boolean =>
            isTurnInProgress &&
            !isHeadless &&
            !this.services.sessionStore.findSessionOfConversation(this.agent.id, conversationId);
        return (
            describeActivity(conversations) !== describeActivity(this.liveConversations) ||
            conversations.some(isUnlisted)
        );
    }

    private findController({ conversationId }: LiveConversation): SessionController | undefined {
        const { sessionStore } = this.services;
        const session = sessionStore.findSessionOfConversation(this.agent.id, conversationId);
        const isCurrent = session && sessionStore.getConversationLink(session.id).conversationId === conversationId;
        return isCurrent ? this.controllers.getController(session.id) : undefined;
    }

    private async followConversation(controller: SessionController, conversation: LiveConversation): Promise<void> {
        const { session, agent } = controller;
        const previous = this.followedConversations.get(session.id);
        this.followedConversations.set(session.id, conversation);
        if (!previous) {
            agent.release();
            this.services.sessionStore.updateSession(session.id, {
                state: 'idle',
                failure: undefined,
                externalControl: conversation.control,
            });
            await this.importHistory(controller);
        }
        // An attachment keeps a shared conversation loaded after the user has quit, so an idle one gets none.
        if (conversation.control === 'exclusive' || (conversation.isTurnInProgress && !previous?.isTurnInProgress)) {
            agent.attachConversation(conversation);
        }
    }
}
