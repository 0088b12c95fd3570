import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, pathSchema, timestampSchema } from '../methodDefinition';
import { imageIdSchema, imageMethods, MAX_PHOTOS_PER_MESSAGE } from './images';
import { markdownBlockSchema } from './markdown';
import { agentFailureSchema, chatMessageSchema, chatPageSchema } from './messages';
import { promptTextSchema } from './questions';
import { syntaxSpanSchema } from './syntax';

export type { FileEdit } from './fileEdits';
export * from './images';
export type { InlineRun, MarkdownBlock } from './markdown';
export * from './messages';

export const MAX_TOPIC_LENGTH = 120;
/** The number of sessions in `hello`, besides the active ones, and in each page of `session.list`. */
export const SESSION_PAGE_SIZE = 100;

export const sessionErrorCodes = [
    'directory_not_trusted',
    'image_invalid',
    'image_too_large',
    'session_open_on_computer',
] as const;

/** An omitted value leaves the choice to the agent. */
const sessionSettingsSchema = z.object({ modeId: z.string().optional(), modelId: z.string().optional() });
export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const agentSessionSchema = sessionSettingsSchema.extend({
    id: z.string(),
    agentId: z.string(),
    agentName: z.string(),
    topic: z.string(),
    /** The user chose the topic, so the agent's title does not replace it. */
    isRenamed: z.boolean().optional(),
    workingDirectory: z.string(),
    branch: z.string().nullable(),
    state: z.enum(['running', 'waiting', 'idle', 'finished', 'failed']),
    /** Present while the state is `failed`. */
    failure: agentFailureSchema.omit({ text: true }).optional(),
    /** The agent started the last turn itself, or no device was viewing the session when that turn ended. */
    isUnattended: z.boolean(),
    isArchived: z.boolean().optional(),
    /** The user started it in a terminal on the computer. */
    isExternal: z.boolean().optional(),
    /** Present while a program on the computer runs it. Under `exclusive` control a device can only answer questions. */
    externalControl: z.enum(['shared', 'exclusive']).optional(),
    /** Continues the conversation when it is run in `workingDirectory`. */
    resumeCommand: z.string().optional(),
    startedAt: timestampSchema,
    updatedAt: timestampSchema,
});
export type AgentSession = z.infer<typeof agentSessionSchema>;

const sessionFilterSchema = z.object({ searchText: z.string(), isArchived: z.boolean() });
export type SessionFilter = z.infer<typeof sessionFilterSchema>;

/** Each word of `searchText` must occur in the session's topic, agent name, directory or branch. */
export function matchesSessionFilter(session: AgentSession, { searchText, isArchived }: SessionFilter): boolean {
    const sessionText = [session.topic, session.agentName, session.workingDirectory, session.branch]
        .join(' ')
        .toLowerCase();
    const words = searchText.toLowerCase().split(/\s+/);
    return (session.isArchived ?? false) === isArchived && words.every((word) => sessionText.includes(word));
}

export function isTurnInProgress({ state }: AgentSession): boolean {
    return state === 'running' || state === 'waiting';
}

const sessionReferenceSchema = z.object({ sessionId: idSchema });
const sessionResultSchema = z.object({ session: agentSessionSchema });

const promptSchema = z
    .object({ text: promptTextSchema, imageIds: z.array(imageIdSchema).max(MAX_PHOTOS_PER_MESSAGE).optional() })
    .refine(({ text, imageIds = [] }) => text !== '' || imageIds.length > 0, 'text and imageIds are both empty');

export const sessionMethods = {
    ...imageMethods,
    'session.start': defineMutation(
        promptSchema.safeExtend({
            ...sessionSettingsSchema.shape,
            agentId: idSchema,
            workingDirectory: pathSchema,
            /** The user agreed that agents may run this directory's hooks and load its settings. */
            shouldTrustDirectory: z.boolean(),
        }),
        sessionResultSchema,
    ),
    /**
     * Queues a message, or with `questionId` delivers it as the answer to that question. Repeating a `messageId` has
     * no effect unless the delivery of that message failed.
     */
    'session.send': defineMutation(
        promptSchema.safeExtend({ sessionId: idSchema, messageId: idSchema, questionId: idSchema.optional() }),
        emptySchema,
    ),
    'session.interrupt': defineMutation(sessionReferenceSchema, emptySchema),
    'session.configure': defineMutation(sessionReferenceSchema.extend(sessionSettingsSchema.shape), emptySchema),
    'session.rename': defineMutation(
        sessionReferenceSchema.extend({ topic: z.string().trim().min(1).max(MAX_TOPIC_LENGTH) }),
        emptySchema,
    ),
    /** Ends the agent's process tree. A later message resumes the conversation. */
    'session.end': defineMutation(sessionReferenceSchema, emptySchema),
    /** Archiving also ends the session, unless it is open on the computer. */
    'session.archive': defineMutation(sessionReferenceSchema.extend({ isArchived: z.boolean() }), emptySchema),
    'session.get': defineQuery(sessionReferenceSchema, sessionResultSchema),
    /** Most recently active first. */
    'session.list': defineQuery(
        sessionFilterSchema.extend({ offset: z.int().nonnegative() }),
        z.object({ sessions: z.array(agentSessionSchema), nextOffset: z.number().optional() }),
    ),
    /** Emits `message.snapshot`, then the session's other `message.*` events until `session.unsubscribe`. */
    'session.subscribe': defineQuery(sessionReferenceSchema, emptySchema),
    'session.history': defineQuery(
        sessionReferenceSchema.extend({ beforeSequence: z.number().optional() }),
        chatPageSchema,
    ),
    /** The syntax colours of a code block or an edit in a chat. */
    'code.highlight': defineQuery(
        z.object({ text: z.string(), language: z.string() }),
        z.object({ spansByLine: z.array(z.array(syntaxSpanSchema)) }),
    ),
};

export const sessionEvents = {
    'session.update': agentSessionSchema,
    /** An external session whose directory is no longer shared. */
    'session.remove': sessionReferenceSchema,
    /** The result of `agent.options` changed. */
    'agent.update': z.object({ agentId: z.string() }),
    /** The newest page. It is an event, not a result, so that it is ordered with the events below. */
    'message.snapshot': chatPageSchema.extend({ sessionId: z.string() }),
    'message.update': chatMessageSchema,
    /** Appends `text` to an agent message, and replaces its blocks from `firstBlockIndex` on. */
    'message.delta': z.object({
        sessionId: z.string(),
        messageId: z.string(),
        text: z.string(),
        firstBlockIndex: z.number(),
        blocks: z.array(markdownBlockSchema),
    }),
};

export const sessionDeviceEvents = {
    'session.unsubscribe': sessionReferenceSchema,
};
