import {
    type AgentFailure,
    type AgentSession,
    type ChatImage,
    hasErrorCode,
    isTurnInProgress,
} from '@sidedesk/protocol';
import type { DriverEvent } from '../agents/agentDriver';
import { describeError, isDiskFullError } from '../systemErrors';
import { AgentLink } from './AgentLink';
import { applyContentEvent } from './applyContentEvent';
import { DeferredWrite } from './DeferredWrite';
import { type AnswerSubmission, PendingQuestions } from './PendingQuestions';
import { refreshBranch } from './sessionBranch';
import type { SessionServices } from './sessionServices';
import { Transcript, type UserInput } from './Transcript';

const DAEMON_STOPPED: AgentFailure = { cause: 'daemon_stopped', text: '' };

interface Turn {
    startedBy: 'user' | 'agent';
}

/** Runs one session: feeds its agent the queued messages one turn at a time, and tracks its state. */
export class SessionController {
    readonly transcript: Transcript;
    readonly agent: AgentLink;
    private readonly questions: PendingQuestions;
    private readonly failureWrite: DeferredWrite;
    private turn?: Turn;

    constructor(
        private readonly sessionId: string,
        private readonly services: SessionServices,
    ) {
        this.transcript = new Transcript(sessionId, services, (runStep) => this.runTurnStep(runStep));
        this.questions = new PendingQuestions(this.session, services, this.transcript);
        this.agent = new AgentLink(sessionId, services, (event) => this.runTurnStep(() => this.applyEvent(event)));
        this.failureWrite = new DeferredWrite(services.logger);
    }

    get session(): AgentSession {
        return this.services.sessionStore.getSession(this.sessionId);
    }

    sendMessage(messageId: string, input: UserInput): void {
        this.failureWrite.flushWrite();
        this.transcript.queueUserMessage(input, messageId);
        this.runTurnStep(() => this.startNextTurn());
    }

    /** A text answer is also added to the conversation, as `message` if that is given. */
    answerQuestion(
        questionId: string,
        submission: AnswerSubmission,
        message?: { id: string; images?: ChatImage[] },
    ): void {
        const { answer } = submission;
        const encodedImages = this.services.imageStore.encodeImages(message?.images);
        try {
            const requestId = this.questions.recordAnswer(questionId, submission);
            if (answer.type === 'text') {
                const content = { role: 'user', text: answer.text, images: message?.images, delivery: 'sent' } as const;
                this.transcript.appendMessage(content, message?.id);
            }
            this.publishActivity();
            this.agent.driver?.answerQuestion(requestId, answer, encodedImages);
        } catch (error) {
            // The question may be stored as answered, and the agent would wait for that answer forever.
            if (isDiskFullError(error)) {
                this.handleError(error);
            }
            throw error;
        }
    }

    interruptTurn(): void {
        if (this.turn && this.agent.driver) {
            this.agent.driver.interruptTurn();
        } else if (this.turn) {
            // The agent is still starting, so it never received the prompt.
            this.transcript.changeDelivery(['sent'], 'failed');
            this.endTurn();
        }
    }

    /** Ends the daemon's own process, or stops following the one on the computer. */
    finishSession(): void {
        this.failureWrite.flushWrite();
        this.abandonTurn();
        this.services.sessionStore.updateSession(this.sessionId, {
            state: 'finished',
            failure: undefined,
            externalControl: undefined,
        });
    }

    /** For the daemon's shutdown, and for a session that an earlier daemon process left active. */
    handleDaemonStop(): void {
        if (this.session.externalControl) {
            this.finishSession();
        } else {
            this.failTurnWithRetry(DAEMON_STOPPED);
        }
    }

    private beginTurn(startedBy: Turn['startedBy']): Turn {
        this.turn ??= { startedBy };
        this.failureWrite.cancelWrite();
        this.agent.cancelIdleRelease();
        this.publishActivity({ isUnattended: false, isArchived: undefined, failure: undefined });
        return this.turn;
    }

    private startNextTurn(): void {
        const input = this.turn ? undefined : this.transcript.takeQueuedInput();
        if (input) {
            void this.deliverPrompt(this.beginTurn('user'), input);
        }
    }

    private async deliverPrompt(turn: Turn, { text, images }: UserInput): Promise<void> {
        try {
            const driver = await this.agent.getDriver();
            if (this.turn === turn) {
                driver.sendPrompt({ text, images: this.services.imageStore.encodeImages(images) });
            }
        } catch (error) {
            if (this.turn === turn) {
                this.handleError(error);
            }
        }
    }

    /** An error fails the turn, which would otherwise never end. */
    private runTurnStep(runStep: () => void): void {
        try {
            runStep();
        } catch (error) {
            this.handleError(error);
        }
    }

    private applyEvent(event: DriverEvent): void {
        switch (event.type) {
            case 'turnStarted':
                this.beginTurn(event.startedBy);
                return;
            case 'question':
                this.questions.addQuestion(event.requestId, event);
                return this.publishActivity({ isArchived: undefined });
            case 'questionWithdrawn':
                this.questions.closeQuestion(event.requestId, { state: 'expired' });
                return this.publishActivity();
            case 'questionAnsweredOnComputer':
                this.questions.closeQuestion(event.requestId, {
                    state: 'answered',
                    answeredBy: 'computer',
                    deviceName: '',
                });
                return this.publishActivity();
            case 'turnEnded':
                this.transcript.changeDelivery(['sent'], 'confirmed');
                return this.endTurn();
            case 'turnFailed':
                // An agent that exits between turns loses nothing: the next message resumes it.
                return this.session.state === 'idle' ? this.agent.release() : this.failTurn(event.failure);
            default:
                return applyContentEvent(this.services, this.sessionId, this.transcript, event);
        }
    }

    private endTurn(): void {
        const isUnattended = this.closeTurn();
        this.startNextTurn();
        if (!this.turn) {
            this.publishActivity({ isUnattended });
            this.agent.scheduleIdleRelease();
            void refreshBranch(this.services, this.session);
        }
    }

    /** Also ends the process, so that the next message starts one that has, for example, a renewed login. */
    private failTurn({ text, ...failure }: AgentFailure): void {
        const isUnattended = this.abandonTurn();
        this.transcript.appendMessage({ role: 'failure', text, ...failure });
        this.publishActivity({ state: 'failed', failure, isUnattended });
    }

    /** Returns whether the turn was unattended. */
    private abandonTurn(): boolean {
        this.agent.release();
        const isUnattended = this.closeTurn();
        this.transcript.changeDelivery(['queued', 'sent'], 'failed');
        return isUnattended;
    }

    /** Returns whether the turn was unattended. */
    private closeTurn(): boolean {
        const isUnattended = this.turn?.startedBy === 'agent' || !this.transcript.hasSubscribers();
        if (isTurnInProgress(this.session) && this.session.externalControl !== 'exclusive') {
            this.transcript.markRecorded({ isAfterCrash: !this.turn });
        }
        this.turn = undefined;
        this.questions.expireAllQuestions();
        this.transcript.endTurn();
        return isUnattended;
    }

    private handleError(error: unknown): void {
        const cause = hasErrorCode(error, 'agent_not_installed') ? 'not_installed' : 'other';
        this.failTurnWithRetry({ cause, text: describeError(error) });
    }

    /** On a full disk, tells the devices at once and stores the failure when there is space. */
    private failTurnWithRetry(failure: AgentFailure): void {
        this.failureWrite.attemptWrite(() => this.failTurn(failure));
        if (this.failureWrite.isPending) {
            const session = { ...this.session, state: 'failed', failure: { cause: failure.cause } } as const;
            this.services.logger.error('Cannot store the failure of a session on a full disk');
            this.services.connections.broadcastEvent('session.update', session);
        }
    }

    private publishActivity(changes?: Partial<AgentSession>): void {
        const stateWithoutQuestions = this.turn ? 'running' : 'idle';
        const state = this.questions.hasQuestions() ? 'waiting' : stateWithoutQuestions;
        this.services.sessionStore.updateSession(this.sessionId, {
            state,
            updatedAt: this.services.getTime(),
            ...changes,
        });
    }
}
