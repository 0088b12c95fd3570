import { ScriptedAgent } from '@sidedesk/fakes/agent/ScriptedAgent';
import { expect, it } from 'vitest';
import { ClaudeDriver } from './ClaudeDriver';

function createAgentWithOutput(...messages) {
    const agent = new ScriptedAgent(ClaudeDriver);
    agent.writeOutput(...messages);
    return agent;
}

it.each([
    ['rejected', 1_800_000_000_000],
    ['allowed', undefined],
])('gives a quota failure after a rate limit with status "%s" the reset time %s', async (status, resetsAt) => {
    const text = "You've hit your limit";

    const { events } = createAgentWithOutput(
        { type: 'rate_limit_event', rate_limit_info: { status, resetsAt: 1_800_000_000 } },
        { type: 'result', is_error: true, result: text },
    );

    await expect.poll(() => events).toEqual([{ type: 'turnFailed', failure: { cause: 'quota', text, resetsAt } }]);
});

it('continues to read after an unknown message', async () => {
    const { events } = createAgentWithOutput({ type: 'hologram' }, { type: 'result', is_error: false });

    await expect.poll(() => events).toEqual([{ type: 'turnEnded' }]);
});

it('logs an unknown message without its content', async () => {
    const { logLines } = createAgentWithOutput({ type: 'hologram', text: 'secret' });

    await expect.poll(() => logLines.join()).toContain('"messageType":"hologram"');
    expect(logLines.join()).not.toContain('secret');
});

it('offers only Deny for an unknown request', async () => {
    const request = { subtype: 'sign', file: 'a.txt' };

    const { events } = createAgentWithOutput({ type: 'control_request', request_id: '1', request });

    await expect
        .poll(() => events)
        .toMatchObject([{ action: { description: 'sign\nfile: a.txt' }, options: [{ kind: 'deny' }] }]);
});
