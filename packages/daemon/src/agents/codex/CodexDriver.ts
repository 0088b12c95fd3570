import { type Answer, getErrorMessage, type SessionSettings } from '@sidedesk/protocol';
import type { AgentDriver, ConversationOptions, EncodedImage, Prompt } from '../agentDriver';
import { classifyFailure } from '../classifyFailure';
import type { CodexCall, CodexConnection } from './CodexConnection';
import { createOwnMessageId } from './codexItems';
import { type CodexNotification, codexNotificationSchema } from './codexNotifications';
import { CodexOutput } from './CodexOutput';
import { CodexQuestions } from './CodexQuestions';
import {
    ASK_MODE_ID,
    type CodexTurn,
    createTurnInput,
    createTurnSettings,
    findSlashCommand,
    type OpenedThread,
    readCodexOptions,
} from './codexThreads';

export interface ThreadAccess {
    connection: CodexConnection;
    /** A terminal interface on the computer can also start turns and answer. */
    isShared: boolean;
    openThread: () => Promise<OpenedThread & { newestTurn?: CodexTurn }>;
}

/** Drives one thread of a Codex app-server. */
export class CodexDriver implements AgentDriver {
    private readonly questions: CodexQuestions;
    private readonly output: CodexOutput;
    private readonly settings: SessionSettings;
    private readonly opening: Promise<OpenedThread>;
    private turnId?: string;
    private isTurnRequested = false;
    /** Codex can interrupt a turn only once it has started. */
    private isInterruptDeferred = false;
    private quotaResetsAt?: number;

    constructor(
        private readonly access: ThreadAccess,
        private readonly options: ConversationOptions,
    ) {
        this.settings = { ...options.settings };
        this.output = new CodexOutput(options.emitEvent);
        this.questions = new CodexQuestions(access.connection, {
            emitEvent: options.emitEvent,
            sendInput: (prompt) => this.sendInput(prompt),
            implementPlan: () => this.implementPlan(),
        });
        this.opening = this.openThread();
        this.reportFailure(this.opening);
        // A replayed request can arrive before the item that it is about has been read.
        access.connection.onCall = (call) =>
            this.reportFailure(this.opening.then(({ thread }) => this.handleCall(call, thread.id)));
    }

    sendPrompt(prompt: Prompt): void {
        this.reportFailure(this.sendInput(prompt));
    }

    answerQuestion(requestId: string, answer: Answer, images: EncodedImage[]): void {
        const isAfterTurn = this.turnId === undefined;
        const delivery = this.questions.deliverAnswer(requestId, answer, images);
        this.reportFailure(isAfterTurn ? delivery.then(() => this.endTurnIfSettled()) : delivery);
    }

    changeSettings(changes: SessionSettings): void {
        Object.assign(this.settings, changes);
    }

    interruptTurn(): void {
        this.reportFailure(this.sendInterrupt());
    }

    private async openThread(): Promise<OpenedThread> {
        const { emitEvent, workingDirectory, logger } = this.options;
        const { newestTurn, ...openedThread } = await this.access.openThread();
        emitEvent({ type: 'conversationIdentified', conversationId: openedThread.thread.id, isResumable: false });
        this.output.skipCompletedItems(newestTurn?.items ?? []);
        if (newestTurn?.status === 'inProgress') {
            this.handleTurnStart(newestTurn);
            newestTurn.items.forEach((item) => this.questions.handleStartedItem(item));
        }
        readCodexOptions(this.access.connection, workingDirectory).then(
            (options) => emitEvent({ type: 'options', options }),
            (error: unknown) => logger.warn({ err: error }, 'Cannot list the models and skills'),
        );
        return openedThread;
    }

    private async sendInput(prompt: Prompt): Promise<void> {
        const { connection } = this.access;
        const openedThread = await this.opening;
        const threadId = openedThread.thread.id;
        const message = { threadId, input: createTurnInput(prompt), clientUserMessageId: createOwnMessageId() };
        if (this.turnId) {
            await connection.sendRequest('turn/steer', { ...message, expectedTurnId: this.turnId });
            return;
        }
        this.isTurnRequested = true;
        const command = findSlashCommand(prompt.text);
        await (command
            ? connection.sendRequest(command.method, { ...command.params, threadId })
            : connection.sendRequest('turn/start', { ...message, ...createTurnSettings(this.settings, openedThread) }));
    }

    private implementPlan(): Promise<void> {
        this.changeSettings({ modeId: ASK_MODE_ID });
        this.options.emitEvent({ type: 'settings', settings: { modeId: ASK_MODE_ID } });
        return this.sendInput({ text: 'Implement the plan.', images: [] });
    }

    private async sendInterrupt(): Promise<void> {
        const { thread } = await this.opening;
        this.questions.closeItemQuestions('questionWithdrawn');
        this.isInterruptDeferred = this.isTurnRequested;
        if (this.turnId) {
            await this.access.connection.sendRequest('turn/interrupt', { threadId: thread.id, turnId: this.turnId });
        } else {
            this.endTurnIfSettled();
        }
    }

    private handleCall(call: CodexCall, threadId: string): void {
        if (call.id !== undefined) {
            return this.questions.handleRequest(call);
        }
        const notification = codexNotificationSchema.safeParse(call).data;
        if (!notification) {
            this.options.logger.debug({ method: call.method }, 'Skipped an unknown agent message');
        } else if (notification.method === 'account/rateLimits/updated') {
            // An update may omit the exhausted limit.
            this.quotaResetsAt = notification.params.rateLimits ?? this.quotaResetsAt;
        } else if (notification.method === 'serverRequest/resolved') {
            const eventType = this.access.isShared ? 'questionAnsweredOnComputer' : 'questionWithdrawn';
            this.questions.handleResolution(notification.params.requestId, eventType);
        } else if (notification.params.threadId === threadId) {
            this.handleThreadNotification(notification, threadId);
        }
    }

    private handleThreadNotification({ method, params }: CodexNotification, threadId: string): void {
        switch (method) {
            case 'turn/started':
                return this.handleTurnStart(params.turn);
            case 'turn/completed':
                return this.handleTurnEnd(params.turn);
            case 'item/started':
                this.questions.handleStartedItem(params.item);
                return this.output.handleStartedItem(params.item);
            case 'item/completed':
                this.output.handleCompletedItem(params.item, threadId);
                return this.questions.handleCompletedItem(params.item);
            case 'item/agentMessage/delta':
                return this.output.handleTextDelta(params.itemId, params.delta);
            case 'thread/name/updated':
                return this.options.emitEvent({ type: 'title', title: params.threadName });
        }
    }

    private handleTurnStart({ id }: CodexTurn): void {
        this.turnId = id;
        if (!this.isTurnRequested) {
            this.options.emitEvent({ type: 'turnStarted', startedBy: this.access.isShared ? 'user' : 'agent' });
        }
        this.isTurnRequested = false;
        if (this.isInterruptDeferred) {
            this.interruptTurn();
        }
    }

    private handleTurnEnd({ status, error }: CodexTurn): void {
        this.turnId = undefined;
        if (status === 'failed') {
            const failure = classifyFailure(error?.message ?? '', 'other', this.quotaResetsAt);
            return this.options.emitEvent({ type: 'turnFailed', failure });
        }
        this.questions.askAboutProposedPlan();
        this.endTurnIfSettled();
    }

    /** For the session, a turn lasts until the questions that it left behind are answered. */
    private endTurnIfSettled(): void {
        if (!this.turnId && !this.isTurnRequested && !this.questions.hasItemQuestions()) {
            this.options.emitEvent({ type: 'turnEnded' });
        }
    }

    private reportFailure(operation: Promise<unknown>): void {
        operation.catch((error: unknown) => {
            // The exit of the daemon's own process is reported with its stderr, which explains more.
            if (this.access.isShared || !this.access.connection.isClosed) {
                this.options.emitEvent({
                    type: 'turnFailed',
                    failure: classifyFailure(getErrorMessage(error), 'other'),
                });
            }
        });
    }
}
