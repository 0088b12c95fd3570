/** A scripted agent that speaks the Agent Client Protocol on standard input and output. */
import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { Readable, Writable } from 'node:stream';
import * as acp from '@agentclientprotocol/sdk';
import { FakeAgentTurn } from './FakeAgentTurn';
import { SESSION_SETTINGS } from './fakeAgentSettings';
import { runScenario, SLASH_COMMANDS } from './scenarios';

let currentTurn: FakeAgentTurn | undefined;
let isFirstPrompt = true;

/** Tests read this log to see what reached the agent. */
function recordInput(line: string): void {
    if (process.env.FAKE_AGENT_LOG) {
        appendFileSync(process.env.FAKE_AGENT_LOG, `${JSON.stringify(line)}\n`);
    }
}

acp.agent({ name: 'sidedesk-fake-agent' })
    .onRequest('initialize', () => ({
        protocolVersion: acp.PROTOCOL_VERSION,
        agentCapabilities: { loadSession: true },
    }))
    .onRequest('session/new', () => ({ sessionId: randomUUID(), ...SESSION_SETTINGS }))
    .onRequest('session/load', () => {
        isFirstPrompt = false;
        return SESSION_SETTINGS;
    })
    .onRequest('session/set_mode', ({ params }) => recordInput(`mode: ${params.modeId}`))
    .onRequest('session/set_config_option', ({ params }) => {
        recordInput(`${params.configId}: ${params.value}`);
        return { configOptions: [] };
    })
    .onRequest('session/prompt', async ({ params, client }) => {
        const prompt = params.prompt.map((block) => (block.type === 'text' ? block.text : `[${block.type}]`)).join(' ');
        recordInput(`prompt: ${prompt}`);
        const turn = new FakeAgentTurn(client, params.sessionId, recordInput);
        currentTurn = turn;
        await turn.sendUpdate({ sessionUpdate: 'available_commands_update', availableCommands: SLASH_COMMANDS });
        await runScenario(turn, prompt, isFirstPrompt).finally(() => (isFirstPrompt = false));
        return { stopReason: turn.isCancelled ? 'cancelled' : 'end_turn' };
    })
    .onNotification('session/cancel', () => currentTurn?.cancelTurn())
    .connect(acp.ndJsonStream(Writable.toWeb(process.stdout), Readable.toWeb(process.stdin)));
