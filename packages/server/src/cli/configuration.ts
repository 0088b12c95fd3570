import { MAX_PORT, serverUrlSchema } from '@sidedesk/protocol';
import { z } from 'zod';

const DEFAULT_PORT = 7430;

export const databaseConfigurationSchema = z.object({ SIDEDESK_DATABASE_PATH: z.string() });

export const serverConfigurationSchema = databaseConfigurationSchema.extend({
    SIDEDESK_PUBLIC_URL: serverUrlSchema,
    SIDEDESK_SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    SIDEDESK_MAIL_FROM: z.string().includes('@'),
    SIDEDESK_HOST: z.string().default('127.0.0.1'),
    SIDEDESK_PORT: z.coerce.number().int().min(1).max(MAX_PORT).default(DEFAULT_PORT),
    SIDEDESK_TRUSTED_PROXIES: z.string().default('loopback'),
});

/** An empty variable counts as unset. The error names each invalid variable but not its value, which may be a secret. */
export function parseConfiguration<Schema extends z.ZodType>(
    schema: Schema,
    environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
    const variables = Object.fromEntries(
        Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    );
    const result = schema.safeParse(variables, { error: ({ input }) => (input === undefined ? 'Not set' : undefined) });
    if (!result.success) {
        const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
        throw new Error(['Invalid configuration:', ...lines].join('\n'));
    }
    return result.data;
}
