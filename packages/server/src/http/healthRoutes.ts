import type { Database } from 'better-sqlite3';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const schema = { response: { 200: z.object({ status: z.literal('ok') }) } };

export const healthRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (server, { database }) => {
    server.get('/health', { schema, logLevel: 'warn', config: { rateLimit: false } }, () => {
        // Throws, and so responds with 500, when the database cannot be read.
        database.prepare('SELECT 1 FROM accounts LIMIT 1').get();
        return { status: 'ok' } as const;
    });
};
