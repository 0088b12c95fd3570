import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ScriptedAgent } from '@sidedesk/fakes/agent/ScriptedAgent';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { describe, expect, it } from 'vitest';
import { CodexProcessDriver } from './CodexProcessDriver';

const THREAD = { id: 'thread', cwd: '/', preview: '', status: { type: 'idle' }, createdAt: 0, updatedAt: 0 };
const RESULTS = {
    initialize: {},
    'thread/start': { thread: THREAD, model: 'gpt' },
    'turn/start': {},
    'turn/steer': {},
};
const REQUEST_ID = 'request';

function createNotification(method, params) {
    return { method, params: { threadId: THREAD.id, ...params } };
}

function createTurnEnd(status, error?) {
    return createNotification('turn/completed', { turn: { id: 'turn', items: [], status, error } });
}

/** Resolves once the driver has read `messages` as the output of its first turn. */
async function runTurnWithOutput(...messages) {
    const agent = new ScriptedAgent(CodexProcessDriver, RESULTS);
    agent.driver.sendPrompt({ text: 'go', images: [] });
    await waitUntil(() => agent.listRequests('turn/start')[0]);
    const turn = { id: 'turn', items: [], status: 'inProgress' };
    agent.writeOutput(createNotification('turn/started', { turn }), ...messages);
    await yieldToEventLoop();
    return agent;
}

function answerQuestion(agent, answer) {
    agent.driver.answerQuestion(agent.listEvents('question')[0].requestId, answer, []);
}

async function readQuestion(request) {
    return (await runTurnWithOutput({ id: REQUEST_ID, ...request })).listEvents('question')[0];
}

async function readReply(request, answer) {
    const agent = await runTurnWithOutput({ id: REQUEST_ID, ...request });
    answerQuestion(agent, answer);
    return (await waitUntil(() => agent.findReply(REQUEST_ID))).result;
}

describe('the reset time of a quota failure', () => {
    const createLimit = (usedPercent, resetsAt) => ({ usedPercent, resetsAt });

    it.each([
        ['is that of the exhausted limit', [{ primary: createLimit(100, 5), secondary: createLimit(40, 9) }], 5000],
        ['is the later of two', [{ primary: createLimit(100, 5), secondary: createLimit(100, 9) }], 9000],
        ['is kept after an update that omits the limit', [{ primary: createLimit(100, 5) }, { primary: null }], 5000],
        ['is unknown without an exhausted limit', [{ primary: createLimit(99, 5) }], undefined],
    ])('%s', async (_description, updates, resetsAt) => {
        const text = "You've hit your usage limit.";

        const agent = await runTurnWithOutput(
            ...updates.map((rateLimits) => ({ method: 'account/rateLimits/updated', params: { rateLimits } })),
            createTurnEnd('failed', { message: text }),
        );

        expect(agent.listEvents('turnFailed')[0].failure).toEqual({ cause: 'quota', text, resetsAt });
    });
});

describe('an asynchronous question', () => {
    const questions = [{ title: 'Which manager?', options: ['npm', 'yarn'] }];
    const item = { id: 'item', type: 'agentMessage', text: '', delivery: 'async', questions };
    const question = createNotification('item/completed', { item });
    const answer = { type: 'form', values: [{ choiceIndexes: [1], text: '' }] };
    const expectedRequest = { params: { input: [{ text: 'Which manager?\nAnswer: yarn' }] } };

    it('is answered by a message in the running turn', async () => {
        const agent = await runTurnWithOutput(question);

        answerQuestion(agent, answer);

        await expect.poll(() => agent.listRequests('turn/steer')).toMatchObject([expectedRequest]);
    });

    it('is answered by a new turn after its own has completed', async () => {
        const agent = await runTurnWithOutput(question, createTurnEnd('completed'));

        answerQuestion(agent, answer);

        await expect.poll(() => agent.listRequests('turn/start')[1]).toMatchObject(expectedRequest);
    });

    it('postpones the end of the turn until it is skipped', async () => {
        const agent = await runTurnWithOutput(question, createTurnEnd('completed'));
        expect(agent.listEvents('turnEnded')).toEqual([]);

        answerQuestion(agent, { type: 'option', optionId: 'deny' });

        await expect.poll(() => agent.listEvents('turnEnded')).toHaveLength(1);
    });
});

describe('an MCP elicitation', () => {
    const createRequest = (params) => ({
        method: 'mcpServer/elicitation/request',
        params: { message: 'Deploy?', ...params },
    });
    const createForm = (properties) => createRequest({ mode: 'form', requestedSchema: { type: 'object', properties } });

    it('is accepted with values of the types in its schema', async () => {
        const form = createForm({
            region: { type: 'string', oneOf: [{ const: 'eu', title: 'Europe' }] },
            isDryRun: { type: 'boolean' },
            replicaCount: { type: 'integer' },
        });
        const values = [
            { choiceIndexes: [0], text: '' },
            { choiceIndexes: [1], text: '' },
            { choiceIndexes: [], text: '3' },
        ];

        const reply = await readReply(form, { type: 'form', values });

        expect(reply).toEqual({ action: 'accept', content: { region: 'eu', isDryRun: false, replicaCount: 3 } });
    });

    it.each(['a few', '2.5'])('is declined when an integer field has the text "%s"', async (text) => {
        const answer = { type: 'form', values: [{ choiceIndexes: [], text }] };

        expect(await readReply(createForm({ count: { type: 'integer' } }), answer)).toEqual({ action: 'decline' });
    });

    it.each([
        ['allow', 'accept'],
        ['deny', 'decline'],
    ])('without fields maps the option "%s" to "%s"', async (optionId, action) => {
        expect(await readReply(createForm({}), { type: 'option', optionId })).toMatchObject({ action });
    });

    it('for a URL can only be denied', async () => {
        const { options } = await readQuestion(createRequest({ mode: 'url', url: 'https://example.com/sign-in' }));

        expect(options).toMatchObject([{ kind: 'deny' }]);
    });
});

describe('a request for permissions', () => {
    const permissions = { network: { enabled: true } };
    const request = { method: 'item/permissions/requestApproval', params: { reason: 'Install', permissions } };

    it('shows the reason and the permissions as a privilege', async () => {
        const { action } = await readQuestion(request);

        expect(action).toEqual({ type: 'privilege', description: 'Install\nnetwork: {"enabled":true}' });
    });

    it.each([
        [{ type: 'option', optionId: 'allow' }, permissions, 'turn'],
        [{ type: 'option', optionId: 'always_allow' }, permissions, 'session'],
        [{ type: 'option', optionId: 'deny' }, {}, 'turn'],
        [{ type: 'text', text: 'yes' }, {}, 'turn'],
    ])('answered with %j grants %j for the %s', async (answer, grantedPermissions, scope) => {
        expect(await readReply(request, answer)).toEqual({ permissions: grantedPermissions, scope });
    });
});

it('offers only Deny for an unknown request', async () => {
    const question = await readQuestion({ method: 'item/sign', params: { file: 'a.txt' } });

    expect(question).toMatchObject({ action: { description: 'item/sign\nfile: a.txt' }, options: [{ kind: 'deny' }] });
});
