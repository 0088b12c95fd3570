/** Translates the requests with which Codex asks the user. */
import { type Answer, type ChoiceField, listFieldAnswers } from '@sidedesk/protocol';
import { z } from 'zod';
import type { AgentQuestion, RequestedAction } from '../agentDriver';
import { describeElicitation } from '../describeElicitation';
import { describeShellCommand } from '../describeShellCommand';
import { formatFileEdits } from '../fileEdits';
import { formatToolInput } from '../formatToolInput';
import { ALLOW, ALWAYS_ALLOW, CHOICE_OPTIONS, DENY, describeUnknownPrompt } from '../questionOptions';
import type { CodexCall } from './CodexConnection';
import { type CodexFileChange, convertFileChange, unwrapShellCommand } from './codexItems';

const commandParamsSchema = z.object({
    kind: z.string().default('command'),
    command: z.string().nullish(),
    cwd: z.string().nullish(),
    reason: z.string().nullish(),
    networkApprovalContext: z.object({ host: z.string() }).nullish(),
    availableDecisions: z.array(z.union([z.string(), z.record(z.string(), z.unknown())])).nullish(),
});

const inputQuestionSchema = z.object({
    id: z.string(),
    header: z.string(),
    question: z.string(),
    isSecret: z.boolean().optional(),
    options: z.array(z.object({ label: z.string(), description: z.string().optional() })).nullish(),
});

const requestSchema = z.discriminatedUnion('method', [
    z.object({ method: z.literal('item/commandExecution/requestApproval'), params: commandParamsSchema }),
    z.object({ method: z.literal('item/fileChange/requestApproval'), params: z.object({ itemId: z.string() }) }),
    z.object({
        method: z.literal('item/tool/requestUserInput'),
        params: z.object({ questions: z.array(inputQuestionSchema) }),
    }),
    z.object({
        method: z.literal('item/permissions/requestApproval'),
        params: z.object({ reason: z.string().nullish(), permissions: z.looseObject({}) }),
    }),
    z.object({ method: z.literal('mcpServer/elicitation/request') }),
]);

export interface CodexRequest {
    question: AgentQuestion;
    /** Undefined for an answer that the reply cannot carry. */
    createReply: (answer: Answer) => object | undefined;
    /** The reply in that case. Omitted for a request of an unknown kind, which is declined with an error. */
    refusal?: object;
}

function describeApproval(
    action: RequestedAction,
    replies: { allow: object; alwaysAllow?: object; deny: object },
): CodexRequest {
    const approvals = { [ALLOW.id]: replies.allow, [ALWAYS_ALLOW.id]: replies.alwaysAllow };
    return {
        question: { action, options: replies.alwaysAllow ? [ALLOW, ALWAYS_ALLOW, DENY] : [ALLOW, DENY] },
        createReply: (answer) => (answer.type === 'option' ? approvals[answer.optionId] : undefined),
        refusal: replies.deny,
    };
}

function describeDecision(action: RequestedAction, persistentDecision?: string | object): CodexRequest {
    const alwaysAllow = persistentDecision ? { decision: persistentDecision } : undefined;
    // Unlike `cancel`, `decline` lets the turn continue.
    return describeApproval(action, { allow: { decision: 'accept' }, alwaysAllow, deny: { decision: 'decline' } });
}

function describeCommandAction(params: z.infer<typeof commandParamsSchema>): RequestedAction {
    const { kind, command, cwd, reason, networkApprovalContext } = params;
    if (networkApprovalContext) {
        return {
            type: 'fetch',
            description: formatToolInput('Network access', { ...networkApprovalContext, command }),
        };
    }
    if (kind === 'command' && command) {
        return describeShellCommand(unwrapShellCommand(command), cwd ?? undefined);
    }
    // Such as input for a running program, whose effect is unknown.
    return { type: 'command', command: command ?? reason ?? kind, shell: 'other' };
}

function describeFileChanges(changes: CodexFileChange[]): RequestedAction {
    const edits = changes.map(convertFileChange);
    return {
        type: changes.some(({ kind }) => kind.type === 'delete') ? 'delete' : 'write',
        paths: changes.flatMap(({ path, kind }) => (kind.move_path ? [path, kind.move_path] : path)),
        description: formatFileEdits(edits),
        edits,
    };
}

function describeInputRequest(questions: z.infer<typeof inputQuestionSchema>[]): CodexRequest {
    const fieldsById = questions.map(({ id, header, question, isSecret, options }): [string, ChoiceField] => [
        id,
        { header, prompt: question, choices: options ?? [], isMultiSelect: false, isSecret },
    ]);
    return {
        question: { action: { type: 'choice', fields: fieldsById.map(([, field]) => field) }, options: CHOICE_OPTIONS },
        createReply: (answer) => {
            if (answer.type !== 'form') {
                return undefined;
            }
            const entries = fieldsById.map(
                ([id, field], index) => [id, { answers: listFieldAnswers(field, answer.values[index]) }] as const,
            );
            return { answers: Object.fromEntries(entries) };
        },
        refusal: { answers: {} },
    };
}

/** `fileChanges` is keyed by item id, since the request for a file change does not repeat the change. */
export function describeCodexRequest(call: CodexCall, fileChanges: Map<string, CodexFileChange[]>): CodexRequest {
    const request = requestSchema.safeParse(call).data;
    switch (request?.method) {
        case 'item/commandExecution/requestApproval': {
            const persistentDecision = (request.params.availableDecisions ?? ['acceptForSession']).find((decision) =>
                typeof decision === 'string'
                    ? decision === 'acceptForSession'
                    : 'acceptWithExecpolicyAmendment' in decision,
            );
            return describeDecision(describeCommandAction(request.params), persistentDecision);
        }
        case 'item/fileChange/requestApproval': {
            const changes = fileChanges.get(request.params.itemId);
            if (changes) {
                return describeDecision(describeFileChanges(changes), 'acceptForSession');
            }
            break;
        }
        case 'item/tool/requestUserInput':
            return describeInputRequest(request.params.questions);
        case 'item/permissions/requestApproval': {
            const { reason, permissions } = request.params;
            return describeApproval(
                { type: 'privilege', description: formatToolInput(reason ?? 'Access beyond the sandbox', permissions) },
                {
                    allow: { permissions, scope: 'turn' },
                    alwaysAllow: { permissions, scope: 'session' },
                    deny: { permissions: {}, scope: 'turn' },
                },
            );
        }
        case 'mcpServer/elicitation/request':
            return { ...describeElicitation(call.params), refusal: { action: 'decline' } };
    }
    return { question: describeUnknownPrompt(call.method, call.params), createReply: () => undefined };
}
