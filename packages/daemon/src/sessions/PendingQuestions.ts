import {
    type Answer,
    type AnswerSource,
    isFormComplete,
    ProtocolError,
    type Question,
    type QuestionResolution,
} from '@sidedesk/protocol';
import type { AgentQuestion } from '../agents/agentDriver';
import { createQuestion, summarizeQuestion } from './createQuestion';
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
    if (answer.type === 'form' && !(question.kind === 'choice' && isFormComplete(question.fields, answer.values))) {
        throw new ProtocolError(
            'answer_not_allowed',
            'values must hold one valid value for each field of the question',
        );
    }
    if (answeredBy === 'watch' && question.risk.level === 'high') {
        throw new ProtocolError('answer_not_allowed', 'A high-risk question cannot be answered with source "watch"');
    }
}

function hideSecrets(question: Question, answer: Answer): Answer {
    if (question.kind !== 'choice' || answer.type !== 'form') {
        return answer;
    }
    const values = answer.values.map((value, index) =>
        question.fields[index]?.isSecret ? { ...value, text: '' } : value,
    );
    return { ...answer, values };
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

    addQuestion(requestId: string, agentQuestion: AgentQuestion): void {
        const question = createQuestion(agentQuestion, this.session, this.services);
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
        this.resolveQuestion(entry.question, {
            state: 'answered',
            ...submission,
            answer: hideSecrets(entry.question, submission.answer),
        });
        return entry.requestId;
    }

    /** For a question that no device answered. */
    closeQuestion(requestId: string, resolution: QuestionResolution): void {
        const entry = [...this.entries.values()].find((candidate) => candidate.requestId === requestId);
        if (entry) {
            this.resolveQuestion(entry.question, resolution);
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
        this.transcript.appendMessage({ role: 'question', question: summarizeQuestion(question) });
    }

    private publishQuestion(question: Question): void {
        this.services.questionStore.saveQuestion(question);
        this.services.connections.broadcastEvent('question', question);
    }
}
