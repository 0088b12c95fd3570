/** Translates the items of which a Codex turn consists. */
import { randomUUID } from 'node:crypto';
import type { FileEdit, ToolInvocation } from '@sidedesk/protocol';
import { z } from 'zod';
import type { HistoryEntry } from '../history';
import { compareFileTexts, parseUnifiedDiff } from '../fileEdits';

const commonItemSchema = z.object({
    id: z.string(),
    startedAtMs: z.number().nullish(),
    completedAtMs: z.number().nullish(),
    status: z.string().optional(),
});
const textPartsSchema = z.array(z.object({ text: z.string().optional() }));

const fileChangeSchema = z.object({
    path: z.string(),
    kind: z.object({ type: z.string(), move_path: z.string().nullish() }),
    /** The whole text of an added or deleted file, and otherwise a unified diff. */
    diff: z.string(),
});
export type CodexFileChange = z.infer<typeof fileChangeSchema>;

export const codexItemSchema = z.union([
    z.discriminatedUnion('type', [
        commonItemSchema.extend({
            type: z.literal('userMessage'),
            clientId: z.string().nullish(),
            content: textPartsSchema,
        }),
        commonItemSchema.extend({
            type: z.enum(['agentMessage', 'plan']),
            text: z.string(),
            questions: z.array(z.object({ title: z.string(), options: z.array(z.string()).nullish() })).nullish(),
        }),
        commonItemSchema.extend({
            type: z.literal('commandExecution'),
            command: z.string(),
            aggregatedOutput: z.string().nullish(),
        }),
        commonItemSchema.extend({ type: z.literal('fileChange'), changes: z.array(fileChangeSchema) }),
        commonItemSchema.extend({
            type: z.enum(['mcpToolCall', 'dynamicToolCall', 'collabAgentToolCall']),
            tool: z.string(),
            result: z.object({ content: textPartsSchema }).nullish(),
        }),
        commonItemSchema.extend({ type: z.literal('webSearch'), query: z.string() }),
        commonItemSchema.extend({ type: z.literal('imageView'), path: z.string() }),
    ]),
    commonItemSchema.extend({ type: z.string().transform(() => 'other' as const) }),
]);
export type CodexItem = z.infer<typeof codexItemSchema>;

const OWN_MESSAGE_ID_PREFIX = 'sidedesk-';

export function createOwnMessageId(): string {
    return OWN_MESSAGE_ID_PREFIX + randomUUID();
}

export function isMessageFromComputer(item: CodexItem): boolean {
    return item.type === 'userMessage' && !item.clientId?.startsWith(OWN_MESSAGE_ID_PREFIX);
}

export function joinTextParts(parts: z.infer<typeof textPartsSchema>): string {
    return parts.flatMap(({ text }) => text ?? []).join('\n');
}

/** Codex wraps each command as `/bin/bash -lc '<command>'`. Anything else is returned as it is. */
export function unwrapShellCommand(command: string): string {
    const [, quotedScript, plainScript] =
        /^\/(?:usr\/)?bin\/(?:ba|z)?sh -l?c (?:'([^']*)'|([\w./-]+))$/.exec(command) ?? [];
    return quotedScript ?? plainScript ?? command;
}

export function convertFileChange({ path, kind, diff }: CodexFileChange): FileEdit {
    switch (kind.type) {
        case 'add':
            return compareFileTexts(path, '', diff);
        case 'delete':
            return compareFileTexts(path, diff, '');
        default:
            return parseUnifiedDiff(kind.move_path ?? path, diff);
    }
}

function describeToolSubject(item: CodexItem): Partial<ToolInvocation> | undefined {
    switch (item.type) {
        case 'commandExecution':
            return { toolKind: 'execute', text: unwrapShellCommand(item.command), output: item.aggregatedOutput ?? '' };
        case 'fileChange': {
            const edits = item.changes.map(convertFileChange);
            return {
                toolKind: 'edit',
                text: edits.map(({ path }) => path).join(', '),
                filePath: edits[0]?.path,
                edits,
            };
        }
        case 'mcpToolCall':
        case 'dynamicToolCall':
        case 'collabAgentToolCall':
            return { toolKind: 'other', text: item.tool, output: joinTextParts(item.result?.content ?? []) };
        case 'webSearch':
            return { toolKind: 'fetch', text: item.query };
        case 'imageView':
            return { toolKind: 'read', text: item.path, filePath: item.path };
        default:
            return undefined;
    }
}

const TOOL_STATUSES: Record<string, ToolInvocation['status']> = { inProgress: 'running', completed: 'completed' };

/** Undefined for an item that is not a tool call. */
export function describeToolItem(item: CodexItem): Partial<ToolInvocation> | undefined {
    const subject = describeToolSubject(item);
    return subject && { ...subject, status: TOOL_STATUSES[item.status ?? 'completed'] ?? 'failed' };
}

export function listHistoryEntries(item: CodexItem, turnStartedAt: number): HistoryEntry[] {
    const identity = { id: item.id, createdAt: item.startedAtMs ?? turnStartedAt };
    if (item.type === 'userMessage') {
        return [{ ...identity, role: 'user', text: joinTextParts(item.content) }];
    }
    if (item.type === 'agentMessage' || item.type === 'plan') {
        return item.text === '' ? [] : [{ ...identity, role: 'agent', text: item.text }];
    }
    const changes = describeToolItem(item);
    return changes ? [{ ...identity, role: 'tool', changes }] : [];
}
