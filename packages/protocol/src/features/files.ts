import { z } from 'zod';
import { chunkBytesSchema, defineQuery, pathSchema, timestampSchema } from '../methodDefinition';
import { syntaxSpanSchema } from './syntax';

export const DIRECTORY_PAGE_SIZE = 200;
export const MAX_FILE_SEARCH_RESULT_COUNT = 100;
export const MAX_TEXT_PREVIEW_BYTES = 256 * 1024;
export const MAX_MEDIA_PREVIEW_BYTES = 100 * 1024 * 1024;

export const fileErrorCodes = ['file_changed'] as const;

const offsetSchema = z.int().nonnegative();
const spansByLineSchema = z.array(z.array(syntaxSpanSchema));

const directoryEntrySchema = z.object({
    name: z.string(),
    path: z.string(),
    isDirectory: z.boolean(),
    isSymbolicLink: z.boolean(),
    /** Only for a regular file. */
    byteCount: z.number().optional(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

/** The part to read of a text that exceeds `MAX_TEXT_PREVIEW_BYTES`. */
const textPartSchema = z.enum(['head', 'tail']);
export type FileTextPart = z.infer<typeof textPartSchema>;

const textContentSchema = z.object({
    kind: z.literal('text'),
    /** With LF line endings and no byte order mark. */
    text: z.string(),
    spansByLine: spansByLineSchema,
    /** Absent when `text` is the whole file. */
    part: textPartSchema.optional(),
    /** Only for markdown: the directory from which a link that starts with `/` resolves. */
    markdownRootPath: z.string().optional(),
});
export type TextFileContent = z.infer<typeof textContentSchema>;

/** Its bytes are fetched with `fs.read`. */
const mediaContentSchema = z.object({ kind: z.enum(['image', 'pdf']), mimeType: z.string() });
export type MediaFileContent = z.infer<typeof mediaContentSchema>;

const unsupportedReasonSchema = z.enum(['binary', 'too_large', 'special_file', 'broken_link']);
export type UnsupportedFileReason = z.infer<typeof unsupportedReasonSchema>;

const filePreviewSchema = z.object({
    realPath: z.string(),
    byteCount: z.number(),
    modifiedAt: timestampSchema,
    content: z.discriminatedUnion('kind', [
        textContentSchema,
        mediaContentSchema,
        z.object({ kind: z.literal('directory') }),
        z.object({ kind: z.literal('unsupported'), reason: unsupportedReasonSchema }),
    ]),
});
export type FilePreview = z.infer<typeof filePreviewSchema>;

export const fileMethods = {
    /** Directories first, then by name. Offset 0 reads the directory; later offsets continue that listing. */
    'fs.list': defineQuery(
        z.object({ path: pathSchema, offset: offsetSchema }),
        z.object({ entries: z.array(directoryEntrySchema), remainingCount: z.number() }),
    ),
    /** Finds the names that contain `text`, in the directory `path` or else in every shared directory. */
    'fs.search': defineQuery(
        z.object({ text: pathSchema, path: pathSchema.optional() }),
        z.object({ entries: z.array(directoryEntrySchema), isTruncated: z.boolean() }),
    ),
    'fs.preview': defineQuery(z.object({ path: pathSchema, textPart: textPartSchema.optional() }), filePreviewSchema),
    /** One chunk. Fails with `file_changed` unless `modifiedAt`, from `fs.preview`, is still current. */
    'fs.read': defineQuery(
        z.object({ path: pathSchema, offset: offsetSchema, modifiedAt: timestampSchema }),
        z.object({ bytes: chunkBytesSchema }),
    ),
    /** Colours a code block of a markdown file. */
    'fs.highlight': defineQuery(
        z.object({ text: z.string().max(MAX_TEXT_PREVIEW_BYTES), language: z.string().max(64) }),
        z.object({ spansByLine: spansByLineSchema }),
    ),
};
