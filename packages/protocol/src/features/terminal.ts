import { z } from 'zod';
import { defineMutation, defineQuery, emptySchema, idSchema, pathSchema, timestampSchema } from '../methodDefinition';

export const MAX_TERMINAL_COUNT = 32;
export const MIN_TERMINAL_SIZE: TerminalSize = { columnCount: 10, rowCount: 2 };
export const MAX_TERMINAL_SIZE: TerminalSize = { columnCount: 500, rowCount: 200 };
export const SCROLLBACK_LINE_COUNT = 10_000;
export const SCROLLBACK_PAGE_LINE_COUNT = 100;
export const MAX_PASTE_LENGTH = 1024 * 1024;
/** A paste and its bracketed paste markers. */
const MAX_INPUT_LENGTH = MAX_PASTE_LENGTH + 12;

/** A cell's colour is this, a palette index from 0 to 255, or `RGB_COLOR_OFFSET` plus a 24-bit value. */
export const DEFAULT_CELL_COLOR = -1;
export const RGB_COLOR_OFFSET = 0x1000000;
export const CELL_ATTRIBUTES = {
    bold: 1,
    dim: 2,
    italic: 4,
    underline: 8,
    strikethrough: 16,
    inverse: 32,
    invisible: 64,
} as const;

/** What a terminal is opened for. The daemon turns it into a command. */
const terminalPurposeSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('shell'), workingDirectory: pathSchema.optional() }),
    z.object({ type: z.literal('agent'), agentId: idSchema, workingDirectory: pathSchema }),
    z.object({ type: z.literal('signIn'), agentId: idSchema }),
    z.object({ type: z.literal('pull'), repositoryPath: pathSchema }),
    z.object({ type: z.literal('push'), repositoryPath: pathSchema, remote: z.string(), refspec: z.string() }),
]);
export type TerminalPurpose = z.infer<typeof terminalPurposeSchema>;

const terminalSizeSchema = z.object({ columnCount: z.int(), rowCount: z.int() });
export type TerminalSize = z.infer<typeof terminalSizeSchema>;

const terminalExitSchema = z.object({ exitCode: z.number(), signal: z.number().optional() });
export type TerminalExit = z.infer<typeof terminalExitSchema>;

const terminalSummarySchema = z.object({
    id: idSchema,
    purposeType: z.string(),
    /** The shell, agent or command that was started. */
    programName: z.string(),
    /** Set by the running program, and empty until then. */
    title: z.string(),
    workingDirectory: z.string(),
    startedAt: timestampSchema,
    /** Present once the program has ended. */
    exit: terminalExitSchema.optional(),
});
export type TerminalSummary = z.infer<typeof terminalSummarySchema>;

/** Adjacent cells of one style. Trailing default values are omitted. */
export type TerminalRun = [
    column: number,
    width: number,
    text: string,
    foreground?: number,
    attributes?: number,
    background?: number,
];
const terminalRunSchema: z.ZodType<TerminalRun> = z.tuple([
    z.number(),
    z.number(),
    z.string(),
    z.number().optional(),
    z.number().optional(),
    z.number().optional(),
]);

/** `line` stays the same while the row scrolls. A wrapped row continues the one above it. */
export type TerminalRow = [line: number, runs: TerminalRun[], isWrapped?: boolean];
export const terminalRowSchema: z.ZodType<TerminalRow> = z.tuple([
    z.number(),
    z.array(terminalRunSchema),
    z.boolean().optional(),
]);

export const terminalStateSchema = terminalSizeSchema.extend({
    /** Changes when the lines are numbered anew. */
    epoch: z.number(),
    /** The oldest line of the scrollback. */
    firstLine: z.number(),
    /** The first line of the screen. */
    topLine: z.number(),
    cursorColumn: z.number(),
    /** Counted from `topLine`. */
    cursorRow: z.number(),
    isCursorVisible: z.boolean(),
    isAlternateScreen: z.boolean(),
    hasApplicationCursorKeys: z.boolean(),
    hasBracketedPaste: z.boolean(),
    /** How the program expects the mouse wheel to be reported. */
    mouseEncoding: z.enum(['none', 'x10', 'sgr']),
    isSizedByOtherDevice: z.boolean(),
});
export type TerminalState = z.infer<typeof terminalStateSchema>;

/** The first frame after `term.attach` has the whole state and screen. A later one has only what changed. */
const terminalFrameSchema = terminalStateSchema.partial().extend({
    id: idSchema,
    /** The device's rows from this line on are out of date. */
    staleLine: z.number().optional(),
    rows: z.array(terminalRowSchema),
});
export type TerminalFrame = z.infer<typeof terminalFrameSchema>;

const terminalReferenceSchema = z.object({ terminalId: idSchema });
const terminalViewportSchema = terminalReferenceSchema.extend({ size: terminalSizeSchema });
const terminalListSchema = z.object({ terminals: z.array(terminalSummarySchema) });

export const terminalErrorCodes = ['invalid_terminal_size', 'too_many_terminals'] as const;

/** Rows travel only in events, which precede the reply, so a device applies them in the order in which they were read. */
export const terminalMethods = {
    'term.list': defineQuery(emptySchema, terminalListSchema),
    'term.open': defineMutation(
        z.object({ purpose: terminalPurposeSchema, size: terminalSizeSchema }),
        terminalReferenceSchema,
    ),
    'term.close': defineMutation(terminalReferenceSchema, emptySchema),
    /** Starts the `term.data` events, which last until `term.detach` or the end of the connection. */
    'term.attach': defineQuery(terminalViewportSchema, emptySchema),
    'term.resize': defineQuery(terminalViewportSchema, emptySchema),
    /** Asks for a `term.scrollback` event with the page that begins at `startLine`. */
    'term.history': defineQuery(terminalReferenceSchema.extend({ startLine: z.int().nonnegative() }), emptySchema),
};

export const terminalEvents = {
    'term.update': terminalListSchema,
    'term.data': terminalFrameSchema,
    'term.scrollback': terminalFrameSchema.pick({ id: true, rows: true }),
};

export const terminalDeviceEvents = {
    /** Ignored unless the connection is attached. Makes the sender the device in use, whose size the terminal takes. */
    'term.input': terminalReferenceSchema.extend({ text: z.string().max(MAX_INPUT_LENGTH) }),
    /** Acknowledges one `term.data` event. */
    'term.ack': terminalReferenceSchema,
    'term.detach': terminalReferenceSchema,
};
