import { ScriptedAgent } from '@sidedesk/fakes/agent/ScriptedAgent';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { describe, expect, it } from 'vitest';
import { AcpDriver } from './AcpDriver';

const SESSION = { sessionId: 'session' };

function createCall(method, params?) {
    return { jsonrpc: '2.0', method, params: { ...SESSION, ...params } };
}

function startTurn() {
    const agent = new ScriptedAgent(AcpDriver, { initialize: { protocolVersion: 1 }, 'session/new': SESSION });
    agent.driver.sendPrompt({ text: 'go', images: [] });
    return agent;
}

async function completeFirstPrompt(agent) {
    const { id } = await waitUntil(() => agent.listRequests('session/prompt')[0]);
    agent.writeOutput({ jsonrpc: '2.0', id, result: { stopReason: 'end_turn' } });
}

/** Raises the turn's question number `questionIndex` and answers it. */
async function answerWithText(agent, questionIndex, text) {
    await waitUntil(() => agent.listRequests('session/prompt')[0]);
    const params = { toolCall: { toolCallId: text }, options: [] };
    agent.writeOutput({ id: text, ...createCall('session/request_permission', params) });
    const { requestId } = await waitUntil(() => agent.listEvents('question')[questionIndex]);
    agent.driver.answerQuestion(requestId, { type: 'text', text }, []);
}

it('reports the prompt as discarded on an interrupt before the session is open', () => {
    const agent = startTurn();

    agent.driver.interruptTurn();

    expect(agent.listEvents('inputDiscarded')).toHaveLength(1);
});

it('reports a text answer as discarded on an interrupt before the cancelled prompt has ended', async () => {
    const agent = startTurn();
    await answerWithText(agent, 0, 'use yarn');

    agent.driver.interruptTurn();

    expect(agent.listEvents('inputDiscarded')).toHaveLength(1);
});

it('sends both of two text answers that precede the end of the cancelled prompt', async () => {
    const agent = startTurn();
    await answerWithText(agent, 0, 'first');
    await answerWithText(agent, 1, 'second');

    await completeFirstPrompt(agent);

    await expect
        .poll(() => agent.listRequests('session/prompt')[1]?.params.prompt)
        .toMatchObject([{ text: 'first' }, { text: 'second' }]);
});

describe('a background turn of Qwen Code', () => {
    const update = {
        sessionUpdate: 'agent_message_chunk',
        content: { type: 'text', text: 'The build finished.' },
        _meta: { backgroundTurn: { turnId: 'background' } },
    };
    const output = [createCall('session/update', { update }), createCall('_qwencode/end_turn')];

    async function startIdleAgent() {
        const agent = startTurn();
        await completeFirstPrompt(agent);
        await waitUntil(() => agent.listEvents('turnEnded')[0]);
        agent.events.length = 0;
        return agent;
    }

    it('is reported as a turn that the agent started', async () => {
        const agent = await startIdleAgent();

        agent.writeOutput(...output);

        await expect
            .poll(() => agent.listEvents('turnStarted', 'text', 'turnEnded'))
            .toEqual([
                { type: 'turnStarted', startedBy: 'agent' },
                { type: 'text', text: 'The build finished.' },
                { type: 'turnEnded' },
            ]);
    });

    it("does not end the user's turn", async () => {
        const agent = startTurn();
        await waitUntil(() => agent.listRequests('session/prompt')[0]);

        agent.writeOutput(...output, ...output);
        await waitUntil(() => agent.listEvents('text')[1]);

        expect(agent.listEvents('turnEnded')).toEqual([]);
    });
});
