/** Markdown as the daemon parses it. Blocks are flat, so that a streamed token changes only the last few. */
import { z } from 'zod';

const inlineRunSchema = z.object({
    text: z.string(),
    isBold: z.boolean().optional(),
    isItalic: z.boolean().optional(),
    isDeleted: z.boolean().optional(),
    isCode: z.boolean().optional(),
    href: z.string().optional(),
});
export type InlineRun = z.infer<typeof inlineRunSchema>;

const runsSchema = z.array(inlineRunSchema);

const blockPositionSchema = z.object({
    listDepth: z.number().optional(),
    /** The bullet, number or checkbox, on the first block of a list item. */
    listMarker: z.string().optional(),
    isQuoted: z.boolean().optional(),
});

export const markdownBlockSchema = z.discriminatedUnion('type', [
    blockPositionSchema.extend({ type: z.literal('paragraph'), runs: runsSchema }),
    blockPositionSchema.extend({ type: z.literal('heading'), level: z.number(), runs: runsSchema }),
    blockPositionSchema.extend({ type: z.literal('code'), language: z.string(), text: z.string() }),
    /** The first row is the header. */
    blockPositionSchema.extend({ type: z.literal('table'), rows: z.array(z.array(runsSchema)) }),
    blockPositionSchema.extend({ type: z.literal('rule') }),
]);
export type MarkdownBlock = z.infer<typeof markdownBlockSchema>;
