import type { Answer } from '@sidedesk/protocol';
import type { AgentQuestion, DriverEvent, EncodedImage, Prompt } from '../agentDriver';
import { formatAnswerText } from '../formatAnswerText';
import { ALLOW, CHOICE_OPTIONS, PLAN_OPTIONS } from '../questionOptions';
import type { CodexCall, CodexConnection } from './CodexConnection';
import { type CodexFileChange, type CodexItem, isMessageFromComputer } from './codexItems';
import { type CodexRequest, describeCodexRequest } from './codexRequests';

const DECLINED_ERROR = { code: -32601, message: 'The user declined this request.' };

type ClosingEventType = 'questionWithdrawn' | 'questionAnsweredOnComputer';

interface QuestionCallbacks {
    emitEvent: (event: DriverEvent) => void;
    /** Adds a message to the running turn, or starts one. */
    sendInput: (prompt: Prompt) => Promise<void>;
    implementPlan: () => Promise<void>;
}

/** The questions of one thread: requests, on which Codex waits, and items, to which the answer is a message. */
export class CodexQuestions {
    private readonly requests = new Map<string, CodexRequest & { callId: CodexCall['id'] }>();
    private readonly itemQuestions = new Map<string, AgentQuestion>();
    private readonly fileChanges = new Map<string, CodexFileChange[]>();
    private proposedPlan?: { id: string; text: string };

    constructor(
        private readonly connection: CodexConnection,
        private readonly callbacks: QuestionCallbacks,
    ) {}

    hasItemQuestions(): boolean {
        return this.itemQuestions.size > 0;
    }

    handleRequest(call: CodexCall): void {
        const requestId = String(call.id);
        const request = describeCodexRequest(call, this.fileChanges);
        this.requests.set(requestId, { ...request, callId: call.id });
        this.callbacks.emitEvent({ type: 'question', requestId, ...request.question });
    }

    handleResolution(requestId: string, type: ClosingEventType): void {
        if (this.requests.delete(requestId)) {
            this.callbacks.emitEvent({ type, requestId });
        }
    }

    handleStartedItem(item: CodexItem): void {
        if (item.type === 'fileChange') {
            this.fileChanges.set(item.id, item.changes);
        }
    }

    handleCompletedItem(item: CodexItem): void {
        this.fileChanges.delete(item.id);
        if (isMessageFromComputer(item)) {
            this.closeItemQuestions('questionAnsweredOnComputer');
        } else if (item.type === 'plan') {
            this.proposedPlan = item;
        } else if (item.type === 'agentMessage' && item.questions?.length) {
            const fields = item.questions.map(({ title, options }) => ({
                header: '',
                prompt: title,
                choices: (options ?? []).map((label) => ({ label })),
                isMultiSelect: false,
            }));
            this.askItemQuestion(item.id, { action: { type: 'choice', fields }, options: CHOICE_OPTIONS });
        }
    }

    /** Approving a plan starts a turn, so the question waits for the end of the turn that proposed it. */
    askAboutProposedPlan(): void {
        if (this.proposedPlan) {
            const { id, text } = this.proposedPlan;
            this.proposedPlan = undefined;
            this.askItemQuestion(id, { action: { type: 'plan', description: text }, options: PLAN_OPTIONS });
        }
    }

    closeItemQuestions(type: ClosingEventType): void {
        for (const requestId of this.itemQuestions.keys()) {
            this.callbacks.emitEvent({ type, requestId });
        }
        this.itemQuestions.clear();
    }

    async deliverAnswer(requestId: string, answer: Answer, images: EncodedImage[]): Promise<void> {
        const request = this.requests.get(requestId);
        const question = request?.question ?? this.itemQuestions.get(requestId);
        this.requests.delete(requestId);
        this.itemQuestions.delete(requestId);
        const reply = request?.createReply(answer);
        if (question && !reply && answer.type !== 'option') {
            // Sent before the refusal, the text reaches the model together with it.
            await this.callbacks.sendInput({ text: formatAnswerText(question, answer), images });
        }
        if (request) {
            const result = reply ?? request.refusal;
            this.connection.sendMessage({ id: request.callId, ...(result ? { result } : { error: DECLINED_ERROR }) });
        } else if (question?.action.type === 'plan' && answer.type === 'option' && answer.optionId === ALLOW.id) {
            await this.callbacks.implementPlan();
        }
    }

    private askItemQuestion(requestId: string, question: AgentQuestion): void {
        this.itemQuestions.set(requestId, question);
        this.callbacks.emitEvent({ type: 'question', requestId, ...question });
    }
}
