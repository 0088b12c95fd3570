import { z } from 'zod';
import { defineQuery, emptySchema } from '../methodDefinition';
import { questionSchema } from './questions';
import { agentSessionSchema } from './sessions';

/** Incremented only for a change that an older peer cannot ignore. */
export const PROTOCOL_VERSION = 1;

export const connectionErrorCodes = [
    'app_outdated',
    'authentication_failed',
    'daemon_outdated',
    'disk_full',
    'frame_too_large',
    'internal',
    'invalid_frame',
    'not_found',
    'outcome_unknown',
    'rate_limited',
    'unknown_method',
    'unpaired',
    'unreachable',
] as const;

const helloResultSchema = z.object({
    protocolVersion: z.number(),
    daemonVersion: z.string(),
    computerName: z.string(),
    homeDirectory: z.string(),
    /** Whether remote access is on for the calling device. */
    hasRelayToken: z.boolean(),
    sessions: z.array(agentSessionSchema),
    pendingQuestions: z.array(questionSchema),
});
export type HelloResult = z.infer<typeof helloResultSchema>;

export const connectionMethods = {
    /** The first frame of every connection. */
    hello: defineQuery(z.object({ protocolVersion: z.number() }), helloResultSchema),
};

export const connectionDeviceEvents = {
    /** Revokes the sending device. The daemon confirms with `unpaired`. */
    unpair: emptySchema,
};

export const connectionEvents = {
    /** The daemon does not know this device's key, and closes the connection. */
    unpaired: emptySchema,
};
