import { z } from 'zod';
import { defineMutation, idSchema, timestampSchema } from '../methodDefinition';

export const MAX_PROMPT_LENGTH = 100_000;
export const promptTextSchema = z.string().trim().min(1).max(MAX_PROMPT_LENGTH);

export const questionErrorCodes = ['answer_not_allowed', 'question_not_pending'] as const;

const riskLevelSchema = z.enum(['low', 'medium', 'high']);
export type RiskLevel = z.infer<typeof riskLevelSchema>;

const riskReasonSchema = z.enum([
    'read_only',
    'edits_project',
    'reads_outside_project',
    'runs_program',
    'uses_network',
    'changes_agent_settings',
    'changes_infrastructure',
    'changes_system',
    'destroys_data',
    'publishes',
    'raises_privilege',
    'reads_credentials',
    'rewrites_history',
    'runs_inline_code',
    'unresolved',
    'writes_outside_project',
]);
export type RiskReason = z.infer<typeof riskReasonSchema>;

const riskSchema = z.object({ level: riskLevelSchema, reason: riskReasonSchema.catch('unresolved') });
export type Risk = z.infer<typeof riskSchema>;

const questionOptionSchema = z.object({
    id: z.string(),
    kind: z.enum(['allow', 'always_allow', 'deny']),
    label: z.string(),
});
export type QuestionOption = z.infer<typeof questionOptionSchema>;

const answerSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('option'), optionId: z.string() }),
    z.object({ type: z.literal('text'), text: promptTextSchema }),
]);
export type Answer = z.infer<typeof answerSchema>;

const answerSourceSchema = z.enum(['phone', 'watch', 'notification', 'computer']);
export type AnswerSource = z.infer<typeof answerSourceSchema>;

const questionResolutionSchema = z.discriminatedUnion('state', [
    z.object({ state: z.literal('pending') }),
    z.object({ state: z.literal('expired') }),
    z.object({
        state: z.literal('answered'),
        answer: answerSchema,
        answeredBy: answerSourceSchema,
        deviceName: z.string(),
    }),
]);
export type QuestionResolution = z.infer<typeof questionResolutionSchema>;

export const questionSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    kind: z.literal('permission'),
    /** The shell command, the edit as a unified diff, or the tool's name and input. Never truncated. */
    command: z.string(),
    filePath: z.string().optional(),
    risk: riskSchema,
    options: z.array(questionOptionSchema),
    createdAt: timestampSchema,
    resolution: questionResolutionSchema,
});
export type Question = z.infer<typeof questionSchema>;

export const questionMethods = {
    answer: defineMutation(
        z.object({ questionId: idSchema, answer: answerSchema, source: answerSourceSchema.exclude(['computer']) }),
        z.object({ question: questionSchema }),
    ),
};

export const questionEvents = {
    /** A question was asked, answered or expired. */
    question: questionSchema,
};
