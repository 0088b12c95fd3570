import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startAgentDaemon } from '@sidedesk/harness/agentClis';
import { runAgentCommand, startAgentTerminal } from '@sidedesk/harness/agentTerminal';
import { addCleanup } from '@sidedesk/harness/cleanups';
import { runCli } from '@sidedesk/harness/daemonProcess';
import { restartDaemon, startSession, TestSession } from '@sidedesk/harness/TestSession';
import { describe, expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from '../../agents/builtInAgents';

const COMMAND = 'touch marker.txt';
const ASKING_ARGUMENTS = { claude: ['--permission-mode=default'], codex: [] };
const DIALOG_PATTERN = /Do you want to proceed|Would you like to run/;

async function listTopics(client) {
    const { sessions } = await client.sendRequest('session.list', { searchText: '', isArchived: false, offset: 0 });
    return sessions.map(({ topic }) => topic).sort();
}

/** Starts the agent's terminal interface, and waits until both it and the client show a question. */
async function raiseTerminalQuestion(agentId) {
    const setup = await startAgentDaemon(agentId, [{ command: COMMAND }]);
    const session = new TestSession(setup.client);
    await runCli(setup.home, ['hooks', 'enable']);
    const terminal = startAgentTerminal(setup.home, agentId, [...ASKING_ARGUMENTS[agentId], 'create the marker']);
    await expect.poll(terminal.readScreen).toMatch(DIALOG_PATTERN);
    await session.adoptSession();
    await session.waitForQuestion();
    return { ...setup, session, terminal };
}

describe.each([
    ['claude', '--print'],
    ['codex', 'exec'],
])('%s', (agentId, headlessArgument) => {
    it('takes the answer to a terminal question from the client', async () => {
        const { session, terminal, home } = await raiseTerminalQuestion(agentId);

        await session.chooseOption('allow');

        await expect.poll(terminal.readScreen).toContain('Finished.');
        expect(existsSync(join(home.projectDirectory, 'marker.txt'))).toBe(true);
        await expect
            .poll(() => session.readContents())
            .toMatchObject([
                { role: 'user', text: 'create the marker' },
                { role: 'tool', text: COMMAND, status: 'completed' },
                { role: 'question' },
                { role: 'agent', text: 'Finished.' },
            ]);
    });

    it('passes a text answer to the model behind the terminal', async () => {
        const { session, model } = await raiseTerminalQuestion(agentId);

        await session.answerWithText('use yarn');

        await expect.poll(() => model.requestBodies.at(-1)).toContain('use yarn');
    });

    it('reports an answer that is given in the terminal first', async () => {
        const { session, terminal } = await raiseTerminalQuestion(agentId);

        // A dialog ignores the keys that arrive just after it opens.
        const timer = setInterval(() => terminal.sendKeys('\r'), 500);
        addCleanup(() => clearInterval(timer));

        expect((await session.waitForQuestion('answered')).resolution.answeredBy).toBe('computer');
    });

    it('resumes the older of two past conversations', async () => {
        const setup = await startAgentDaemon(agentId, [{ text: 'apricot' }, { text: 'blueberry' }]);
        const session = new TestSession(setup.client);
        await runAgentCommand(setup.home, agentId, [headlessArgument, 'first task']);
        await runAgentCommand(setup.home, agentId, [headlessArgument, 'second task']);
        await restartDaemon(setup, { agents: BUILT_IN_AGENTS });

        await session.adoptSession(({ topic }) => topic === 'first task');
        await session.sendMessage('go on');
        await session.waitForState('idle');

        expect((await session.readContents()).map(({ text }) => text)).toEqual([
            'first task',
            'apricot',
            'go on',
            'Finished.',
        ]);
        expect(setup.model.requestBodies.at(-1)).toContain('apricot');
        expect(setup.model.requestBodies.at(-1)).not.toContain('blueberry');
        expect(await listTopics(setup.client)).toEqual(['first task', 'second task']);
    });

    it('continues a phone session with the command that it shows', async () => {
        const setup = await startAgentDaemon(agentId, [{ text: 'The word is apricot.' }]);
        const session = await startSession(setup, 'pick a word', agentId);
        const { resumeCommand } = await session.waitForState('idle');
        await setup.client.sendRequest('session.end', { sessionId: session.id });

        const terminal = startAgentTerminal(setup.home, agentId, resumeCommand.split(' ').slice(1));

        await expect.poll(terminal.readScreen).toContain('apricot');
        await expect.poll(() => session.session.externalControl).toBeDefined();
        expect(await listTopics(setup.client)).toEqual(['pick a word']);
    });
});

it('refuses a message while Claude Code has the conversation open', async () => {
    const { session } = await raiseTerminalQuestion('claude');

    await expect(session.sendMessage('hello')).rejects.toMatchObject({ code: 'session_open_on_computer' });
});

it('starts no second writer for a Codex that is not on the shared server', async () => {
    const { client, home, model } = await startAgentDaemon('codex', []);
    const session = new TestSession(client);
    await expect.poll(startAgentTerminal(home, 'codex', ['--no-daemon', 'go']).readScreen).toContain('Finished.');
    client.reconnect();
    await session.adoptSession();

    await session.sendMessage('hello');

    expect((await session.waitForState('failed')).failure).toEqual({ cause: 'open_on_computer' });
    expect(model.requestBodies).toHaveLength(1);
});

it('shows a message from the client in the Codex terminal', async () => {
    const { session, terminal } = await raiseTerminalQuestion('codex');
    await session.chooseOption('allow');

    await session.sendMessage('hello from the phone');

    await expect.poll(terminal.readScreen).toContain('hello from the phone');
});

it('asks once for a session of its own while the hook is enabled', async () => {
    const setup = await startAgentDaemon('claude', [{ command: COMMAND }]);
    await runCli(setup.home, ['hooks', 'enable']);
    const session = await startSession(setup, 'go', 'claude');
    await session.waitForQuestion();
    const inputText = JSON.stringify({
        session_id: session.session.resumeCommand.split(' ').at(-1),
        tool_name: 'Bash',
        tool_input: {},
    });

    await setup.daemon.control.sendRequest('hooks.answer', { agentId: 'claude', inputText });

    expect(session.listQuestions()).toHaveLength(1);
});
