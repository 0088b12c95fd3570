import { setTimeout as delay } from 'node:timers/promises';
import { FAKE_AGENT_ID } from '@sidedesk/fakes/agent/createFakeAgent';
import fc from 'fast-check';

const RECENT_SESSION_COUNT = 3;
/** After the first, the agent outlives a killed daemon. Only an interrupt ends the turn of the last. */
const PROMPT_PREFIXES = [
    '/say-and-keep-running',
    '/say in several words',
    '/ask echo',
    '/ask ls',
    '/ask-twice',
    '/ask-and-continue ls',
];
const STALLED_DIRECTIONS = [['toServer'], ['toClient'], ['toServer', 'toClient']];

function selectItem(items, randomIndex) {
    return items[randomIndex % items.length];
}

/** The action's id makes the prompt, and each command that it asks about, unique in the agent's log. */
function createPrompt({ id, variantIndex }) {
    return `${selectItem(PROMPT_PREFIXES, variantIndex)} ${id}`;
}

function startSession(system, client, action) {
    void system.sendMutation(client, 'session.start', {
        agentId: FAKE_AGENT_ID,
        workingDirectory: system.daemon.home.projectDirectory,
        shouldTrustDirectory: true,
        text: createPrompt(action),
    });
}

function selectSession(client, { targetIndex }) {
    const sessions = [...client.sessions.values()].sort((first, second) => second.startedAt - first.startedAt);
    return sessions[targetIndex % RECENT_SESSION_COUNT];
}

function sendPrompt(system, client, action) {
    const session = selectSession(client, action);
    if (session) {
        const params = { sessionId: session.id, messageId: action.id, text: createPrompt(action) };
        void system.sendMutation(client, 'session.send', params);
    } else {
        startSession(system, client, action);
    }
}

function interruptTurn(system, client, action) {
    const session = selectSession(client, action);
    if (session) {
        void system.sendMutation(client, 'session.interrupt', { sessionId: session.id });
    }
}

function chooseOption(system, client, { targetIndex, variantIndex }) {
    const question = selectItem([...client.pendingQuestions.values()], targetIndex);
    if (question) {
        const answer = { type: 'option', optionId: selectItem(question.options, variantIndex).id };
        void system.sendMutation(client, 'answer', { questionId: question.id, answer, source: 'phone' });
    }
}

function chooseConflictingOptions(system, _client, { targetIndex, variantIndex }) {
    system.clients.forEach((client, clientIndex) =>
        chooseOption(system, client, { targetIndex, variantIndex: variantIndex + clientIndex }),
    );
}

function answerWithText(system, client, action) {
    const question = selectItem([...client.pendingQuestions.values()], action.targetIndex);
    if (question) {
        const { id: questionId, sessionId } = question;
        const params = { sessionId, questionId, messageId: action.id, text: createPrompt(action) };
        void system.sendMutation(client, 'session.send', params);
    }
}

function stallLink(link, { variantIndex }) {
    link.stallConnections(selectItem(STALLED_DIRECTIONS, variantIndex));
}

function switchToRelay(_system, { links, connection }) {
    links.local.refuseConnections();
    connection.reconnect();
}

function switchToDirect(_system, { links, connection }) {
    links.local.restoreTraffic();
    connection.connect();
}

async function killDaemon(system, client) {
    await system.killAndRestartDaemon();
    client.retryIfUnreachable();
}

const ACTION_WEIGHTS = [
    [26, sendPrompt],
    [1, startSession],
    [6, interruptTurn],
    [24, chooseOption],
    [6, chooseConflictingOptions],
    [9, answerWithText],
    [6, (_system, client) => client.getActiveLink().closeConnections()],
    [4, (_system, client, action) => stallLink(client.getActiveLink(), action)],
    [1, ({ daemonLink }) => daemonLink.closeConnections()],
    [1, ({ daemonLink }, _client, action) => stallLink(daemonLink, action)],
    [5, (_system, { connection }) => connection.reconnect()],
    [4, switchToRelay],
    [5, switchToDirect],
    [2, killDaemon],
];

const actionArbitrary = fc.record({
    applyAction: fc.oneof(...ACTION_WEIGHTS.map(([weight, apply]) => ({ weight, arbitrary: fc.constant(apply) }))),
    clientIndex: fc.nat(),
    targetIndex: fc.nat(),
    variantIndex: fc.nat(),
    // After a short delay, the next fault meets this action in flight.
    delayMs: fc.oneof(fc.nat(4), fc.nat(400)),
});

/** A larger `count` with the same `seed` continues the same sequence. */
export function generateActions(seed, count) {
    return fc
        .sample(actionArbitrary, { seed, numRuns: count, unbiased: true })
        .map((action, index) => ({ ...action, id: `action-${index + 1}` }));
}

export async function runAction(system, action) {
    await action.applyAction(system, selectItem(system.clients, action.clientIndex), action);
    await delay(action.delayMs);
}
