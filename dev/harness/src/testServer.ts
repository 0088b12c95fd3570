import { join } from 'node:path';
import { ServerClient } from '@sidedesk/client';
import { createFakeReceipt } from '@sidedesk/fakes/billing/fakeReceipts';
import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import type { CaughtMail } from '@sidedesk/fakes/mail/startMailCatcher';
import { type ServerWithFakesOptions, startServerWithFakes } from '@sidedesk/fakes/network/startServerWithFakes';
import { DAY_MS } from '@sidedesk/server/durations';
import type { PushMessage } from '@sidedesk/server/push/pushSender';
import pino from 'pino';
import { stopAfterTest } from './cleanups';
import { createTemporaryDirectory } from './testHome';

export const TEST_EMAIL = 'ada@example.test';
export const TEST_SUBSCRIPTION_MS: number = 30 * DAY_MS;
const ACCESS_CHECK_INTERVAL_MS = 50;

export interface TestServer {
    url: string;
    port: number;
    databasePath: string;
    client: ServerClient;
    mails: CaughtMail[];
    pushes: PushMessage[];
    logLines: string[];
    getLatestCode: () => string;
    advanceTime: (durationMs: number) => void;
    stop: () => Promise<void>;
}

/** Runs the real server in this process. Pass an earlier server's `port` and `databasePath` to restart it. */
export async function startTestServer(overrides: Partial<ServerWithFakesOptions> = {}): Promise<TestServer> {
    const { port = await findFreePort(), databasePath = join(createTemporaryDirectory(), 'server.db') } = overrides;
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const mails: CaughtMail[] = [];
    const pushes: PushMessage[] = [];
    const logLines: string[] = [];
    let timeOffsetMs = 0;
    const { stop } = stopAfterTest(
        await startServerWithFakes({
            host: LOOPBACK_HOST,
            port,
            databasePath,
            publicUrl: url,
            logger: pino({}, { write: (line) => logLines.push(line) }),
            getTime: () => Date.now() + timeOffsetMs,
            onMail: (mail) => mails.push(mail),
            onPush: (message) => pushes.push(message),
            ...overrides,
            limits: { accessCheckIntervalMs: ACCESS_CHECK_INTERVAL_MS, ...overrides.limits },
        }),
    );
    return {
        url,
        port,
        databasePath,
        client: new ServerClient(fetch, url),
        mails,
        pushes,
        logLines,
        getLatestCode: () => mails.at(-1)?.code ?? '',
        advanceTime: (durationMs) => (timeOffsetMs += durationMs),
        stop,
    };
}

/** Signs in with an emailed code, and returns the session token. */
export async function signInAccount(server: TestServer, email = TEST_EMAIL): Promise<string> {
    await server.client.sendRequest('requestCode', { email });
    return (await server.client.sendRequest('verifyCode', { email, code: server.getLatestCode() })).sessionToken;
}

/** Like `signInAccount`, with a purchase that lasts `TEST_SUBSCRIPTION_MS`. */
export async function signInSubscriber(server: TestServer, email = TEST_EMAIL): Promise<string> {
    const sessionToken = await signInAccount(server, email);
    const receipt = createFakeReceipt({
        purchaseId: email,
        plan: 'monthly',
        expiresAt: Date.now() + TEST_SUBSCRIPTION_MS,
    });
    await server.client.sendRequest('submitReceipt', { receipt }, sessionToken);
    return sessionToken;
}
