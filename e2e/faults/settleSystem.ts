import { setTimeout as delay } from 'node:timers/promises';
import { isTurnInProgress } from '@sidedesk/protocol';
import { listViolations } from './checks';

/** Long enough for a half-open connection, and then a handshake, to time out on a busy machine. */
const SETTLE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Whether the agent has passed its question in the turn that never ends by itself. */
function isTurnEndless({ pages }, { id, state }) {
    const messages = pages.get(id)?.messages ?? [];
    const prompt = messages.findLast(({ content }) => ['sent', 'confirmed'].includes(content.delivery))?.content;
    return state === 'running' && prompt?.delivery === 'confirmed' && prompt.text.startsWith('/ask-and-continue');
}

function advanceTurns(system, client) {
    const answer = { type: 'option', optionId: 'allow' };
    for (const questionId of client.pendingQuestions.keys()) {
        void system.sendMutation(client, 'answer', { questionId, answer, source: 'phone' });
    }
    for (const session of client.sessions.values()) {
        if (isTurnEndless(client, session)) {
            void system.sendMutation(client, 'session.interrupt', { sessionId: session.id });
        }
    }
}

function listPendingMutations({ mutations }) {
    return mutations.filter(({ settledAt }) => !settledAt);
}

function listUnfinishedWork(system) {
    return [
        ...listPendingMutations(system).map(({ name, client }) => `Delivery: "${name}" of ${client.name} has no reply`),
        ...system.clients.flatMap(({ name, sessions }) =>
            [...sessions.values()]
                .filter(isTurnInProgress)
                .map(({ topic, state }) => `Convergence: ${name} still shows session "${topic}" as ${state}`),
        ),
    ];
}

/** Lets the clients reconnect and every turn end. Returns the violations that remain after the timeout. */
export async function settleSystem(system) {
    for (const client of system.clients) {
        client.links.local.restoreTraffic();
        client.retryIfUnreachable();
    }
    const deadline = performance.now() + SETTLE_TIMEOUT_MS;
    let violations;
    do {
        system.clients
            .filter((client) => !listPendingMutations(system).some((mutation) => mutation.client === client))
            .forEach((client) => advanceTurns(system, client));
        await delay(POLL_INTERVAL_MS);
        const unfinishedWork = listUnfinishedWork(system);
        violations = unfinishedWork.length > 0 ? unfinishedWork : await listViolations(system);
    } while (violations.length > 0 && performance.now() < deadline);
    return violations;
}
