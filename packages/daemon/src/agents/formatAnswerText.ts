import { type Answer, listFieldAnswers } from '@sidedesk/protocol';
import type { AgentQuestion } from './agentDriver';

/** An answer as a message, for an agent that cannot take it as the reply to its question. */
export function formatAnswerText({ action }: AgentQuestion, answer: Exclude<Answer, { type: 'option' }>): string {
    if (answer.type === 'text') {
        return answer.text;
    }
    return (action.type === 'choice' ? action.fields : [])
        .map((field, index) => `${field.prompt}\nAnswer: ${listFieldAnswers(field, answer.values[index]).join(', ')}`)
        .join('\n\n');
}
