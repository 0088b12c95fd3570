import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { startSession } from '@sidedesk/harness/TestSession';
import { RECEIVE_TIMEOUT_MS } from '@sidedesk/protocol';
import { expect, test } from './support/pairedFixtures';

test('shows cached sessions read-only while the network is down, then reconnects by itself', async ({
    phone,
    daemon,
    client,
    link,
    openPairedApp,
}) => {
    await startSession({ daemon, client }, '/ask npm install');
    await openPairedApp();
    await expect(phone.getButton('Allow')).toBeEnabled();

    link.refuseConnections();
    await expect(phone.getText('Unreachable')).toBeVisible();
    await expect(phone.getButton('Allow')).toBeDisabled();

    link.restoreTraffic();
    await expect(phone.getText('Unreachable')).toBeHidden();
    await expect(phone.getButton('Allow')).toBeEnabled();
});

test('keeps a message sent into a half-open socket, and delivers it once', async ({
    phone,
    daemon,
    link,
    openChat,
}) => {
    await phone.page.clock.install();
    await openChat('/say ready');
    await phone.getField('Message').fill('are you there');

    link.discardTraffic();
    await phone.tapButton('Send');
    await phone.page.clock.fastForward(RECEIVE_TIMEOUT_MS);
    await expect(phone.getText('Not sent yet')).toBeVisible();
    link.restoreTraffic();
    await phone.changeNetwork();

    await expect(phone.getText('Understood: are you there')).toBeVisible();
    expect(readFakeAgentLog(daemon.home)).toEqual(['prompt: /say ready', 'prompt: are you there']);
});

test('shows the cached chat after an app restart without the computer', async ({ phone, daemon, openChat }) => {
    await openChat('/say Remember this');
    await expect(phone.getText('Remember this')).toBeVisible();
    await phone.setForeground(false);
    await daemon.stop();

    await phone.openApp();
    await phone.tapButton(/^\/say Remember this/);

    await expect(phone.getText('Unreachable')).toBeVisible();
    await expect(phone.getText('Remember this')).toBeVisible();
});

test('finds the computer at a new address without a new pairing', async ({ phone, daemon, link, openPairedApp }) => {
    await openPairedApp();
    link.stop();
    await expect(phone.getText('Unreachable')).toBeVisible();

    await phone.announceDaemon(daemon);

    await expect(phone.getText('Studio · Local')).toBeVisible();
});

test('keeps the scroll offset of a chat through a reconnection', async ({ phone, link, openChat }) => {
    await openChat(`/say ${Array.from({ length: 60 }, (_, index) => `line${index}`).join('\n\n')}`);
    const list = phone.page.getByTestId('message-list');
    await expect(phone.getText('line59')).toBeInViewport();
    await list.evaluate((element) => (element.scrollTop = 300));
    await expect(phone.getButton('Show the latest message')).toBeVisible();

    link.refuseConnections();
    await expect(phone.getText('Unreachable')).toBeVisible();
    link.restoreTraffic();
    await phone.changeNetwork();
    await expect(phone.getText('Unreachable')).toBeHidden();

    expect(await list.evaluate((element) => element.scrollTop)).toBe(300);
});

test('keeps a draft through an outage and an app restart', async ({ phone, link, openChat }) => {
    await openChat('/say ready');
    await phone.getField('Message').fill('half a thought');

    link.refuseConnections();
    await expect(phone.getText('Unreachable')).toBeVisible();
    link.restoreTraffic();
    await phone.openApp();
    await phone.tapButton(/^\/say ready/);

    await expect(phone.getField('Message')).toHaveValue('half a thought');
});
