import { setTimeout as delay } from 'node:timers/promises';
import { restartDaemon, startSession } from '@sidedesk/harness/TestSession';
import { connectClient, createClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { startTestServer } from '@sidedesk/harness/testServer';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { afterEach, expect, it, vi } from 'vitest';
import { ALERT_LIFETIME_MS } from './AlertDispatcher';

/** For tests in which the client must reply in time, also on a busy machine. */
const LONG_TIMEOUT_MS = 1500;

afterEach(() => vi.restoreAllMocks());

/** The client keeps its socket open and acknowledges nothing, like a suspended app. */
async function startWithPush({ alertKinds = ['question', 'failed', 'finished'], timeoutMs = 20, serverOptions } = {}) {
    const server = await startTestServer(serverOptions);
    const paired = await startPairedDaemon({ limits: { alertAcknowledgementTimeoutMs: timeoutMs } });
    const { handle } = await server.client.sendRequest('registerPush', { pushToken: 'push-token-1' });
    await paired.client.sendRequest('push.enable', { serverUrl: server.url, handle, alertKinds });
    return { ...paired, server, handle, listPushedKinds: () => server.pushes.map(({ data }) => data.kind) };
}

async function listAlerts({ client }) {
    return (await client.sendRequest('alert.list', {})).alerts;
}

function recordPushRequests() {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    return () => fetchSpy.mock.calls.filter(([url]) => url.endsWith('/push/send')).map(([, init]) => init.body);
}

it.each([
    ['/ask npm install', 'question'],
    ['/quota', 'failed'],
    ['/say Done', 'finished'],
])('pushes once for "%s" although the socket is open', async (prompt, expectedKind) => {
    const paired = await startWithPush();

    await startSession(paired, prompt);

    await expect.poll(paired.listPushedKinds).toEqual([expectedKind]);
    await expect.poll(() => listAlerts(paired)).toEqual([]);
});

it('puts no topic, command or path into a push request', async () => {
    const paired = await startWithPush();
    const listRequestBodies = recordPushRequests();

    const session = await startSession(paired, '/ask cat src/cart.js');

    const expectedBody = JSON.stringify({ handle: paired.handle, kind: 'question', sessionId: session.id });
    await expect.poll(listRequestBodies).toEqual([expectedBody]);
});

it('pushes a finished turn when its only subscriber is suspended', async () => {
    const paired = await startWithPush({ alertKinds: ['finished'] });
    const session = await startSession(paired, '/ask npm install');
    await paired.client.sendRequest('session.subscribe', { sessionId: session.id });

    await session.chooseOption('allow');

    await expect.poll(paired.listPushedKinds).toEqual(['finished']);
});

it('does not push a finished turn that a device confirms viewing', async () => {
    const paired = await startWithPush({ alertKinds: ['finished'], timeoutMs: LONG_TIMEOUT_MS });
    const { client } = paired;
    const session = await startSession(paired, '/ask npm install');
    await client.sendRequest('session.subscribe', { sessionId: session.id });
    client.onEvent('presence.check', (body) => client.sendEvent('presence.confirm', body));

    await session.chooseOption('allow');
    await session.waitForState('idle');
    await delay(LONG_TIMEOUT_MS);

    expect([...(await listAlerts(paired)), ...paired.server.pushes]).toEqual([]);
});

it('does not push an acknowledged alert', async () => {
    const paired = await startWithPush({ timeoutMs: LONG_TIMEOUT_MS });
    const listRequestBodies = recordPushRequests();
    const question = await (await startSession(paired, '/ask npm install')).waitForQuestion();

    paired.client.sendEvent('alert.acknowledge', { alertId: question.id });
    await delay(LONG_TIMEOUT_MS);

    expect(listRequestBodies()).toEqual([]);
});

it('keeps an alert for one device when another acknowledges it', async () => {
    const paired = await startPairedDaemon();
    const { keys } = await completePairing(paired.daemon);
    const otherClient = await connectClient(createClient(keys, paired.daemon.address));
    const question = await (await startSession(paired, '/ask npm install')).waitForQuestion();

    otherClient.sendEvent('alert.acknowledge', { alertId: question.id });

    expect(await listAlerts({ client: otherClient })).toEqual([]);
    expect(await listAlerts(paired)).toMatchObject([{ id: question.id }]);
});

it('drops the alert of an answered question', async () => {
    const paired = await startPairedDaemon();
    const session = await startSession(paired, '/ask-and-continue npm install');

    await session.chooseOption('allow');

    expect(await listAlerts(paired)).toEqual([]);
});

it('drops an old alert', async () => {
    let timeOffsetMs = 0;
    const paired = await startPairedDaemon({ getTime: () => Date.now() + timeOffsetMs });
    await (await startSession(paired, '/ask npm install')).waitForQuestion();

    timeOffsetMs = ALERT_LIFETIME_MS;

    expect(await listAlerts(paired)).toEqual([]);
});

it('does not alert again when a failed session is renamed', async () => {
    const paired = await startPairedDaemon();
    const session = await startSession(paired, '/quota');
    await session.waitForState('failed');

    await paired.client.sendRequest('session.rename', { sessionId: session.id, topic: 'Checkout' });

    expect(await listAlerts(paired)).toHaveLength(1);
});

it('has no alert for what ended before a restart', async () => {
    const paired = await startPairedDaemon();
    await (await startSession(paired, '/ask npm install')).waitForQuestion();

    await restartDaemon(paired);

    expect(await listAlerts(paired)).toEqual([]);
});

it('retries a push that the server could not send', async () => {
    const sendPush = vi.fn().mockRejectedValueOnce(new Error('Vendor outage')).mockResolvedValue('sent');
    const paired = await startWithPush({ serverOptions: { pushSender: { isAvailable: true, sendPush } } });

    await startSession(paired, '/ask npm install');

    await expect.poll(() => sendPush.mock.calls).toHaveLength(2);
});

it('requests no push for a revoked device', async () => {
    const paired = await startWithPush();
    const { keys } = await completePairing(paired.daemon);
    const client = await connectClient(createClient(keys, paired.daemon.address));
    const listRequestBodies = recordPushRequests();

    paired.client.sendEvent('unpair', {});
    await waitUntil(() => paired.client.getStatus() === 'unpaired');
    await (await startSession({ ...paired, client }, '/ask npm install')).waitForQuestion();
    await delay(100);

    expect(listRequestBodies()).toEqual([]);
});
