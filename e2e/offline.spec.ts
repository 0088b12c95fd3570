import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone, daemon, link }) => phone.pairWithDaemon(daemon, [link.address]));

test('shows cached sessions read-only while the network is down, then reconnects by itself', async ({
    phone,
    link,
}) => {
    await phone.startFirstSession('/ask npm install');
    await phone.tapButton('Back');
    await expect(phone.getButton('Allow')).toBeEnabled();

    link.discardTraffic();
    await expect(phone.getText('Unreachable')).toBeVisible();
    await expect(phone.getButton('Allow')).toBeDisabled();

    link.restoreTraffic();
    await expect(phone.getText('Unreachable')).toBeHidden();
    await expect(phone.getButton('Allow')).toBeEnabled();
});

test('keeps a message sent into a half-open socket, and delivers it once', async ({ phone, daemon, link }) => {
    await phone.startFirstSession('/say ready');
    await expect(phone.getText('Idle')).toBeVisible();

    link.discardTraffic();
    await phone.sendMessage('are you there');
    await expect(phone.getText('Not sent yet')).toBeVisible();
    link.restoreTraffic();

    await expect(phone.getText('Understood: are you there')).toBeVisible();
    expect(readFakeAgentLog(daemon.home)).toEqual(['prompt: /say ready', 'prompt: are you there']);
});

test('shows the cached chat after an app restart without the computer', async ({ phone, daemon }) => {
    await phone.startFirstSession('/say Remember this');
    await expect(phone.getText('Idle')).toBeVisible();
    await phone.setForeground(false);
    await daemon.stop();

    await phone.openApp();
    await phone.tapButton(/^\/say Remember this/);

    await expect(phone.getText('Unreachable')).toBeVisible();
    await expect(phone.getText('Remember this')).toBeVisible();
});

test('finds the computer at a new address without a new pairing', async ({ phone, daemon, link }) => {
    link.stop();
    await expect(phone.getText('Unreachable')).toBeVisible();

    await phone.announceDaemon(daemon);

    await expect(phone.getText('Studio · Local')).toBeVisible();
});

test('keeps the scroll offset of a chat through a reconnection', async ({ phone, link }) => {
    await phone.startFirstSession(`/say ${Array.from({ length: 60 }, (_, index) => `line${index}`).join('\n\n')}`);
    await expect(phone.getText('Idle')).toBeVisible();
    const list = phone.page.getByTestId('message-list');
    await list.evaluate((element) => (element.scrollTop = 300));

    link.closeConnections();
    await expect(phone.getText('Unreachable')).toBeVisible();
    await expect(phone.getText('Unreachable')).toBeHidden();

    expect(await list.evaluate((element) => element.scrollTop)).toBe(300);
});

test('keeps a draft through an outage and an app restart', async ({ phone, link }) => {
    await phone.startFirstSession('/say ready');
    await phone.getField('Message').fill('half a thought');

    link.closeConnections();
    await expect(phone.getText('Unreachable')).toBeVisible();
    await phone.openApp();
    await phone.tapButton(/^\/say ready/);

    await expect(phone.getField('Message')).toHaveValue('half a thought');
});
