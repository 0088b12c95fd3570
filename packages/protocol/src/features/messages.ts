import { z } from 'zod';
import { timestampSchema } from '../methodDefinition';
import { fileEditSchema } from './fileEdits';
import { chatImageSchema } from './images';
import { markdownBlockSchema } from './markdown';
import { questionSchema } from './questions';

export const agentFailureSchema = z.object({
    cause: z
        .enum(['signed_out', 'quota', 'not_installed', 'crashed', 'daemon_stopped', 'open_on_computer', 'other'])
        .catch('other'),
    /** The agent's own message. */
    text: z.string(),
    resetsAt: timestampSchema.optional(),
});
export type AgentFailure = z.infer<typeof agentFailureSchema>;

const toolInvocationSchema = z.object({
    toolKind: z.enum(['execute', 'read', 'edit', 'search', 'fetch', 'other']).catch('other'),
    /** The command, path or title. */
    text: z.string(),
    /** The absolute path of the file that the tool reads or changes. */
    filePath: z.string().optional(),
    edits: z.array(fileEditSchema).optional(),
    output: z.string(),
    /** The number of characters that were cut from the middle of `output`. */
    omittedOutputLength: z.number().optional(),
    status: z.enum(['running', 'completed', 'failed']),
});
export type ToolInvocation = z.infer<typeof toolInvocationSchema>;

const chatContentSchema = z.discriminatedUnion('role', [
    z.object({
        role: z.literal('user'),
        text: z.string(),
        images: z.array(chatImageSchema).optional(),
        /** `sent` means written to the agent, which has not yet confirmed it. */
        delivery: z.enum(['queued', 'sent', 'confirmed', 'failed']),
    }),
    z.object({ role: z.literal('agent'), text: z.string() }),
    /** An image from the agent or one of its tools. */
    z.object({ role: z.literal('image'), image: chatImageSchema }),
    toolInvocationSchema.extend({ role: z.literal('tool') }),
    agentFailureSchema.extend({ role: z.literal('failure') }),
    /** The record of a question that is no longer pending. */
    z.object({ role: z.literal('question'), question: questionSchema }),
]);
export type ChatContent = z.infer<typeof chatContentSchema>;

export const chatMessageSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    /** Increases with the position in the conversation. */
    sequence: z.number(),
    createdAt: timestampSchema,
    content: chatContentSchema,
    /** The parsed text of an agent message. */
    blocks: z.array(markdownBlockSchema).optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Messages in ascending `sequence` order. */
export const chatPageSchema = z.object({ messages: z.array(chatMessageSchema), hasOlderMessages: z.boolean() });
export type ChatPage = z.infer<typeof chatPageSchema>;
