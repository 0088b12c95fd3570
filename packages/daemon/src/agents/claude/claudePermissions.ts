/** Claude Code asks everything as a permission request, both over stream-json and through its hook. */
import { type Answer, type ChoiceField, listFieldAnswers } from '@sidedesk/protocol';
import { z } from 'zod';
import type { AgentQuestion } from '../agentDriver';
import { ALLOW, ALWAYS_ALLOW, CHOICE_OPTIONS, DENY, PLAN_OPTIONS } from '../questionOptions';
import type { ClaudePermissionRequest } from './claudeMessages';
import { describeRequestedAction } from './claudeTools';

const PLAN_TOOL_NAME = 'ExitPlanMode';
const LEAVE_PLAN_MODE = { type: 'setMode', mode: 'default', destination: 'session' };

const questionsSchema = z.array(
    z.object({
        question: z.string(),
        header: z.string().default(''),
        options: z.array(z.object({ label: z.string(), description: z.string().optional() })).default([]),
        multiSelect: z.boolean().default(false),
    }),
);

function findChoiceFields({ tool_name, input }: ClaudePermissionRequest): ChoiceField[] | undefined {
    const questions = tool_name === 'AskUserQuestion' ? questionsSchema.safeParse(input.questions).data : undefined;
    return questions?.map(({ question, header, options, multiSelect }) => ({
        header,
        prompt: question,
        choices: options,
        isMultiSelect: multiSelect,
    }));
}

/** Takes one kind of suggestion only, since together they would allow more than the label says. */
function findPersistentPermission(request: ClaudePermissionRequest): { label: string; updates: object[] } | undefined {
    const suggestions = request.permission_suggestions ?? [];
    return [
        { label: ALWAYS_ALLOW.label, updates: suggestions.filter(({ type }) => type === 'addRules') },
        { label: 'Allow all edits', updates: suggestions.filter(({ mode }) => mode === 'acceptEdits') },
    ].find(({ updates }) => updates.length > 0);
}

export function describeQuestion(request: ClaudePermissionRequest): AgentQuestion {
    const { tool_name: toolName, input } = request;
    const fields = findChoiceFields(request);
    if (fields) {
        return { action: { type: 'choice', fields }, options: CHOICE_OPTIONS };
    }
    if (toolName === PLAN_TOOL_NAME && typeof input.plan === 'string') {
        return { action: { type: 'plan', description: input.plan }, options: PLAN_OPTIONS };
    }
    const label = findPersistentPermission(request)?.label;
    return {
        action: describeRequestedAction(toolName, input),
        options: label ? [ALLOW, { ...ALWAYS_ALLOW, label }, DENY] : [ALLOW, DENY],
    };
}

export function createPermissionDecision(request: ClaudePermissionRequest, answer: Answer): object {
    if (answer.type === 'text') {
        return { behavior: 'deny', message: `The user did not approve this, and wrote instead: ${answer.text}` };
    }
    if (answer.type === 'form') {
        const answers = (findChoiceFields(request) ?? []).map(
            (field, index) => [field.prompt, listFieldAnswers(field, answer.values[index]).join(', ')] as const,
        );
        return { behavior: 'allow', updatedInput: { ...request.input, answers: Object.fromEntries(answers) } };
    }
    const approval = { behavior: 'allow', updatedInput: request.input };
    switch (answer.optionId) {
        case ALLOW.id:
            return request.tool_name === PLAN_TOOL_NAME
                ? { ...approval, updatedPermissions: [LEAVE_PLAN_MODE] }
                : approval;
        case ALWAYS_ALLOW.id:
            return { ...approval, updatedPermissions: findPersistentPermission(request)?.updates };
        default:
            return { behavior: 'deny', message: 'The user declined this action.' };
    }
}
