import { z } from 'zod';
import { defineMutation, idSchema, timestampSchema } from '../methodDefinition';
import { fileEditSchema } from './fileEdits';
import { markdownBlockSchema } from './markdown';

export const MAX_PROMPT_LENGTH = 100_000;
export const promptTextSchema = z.string().trim().max(MAX_PROMPT_LENGTH);

export const questionErrorCodes = ['answer_not_allowed', 'question_not_pending'] as const;

const riskLevelSchema = z.enum(['low', 'medium', 'high']);
export type RiskLevel = z.infer<typeof riskLevelSchema>;

const riskReasonSchema = z.enum([
    'asks_question',
    'read_only',
    'approves_plan',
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

const choiceFieldSchema = z.object({
    header: z.string(),
    prompt: z.string(),
    /** Every field also accepts free text. */
    choices: z.array(z.object({ label: z.string(), description: z.string().optional() })),
    isMultiSelect: z.boolean(),
    isOptional: z.boolean().optional(),
    /** Its text is hidden while typed, and is not stored. */
    isSecret: z.boolean().optional(),
});
export type ChoiceField = z.infer<typeof choiceFieldSchema>;

const fieldValueSchema = z.object({ choiceIndexes: z.array(z.int().nonnegative()), text: promptTextSchema });
export type FieldValue = z.infer<typeof fieldValueSchema>;

/** Whether `values` has a valid value for each of `fields`, in the same order. */
export function isFormComplete(fields: ChoiceField[], values: FieldValue[]): boolean {
    const isFieldComplete = ({ choices, isMultiSelect, isOptional }: ChoiceField, fieldIndex: number): boolean => {
        const { choiceIndexes = [], text = '' } = values[fieldIndex] ?? {};
        const valueCount = choiceIndexes.length + (text.trim() === '' ? 0 : 1);
        const hasValidCount = valueCount === 0 ? isOptional === true : isMultiSelect || valueCount === 1;
        return hasValidCount && choiceIndexes.every((choiceIndex) => choiceIndex < choices.length);
    };
    return values.length === fields.length && fields.every(isFieldComplete);
}

/** The labels of the selected choices, then the free text. */
export function listFieldAnswers(field: ChoiceField, value: FieldValue | undefined): string[] {
    const labels = field.choices.filter((_, index) => value?.choiceIndexes.includes(index)).map(({ label }) => label);
    return value?.text ? [...labels, value.text] : labels;
}

const answerSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('option'), optionId: z.string() }),
    z.object({ type: z.literal('text'), text: promptTextSchema.min(1) }),
    z.object({ type: z.literal('form'), values: z.array(fieldValueSchema) }),
]);
export type Answer = z.infer<typeof answerSchema>;

const answerSourceSchema = z.enum(['phone', 'watch', 'notification', 'computer']);
export type AnswerSource = z.infer<typeof answerSourceSchema>;

const questionResolutionSchema = z.discriminatedUnion('state', [
    z.object({ state: z.literal('pending') }),
    z.object({ state: z.literal('expired') }),
    z.object({
        state: z.literal('answered'),
        /** Omitted for an answer on the computer, which the agents do not report. */
        answer: answerSchema.optional(),
        answeredBy: answerSourceSchema,
        deviceName: z.string(),
    }),
]);
export type QuestionResolution = z.infer<typeof questionResolutionSchema>;

const commonQuestionSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    /** The shell command, unified diff, tool input, plan or prompts as plain text. */
    command: z.string(),
    /** The number of characters that were cut from the middle of `command`. Such a question is high-risk. */
    omittedLength: z.number().optional(),
    filePath: z.string().optional(),
    risk: riskSchema,
    options: z.array(questionOptionSchema),
    createdAt: timestampSchema,
    resolution: questionResolutionSchema,
});

export const questionSchema = z.discriminatedUnion('kind', [
    commonQuestionSchema.extend({ kind: z.literal('permission'), edits: z.array(fileEditSchema).optional() }),
    commonQuestionSchema.extend({ kind: z.literal('choice'), fields: z.array(choiceFieldSchema) }),
    commonQuestionSchema.extend({ kind: z.literal('plan'), blocks: z.array(markdownBlockSchema) }),
]);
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
