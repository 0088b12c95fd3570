import { BUILT_IN_AGENTS } from '@sidedesk/daemon/agents/builtInAgents';
import { createFakeAgent } from '@sidedesk/fakes/agent/createFakeAgent';
import { createFakeClaudeConversation } from '@sidedesk/fakes/agent/createFakeClaudeConversation';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { installFakeAgentAs } from '@sidedesk/harness/testHome';
import { expect, test } from '../support/fixtures';

test('sessions', async ({ phone, daemon, link, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon, [link.address]);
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
    await expect(phone.getText('Failed')).toBeVisible();
    await saveScreenshot('chat-failed');
    await phone.tapButton('Back');

    await phone.tapButton('New session');
    await phone.sendMessage('Add a percentage discount to the cart');
    await phone.tapButton('Allow');
    await expect(phone.getText('Changes files in this project')).toBeVisible();
    await saveScreenshot('chat-edit-question');
    await phone.tapButton('Allow');
    await expect(phone.getText('Deletes or overwrites data')).toBeVisible();
    await saveScreenshot('chat-question');
    await phone.tapButton('Back');
    await saveScreenshot('agents');

    link.stop();
    await saveScreenshot('agents-offline');
});

test('chat', async ({ phone, daemon, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon);
    await phone.startFirstSession('/explain');
    await expect(phone.getText('return')).toBeVisible();
    await saveScreenshot('chat-markdown');

    await phone.sendMessage('/edit');
    await phone.tapButton('Allow');
    await phone.tapButton('Attach photo');
    await phone.tapButton('Choose from library');
    await phone.getField('Message').fill('/e');
    await saveScreenshot('chat-composer');
    await phone.sendMessage('Use this as the banner');
    await phone.page.evaluate(() => globalThis.fakeServices.photoPicker.setSelection({ status: 'denied' }));
    await phone.tapButton('Attach photo');
    await phone.tapButton('Take a photo');
    await saveScreenshot('chat-photo');
    await phone.tapButton(/^Mode and model/);
    await saveScreenshot('chat-settings');
    await phone.tapButton('Close');

    await phone.sendMessage('/form');
    await phone.page.getByRole('radio', { name: 'yarn' }).click();
    await saveScreenshot('chat-form');
    await phone.tapButton('Skip');
    await phone.sendMessage('/ask-twice');
    await expect(phone.getButton(/^1 of 2/)).toBeVisible();
    await saveScreenshot('chat-two-questions');
    await phone.tapButton('Stop');
    await phone.tapButton('Session options');
    await saveScreenshot('session-details');
    await phone.tapButton('Back');

    await phone.sendMessage('/plan 200');
    await expect(phone.getButton('Allow')).toBeEnabled();
    await phone.page.setViewportSize({ width: 360, height: 340 });
    await phone.getField('Message').fill('Skip table 7');
    await saveScreenshot('chat-plan-above-keyboard');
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
    await phone.tapButton('Archived sessions');
    await saveScreenshot('archived-empty');
    await phone.tapButton('Back');

    await phone.tapButton('New session');
    await phone.tapButton('Demo agent');
    await saveScreenshot('new-session-tools');
    await phone.tapButton(/^Aider/);
    await saveScreenshot('new-session-terminal');
});
