import { z } from 'zod';
import { chunkBytesSchema, defineQuery, emptySchema } from '../methodDefinition';

export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTOS_PER_MESSAGE = 4;

/** Also a file name on the computer. */
export const imageIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const chatImageSchema = z.object({ id: z.string(), mimeType: z.string(), byteCount: z.number() });
export type ChatImage = z.infer<typeof chatImageSchema>;

const chunkReferenceSchema = z.object({ imageId: imageIdSchema, offset: z.int().nonnegative() });

export const imageMethods = {
    /** Chunks are sent in order. The daemon checks and stores the JPEG when it has the last one. */
    'image.upload': defineQuery(
        chunkReferenceSchema.extend({ totalByteCount: z.int().positive(), bytes: chunkBytesSchema }),
        emptySchema,
    ),
    'image.read': defineQuery(chunkReferenceSchema, z.object({ bytes: chunkBytesSchema })),
};
