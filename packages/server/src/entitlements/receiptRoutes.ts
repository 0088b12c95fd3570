import { accountEndpoints } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireSession } from '../auth/requireSession';
import type { ServerContext } from '../serverOptions';

export const receiptRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
    const { entitlements, sessions, receiptValidator } = context;

    server.route({
        ...accountEndpoints.submitReceipt,
        handler: async (request) => {
            const { accountId } = requireSession(request, sessions);
            entitlements.linkPurchase(accountId, await receiptValidator.validateReceipt(request.body.receipt));
            return entitlements.getEntitlement(accountId);
        },
    });
};
