import { z } from 'zod';
import { defineQuery, emptySchema, idSchema } from '../methodDefinition';
import { serverUrlSchema, tokenSchema } from './account';

const MAX_PUSH_TOKEN_LENGTH = 4096;

export const notificationErrorCodes = ['push_unavailable', 'unknown_push_handle', 'unlock_failed'] as const;

export const alertKindSchema = z.enum(['question', 'failed', 'finished']);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** An event that the user is notified of. The alert for a question has that question's id. */
const alertSchema = z.object({ id: z.string(), kind: alertKindSchema, sessionId: z.string() });
export type Alert = z.infer<typeof alertSchema>;

/** Where the daemon requests pushes for one device, and for which alerts. */
const pushSubscriptionSchema = z.object({
    serverUrl: serverUrlSchema,
    handle: tokenSchema,
    alertKinds: z.array(alertKindSchema).max(alertKindSchema.options.length),
});
export type PushSubscription = z.infer<typeof pushSubscriptionSchema>;

export const notificationMethods = {
    /** The recent alerts that the calling device has neither acknowledged nor been sent as a push. */
    'alert.list': defineQuery(emptySchema, z.object({ alerts: z.array(alertSchema) })),
    // These two are queries, since a resent one could undo a later one. The app repeats them when it reconnects.
    'push.enable': defineQuery(pushSubscriptionSchema, emptySchema),
    'push.disable': defineQuery(emptySchema, emptySchema),
};

export const notificationEvents = {
    /** Has no content, because a suspended app may read it from its socket long after the alert was pushed. */
    'alert.available': emptySchema,
    /** Asks for a `presence.confirm`. A subscription to the session proves nothing: it outlasts a suspension. */
    'presence.check': z.object({ sessionId: z.string() }),
};

export const notificationDeviceEvents = {
    /** The device has handled the alert, so it needs no push. */
    'alert.acknowledge': z.object({ alertId: idSchema }),
    /** The user is looking at the session, so no device needs its current alerts. */
    'presence.confirm': z.object({ sessionId: idSchema }),
};

/** All the data of a push. `registrationId` tells the app which of its computers requested it. */
export const pushDataSchema = z.object({ registrationId: z.string(), kind: alertKindSchema, sessionId: z.string() });
export type PushData = z.infer<typeof pushDataSchema>;

/** These need no account. A handle permits one computer to request pushes for one device. */
export const pushEndpoints = {
    registerPush: {
        method: 'POST',
        url: '/push/register',
        schema: {
            body: z.object({ pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) }),
            response: { 200: z.object({ handle: tokenSchema, registrationId: z.string() }) },
        },
    },
    unregisterPush: {
        method: 'POST',
        url: '/push/unregister',
        schema: { body: z.object({ handle: tokenSchema }), response: { 200: emptySchema } },
    },
    sendPush: {
        method: 'POST',
        url: '/push/send',
        schema: {
            body: z.object({ handle: tokenSchema, kind: alertKindSchema, sessionId: z.uuid() }),
            response: { 200: emptySchema },
        },
    },
} as const;
