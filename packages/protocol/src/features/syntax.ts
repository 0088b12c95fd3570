import { z } from 'zod';

const syntaxKindSchema = z.enum(['keyword', 'string', 'comment', 'number', 'function']);
export type SyntaxKind = z.infer<typeof syntaxKindSchema>;

/** UTF-16 offsets into one line; the end is exclusive. */
const textRangeSchema = z.tuple([z.number(), z.number()]);
export type TextRange = z.infer<typeof textRangeSchema>;

/** A range of one line and its kind. A line's spans are ordered and do not overlap. */
export const syntaxSpanSchema = z.tuple([z.number(), z.number(), syntaxKindSchema]);
export type SyntaxSpan = z.infer<typeof syntaxSpanSchema>;

export const hunkLineSchema = z.object({
    kind: z.enum(['add', 'del', 'ctx']),
    /** Without its line ending. */
    text: z.string(),
    /** The parts that differ from the line that this one replaces or is replaced by. */
    intraRanges: z.array(textRangeSchema),
    syntaxSpans: z.array(syntaxSpanSchema),
});
export type HunkLine = z.infer<typeof hunkLineSchema>;
