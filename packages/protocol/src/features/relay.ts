import { z } from 'zod';
import { defineQuery, emptySchema } from '../methodDefinition';
import { serverUrlSchema, tokenSchema } from './account';

const ED25519_SIGNATURE_BYTES = 64;
const MAX_RELAY_TOKEN_COUNT = 100;

/**
 * Both are queries although they change state: a mutation's reply would keep the token on disk, and a resent
 * `relay.disable` could undo a later `relay.enable`. After a drop, `hello` tells the device what the daemon has stored.
 */
export const relayMethods = {
    /** Turns remote access on for the calling device, and replaces its earlier token. */
    'relay.enable': defineQuery(z.object({ serverUrl: serverUrlSchema }), z.object({ relayToken: tokenSchema })),
    'relay.disable': defineQuery(emptySchema, emptySchema),
};

const tokenHashesSchema = z.array(tokenSchema).max(MAX_RELAY_TOKEN_COUNT);

/** What the relay itself reads and writes. Everything after `accept` and `ready` is ciphertext that it forwards. */
export const relayMessages = {
    // The daemon's control socket.
    challenge: z.object({ challenge: tokenSchema }),
    register: z.object({
        publicKey: tokenSchema,
        signature: z.hex().length(ED25519_SIGNATURE_BYTES * 2),
        tokenHashes: tokenHashesSchema,
    }),
    registered: emptySchema,
    tokens: z.object({ tokenHashes: tokenHashesSchema }),
    connect: z.object({ ticket: tokenSchema, tokenHash: tokenSchema }),
    // The daemon's data socket.
    accept: z.object({ ticket: tokenSchema }),
    // The device's socket.
    authenticate: z.object({ sessionToken: tokenSchema, relayToken: tokenSchema }),
    ready: emptySchema,
};
export type RelayMessageName = keyof typeof relayMessages;
export type RelayMessageBody<Name extends RelayMessageName> = z.infer<(typeof relayMessages)[Name]>;
