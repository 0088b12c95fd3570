/** The options of questions whose agent supplies none. */
import type { QuestionOption } from '@sidedesk/protocol';
import type { AgentQuestion } from './agentDriver';
import { formatToolInput } from './formatToolInput';

export const ALLOW: QuestionOption = { id: 'allow', kind: 'allow', label: 'Allow' };
export const ALWAYS_ALLOW: QuestionOption = { id: 'always_allow', kind: 'always_allow', label: 'Always allow' };
export const DENY: QuestionOption = { id: 'deny', kind: 'deny', label: 'Deny' };

export const CHOICE_OPTIONS: QuestionOption[] = [{ ...DENY, label: 'Skip' }];
export const PLAN_OPTIONS: QuestionOption[] = [
    { ...ALLOW, label: 'Approve plan' },
    { ...DENY, label: 'Keep planning' },
];

/** The daemon does not know what approving such a prompt would mean, so it can only be denied. */
export function describeUnknownPrompt(name: string, params: unknown): AgentQuestion {
    return { action: { type: 'tool', description: formatToolInput(name, params) }, options: [DENY] };
}
