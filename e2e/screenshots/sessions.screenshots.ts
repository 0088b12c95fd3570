import { BUILT_IN_AGENTS } from '@sidedesk/daemon/agents/builtInAgents';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { createFakeClaudeConversation } from '@sidedesk/fakes/agent/createFakeClaudeConversation';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { installFakeAgentAs } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, test } from '../support/pairedFixtures';

test('sessions', async ({ phone, daemon, client, link, openPairedApp, saveScreenshot }) => {
    await openPairedApp();
    await saveScreenshot('agents-empty');

    await phone.tapButton('New session');
    await phone.tapButton(/^corner-shop/);
    await saveScreenshot('new-session-folder');
    await phone.tapButton('Close');
    await phone.getField('Message').fill('/signed-out');
    await saveScreenshot('new-session');
    await phone.tapButton('Send');
    await saveScreenshot('new-session-trust');
    await phone.tapButton('Trust and start');
    await expect(phone.getButton('Sign in from a terminal')).toBeVisible();
    await saveScreenshot('chat-failed');
    await phone.tapButton('Back');

    const session = await startSession({ daemon, client }, 'Add a percentage discount to the cart');
    await session.chooseOption('allow');
    await expect(phone.getText('Changes files in this project')).toBeVisible();
    await phone.tapButton('Allow');
    await expect(phone.getText('Deletes or overwrites data')).toBeVisible();
    await saveScreenshot('agents');
    await phone.tapButton(/^Add a percentage.*Waiting/);
    await saveScreenshot('chat-question');
    await phone.tapButton('Back');

    link.stop();
    await saveScreenshot('agents-offline');
});

test('external sessions', async ({ phone, saveScreenshot }) => {
    const daemon = await startTestDaemon({ agents: [createFakeAgent(), ...BUILT_IN_AGENTS] });
    installFakeAgentAs(daemon.home, 'aider');
    createFakeClaudeConversation(daemon.home, 'Write the release notes for the spring sale and translate them');
    const conversation = createFakeClaudeConversation(daemon.home, 'Speed up the checkout');
    conversation.setTerminalStatus('waiting');
    await phone.pairWithDaemon(daemon);
    const inputText = JSON.stringify({
        session_id: conversation.id,
        tool_name: 'Bash',
        tool_input: { command: 'npm test' },
    });
    const hook = new AbortController();
    daemon.control.sendRequest('hooks.answer', { agentId: 'claude', inputText }, hook).catch(() => undefined);
    await expect(phone.getButton('Allow')).toBeEnabled();
    hook.abort();
    await saveScreenshot('agents-answered-elsewhere');

    await phone.tapButton('Dismiss');
    await phone.tapButton(/^Speed up/);
    await saveScreenshot('chat-open-on-computer');
    await phone.tapButton('Back');
    await phone.getField('Search sessions').fill('invoice');
    await saveScreenshot('agents-no-match');
    await phone.getField('Search sessions').clear();
    await phone.tapButton('Archived sessions');
    await saveScreenshot('archived-empty');
    await phone.tapButton('Back');

    await phone.tapButton('New session');
    await phone.tapButton('Demo agent');
    await saveScreenshot('new-session-tools');
    await phone.tapButton(/^Aider/);
    await saveScreenshot('new-session-terminal');
    await phone.tapButton('Open in terminal');
    await expect(phone.page.getByTestId('terminal-grid')).toBeVisible();
    await phone.openTab('Agents');
    await saveScreenshot('agents-in-terminal');
});
