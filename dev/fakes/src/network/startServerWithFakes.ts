import cors from '@fastify/cors';
import { createSmtpMailer } from '@sidedesk/server/auth/smtpMailer';
import { createServer } from '@sidedesk/server/createServer';
import type { PushMessage } from '@sidedesk/server/push/pushSender';
import type { ServerOptions } from '@sidedesk/server/serverOptions';
import { fakeReceiptValidator } from '../billing/fakeReceipts';
import { type CaughtMail, startMailCatcher } from '../mail/startMailCatcher';
import { createFakePushSender } from '../push/createFakePushSender';

export interface ServerWithFakesOptions extends Partial<ServerOptions> {
    databasePath: string;
    publicUrl: string;
    logger: ServerOptions['logger'];
    host: string;
    port: number;
    onMail: (mail: CaughtMail) => void;
    onPush?: (message: PushMessage) => void;
}

/** The real server, with the mail catcher, the fake receipt validator and push sender, and CORS for the browser preview. */
export async function startServerWithFakes({
    host,
    port,
    onMail,
    onPush,
    ...options
}: ServerWithFakesOptions): Promise<{ stop: () => Promise<void> }> {
    const mailCatcher = await startMailCatcher(onMail);
    const pushSender = createFakePushSender(onPush);
    const server = await createServer({
        trustedProxies: 'loopback',
        mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Sidedesk <sign-in@sidedesk.test>'),
        receiptValidator: fakeReceiptValidator,
        pushSender,
        getTime: Date.now,
        ...options,
    });
    server.addHook('onClose', mailCatcher.stop);
    await server.register(cors, {
        origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
        methods: ['GET', 'POST', 'DELETE'],
    });
    server.get<{ Params: { pushToken: string } }>('/fake-pushes/:pushToken', ({ params }) =>
        pushSender.takePushes(params.pushToken),
    );
    await server.listen({ host, port });
    return { stop: () => server.close() };
}
