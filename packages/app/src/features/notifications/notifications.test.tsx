import { waitUntil } from '@sidedesk/harness/waitUntil';
import { renderRuntime, startRuntime } from '@test/renderApp';
import { createQuestion, createSession } from '@test/sessionFixtures';
import { addFakeComputer, startPairedRuntime } from '@test/startPairedRuntime';
import { screen } from '@testing-library/react-native';

const QUESTION = createQuestion({ command: 'npm install', risk: { level: 'medium', reason: 'runs_program' } });
const ALERT = { id: QUESTION.id, kind: 'question', sessionId: QUESTION.sessionId };
const SUBSCRIBER_JSON = JSON.stringify({ entitlement: { plan: 'yearly', active: true }, willRenew: true });
const REPLY = { action: 'reply', replyText: 'use yarn' };

/** Resolves once the app has acknowledged the alert of `question`. */
async function startWithAlert({ question = QUESTION, preferences = {}, ...serviceOverrides } = {}) {
    const script = {
        hello: { sessions: [createSession()], pendingQuestions: [question] },
        'alert.list': { alerts: [] },
        answer: { question },
    };
    const app = await startPairedRuntime(script, serviceOverrides);
    await app.runtime.preferences.updateValues(preferences);
    await waitUntil(() => app.daemon.listReceived('alert.list').length > 0);
    script['alert.list'] = { alerts: [ALERT] };
    app.daemon.sendEvent('alert.available', {});
    await waitUntil(() => app.daemon.listReceived('alert.acknowledge').length > 0);
    script['alert.list'] = { alerts: [] };
    const { notifier } = app.services;
    return { ...app, script, notifier, listNotifications: () => notifier.store.getState().notifications };
}

function waitForFailure({ notifications }) {
    return waitUntil(() => notifications.responses.store.getState().failure);
}

describe('a notification', () => {
    it.each([
        ['a medium-risk command', QUESTION, 'allowDenyReply'],
        ['a high-risk command', createQuestion(), 'denyReply'],
        ['a command that is too long to show', { ...QUESTION, command: 'npm test; '.repeat(20) }, 'denyReply'],
        ['a command of several lines', { ...QUESTION, command: 'ls\nnpm install' }, 'denyReply'],
        ['a plan', { ...QUESTION, kind: 'plan', blocks: [] }, 'denyReply'],
        ['a choice', { ...QUESTION, kind: 'choice', fields: [] }, 'reply'],
    ])('has the actions that suit %s', async (_name, question, category) => {
        const { listNotifications } = await startWithAlert({ question });

        expect(listNotifications()).toMatchObject([{ category }]);
    });

    it('is not displayed for a kind that the user turned off', async () => {
        const { listNotifications } = await startWithAlert({ preferences: { alertKinds: ['failed'] } });

        expect(listNotifications()).toEqual([]);
    });

    it('is withdrawn on reconnection when its question was answered meanwhile', async () => {
        const { script, computer, listNotifications } = await startWithAlert();
        expect(listNotifications()).toHaveLength(1);
        script.hello.pendingQuestions = [];

        computer.connection.reconnect();

        await waitUntil(() => listNotifications().length === 0);
    });

    it('is withdrawn when its computer is unpaired', async () => {
        const { runtime, computer, listNotifications } = await startWithAlert();

        await runtime.computers.removeComputer(computer);

        expect(listNotifications()).toEqual([]);
    });
});

describe('a response', () => {
    it('is sent once, after one unlock, when a cold start reports it twice', async () => {
        const { notifier, storage, daemon } = await startWithAlert();
        const authenticateUser = jest.fn(async () => true);
        notifier.pressBeforeLaunch(ALERT.id, REPLY);

        await startRuntime({ storage, authenticateUser });

        await waitUntil(() => daemon.listReceived('answer').length > 0);
        expect(authenticateUser).toHaveBeenCalledTimes(1);
        expect(daemon.listReceived('answer')).toEqual([
            { questionId: QUESTION.id, answer: { type: 'text', text: 'use yarn' }, source: 'notification' },
        ]);
    });

    it('is not repeated when a later launch reports it again', async () => {
        const { notifier, storage, daemon } = await startWithAlert();
        notifier.pressBeforeLaunch(ALERT.id, REPLY);
        const { launchResponse } = notifier.store.getState();
        await startRuntime({ storage });
        await waitUntil(() => daemon.listReceived('answer').length > 0);
        notifier.store.setState({ launchResponse });

        const { runtime } = await startRuntime({ storage });

        await runtime.computers.listComputers()[0].ensureConnected();
        expect(runtime.notifications.responses.store.getState()).toEqual({});
    });

    it('opens its session on a computer that is not selected', async () => {
        const { runtime, notifier, daemon } = await startWithAlert({ storage: { 'secure/account': SUBSCRIBER_JSON } });
        await addFakeComputer(runtime, {});
        renderRuntime(runtime);
        await screen.findByText(/ · Local$/);

        notifier.pressNotification(ALERT.id);

        await waitUntil(() => daemon.listReceived('session.subscribe').length > 0);
        expect(daemon.listReceived('session.subscribe')).toEqual([{ sessionId: ALERT.sessionId }]);
    });

    it('opens Subscription for a computer that the free plan does not cover', async () => {
        const { runtime, notifier, computer } = await startWithAlert();
        await addFakeComputer(runtime, {});
        renderRuntime(runtime);

        notifier.pressNotification(ALERT.id);

        await screen.findByText('Subscription');
        expect(computer.connection.getStatus()).toBe('stopped');
    });

    it('cannot allow a high-risk command', async () => {
        const { runtime, notifier } = await startWithAlert({ question: createQuestion() });

        notifier.pressNotification(ALERT.id, { action: 'allow' });

        expect((await waitForFailure(runtime)).error.code).toBe('answer_not_allowed');
    });

    it.each([
        ['question_not_pending', ({ script }) => (script.hello.pendingQuestions = [])],
        ['unreachable', ({ daemon }) => daemon.stop()],
    ])('keeps its text after failing with %s', async (expectedCode, causeFailure) => {
        const app = await startWithAlert();
        app.notifier.pressBeforeLaunch(ALERT.id, REPLY);
        causeFailure(app);

        const { runtime } = await startRuntime({ storage: app.storage });

        expect((await waitForFailure(runtime)).error.code).toBe(expectedCode);
        const { messages } = runtime.computers.listComputers()[0].outbox.store.getState();
        expect(messages).toMatchObject([{ text: 'use yarn', isSending: false }]);
    });
});
