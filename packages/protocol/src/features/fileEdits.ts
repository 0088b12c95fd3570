import { z } from 'zod';
import { hunkLineSchema } from './syntax';

/** An agent's change to one file. The app requests its syntax colours with `code.highlight` when it is displayed. */
export const fileEditSchema = z.object({
    path: z.string(),
    language: z.string(),
    hunks: z.array(z.array(hunkLineSchema)),
    addedCount: z.number(),
    removedCount: z.number(),
    /** The lines that did not fit into `hunks`. */
    omittedLineCount: z.number(),
});
export type FileEdit = z.infer<typeof fileEditSchema>;
