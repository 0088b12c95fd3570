import type { RateLimitOptions } from '@fastify/rate-limit';
import { accountEndpoints, ProtocolError } from '@sidedesk/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HOUR_MS } from '../durations';
import type { ServerContext } from '../serverOptions';
import { requireSession } from './requireSession';

function createHourlyLimit(max: number): RateLimitOptions {
    return {
        max,
        timeWindow: HOUR_MS,
        errorResponseBuilder: () =>
            new ProtocolError('sign_in_limit_reached', `This client exceeded ${max} requests an hour`),
    };
}

export const authRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
    const { accounts, signInCodes, sessions, entitlements, mailer, limits } = context;

    server.route({
        ...accountEndpoints.requestCode,
        config: { rateLimit: createHourlyLimit(limits.maxCodeRequestsPerHour) },
        handler: async ({ body, log }) => {
            const { id, code } = await signInCodes.issueCode(body.email);
            try {
                await mailer.sendSignInCode(body.email, code);
            } catch (error) {
                signInCodes.deleteCode(id);
                // The error's message may quote the recipient or the mail.
                log.error({ cause: (error as NodeJS.ErrnoException).code }, 'Sending a sign-in code failed');
                throw new ProtocolError('mail_failed', 'The SMTP server did not accept the mail');
            }
            return {};
        },
    });

    server.route({
        ...accountEndpoints.verifyCode,
        config: { rateLimit: createHourlyLimit(limits.maxCodeChecksPerHour) },
        handler: async ({ body }) => {
            await signInCodes.consumeCode(body.email, body.code);
            const accountId = accounts.findOrCreateAccount(body.email);
            return {
                sessionToken: sessions.createSession(accountId),
                entitlement: entitlements.getEntitlement(accountId),
            };
        },
    });

    server.route({
        ...accountEndpoints.signOut,
        handler: (request) => {
            sessions.deleteSession(requireSession(request, sessions).tokenHash);
            return {};
        },
    });
};
