/** Each check takes a system in which no turn runs and no mutation is pending, and yields its violations. */
import { isDeepStrictEqual } from 'node:util';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { probeDaemon } from './probeDaemon';

function countOccurrences(lines, expectedLine) {
    return lines.filter((line) => line === expectedLine).length;
}

function isFollowedByKill({ messagesBySessionId }, { sessionId, sequence }) {
    return messagesBySessionId
        .get(sessionId)
        .some((message) => message.sequence > sequence && message.content.cause === 'daemon_stopped');
}

/** An interrupt also fails a message that the agent has not received yet. */
function isFollowedByInterrupt({ mutations }, sessionId, sentAt) {
    return mutations.some(
        ({ name, params, settledAt }) =>
            name === 'session.interrupt' && params.sessionId === sessionId && settledAt > sentAt,
    );
}

function* checkMessageDelivery(system, state, agentLog) {
    for (const { params, result, sentAt } of system.mutations.filter(({ params }) => params.text)) {
        const sessionId = params.sessionId ?? result?.session.id;
        const message = state.messagesBySessionId.get(sessionId)?.find(({ content }) => content.text === params.text);
        const delivery = result ? message?.content.delivery : 'refused';
        const receiptCount = countOccurrences(agentLog, `prompt: ${params.text}`);
        const isFailureExpected =
            message && (isFollowedByKill(state, message) || isFollowedByInterrupt(system, sessionId, sentAt));
        const validReceiptCounts = { confirmed: [1], refused: [0], failed: isFailureExpected ? [0, 1] : [] };
        if (!validReceiptCounts[delivery]?.includes(receiptCount)) {
            yield `Delivery: "${params.text}" is ${delivery ?? 'missing'} and reached the agent ${receiptCount} times`;
        }
    }
}

/** Each answer with the chat's record of its question, and the line that the agent logs on receiving it. */
function listAnswers({ mutations }, { messagesBySessionId }) {
    const messages = [...messagesBySessionId.values()].flat();
    return mutations
        .filter(({ name }) => name === 'answer')
        .map((mutation) => {
            const { questionId, answer } = mutation.params;
            const record = messages.find(({ content }) => content.question?.id === questionId);
            const command = record?.content.question.command;
            const toolCall = messages.find(({ content }) => content.role === 'tool' && content.text === command);
            return { ...mutation, record, toolCall, logLine: `${answer.optionId}: ${command}` };
        });
}

function* checkAnswerDelivery(system, state, agentLog) {
    for (const { record, toolCall, logLine } of listAnswers(system, state).filter(({ result }) => result)) {
        const receiptCount = countOccurrences(agentLog, logLine);
        const isShownAsFailed = toolCall?.content.status === 'failed' && isFollowedByKill(state, record);
        if (receiptCount > 1 || (receiptCount === 0 && !isShownAsFailed)) {
            yield `Delivery: the acknowledged answer "${logLine}" reached the agent ${receiptCount} times`;
        }
    }
}

/** The only valid refusal is that of an answer to a question that is already resolved. */
function* checkRefusals({ mutations }) {
    for (const { name, error } of mutations.filter(({ error }) => error && error.code !== 'question_not_pending')) {
        yield `Delivery: "${name}" was refused with ${error.code}: ${error.message}`;
    }
}

function* checkApprovals(system, state, agentLog) {
    const answers = listAnswers(system, state).filter(({ result, hadUnknownOutcome }) => result || hadUnknownOutcome);
    for (const line of agentLog.filter((line) => /^(allow|always): /.test(line))) {
        if (!answers.some(({ logLine }) => logLine === line)) {
            yield `Approval: the agent received "${line}", which is not an accepted answer of a client`;
        }
    }
}

function* checkConvergence({ clients }, state) {
    for (const client of clients) {
        for (const field of ['sessions', 'pendingQuestions']) {
            if (!isDeepStrictEqual(client[field], state[field])) {
                yield `Convergence: the ${field} of ${client.name} differ from the daemon's`;
            }
        }
        for (const { id, topic } of state.sessions.values()) {
            const { messages = [], hasOlderMessages } = client.pages.get(id) ?? {};
            const expectedMessages = state.messagesBySessionId.get(id).slice(hasOlderMessages ? -messages.length : 0);
            if (!isDeepStrictEqual(messages, expectedMessages)) {
                yield `Convergence: the messages of ${client.name} in session "${topic}" differ from the daemon's`;
            }
        }
    }
}

export function* checkProcesses(system) {
    for (const { pid, parentPid } of system.listAgentProcesses()) {
        if (parentPid !== system.daemon.cli.child.pid) {
            yield `Processes: the agent with pid ${pid} outlived its daemon`;
        }
    }
}

const CHECKS = [
    checkMessageDelivery,
    checkAnswerDelivery,
    checkRefusals,
    checkApprovals,
    checkConvergence,
    checkProcesses,
];

export async function listViolations(system) {
    const state = await probeDaemon(system);
    const agentLog = readFakeAgentLog(system.daemon.home);
    return CHECKS.flatMap((runCheck) => [...runCheck(system, state, agentLog)]);
}
