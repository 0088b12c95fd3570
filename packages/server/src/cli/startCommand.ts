import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Command } from 'commander';
import pino from 'pino';
import { createSmtpMailer } from '../auth/smtpMailer';
import { createServer } from '../createServer';
import { unavailableReceiptValidator } from '../entitlements/receiptValidator';
import { unavailablePushSender } from '../push/pushSender';
import { parseConfiguration, serverConfigurationSchema } from './configuration';

/** After this long, a shutdown stops waiting for unfinished requests. */
const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

async function startServer(environment: NodeJS.ProcessEnv): Promise<void> {
    const configuration = parseConfiguration(serverConfigurationSchema, environment);
    mkdirSync(dirname(configuration.SIDEDESK_DATABASE_PATH), { recursive: true, mode: 0o700 });
    const server = await createServer({
        databasePath: configuration.SIDEDESK_DATABASE_PATH,
        publicUrl: configuration.SIDEDESK_PUBLIC_URL,
        trustedProxies: configuration.SIDEDESK_TRUSTED_PROXIES,
        mailer: createSmtpMailer(configuration.SIDEDESK_SMTP_URL, configuration.SIDEDESK_MAIL_FROM),
        receiptValidator: unavailableReceiptValidator,
        pushSender: unavailablePushSender,
        logger: pino(),
        getTime: Date.now,
    });
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            server.log.info({ signal }, 'Shutting down');
            setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS).unref();
            void server.close();
        });
    }
    await server.listen({ host: configuration.SIDEDESK_HOST, port: configuration.SIDEDESK_PORT });
}

export function createStartCommand(environment: NodeJS.ProcessEnv): Command {
    return new Command('start')
        .description('run the server until SIGINT or SIGTERM')
        .action(() => startServer(environment));
}
