import { type AlertKind, ProtocolError, pushEndpoints } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HOUR_MS, MINUTE_MS } from '../durations';
import type { ServerContext } from '../serverOptions';

const PUSH_TEXTS: Record<AlertKind, { title: string; body: string }> = {
    question: { title: 'An agent needs your answer', body: 'Open Sidedesk to see the question.' },
    failed: { title: 'An agent failed', body: 'Open Sidedesk to see what happened.' },
    finished: { title: 'An agent finished', body: 'Open Sidedesk to see the result.' },
};

export const pushRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
    const { pushRegistrations, pushSender, limits } = context;
    // This applies in addition to the server's limit per client address.
    const checkHandleLimit = server.createRateLimit({
        max: limits.maxPushesPerHandlePerMinute,
        timeWindow: MINUTE_MS,
        keyGenerator: ({ body }) => (body as { handle: string }).handle,
    });

    server.route({
        ...pushEndpoints.registerPush,
        config: { rateLimit: { max: limits.maxPushRegistrationsPerHour, timeWindow: HOUR_MS } },
        handler: ({ body }) => {
            if (!pushSender.isAvailable) {
                throw new ProtocolError('push_unavailable', 'This server has no push sender');
            }
            return pushRegistrations.createRegistration(body.pushToken);
        },
    });

    server.route({
        ...pushEndpoints.unregisterPush,
        handler: ({ body }) => {
            pushRegistrations.deleteRegistration(body.handle);
            return {};
        },
    });

    server.route({
        ...pushEndpoints.sendPush,
        handler: async (request) => {
            const { handle, kind, sessionId } = request.body;
            const { pushToken, registrationId } = pushRegistrations.getRegistration(handle);
            const limit = await checkHandleLimit(request);
            if (!limit.isAllowed && limit.isExceeded) {
                throw new ProtocolError('rate_limited', `handle exceeded ${limit.max} pushes a minute`);
            }
            const data = { registrationId, kind, sessionId };
            if ((await pushSender.sendPush({ pushToken, ...PUSH_TEXTS[kind], data })) === 'token_rejected') {
                pushRegistrations.deleteRegistration(handle);
                throw new ProtocolError('unknown_push_handle', 'The push vendor rejected the token of handle');
            }
            return {};
        },
    });
};
