import { accountEndpoints } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../serverOptions';
import { requireSession } from './requireSession';

export const accountRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, { accounts, sessions }) => {
    server.route({
        ...accountEndpoints.deleteAccount,
        handler: (request) => {
            accounts.deleteAccount(requireSession(request, sessions).accountId);
            return {};
        },
    });
};
