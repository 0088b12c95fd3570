/** Translates the tool calls and permission options of the Agent Client Protocol. */
import type { PermissionOption, ToolCallContent, ToolCallUpdate, ToolKind } from '@agentclientprotocol/sdk';
import type { QuestionOption, ToolInvocation } from '@sidedesk/protocol';
import { z } from 'zod';
import type { RequestedAction } from '../agentDriver';
import { formatEdit } from '../formatEdit';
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

const commandInputSchema = z.object({ command: z.string() });

/** Gemini has the command only in the title. */
function getCommandOrTitle(toolCall: ToolCallUpdate): string {
    return commandInputSchema.safeParse(toolCall.rawInput).data?.command ?? toolCall.title ?? '';
}

function formatContent(content: ToolCallContent[]): string {
    return content
        .flatMap((item) => {
            if (item.type === 'diff') {
                return formatEdit(item.oldText ?? '', item.newText);
            }
            return item.type === 'content' && item.content.type === 'text' ? item.content.text : [];
        })
        .join('\n');
}

/** The fields that `toolCall` sets. An update omits those that did not change. */
export function describeToolChanges(toolCall: ToolCallUpdate): Partial<ToolInvocation> {
    const { kind, status, content } = toolCall;
    const text = getCommandOrTitle(toolCall);
    return {
        ...(kind && { toolKind: TOOL_KINDS[kind] }),
        ...(text && { text }),
        ...(content?.length && { output: formatContent(content) }),
        ...((status === 'completed' || status === 'failed') && { status }),
    };
}

export function describeRequestedAction(toolCall: ToolCallUpdate): RequestedAction {
    const content = toolCall.content ?? [];
    const diffs = content.filter((item) => item.type === 'diff');
    const paths = [...new Set([...diffs, ...(toolCall.locations ?? [])].map(({ path }) => path))];
    const description =
        diffs.length > 0
            ? formatContent(diffs)
            : `${formatToolInput(toolCall.title ?? '', toolCall.rawInput)}\n${formatContent(content)}`.trim();
    switch (toolCall.kind) {
        case 'execute': {
            const shell = process.platform === 'win32' ? 'other' : 'bash';
            return { type: 'command', command: getCommandOrTitle(toolCall), shell };
        }
        case 'read':
        case 'search':
            return { type: 'read', paths, description };
        case 'edit':
        case 'move':
            return { type: 'write', paths, description };
        case 'delete':
            return { type: 'delete', paths, description };
        case 'fetch':
            return { type: 'fetch', description };
        default:
            return { type: 'tool', description };
    }
}

export function convertPermissionOption({ optionId, kind, name }: PermissionOption): QuestionOption {
    return { id: optionId, kind: OPTION_KINDS[kind], label: name };
}
