/** The parts of Claude Code's stream-json protocol that the driver uses. */
import { z } from 'zod';
import type { Prompt } from '../agentDriver';

const toolInputSchema = z.record(z.string(), z.unknown());
export type ClaudeToolInput = z.infer<typeof toolInputSchema>;

const textBlockSchema = z.object({ type: z.literal('text'), text: z.string() });
const otherBlockSchema = z.object({ type: z.string().transform(() => 'other' as const) });

const imageBlockSchema = z.object({
    type: z.literal('image'),
    source: z.object({ media_type: z.string(), data: z.string() }),
});

/** A string is short for one text block. */
export function defineContentSchema<Block extends z.ZodType>(blockSchema: Block): z.ZodType<z.infer<Block>[]> {
    return z.preprocess(
        (content) => (typeof content === 'string' ? [{ type: 'text', text: content }] : content),
        z.array(blockSchema),
    );
}

export const contentBlockSchema = z.union([
    textBlockSchema,
    z.object({ type: z.literal('tool_use'), id: z.string(), name: z.string(), input: toolInputSchema }),
    z.object({
        type: z.literal('tool_result'),
        tool_use_id: z.string(),
        content: defineContentSchema(z.union([textBlockSchema, imageBlockSchema, otherBlockSchema])).default([]),
        is_error: z.boolean().optional(),
    }),
    otherBlockSchema,
]);
export type ClaudeContentBlock = z.infer<typeof contentBlockSchema>;

export const permissionRequestSchema = z.object({
    tool_name: z.string(),
    input: toolInputSchema,
    permission_suggestions: z.array(z.looseObject({ type: z.string(), mode: z.string().optional() })).nullish(),
});
export type ClaudePermissionRequest = z.infer<typeof permissionRequestSchema>;

const initializationSchema = z
    .object({
        commands: z.array(z.object({ name: z.string(), description: z.string().optional() })),
        models: z.array(z.object({ value: z.string(), displayName: z.string(), description: z.string().optional() })),
    })
    .transform(({ commands, models }) => ({
        commands: commands.map(({ name, description }) => ({ id: name, name: `/${name}`, description })),
        models: models.map(({ value, displayName, description }) => ({ id: value, name: displayName, description })),
    }));

export const claudeOutputSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('system'),
        subtype: z.string(),
        session_id: z.string().optional(),
        permissionMode: z.string().optional(),
    }),
    z.object({
        type: z.literal('stream_event'),
        session_id: z.string(),
        parent_tool_use_id: z.string().nullish(),
        event: z.object({
            type: z.string(),
            message: z.object({ id: z.string() }).optional(),
            delta: z.object({ text: z.string().optional() }).optional(),
        }),
    }),
    z.object({
        type: z.literal('assistant'),
        parent_tool_use_id: z.string().nullish(),
        error: z.string().optional(),
        message: z.object({ id: z.string(), content: z.array(contentBlockSchema) }),
    }),
    z.object({ type: z.literal('user'), message: z.object({ content: z.array(contentBlockSchema).catch([]) }) }),
    z.object({
        type: z.literal('result'),
        is_error: z.boolean(),
        result: z.string().optional(),
        errors: z.array(z.string()).optional(),
        terminal_reason: z.string().nullish(),
    }),
    z.object({
        type: z.literal('rate_limit_event'),
        rate_limit_info: z.object({ status: z.string(), resetsAt: z.number().optional() }),
    }),
    z.object({
        type: z.literal('control_request'),
        request_id: z.string(),
        request: z.looseObject({ subtype: z.string() }),
    }),
    z.object({ type: z.literal('control_cancel_request'), request_id: z.string() }),
    z.object({
        type: z.literal('control_response'),
        response: z.object({ response: initializationSchema.optional().catch(undefined) }),
    }),
]);
export type ClaudeOutput = z.infer<typeof claudeOutputSchema>;
export type ClaudeOutputOfType<Type> = Extract<ClaudeOutput, { type: Type }>;

export function createUserMessage({ text, images }: Prompt): object {
    const content = [
        ...images.map(({ mimeType, base64 }) => ({
            type: 'image',
            source: { type: 'base64', media_type: mimeType, data: base64 },
        })),
        ...(text === '' ? [] : [{ type: 'text', text }]),
    ];
    return { type: 'user', message: { role: 'user', content }, parent_tool_use_id: null };
}
