import { type AgentDefinition, hasChat } from '../../agents/agentDefinition';
import type { SessionController } from '../SessionController';
import type { SessionControllers } from '../SessionControllers';
import type { SessionServices } from '../sessionServices';
import { ConversationWatcher } from './ConversationWatcher';
import { WatcherQueue } from './WatcherQueue';

/** Lists and follows the conversations that run, or ran, on the computer inside the shared directories. */
export class ExternalSessions {
    /** By agent id. */
    private readonly queues = new Map<string, WatcherQueue>();

    constructor(
        private readonly services: SessionServices,
        private readonly controllers: SessionControllers,
        agents: AgentDefinition[],
    ) {
        for (const agent of agents.filter(hasChat)) {
            const { loadConversationSource } = agent;
            if (loadConversationSource) {
                const logger = services.logger.child({ agentId: agent.id });
                const createWatcher = async (): Promise<ConversationWatcher> => {
                    const environment = await services.loginShell.getEnvironment();
                    const Source = await loadConversationSource();
                    return new ConversationWatcher(
                        new Source({ ...services, environment, logger }),
                        agent,
                        services,
                        controllers,
                    );
                };
                this.queues.set(agent.id, new WatcherQueue(createWatcher, logger));
            }
        }
        services.sharedDirectories.on('change', () => this.handleSharingChange());
    }

    requestScan(): void {
        this.queues.forEach((queue) => void queue.runLoggedTask((watcher) => watcher.scanStoredConversations()));
    }

    /** A failure is reported only for a session that has no messages to show. */
    async importHistory(controller: SessionController): Promise<void> {
        const queue = this.queues.get(controller.session.agentId);
        const importHistory = (watcher: ConversationWatcher): Promise<void> => watcher.importHistory(controller);
        const hasMessages = this.services.messageStore.readPage(controller.session.id).messages.length > 0;
        await (hasMessages ? queue?.runLoggedTask(importHistory) : queue?.runTask(importHistory));
    }

    /** Calls resolve in order, so messages keep theirs. */
    async prepareForMessage(controller: SessionController): Promise<void> {
        await this.queues
            .get(controller.session.agentId)
            ?.runLoggedTask((watcher) => watcher.prepareForMessage(controller));
    }

    async answerHook(agentId: string, inputText: string, signal: AbortSignal): Promise<string | undefined> {
        const source = await this.queues.get(agentId)?.runTask(async (watcher) => {
            await watcher.pollLiveConversations();
            return watcher.source;
        });
        return source?.answerHook?.(inputText, signal);
    }

    stop(): void {
        this.queues.forEach((queue) => queue.stop());
    }

    /** The agent keeps its own copy of a deleted session, so sharing the directory again restores it. */
    private handleSharingChange(): void {
        this.services.sessionStore
            .listExternalSessions()
            .filter(({ workingDirectory }) => !this.services.sharedDirectories.isRealPathShared(workingDirectory))
            .forEach(({ id }) => this.controllers.deleteSession(id));
        this.requestScan();
    }
}
