import cors from '@fastify/cors';
import { createSmtpMailer } from '@sidedesk/server/auth/smtpMailer';
import { createServer } from '@sidedesk/server/createServer';
import type { ServerOptions } from '@sidedesk/server/serverOptions';
import { fakeReceiptValidator } from '../billing/fakeReceipts';
import { type CaughtMail, startMailCatcher } from '../mail/startMailCatcher';

export interface ServerWithFakesOptions extends Partial<ServerOptions> {
    databasePath: string;
    publicUrl: string;
    logger: ServerOptions['logger'];
    host: string;
    port: number;
    onMail: (mail: CaughtMail) => void;
}

/** The real server, with the mail catcher, the fake receipt validator, and CORS for the browser preview. */
export async function startServerWithFakes({
    host,
    port,
    onMail,
    ...options
}: ServerWithFakesOptions): Promise<{ stop: () => Promise<void> }> {
    const mailCatcher = await startMailCatcher(onMail);
    const server = await createServer({
        trustedProxies: 'loopback',
        mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Sidedesk <sign-in@sidedesk.test>'),
        receiptValidator: fakeReceiptValidator,
        getTime: Date.now,
        ...options,
    });
    server.addHook('onClose', mailCatcher.stop);
    await server.register(cors, {
        origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
        methods: ['GET', 'POST', 'DELETE'],
    });
    await server.listen({ host, port });
    return { stop: () => server.close() };
}
