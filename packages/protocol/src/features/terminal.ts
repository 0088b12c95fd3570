import { z } from 'zod';
import { idSchema, pathSchema } from '../methodDefinition';

/** What a terminal is opened for. The daemon turns it into a command. */
const terminalPurposeSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('shell'), workingDirectory: pathSchema.optional() }),
    z.object({ type: z.literal('agent'), agentId: idSchema, workingDirectory: pathSchema }),
    z.object({ type: z.literal('signIn'), agentId: idSchema }),
    z.object({ type: z.literal('pull'), repositoryPath: pathSchema }),
    z.object({ type: z.literal('push'), repositoryPath: pathSchema, remote: z.string(), refspec: z.string() }),
]);
export type TerminalPurpose = z.infer<typeof terminalPurposeSchema>;

export const terminalErrorCodes = [] as const;

export const terminalMethods = {};

export const terminalEvents = {};

export const terminalDeviceEvents = {};
