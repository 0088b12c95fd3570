import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';

// Each test starts on the relay, with the direct path cut.
test.beforeEach(async ({ phone, account, daemon, link }) => {
    await phone.pairWithDaemon(daemon, [link.address]);
    await account.subscribeWithRemoteAccess();
    link.refuseConnections();
    await expect(phone.getButton('Studio · Relay')).toBeVisible();
});

test('answers a question over the relay', async ({ phone, daemon }) => {
    await phone.startFirstSession('/ask npm install');

    await phone.tapButton('Allow');

    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('allow: npm install');
});

test('returns to the direct path by itself, and an open chat goes on', async ({ phone, link }) => {
    await phone.startFirstSession('/say ready');

    link.restoreTraffic();
    await expect(phone.page.getByText('Studio · Local').first()).toBeAttached();
    await phone.sendMessage('still there');

    await expect(phone.getText('Understood: still there')).toBeVisible();
});

test('connects through the relay after an app restart', async ({ phone }) => {
    await phone.openApp();

    await expect(phone.getButton('Studio · Relay')).toBeVisible();
});

test('leaves the relay after a lapse, and says why', async ({ phone, account }) => {
    await account.callBilling('simulateLapse');

    await phone.setForeground(true);

    await expect(phone.page.getByRole('alert').getByText(/Remote access needs/)).toBeVisible();
});
