import { accountEndpoints } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/requireSession';
import type { ServerContext } from '../serverOptions';

export const entitlementRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, { entitlements, sessions }) => {
    server.route({
        ...accountEndpoints.getEntitlement,
        handler: (request) => entitlements.getEntitlement(requireSession(request, sessions).accountId),
    });
};
