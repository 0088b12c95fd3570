/** The JSON that the phone and the watch exchange. targets/watch/Messages.swift has the same types. */
import { z } from 'zod';

/** What the user must do to take an action: a tap, or a full turn of the crown and then a tap. */
const watchGestureSchema = z.enum(['tap', 'crown']);
const watchRiskLevelSchema = z.enum(['low', 'medium', 'high']);
const watchStatusSchema = z.enum(['ready', 'unreachable', 'unpaired']);

const watchActionSchema = z.object({
    id: z.string(),
    label: z.string(),
    gesture: watchGestureSchema,
    isPrimary: z.boolean(),
});
export type WatchAction = z.infer<typeof watchActionSchema>;

const watchQuestionSchema = z.object({
    id: z.string(),
    topic: z.string(),
    computerName: z.string(),
    command: z.string(),
    filePath: z.string().optional(),
    /** `command` or `filePath` is incomplete. Such a question has no actions. */
    isTruncated: z.boolean(),
    riskLevel: watchRiskLevelSchema,
    riskReason: z.string(),
    /** Empty when the question must be answered on the phone. */
    actions: z.array(watchActionSchema),
});
export type WatchQuestion = z.infer<typeof watchQuestionSchema>;

const watchSnapshotSchema = z.object({
    /** `unreachable` means that the phone can reach none of its computers. */
    status: watchStatusSchema,
    /** Oldest first. */
    questions: z.array(watchQuestionSchema),
    /** Says which questions the list lacks, if any. */
    notice: z.string().optional(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

const watchAnswerSchema = z.object({
    questionId: z.string(),
    actionId: z.string(),
    /** How much of a full turn the crown has made, from 0 to 1. */
    crownProgress: z.number(),
});
export type WatchAnswer = z.infer<typeof watchAnswerSchema>;

/** Without `answer`, it asks only for a current snapshot. */
const watchRequestSchema = z.object({ answer: watchAnswerSchema.optional() });
export type WatchRequest = z.infer<typeof watchRequestSchema>;

const watchReplySchema = z.object({
    snapshot: watchSnapshotSchema,
    /** The daemon has acknowledged the request's answer. */
    isAnswered: z.boolean(),
    errorText: z.string().optional(),
});
export type WatchReply = z.infer<typeof watchReplySchema>;

/** By the name of the Swift type. */
export const watchSchemas = {
    WatchGesture: watchGestureSchema,
    WatchRiskLevel: watchRiskLevelSchema,
    WatchStatus: watchStatusSchema,
    WatchAction: watchActionSchema,
    WatchQuestion: watchQuestionSchema,
    WatchSnapshot: watchSnapshotSchema,
    WatchAnswer: watchAnswerSchema,
    WatchRequest: watchRequestSchema,
    WatchReply: watchReplySchema,
};
