import { z } from 'zod';
import { defineQuery, emptySchema, pathSchema } from '../methodDefinition';

export const MAX_SUBDIRECTORY_COUNT = 1000;

export const sharingErrorCodes = ['not_shared', 'permission_denied'] as const;

const sharedDirectorySchema = z.object({ path: z.string(), label: z.string() });
export type SharedDirectory = z.infer<typeof sharedDirectorySchema>;

export const sharingMethods = {
    'share.list': defineQuery(emptySchema, z.object({ directories: z.array(sharedDirectorySchema) })),
    'share.subdirectories': defineQuery(
        z.object({ path: pathSchema }),
        z.object({ directories: z.array(sharedDirectorySchema), isTruncated: z.boolean() }),
    ),
};

export const sharingEvents = {
    /** A directory was added to or removed from the shared directories. */
    'share.update': emptySchema,
};
