import { z } from 'zod';
import { codexItemSchema } from './codexItems';
import { turnSchema } from './codexThreads';

const threadParamsSchema = z.object({ threadId: z.string() });
const limitWindowSchema = z.object({ usedPercent: z.number(), resetsAt: z.number().nullish() }).nullish();

/** The time at which every exhausted usage limit has reset. */
const quotaResetTimeSchema = z
    .object({ primary: limitWindowSchema, secondary: limitWindowSchema })
    .transform((windows) => {
        const resetSeconds = Object.values(windows).flatMap(
            (limit) => (limit && limit.usedPercent >= 100 && limit.resetsAt) || [],
        );
        return resetSeconds.length > 0 ? Math.max(...resetSeconds) * 1000 : undefined;
    });

/** The notifications that the driver reads. */
export const codexNotificationSchema = z.discriminatedUnion('method', [
    z.object({
        method: z.enum(['turn/started', 'turn/completed']),
        params: threadParamsSchema.extend({ turn: turnSchema }),
    }),
    z.object({
        method: z.enum(['item/started', 'item/completed']),
        params: threadParamsSchema.extend({ item: codexItemSchema }),
    }),
    z.object({
        method: z.literal('item/agentMessage/delta'),
        params: threadParamsSchema.extend({ itemId: z.string(), delta: z.string() }),
    }),
    z.object({
        method: z.literal('serverRequest/resolved'),
        params: threadParamsSchema.extend({ requestId: z.coerce.string() }),
    }),
    z.object({
        method: z.literal('thread/name/updated'),
        params: threadParamsSchema.extend({ threadName: z.string() }),
    }),
    z.object({
        method: z.literal('account/rateLimits/updated'),
        params: z.object({ rateLimits: quotaResetTimeSchema }),
    }),
]);
export type CodexNotification = z.infer<typeof codexNotificationSchema>;
