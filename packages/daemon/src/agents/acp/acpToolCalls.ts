/** Translates the tool calls and permission options of the Agent Client Protocol. */
import { existsSync, readFileSync } from 'node:fs';
import type { PermissionOption, ToolCallUpdate, ToolKind } from '@agentclientprotocol/sdk';
import type { FileEdit, QuestionOption, ToolInvocation } from '@sidedesk/protocol';
import { z } from 'zod';
import type { RequestedAction } from '../agentDriver';
import { describeShellCommand } from '../describeShellCommand';
import { compareFileTexts, formatFileEdits } from '../fileEdits';
import { formatToolInput } from '../formatToolInput';

const TOOL_KINDS: Record<ToolKind, ToolInvocation['toolKind']> = {
    execute: 'execute',
    read: 'read',
    edit: 'edit',
    delete: 'edit',
    move: 'edit',
    search: 'search',
    fetch: 'fetch',
    think: 'other',
    switch_mode: 'other',
    other: 'other',
};

const OPTION_KINDS: Record<PermissionOption['kind'], QuestionOption['kind']> = {
    allow_once: 'allow',
    allow_always: 'always_allow',
    reject_once: 'deny',
    reject_always: 'deny',
};

const optionalTextSchema = z.string().optional().catch(undefined);
const rawInputSchema = z
    .object({
        command: optionalTextSchema,
        plan: optionalTextSchema,
        cwd: optionalTextSchema,
        directory: optionalTextSchema,
    })
    .catch({});

/** Gemini has the command only in the title. */
function getCommandOrTitle(toolCall: ToolCallUpdate): string {
    return rawInputSchema.parse(toolCall.rawInput).command ?? toolCall.title ?? '';
}

function getContentText({ content }: ToolCallUpdate): string {
    return (content ?? [])
        .flatMap((item) => (item.type === 'content' && item.content.type === 'text' ? item.content.text : []))
        .join('\n');
}

function listEdits({ content }: ToolCallUpdate): FileEdit[] {
    return (content ?? [])
        .filter((item) => item.type === 'diff')
        .map(({ path, oldText, newText }) => compareFileTexts(path, oldText ?? '', newText));
}

/** The fields that `toolCall` sets. An update omits those that did not change. */
export function describeToolChanges(toolCall: ToolCallUpdate): Partial<ToolInvocation> {
    const { kind, status, locations } = toolCall;
    const text = getCommandOrTitle(toolCall);
    const output = getContentText(toolCall);
    const edits = listEdits(toolCall);
    const filePath = edits[0]?.path ?? (kind === 'read' || kind === 'edit' ? locations?.[0]?.path : undefined);
    return {
        ...(kind && { toolKind: TOOL_KINDS[kind] }),
        ...(text && { text }),
        ...(output && { output }),
        ...(filePath && { filePath }),
        ...(edits.length > 0 && { edits }),
        ...((status === 'completed' || status === 'failed') && { status }),
    };
}

/** Gemini names the file of its plan, which is outside the shared directories, instead of sending the plan. */
function readPlanFile({ toolCallId, title }: ToolCallUpdate): string | undefined {
    const path =
        toolCallId.startsWith('exit_plan_mode') && /^Requesting plan approval for: (.+\.md)$/.exec(title ?? '')?.[1];
    return path && existsSync(path) ? readFileSync(path, 'utf8') : undefined;
}

export function describeRequestedAction(toolCall: ToolCallUpdate): RequestedAction {
    const planFileText = readPlanFile(toolCall);
    if (planFileText) {
        return { type: 'plan', description: planFileText };
    }
    const { plan, cwd, directory } = rawInputSchema.parse(toolCall.rawInput);
    const edits = listEdits(toolCall);
    const paths = [...new Set([...edits, ...(toolCall.locations ?? [])].map(({ path }) => path))];
    const description =
        edits.length > 0
            ? formatFileEdits(edits)
            : `${formatToolInput(toolCall.title ?? '', toolCall.rawInput)}\n${getContentText(toolCall)}`.trim();
    switch (toolCall.kind) {
        case 'execute':
            return describeShellCommand(getCommandOrTitle(toolCall), cwd ?? directory);
        case 'read':
        case 'search':
            return { type: 'read', paths, description };
        case 'edit':
        case 'move':
            return { type: 'write', paths, description, edits };
        case 'delete':
            return { type: 'delete', paths, description, edits };
        case 'fetch':
            return { type: 'fetch', description };
        case 'switch_mode':
            return { type: 'plan', description: plan ?? (getContentText(toolCall) || description) };
        default:
            return { type: 'tool', description };
    }
}

export function convertPermissionOption({ optionId, kind, name }: PermissionOption): QuestionOption {
    return { id: optionId, kind: OPTION_KINDS[kind], label: name };
}
