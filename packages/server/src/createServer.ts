import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './auth/accountRoutes';
import { authRoutes } from './auth/authRoutes';
import { HOUR_MS } from './durations';
import { entitlementRoutes } from './entitlements/entitlementRoutes';
import { receiptRoutes } from './entitlements/receiptRoutes';
import { healthRoutes } from './http/healthRoutes';
import { scheduleTask } from './http/scheduleTask';
import { sendErrorResponse } from './http/sendErrorResponse';
import { pushRoutes } from './push/pushRoutes';
import { relayRoutes } from './relay/relayRoutes';
import { DEFAULT_LIMITS, type ServerContext, type ServerOptions } from './serverOptions';
import { createStores } from './storage/createStores';
import { openDatabase } from './storage/openDatabase';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export type Server = FastifyInstance;

/** The server's composition root. The caller starts it with `listen` and stops it with `close`. */
export async function createServer(options: ServerOptions): Promise<Server> {
    const database = openDatabase(options.databasePath);
    const limits = { ...DEFAULT_LIMITS, ...options.limits };
    const context: ServerContext = { ...options, ...createStores(database, options.getTime), limits };
    const loggerInstance: FastifyBaseLogger = options.logger;
    const server = Fastify({
        loggerInstance,
        trustProxy: options.trustedProxies,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
    });
    server.addHook('onClose', async () => database.close());
    server.setValidatorCompiler(validatorCompiler);
    server.setSerializerCompiler(serializerCompiler);
    server.setErrorHandler(sendErrorResponse);
    await server.register(rateLimit, { max: limits.maxRequestsPerMinute });

    await server.register(healthRoutes, { database });
    await server.register(authRoutes, context);
    await server.register(accountRoutes, context);
    await server.register(entitlementRoutes, context);
    await server.register(receiptRoutes, context);
    await server.register(pushRoutes, context);
    await server.register(relayRoutes, context);

    scheduleTask(server, HOUR_MS, () => {
        context.signInCodes.deleteOldCodes();
        context.sessions.deleteExpiredSessions();
        context.pushRegistrations.deleteExpiredRegistrations();
    });
    return server;
}
