import type { Answer } from '@sidedesk/protocol';
import type { AgentQuestion } from './agentDriver';
import { type ElicitationContent, parseElicitationForm } from './elicitationForm';
import { ALLOW, CHOICE_OPTIONS, DENY, describeUnknownPrompt } from './questionOptions';

type ElicitationReply = { action: 'accept'; content: ElicitationContent } | { action: 'decline' };

interface Elicitation {
    question: AgentQuestion;
    /** Undefined for an answer that must be sent as a message instead. */
    createReply: (answer: Answer) => ElicitationReply | undefined;
}

export function describeElicitation(params: unknown): Elicitation {
    const form = parseElicitationForm(params);

    function createReply(answer: Answer): ElicitationReply | undefined {
        if (answer.type === 'option') {
            return answer.optionId === ALLOW.id ? { action: 'accept', content: {} } : { action: 'decline' };
        }
        const content = answer.type === 'form' ? form?.createContent(answer.values) : undefined;
        return content && { action: 'accept', content };
    }

    if (!form) {
        return { question: describeUnknownPrompt('Request for input', params), createReply };
    }
    const question: AgentQuestion =
        form.fields.length > 0
            ? { action: { type: 'choice', fields: form.fields }, options: CHOICE_OPTIONS }
            : { action: { type: 'tool', description: form.message }, options: [ALLOW, DENY] };
    return { question, createReply };
}
