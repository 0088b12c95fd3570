import { type AgentFailure, type AgentSession, getErrorMessage, hasErrorCode } from '@sidedesk/protocol';
import type { DriverEvent } from '../agents/agentDriver';
import { launchAgent, type RunningAgent } from '../agents/launchAgent';
import { type AnswerSubmission, PendingQuestions } from './PendingQuestions';
import { readBranchName } from './readBranchName';
import type { SessionServices } from './sessionServices';
import { Transcript } from './Transcript';

const DAEMON_STOPPED: AgentFailure = { cause: 'daemon_stopped', text: '' };

interface Turn {
    startedBy: 'user' | 'agent';
}

/** Runs one session: starts its agent on demand, feeds it the queued messages one turn at a time, and tracks its state. */
export class SessionController {
    readonly transcript: Transcript;
    private readonly questions: PendingQuestions;
    private agent?: RunningAgent;
    private agentLaunch?: Promise<RunningAgent>;
    private turn?: Turn;
    private isStopped = false;

    constructor(
        private session: AgentSession,
        private readonly services: SessionServices,
    ) {
        this.transcript = new Transcript(session.id, services);
        this.questions = new PendingQuestions(session, services, this.transcript);
    }

    sendMessage(messageId: string, text: string): void {
        this.transcript.queueUserMessage(text, messageId);
        this.startNextTurn();
    }

    /** A text answer is also added to the conversation, under `messageId` if that is given. */
    answerQuestion(questionId: string, submission: AnswerSubmission, messageId?: string): void {
        const { answer } = submission;
        const requestId = this.questions.recordAnswer(questionId, submission);
        if (answer.type === 'text') {
            this.transcript.appendMessage({ role: 'user', text: answer.text, delivery: 'sent' }, messageId);
        }
        this.agent?.driver.answerQuestion(requestId, answer);
        this.publishActivity();
    }

    interruptTurn(): void {
        if (this.turn && this.agent) {
            this.agent.driver.interruptTurn();
        } else if (this.turn) {
            // The agent is still starting, so it never received the prompt.
            this.transcript.failUnconfirmedMessages();
            this.endTurn();
        }
    }

    /** Fails the turn that an earlier daemon process left running. */
    recoverInterruptedTurn(): void {
        this.failTurn(DAEMON_STOPPED);
    }

    stop(): void {
        this.isStopped = true;
        if (this.turn) {
            this.failTurn(DAEMON_STOPPED);
        }
        this.releaseAgent();
    }

    private startNextTurn(): void {
        const text = this.turn ? undefined : this.transcript.takeQueuedText();
        if (text !== undefined) {
            this.turn = { startedBy: 'user' };
            this.updateSession({ state: 'running', isUnattended: false });
            void this.deliverPrompt(this.turn, text);
        }
    }

    private async deliverPrompt(turn: Turn, text: string): Promise<void> {
        try {
            const agent = await (this.agentLaunch ??= this.startAgent());
            if (this.turn === turn) {
                agent.driver.sendPrompt(text);
            }
        } catch (error) {
            this.agentLaunch = undefined;
            if (this.turn === turn) {
                this.handleError(error);
            }
        }
    }

    private async startAgent(): Promise<RunningAgent> {
        const { agentCatalog, sessionStore, sharedDirectories } = this.services;
        const agent = await launchAgent(this.services, await agentCatalog.getInstalledAgent(this.session.agentId), {
            workingDirectory: await sharedDirectories.resolveSharedDirectory(this.session.workingDirectory),
            conversationId: sessionStore.getConversationId(this.session.id),
            emitEvent: (event) => this.handleAgentEvent(agent, event),
        });
        this.agent = agent;
        void agent.exited.then((failure) => this.handleAgentEvent(agent, { type: 'turnFailed', failure }));
        if (this.isStopped) {
            this.releaseAgent();
        }
        return agent;
    }

    private releaseAgent(): void {
        void this.agent?.terminateTree();
        this.agent = undefined;
        this.agentLaunch = undefined;
    }

    private handleAgentEvent(agent: RunningAgent, event: DriverEvent): void {
        try {
            if (agent === this.agent) {
                this.applyEvent(event);
            }
        } catch (error) {
            this.handleError(error);
        }
    }

    private applyEvent(event: DriverEvent): void {
        switch (event.type) {
            case 'conversationStarted':
                return this.services.sessionStore.saveConversationId(this.session.id, event.conversationId);
            case 'autonomousTurnStarted':
                this.turn ??= { startedBy: 'agent' };
                return this.publishActivity();
            case 'inputConfirmed':
                return this.transcript.confirmSentMessages();
            case 'text':
                return this.transcript.appendAgentText(event.text);
            case 'tool':
                return this.transcript.applyToolChanges(event.toolCallId, event.changes);
            case 'question':
                this.questions.addQuestion(event);
                return this.publishActivity();
            case 'questionWithdrawn':
                this.questions.expireQuestion(event.requestId);
                return this.publishActivity();
            case 'turnEnded':
                this.transcript.confirmSentMessages();
                return this.endTurn();
            case 'turnFailed':
                // An agent that exits between turns loses nothing: the next message resumes it.
                return this.session.state === 'idle' ? this.releaseAgent() : this.failTurn(event.failure);
        }
    }

    private endTurn(): void {
        const isUnattended = this.closeTurn();
        this.startNextTurn();
        if (!this.turn) {
            this.updateSession({ state: 'idle', isUnattended });
            this.refreshBranch().catch((error: unknown) =>
                this.services.logger.error({ err: error }, 'Cannot store branch'),
            );
        }
    }

    /** Also ends the process, so that the next message starts one that has, for example, a renewed login. */
    private failTurn(failure: AgentFailure): void {
        this.releaseAgent();
        const isUnattended = this.closeTurn();
        this.transcript.failUnconfirmedMessages();
        this.transcript.appendMessage({ role: 'failure', ...failure });
        this.updateSession({ state: 'failed', isUnattended });
    }

    /** Returns whether the turn was unattended. */
    private closeTurn(): boolean {
        const isUnattended = this.turn?.startedBy === 'agent' || !this.transcript.hasSubscribers();
        this.turn = undefined;
        this.questions.expireAllQuestions();
        this.transcript.endTurn();
        return isUnattended;
    }

    private handleError(error: unknown): void {
        try {
            const cause = hasErrorCode(error, 'agent_not_installed') ? 'not_installed' : 'other';
            this.failTurn({ cause, text: getErrorMessage(error) });
        } catch (storageError) {
            this.services.logger.error({ err: storageError }, 'Cannot store the failure of a session');
        }
    }

    private async refreshBranch(): Promise<void> {
        const branch = await readBranchName(this.session.workingDirectory, this.services.loginShell);
        if (branch !== this.session.branch && !this.isStopped) {
            this.updateSession({ branch });
        }
    }

    private publishActivity(): void {
        const stateWithoutQuestions = this.turn ? 'running' : 'idle';
        this.updateSession({ state: this.questions.hasQuestions() ? 'waiting' : stateWithoutQuestions });
    }

    private updateSession(changes: Partial<AgentSession>): void {
        this.session = { ...this.session, ...changes, updatedAt: this.services.getTime() };
        this.services.sessionStore.saveSession(this.session);
        this.services.connections.broadcastEvent('session.update', this.session);
    }
}
