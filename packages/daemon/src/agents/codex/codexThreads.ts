import type { AgentOption, SessionSettings } from '@sidedesk/protocol';
import { z } from 'zod';
import type { Prompt } from '../agentDriver';
import type { History } from '../history';
import type { CodexConnection } from './CodexConnection';
import { codexItemSchema, listHistoryEntries } from './codexItems';

const PLAN_MODE_ID = 'plan';
export const ASK_MODE_ID = 'untrusted';

/** Codex's times are in seconds. */
const secondsSchema = z.number().transform((seconds) => seconds * 1000);

export const threadSchema = z.object({
    id: z.string(),
    cwd: z.string(),
    preview: z.string(),
    name: z.string().nullish(),
    ephemeral: z.boolean().optional(),
    parentThreadId: z.string().nullish(),
    gitInfo: z.object({ branch: z.string().nullish() }).nullish(),
    status: z.object({ type: z.string() }),
    createdAt: secondsSchema,
    updatedAt: secondsSchema,
});

export const openedThreadSchema = z.object({
    thread: threadSchema,
    model: z.string(),
    reasoningEffort: z.string().nullish(),
});
export type OpenedThread = z.infer<typeof openedThreadSchema>;

export const turnSchema = z.object({
    id: z.string(),
    status: z.string(),
    startedAt: secondsSchema.catch(0),
    items: z.array(codexItemSchema),
    error: z.object({ message: z.string() }).nullish(),
});
export type CodexTurn = z.infer<typeof turnSchema>;

/** The app-server does not interpret slash commands, but has a method for these. */
const SLASH_COMMANDS = [
    { name: '/compact', description: 'Summarize the conversation', method: 'thread/compact/start', params: {} },
    {
        name: '/review',
        description: 'Review the uncommitted changes',
        method: 'review/start',
        params: { target: { type: 'uncommittedChanges' } },
    },
];

export function findSlashCommand(text: string): { method: string; params: object } | undefined {
    return SLASH_COMMANDS.find(({ name }) => name === text);
}

export function createTurnInput({ text, images }: Prompt): object[] {
    const imageParts = images.map(({ mimeType, base64 }) => ({
        type: 'image',
        url: `data:${mimeType};base64,${base64}`,
    }));
    return text === '' ? imageParts : [{ type: 'text', text }, ...imageParts];
}

/** Without a `modeId` the thread keeps what was chosen for it on the computer. */
export function createTurnSettings(
    { modeId, modelId }: SessionSettings,
    { model, reasoningEffort }: OpenedThread,
): object {
    const isPlanning = modeId === PLAN_MODE_ID;
    const settings = { model: modelId ?? model, reasoning_effort: reasoningEffort, developer_instructions: null };
    return {
        model: modelId,
        ...(modeId && {
            approvalPolicy: isPlanning ? ASK_MODE_ID : modeId,
            collaborationMode: { mode: isPlanning ? 'plan' : 'default', settings },
        }),
    };
}

/** The cursor is the start time of the newest turn, which is read again because it may have grown. */
export async function readThreadHistory(
    connection: CodexConnection,
    threadId: string,
    cursor: number,
): Promise<History & { newestTurn?: CodexTurn }> {
    const turns: CodexTurn[] = [];
    const params = { threadId, itemsView: 'full', sortDirection: 'desc' };
    for await (const turn of connection.listItems('thread/turns/list', params, turnSchema)) {
        if (turn.startedAt < cursor) {
            break;
        }
        turns.push(turn);
    }
    const entries = turns
        .toReversed()
        .flatMap(({ items, startedAt }) => items.flatMap((item) => listHistoryEntries(item, startedAt)));
    return { entries, cursor: turns[0]?.startedAt, newestTurn: turns[0] };
}

const modelSchema = z.object({ model: z.string(), displayName: z.string(), description: z.string() });
const skillGroupSchema = z.object({
    skills: z.array(z.object({ name: z.string(), description: z.string(), enabled: z.boolean() })),
});

export async function readCodexOptions(
    connection: CodexConnection,
    workingDirectory: string,
): Promise<{ models: AgentOption[]; commands: AgentOption[] }> {
    const models: AgentOption[] = [];
    for await (const { model, displayName, description } of connection.listItems('model/list', {}, modelSchema)) {
        models.push({ id: model, name: displayName, description });
    }
    const commands = SLASH_COMMANDS.map(({ name, description }) => ({ id: name, name, description }));
    for await (const { skills } of connection.listItems(
        'skills/list',
        { cwds: [workingDirectory] },
        skillGroupSchema,
    )) {
        const enabledSkills = skills.filter(({ enabled }) => enabled);
        commands.push(...enabledSkills.map(({ name, description }) => ({ id: name, name: `$${name}`, description })));
    }
    return { models, commands };
}
