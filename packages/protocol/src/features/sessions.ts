import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, pathSchema, timestampSchema } from '../methodDefinition';
import { promptTextSchema, questionSchema } from './questions';

export const sessionErrorCodes = ['directory_not_trusted'] as const;

export const agentSessionSchema = z.object({
    id: z.string(),
    agentId: z.string(),
    agentName: z.string(),
    topic: z.string(),
    workingDirectory: z.string(),
    branch: z.string().nullable(),
    state: z.enum(['running', 'waiting', 'idle', 'finished', 'failed']),
    /** The agent started the last turn itself, or no device was viewing the session when that turn ended. */
    isUnattended: z.boolean(),
    startedAt: timestampSchema,
    updatedAt: timestampSchema,
});
export type AgentSession = z.infer<typeof agentSessionSchema>;

const agentFailureSchema = z.object({
    cause: z.enum(['signed_out', 'quota', 'not_installed', 'crashed', 'daemon_stopped', 'other']).catch('other'),
    /** The agent's own message. */
    text: z.string(),
    resetsAt: timestampSchema.optional(),
});
export type AgentFailure = z.infer<typeof agentFailureSchema>;

const toolInvocationSchema = z.object({
    toolKind: z.enum(['execute', 'read', 'edit', 'search', 'fetch', 'other']).catch('other'),
    /** The command, path or title. */
    text: z.string(),
    output: z.string(),
    status: z.enum(['running', 'completed', 'failed']),
});
export type ToolInvocation = z.infer<typeof toolInvocationSchema>;

const chatContentSchema = z.discriminatedUnion('role', [
    z.object({
        role: z.literal('user'),
        text: z.string(),
        /** `sent` means written to the agent, which has not yet confirmed it. */
        delivery: z.enum(['queued', 'sent', 'confirmed', 'failed']),
    }),
    z.object({ role: z.literal('agent'), text: z.string() }),
    toolInvocationSchema.extend({ role: z.literal('tool') }),
    agentFailureSchema.extend({ role: z.literal('failure') }),
    /** The record of a question that is no longer pending. */
    z.object({ role: z.literal('question'), question: questionSchema }),
]);
export type ChatContent = z.infer<typeof chatContentSchema>;

const chatMessageSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    /** Increases with the position in the conversation. */
    sequence: z.number(),
    createdAt: timestampSchema,
    content: chatContentSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Messages in ascending `sequence` order. */
export const chatPageSchema = z.object({ messages: z.array(chatMessageSchema), hasOlderMessages: z.boolean() });
export type ChatPage = z.infer<typeof chatPageSchema>;

const sessionReferenceSchema = z.object({ sessionId: idSchema });

export const sessionMethods = {
    'session.start': defineMutation(
        z.object({
            agentId: idSchema,
            workingDirectory: pathSchema,
            text: promptTextSchema,
            /** The user agreed that agents may run this directory's hooks and load its settings. */
            shouldTrustDirectory: z.boolean(),
        }),
        z.object({ session: agentSessionSchema }),
    ),
    /**
     * Queues a message, or with `questionId` delivers it as the answer to that question. Repeating a `messageId` has
     * no effect unless the delivery of that message failed.
     */
    'session.send': defineMutation(
        sessionReferenceSchema.extend({ messageId: idSchema, text: promptTextSchema, questionId: idSchema.optional() }),
        emptySchema,
    ),
    'session.interrupt': defineMutation(sessionReferenceSchema, emptySchema),
    /** Emits `message.snapshot`, then the session's other `message.*` events until `session.unsubscribe`. */
    'session.subscribe': defineQuery(sessionReferenceSchema, emptySchema),
    'session.history': defineQuery(
        sessionReferenceSchema.extend({ beforeSequence: z.number().optional() }),
        chatPageSchema,
    ),
};

export const sessionEvents = {
    'session.update': agentSessionSchema,
    /** The newest page. It is an event, not a result, so that it is ordered with the events below. */
    'message.snapshot': chatPageSchema.extend({ sessionId: z.string() }),
    'message.update': chatMessageSchema,
    /** Text to append to an agent message. */
    'message.delta': z.object({ sessionId: z.string(), messageId: z.string(), text: z.string() }),
};

export const sessionDeviceEvents = {
    'session.unsubscribe': sessionReferenceSchema,
};
