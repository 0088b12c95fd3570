import { createTransport } from 'nodemailer';
import { MINUTE_MS } from '../durations';
import { CODE_LIFETIME_MS } from './SignInCodeStore';

const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
    sendSignInCode(email: string, code: string): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        sendSignInCode: async (email, code) => {
            await transport.sendMail({
                from: senderAddress,
                to: email,
                subject: 'Your Sidedesk sign-in code',
                text: [
                    `Your Sidedesk sign-in code is ${code}.`,
                    `It works once and expires in ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
                    'If you did not ask for it, you can ignore this email.',
                ].join('\n\n'),
            });
        },
    };
}
