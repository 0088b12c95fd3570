import type { SessionSettings } from '@sidedesk/protocol';
import type { AgentDriver, ConversationOptions, DriverEvent } from '../agents/agentDriver';
import type { LiveConversation } from '../agents/conversationSource';
import { launchAgent, type RunningAgent } from '../agents/launchAgent';
import type { SessionServices } from './sessionServices';

interface Link {
    /** Undefined while the process is starting. */
    driver?: AgentDriver;
    launch?: Promise<RunningAgent>;
    detach?: () => void;
}

/** A session's link to its agent: a process of the daemon's own, or an attachment to one on the computer. */
export class AgentLink {
    private link?: Link;
    private termination?: Promise<void>;
    private ownProcessCount = 0;
    private lastProcessEndedAt = -Infinity;
    private idleTimer?: NodeJS.Timeout;

    constructor(
        private readonly sessionId: string,
        private readonly services: SessionServices,
        private readonly handleEvent: (event: DriverEvent) => void,
    ) {}

    get driver(): AgentDriver | undefined {
        return this.link?.driver;
    }

    /** `time` is a value of `performance.now()`. */
    hadOwnProcessSince(time: number): boolean {
        return this.ownProcessCount > 0 || this.lastProcessEndedAt >= time;
    }

    /** Starts the agent if the session has no link. */
    async getDriver(): Promise<AgentDriver> {
        const link = (this.link ??= {});
        return link.driver ?? (await (link.launch ??= this.launchProcess(link))).driver;
    }

    changeSettings(changes: SessionSettings): void {
        // A failed launch is reported by its turn, and the next one reads the stored settings.
        this.link?.launch?.then(
            ({ driver }) => driver.changeSettings(changes),
            () => undefined,
        );
    }

    attachConversation(conversation: LiveConversation): void {
        if (this.link) {
            return;
        }
        const link: Link = {};
        const { historyCursor } = this.services.sessionStore.getConversationLink(this.sessionId);
        // The settings chosen on the computer apply.
        this.link = Object.assign(
            link,
            conversation.attach({ ...this.createOptions(link), settings: {}, historyCursor }),
        );
    }

    /** Ends the daemon's own process tree, or detaches. The link's later events are ignored. */
    release(): void {
        const { launch, detach } = this.link ?? {};
        this.link = undefined;
        this.cancelIdleRelease();
        detach?.();
        if (launch) {
            this.termination = launch
                // A failed launch left no process, and its turn reports the error.
                .then(
                    (agent) => agent.terminateTree(),
                    () => undefined,
                )
                .finally(() => {
                    this.ownProcessCount -= 1;
                    this.lastProcessEndedAt = performance.now();
                });
        }
    }

    /** An agent that cannot resume its conversation keeps running. */
    scheduleIdleRelease(): void {
        this.cancelIdleRelease();
        if (this.services.sessionStore.getConversationLink(this.sessionId).conversationId) {
            this.idleTimer = setTimeout(() => this.release(), this.services.limits.agentIdleTimeoutMs).unref();
        }
    }

    cancelIdleRelease(): void {
        clearTimeout(this.idleTimer);
    }

    private createOptions(link: Link): ConversationOptions {
        const { sessionStore, logger } = this.services;
        const { agentId, workingDirectory, modeId, modelId } = sessionStore.getSession(this.sessionId);
        return {
            workingDirectory,
            conversationId: sessionStore.getConversationLink(this.sessionId).conversationId ?? undefined,
            settings: { modeId, modelId },
            logger: logger.child({ agentId }),
            emitEvent: (event) => {
                if (link === this.link) {
                    this.handleEvent(event);
                }
            },
        };
    }

    private async launchProcess(link: Link): Promise<RunningAgent> {
        const { agentCatalog, sessionStore, sharedDirectories } = this.services;
        const { agentId, workingDirectory } = sessionStore.getSession(this.sessionId);
        this.ownProcessCount += 1;
        // Two processes must not write to one conversation.
        await this.termination;
        const installedAgent = await agentCatalog.getChatAgent(agentId);
        await sharedDirectories.resolveSharedDirectory(workingDirectory);
        const options = this.createOptions(link);
        const agent = await launchAgent(this.services, installedAgent, options);
        link.driver = agent.driver;
        void agent.exited.then((failure) => options.emitEvent({ type: 'turnFailed', failure }));
        return agent;
    }
}
