import { randomUUID } from 'node:crypto';
import {
    type Answer,
    type AnswerSource,
    ProtocolError,
    type Question,
    type QuestionResolution,
} from '@sidedesk/protocol';
import type { DriverEvent } from '../agents/agentDriver';
import { classifyActionRisk } from '../risk/classifyActionRisk';
import type { SessionServices } from './sessionServices';
import type { Transcript } from './Transcript';

export interface AnswerSubmission {
    answer: Answer;
    answeredBy: AnswerSource;
    deviceName: string;
}

function assertAnswerAllowed(question: Question, { answer, answeredBy }: AnswerSubmission): void {
    if (answer.type === 'option' && !question.options.some(({ id }) => id === answer.optionId)) {
        throw new ProtocolError('answer_not_allowed', `optionId "${answer.optionId}" is not an option of the question`);
    }
    if (answeredBy === 'watch' && question.risk.level === 'high') {
        throw new ProtocolError('answer_not_allowed', 'A high-risk question cannot be answered with source "watch"');
    }
}

/** The questions that one session's agent is waiting on. The first answer wins. */
export class PendingQuestions {
    /** By question id. `requestId` is the driver's id for the same question. */
    private readonly entries = new Map<string, { question: Question; requestId: string }>();

    constructor(
        private readonly session: { id: string; workingDirectory: string },
        private readonly services: SessionServices,
        private readonly transcript: Transcript,
    ) {}

    hasQuestions(): boolean {
        return this.entries.size > 0;
    }

    addQuestion({ requestId, action, options }: Extract<DriverEvent, { type: 'question' }>): void {
        const { workingDirectory } = this.session;
        const question: Question = {
            id: randomUUID(),
            sessionId: this.session.id,
            kind: 'permission',
            command: action.type === 'command' ? action.command : action.description,
            filePath: 'paths' in action ? action.paths.join(', ') : undefined,
            risk: classifyActionRisk(action, { workingDirectory, homeDirectory: this.services.homeDirectory }),
            options,
            createdAt: this.services.getTime(),
            resolution: { state: 'pending' },
        };
        this.publishQuestion(question);
        this.entries.set(question.id, { question, requestId });
    }

    /** Stores the answer and returns the driver's id for the question. */
    recordAnswer(questionId: string, submission: AnswerSubmission): string {
        const entry = this.entries.get(questionId);
        if (!entry) {
            throw new ProtocolError(
                'question_not_pending',
                `questionId "${questionId}" is already answered or expired`,
            );
        }
        assertAnswerAllowed(entry.question, submission);
        this.resolveQuestion(entry.question, { state: 'answered', ...submission });
        return entry.requestId;
    }

    expireQuestion(requestId: string): void {
        const entry = [...this.entries.values()].find((candidate) => candidate.requestId === requestId);
        if (entry) {
            this.resolveQuestion(entry.question, { state: 'expired' });
        }
    }

    /** Reads the store, so that it also expires the questions of an earlier daemon process. */
    expireAllQuestions(): void {
        this.services.questionStore
            .listPendingQuestions()
            .filter((question) => question.sessionId === this.session.id)
            .forEach((question) => this.resolveQuestion(question, { state: 'expired' }));
    }

    private resolveQuestion(pendingQuestion: Question, resolution: QuestionResolution): void {
        const question = { ...pendingQuestion, resolution };
        this.publishQuestion(question);
        this.entries.delete(question.id);
        this.transcript.appendMessage({ role: 'question', question });
    }

    private publishQuestion(question: Question): void {
        this.services.questionStore.saveQuestion(question);
        this.services.connections.broadcastEvent('question', question);
    }
}
