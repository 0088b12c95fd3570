import { runCli } from '@sidedesk/harness/daemonProcess';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { installFakeAgentAs } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from '../agents/builtInAgents';

async function startWithCommand(commandName) {
    const paired = await startPairedDaemon({ agents: BUILT_IN_AGENTS });
    installFakeAgentAs(paired.daemon.home, commandName);
    return {
        ...paired,
        runAgentsCommand: (...args) => runCli(paired.daemon.home, ['agents', ...args]),
        listTerminalAgents: async () =>
            (await paired.client.sendRequest('agent.list', {})).agents.filter(({ hasChat }) => !hasChat),
    };
}

it('lists a well-known agent on the PATH as a terminal agent', async () => {
    const { runAgentsCommand } = await startWithCommand('aider');

    const { output } = await runAgentsCommand('list');

    expect(output).toMatch(/Qwen Code +chat +not installed\nAider +terminal\n$/);
});

it('gives the chat to a registered command that speaks ACP', async () => {
    const setup = await startWithCommand('my-cli');
    await setup.runAgentsCommand('add', 'My Agent', '--acp', '--', 'my-cli', '--stdio');

    const session = await startSession(setup, '/say hi', 'my-agent');

    expect(await session.waitForState('idle')).toMatchObject({ agentName: 'My Agent' });
});

it('refuses a chat with a terminal agent', async () => {
    const setup = await startWithCommand('aider');

    await expect(startSession(setup, 'hi', 'aider')).rejects.toMatchObject({ code: 'agent_without_chat' });
});

it('removes a registered agent', async () => {
    const { runAgentsCommand, listTerminalAgents } = await startWithCommand('my-cli');
    await runAgentsCommand('add', 'Mine', './bin/my-cli');
    expect(await listTerminalAgents()).toMatchObject([{ name: 'Mine', isInstalled: true }]);

    await runAgentsCommand('remove', 'Mine');

    expect(await listTerminalAgents()).toEqual([]);
});

it('refuses to register a command that does not exist', async () => {
    const { runAgentsCommand } = await startWithCommand('my-cli');

    expect(await runAgentsCommand('add', 'Mine', 'missing')).toEqual({
        exitCode: 1,
        output: expect.stringContaining('"missing" is not an executable'),
    });
});
