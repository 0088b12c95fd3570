import { randomUUID } from 'node:crypto';
import type * as acp from '@agentclientprotocol/sdk';
import type { Answer } from '@sidedesk/protocol';
import type { AgentQuestion, DriverEvent } from '../agentDriver';
import { describeElicitation } from '../describeElicitation';
import { convertPermissionOption, describeRequestedAction } from './acpToolCalls';

interface PendingQuestion {
    question: AgentQuestion;
    /** Returns false, and sends nothing, when the reply cannot carry `answer`. */
    sendReply: (answer: Answer) => boolean;
    cancelRequest: () => void;
}

/** The requests on which an ACP agent is waiting. */
export class AcpQuestions {
    private readonly pendingQuestions = new Map<string, PendingQuestion>();

    constructor(private readonly emitEvent: (event: DriverEvent) => void) {}

    askPermission(
        { toolCall, options }: acp.RequestPermissionRequest,
        signal: AbortSignal,
    ): Promise<acp.RequestPermissionResponse> {
        return this.askQuestion<acp.RequestPermissionResponse>(
            { action: describeRequestedAction(toolCall), options: options.map(convertPermissionOption) },
            (answer) =>
                answer.type === 'option' ? { outcome: { outcome: 'selected', optionId: answer.optionId } } : undefined,
            { outcome: { outcome: 'cancelled' } },
            signal,
        );
    }

    askElicitation(request: acp.CreateElicitationRequest, signal: AbortSignal): Promise<acp.CreateElicitationResponse> {
        const { question, createReply } = describeElicitation(request);
        return this.askQuestion<acp.CreateElicitationResponse>(question, createReply, { action: 'cancel' }, signal);
    }

    findQuestion(requestId: string): PendingQuestion | undefined {
        return this.pendingQuestions.get(requestId);
    }

    cancelQuestions(): void {
        this.pendingQuestions.forEach(({ cancelRequest }) => cancelRequest());
    }

    private askQuestion<Reply>(
        question: AgentQuestion,
        createReply: (answer: Answer) => Reply | undefined,
        cancellation: Reply,
        signal: AbortSignal,
    ): Promise<Reply> {
        const requestId = randomUUID();
        return new Promise((resolve) => {
            const sendReply = (answer: Answer): boolean => {
                const reply = createReply(answer);
                if (reply) {
                    this.pendingQuestions.delete(requestId);
                    resolve(reply);
                }
                return reply !== undefined;
            };
            const cancelRequest = (): void => {
                if (this.pendingQuestions.delete(requestId)) {
                    resolve(cancellation);
                    this.emitEvent({ type: 'questionWithdrawn', requestId });
                }
            };
            signal.addEventListener('abort', cancelRequest);
            this.pendingQuestions.set(requestId, { question, sendReply, cancelRequest });
            this.emitEvent({ type: 'question', requestId, ...question });
        });
    }
}
