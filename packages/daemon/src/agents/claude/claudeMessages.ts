/** The parts of Claude Code's stream-json output that the driver reads. */
import { z } from 'zod';

const toolInputSchema = z.record(z.string(), z.unknown());
export type ClaudeToolInput = z.infer<typeof toolInputSchema>;

const textBlockSchema = z.object({ type: z.literal('text'), text: z.string() });
const otherBlockSchema = z.object({ type: z.string().transform(() => 'other' as const) });

const contentBlockSchema = z.union([
    textBlockSchema,
    z.object({ type: z.literal('tool_use'), id: z.string(), name: z.string(), input: toolInputSchema }),
    z.object({
        type: z.literal('tool_result'),
        tool_use_id: z.string(),
        content: z.union([z.string(), z.array(z.object({ text: z.string().optional() }))]).default(''),
        is_error: z.boolean().optional(),
    }),
    otherBlockSchema,
]);
export type ClaudeContentBlock = z.infer<typeof contentBlockSchema>;

const permissionRequestSchema = z.object({
    subtype: z.literal('can_use_tool'),
    tool_name: z.string(),
    input: toolInputSchema,
    permission_suggestions: z.array(z.looseObject({ type: z.string() })).nullish(),
});
export type ClaudePermissionRequest = z.infer<typeof permissionRequestSchema>;

const otherRequestSchema = z.object({ subtype: z.string().transform(() => 'other' as const) });

export const claudeOutputSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('system'), subtype: z.string(), session_id: z.string().optional() }),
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
        request: z.union([permissionRequestSchema, otherRequestSchema]),
    }),
    z.object({ type: z.literal('control_cancel_request'), request_id: z.string() }),
    z.object({ type: z.literal('control_response') }),
]);
export type ClaudeOutput = z.infer<typeof claudeOutputSchema>;
export type ClaudeOutputOfType<Type> = Extract<ClaudeOutput, { type: Type }>;
