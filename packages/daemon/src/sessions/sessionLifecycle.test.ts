import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { restartDaemon, startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';
import { readProcessStartTime } from '../system/processTree';

async function runTurn(prompt, daemonOptions, startOverrides) {
    const paired = await startPairedDaemon(daemonOptions);
    const session = await startSession(paired, prompt, 'demo', startOverrides);
    await session.waitForState('idle');
    return { ...paired, session, lastContent: (await session.readContents()).at(-1) };
}

it('delivers queued messages in order while the phone is offline', async () => {
    const paired = await startPairedDaemon();
    const session = await startSession(paired, '/work 500');
    await session.sendMessage('first');
    await session.sendMessage('second');

    paired.client.stop();

    await expect
        .poll(() => readFakeAgentLog(paired.daemon.home))
        .toEqual(['prompt: /work 500', 'prompt: first', 'prompt: second']);
});

it('stops an idle agent and resumes it on the next message', async () => {
    const { session, lastContent } = await runTurn('/pid', { limits: { agentIdleTimeoutMs: 10 } });
    await expect.poll(() => readProcessStartTime(Number(lastContent.text))).toBeUndefined();

    await session.sendMessage('again');
    await session.waitForState('idle');

    expect((await session.readContents()).at(-1).text).toBe('Understood: again');
});

it("ends the agent's descendants with the session", async () => {
    const { client, session, lastContent } = await runTurn('/child-pid');

    await client.sendRequest('session.end', { sessionId: session.id });

    await expect.poll(() => readProcessStartTime(Number(lastContent.text))).toBeUndefined();
    expect(session.session.state).toBe('finished');
});

it('applies the selected mode and model again after a daemon restart', async () => {
    const settings = { modeId: 'plan', modelId: 'fast' };
    const { session, ...paired } = await runTurn('/say hi', {}, settings);

    await restartDaemon(paired);
    await session.sendMessage('again');

    expect(await session.waitForState('idle')).toMatchObject(settings);
    expect(readFakeAgentLog(paired.daemon.home).slice(-3)).toEqual(['mode: plan', 'model: fast', 'prompt: again']);
});

it("replaces the first prompt with the agent's title", async () => {
    const { session } = await runTurn('/title Cart discounts');

    expect(session.session.topic).toBe('Cart discounts');
});

it("keeps the user's topic when the agent sends a title", async () => {
    const { client, session } = await runTurn('/say hi');
    await client.sendRequest('session.rename', { sessionId: session.id, topic: 'Mine' });

    await session.sendMessage('/title Cart discounts');

    expect((await session.waitForState('idle')).topic).toBe('Mine');
});

it('truncates a 12 MB tool result and says by how much', async () => {
    const { lastContent } = await runTurn('/output 800000');

    expect(lastContent.output.length).toBeLessThan(10_000);
    expect(lastContent.omittedOutputLength).toBe(11_992_000);
});
