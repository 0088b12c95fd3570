import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../loopback';

export interface CaughtMail {
    recipient: string;
    code: string;
}

export interface MailCatcher {
    smtpUrl: string;
    stop: () => Promise<void>;
}

/** An SMTP server on loopback that delivers nothing. `onMail` is called before the sender is acknowledged. */
export async function startMailCatcher(onMail: (mail: CaughtMail) => void): Promise<MailCatcher> {
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, { envelope }, acknowledge) => {
            simpleParser(stream).then(({ text = '' }) => {
                onMail({ recipient: envelope.rcptTo[0]?.address ?? '', code: /\d{6}/.exec(text)?.[0] ?? '' });
                acknowledge();
            }, acknowledge);
        },
    });
    const listener = server.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    return {
        smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
        stop: () => new Promise((resolve) => server.close(() => resolve())),
    };
}
