import { BUILT_IN_AGENTS } from '@sidedesk/daemon/agents/builtInAgents';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { createFakeClaudeConversation } from '@sidedesk/fakes/agent/createFakeClaudeConversation';
import { readFakeAgentLog, startTestDaemon } from '@sidedesk/harness/testDaemon';
import { writeFileWithParents } from '@sidedesk/harness/testHome';
import { expect, test } from './support/pairedFixtures';

test.use({
    daemon: async ({}, provide) => provide(await startTestDaemon({ agents: [createFakeAgent(), ...BUILT_IN_AGENTS] })),
});

test('finds a session from the computer by search, and shows its history', async ({ phone, daemon, openPairedApp }) => {
    createFakeClaudeConversation(daemon.home, 'Fix the cart').appendMessages([
        { type: 'assistant', content: 'The cart works again.' },
    ]);
    createFakeClaudeConversation(daemon.home, 'Write the README');
    await openPairedApp();
    await expect(phone.getText('Write the README')).toBeVisible();

    await phone.getField('Search sessions').fill('cart');
    await expect(phone.getText('Write the README')).toBeHidden();
    await phone.tapButton(/^Fix the cart.*Started on your computer/);

    await expect(phone.getText('The cart works again.')).toBeVisible();
});

test('opens a session that is older than the first page', async ({ phone, daemon, client, openPairedApp }) => {
    createFakeClaudeConversation(daemon.home, 'Fix the cart');
    Array.from({ length: 120 }, (_, index) => createFakeClaudeConversation(daemon.home, `Task ${index}`));
    // A new connection makes the daemon look for conversations.
    client.reconnect();
    const filter = { searchText: '', isArchived: false, offset: 120 };
    await expect.poll(async () => (await client.sendRequest('session.list', filter)).sessions).toHaveLength(1);
    await openPairedApp();

    await expect(async () => {
        await phone.page.getByTestId('session-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
        await expect(phone.getText('Fix the cart')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
    await phone.tapButton(/^Fix the cart/);

    await expect(phone.getField('Message')).toBeVisible();
});

test('says why the composer is unavailable until the terminal closes', async ({ phone, daemon, openPairedApp }) => {
    const conversation = createFakeClaudeConversation(daemon.home, 'Fix the cart');
    conversation.setTerminalStatus('busy');
    await openPairedApp();
    await phone.tapButton(/^Fix the cart.*Running/);
    await expect(phone.getText(/Quit it there to continue here/)).toBeVisible();

    conversation.setTerminalStatus();

    await expect(phone.getField('Message')).toBeVisible();
});

test('loads older messages when the chat is scrolled up', async ({ phone, daemon, openPairedApp }) => {
    const messages = Array.from({ length: 120 }, (_, index) => ({ type: 'assistant', content: `Reply ${index}` }));
    createFakeClaudeConversation(daemon.home, 'Fix the cart').appendMessages(messages);
    await openPairedApp();
    await phone.tapButton(/^Fix the cart/);
    await expect(phone.getText('Reply 119')).toBeInViewport();

    await expect(async () => {
        await phone.page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 0));
        await expect(phone.getText('Reply 0')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
});

test('starts in the selected mode, and still shows it after an app restart', async ({
    phone,
    daemon,
    openPairedApp,
}) => {
    await openPairedApp();
    await phone.tapButton('New session');
    await phone.tapButton(/^Default/);
    await phone.tapButton(/^Plan/);
    await phone.sendMessage('/say hi');
    await phone.tapButton('Trust and start');
    await expect(phone.getText('Idle')).toBeVisible();

    await phone.openApp();
    await phone.tapButton(/^\/say hi/);

    await expect(phone.getText('Plan · Thorough')).toBeVisible();
    expect(readFakeAgentLog(daemon.home)).toContain('mode: plan');
});

test('opens an agent without a chat in a terminal', async ({ phone, daemon, openPairedApp }) => {
    writeFileWithParents(`${daemon.home.binDirectory}/aider`, '#!/bin/sh\necho aider-started\nexec cat\n', 0o755);
    await openPairedApp();
    await phone.tapButton('New session');

    await phone.tapButton('Demo agent');
    await phone.tapButton(/^Aider/);
    await phone.tapButton('Open in terminal');

    await expect(phone.getText(/aider-started/)).toBeVisible();
});

test('opens a sign-in terminal for an agent that is signed out', async ({ phone, openChat }) => {
    await openChat('/signed-out', 'Signed out Failed');

    await phone.tapButton('Sign in from a terminal');

    await expect(phone.getText(/The demo agent needs no account/)).toBeVisible();
});

test.describe('session options', () => {
    test.beforeEach(async ({ phone, openChat }) => {
        await openChat('/ask ls', 'Waiting');
        await phone.tapButton('Session options');
    });

    test('renames the session', async ({ phone }) => {
        await phone.getField('Name').fill('Release 2');
        await phone.tapButton('Rename');
        await phone.tapButton('Back');

        await expect(phone.getText('Release 2')).toBeVisible();
    });

    test('ends the session and shows the command that continues it', async ({ phone }) => {
        await phone.tapButton('End session');
        await phone.tapButton('Stop agent');

        await expect(phone.getText('Finished')).toBeVisible();
        await expect(phone.getText(/^node --resume [\w-]{36}$/)).toBeVisible();
    });

    test('moves the session to the archive', async ({ phone }) => {
        await phone.tapButton('Archive');
        await phone.tapButton('Stop agent');
        await expect(phone.getText('No sessions yet')).toBeVisible();

        await phone.openApp();
        await phone.tapButton('Archived sessions');

        await expect(phone.getText('/ask ls')).toBeVisible();
    });
});
