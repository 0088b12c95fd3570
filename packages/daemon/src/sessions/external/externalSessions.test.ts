import { appendFileSync } from 'node:fs';
import { createFakeClaudeConversation } from '@sidedesk/fakes/agent/createFakeClaudeConversation';
import { startCli } from '@sidedesk/harness/daemonProcess';
import { connectClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { restartDaemon, TestSession } from '@sidedesk/harness/TestSession';
import { SESSION_PAGE_SIZE } from '@sidedesk/protocol';
import { expect, it } from 'vitest';
import { BUILT_IN_AGENTS } from '../../agents/builtInAgents';

/** `prepareFiles` runs before the daemon finds the conversation. */
async function findConversation(prepareFiles = () => undefined) {
    const paired = await startPairedDaemon({ agents: BUILT_IN_AGENTS });
    const { client, daemon } = paired;
    const session = new TestSession(client);
    client.stop();
    const conversation = createFakeClaudeConversation(daemon.home, 'Fix the cart');
    prepareFiles(conversation, daemon.home);
    await connectClient(client);
    await session.adoptSession();
    const listSessions = async (searchText = '') =>
        (await client.sendRequest('session.list', { searchText, isArchived: false, offset: 0 })).sessions;
    return { ...paired, conversation, session, listSessions };
}

async function startHook() {
    const setup = await findConversation((conversation) => conversation.setTerminalStatus('waiting'));
    const hook = startCli(setup.daemon.home, ['hooks', 'forward-question', setup.daemon.home.stateDirectory]);
    hook.child.stdin.end(
        JSON.stringify({ session_id: setup.conversation.id, tool_name: 'Bash', tool_input: { command: 'ls' } }),
    );
    await setup.session.waitForQuestion();
    return { ...setup, hook };
}

it("names a past conversation by the agent's title", async () => {
    const { session } = await findConversation(({ transcriptPath }) =>
        appendFileSync(transcriptPath, '{"type":"ai-title","aiTitle":"Cart totals"}\n'),
    );

    expect(session.session).toMatchObject({ topic: 'Cart totals', state: 'finished', isExternal: true });
});

it('skips damaged records and injected context', async () => {
    const { session } = await findConversation(({ transcriptPath, appendMessages }) => {
        appendFileSync(transcriptPath, '{"type":"user","mess\n{"type":"new-kind"}\n');
        appendMessages([
            { type: 'user', content: '<system-reminder>x</system-reminder>' },
            { type: 'assistant', content: 'Done' },
        ]);
    });

    expect(await session.readContents()).toMatchObject([{ text: 'Fix the cart' }, { text: 'Done' }]);
});

it('adds later messages once, across a daemon restart', async () => {
    const { session, conversation, ...paired } = await findConversation();
    await session.readContents();

    conversation.appendMessages([{ type: 'assistant', content: 'Done' }]);
    await restartDaemon(paired, { agents: BUILT_IN_AGENTS });

    expect(await session.readContents()).toMatchObject([{ text: 'Fix the cart' }, { text: 'Done' }]);
});

it('omits a conversation from a directory whose name only starts like a shared one', async () => {
    const { listSessions } = await findConversation((_conversation, home) =>
        createFakeClaudeConversation({ ...home, projectDirectory: `${home.projectDirectory}-private` }, 'Secret'),
    );

    expect(await listSessions()).toMatchObject([{ topic: 'Fix the cart' }]);
});

it('removes a conversation when its directory is no longer shared', async () => {
    const { daemon, listSessions } = await findConversation();

    await daemon.control.sendRequest('share.remove', { path: daemon.home.projectDirectory });

    expect(await listSessions()).toEqual([]);
});

it('bounds hello, and finds an older session by search', async () => {
    const { client, listSessions } = await findConversation((_conversation, home) => {
        for (let index = 0; index < SESSION_PAGE_SIZE * 2; index += 1) {
            createFakeClaudeConversation(home, `Task ${index}`);
        }
    });
    const hello = new Promise((resolve) => client.onHello(resolve));

    client.reconnect();

    expect((await hello).sessions).toHaveLength(SESSION_PAGE_SIZE);
    expect(await listSessions('CART fix')).toMatchObject([{ topic: 'Fix the cart' }]);
});

it('bounds the newest page of 2,000 messages with a 12 MB tool result', async () => {
    const { session } = await findConversation(({ appendMessages }) =>
        appendMessages([
            ...Array.from({ length: 2000 }, () => ({ type: 'assistant', content: 'word '.repeat(400) })),
            {
                type: 'assistant',
                content: [{ type: 'tool_use', id: 'call', name: 'Bash', input: { command: 'cat log' } }],
            },
            { type: 'user', content: [{ type: 'tool_result', tool_use_id: 'call', content: 'x'.repeat(12_000_000) }] },
        ]),
    );

    const contents = await session.readContents();

    expect(contents.at(-1)).toMatchObject({ text: 'cat log', omittedOutputLength: 11_992_000 });
    expect(JSON.stringify(contents).length).toBeLessThan(70_000);
});

it('refuses a message while the conversation is open in a terminal', async () => {
    const { session, conversation } = await findConversation();

    conversation.setTerminalStatus('idle');

    await expect(session.sendMessage('hello')).rejects.toMatchObject({ code: 'session_open_on_computer' });
});

it("prints the phone's answer as the hook's decision", async () => {
    const { session, hook } = await startHook();

    await session.chooseOption('deny');
    await hook.exited;

    expect(JSON.parse(hook.getOutput()).hookSpecificOutput.decision.behavior).toBe('deny');
});

it('ends the hook without a decision when the terminal closes', async () => {
    const { session, conversation, hook } = await startHook();

    conversation.setTerminalStatus();
    await Promise.all([hook.exited, session.waitForState('finished')]);

    expect(hook.getOutput()).toBe('');
});
