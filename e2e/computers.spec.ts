import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';

const listDevices = (daemon) => daemon.control.sendRequest('devices.list');

// Each test starts with "Studio" and "Laptop" paired, and "Laptop" selected.
test.beforeEach(async ({ phone, account, daemon }) => {
    await phone.pairWithDaemon(daemon);
    await account.subscribeWithRemoteAccess();
    await account.pairAnotherComputer(await startTestDaemon({ computerName: 'Laptop' }));
});

test('keeps the computer chosen in the header across a restart', async ({ phone }) => {
    await phone.tapButton('Laptop · Local');
    await phone.tapButton('Studio Local');
    await expect(phone.getText('Studio · Local')).toBeVisible();

    await phone.openApp();

    await expect(phone.getText('Studio · Local')).toBeVisible();
});

test('locks all but the most recently used computer after a lapse', async ({ phone, account, daemon }) => {
    await account.callBilling('simulateLapse');
    await phone.setForeground(true);

    await phone.tapButton('Laptop · Local');
    await phone.tapButton('Studio Locked');

    await expect(account.getPlanHeading('Free plan')).toBeVisible();
    await expect.poll(() => listDevices(daemon)).toMatchObject([{ isConnected: false }]);
});

test('unpairs a computer on both sides', async ({ phone, account, daemon }) => {
    const { fingerprint } = await daemon.control.sendRequest('status.get');
    await account.openComputer('Studio');

    await phone.tapButton('Unpair this computer');
    await phone.tapButton('Unpair');

    await expect(phone.getButton('Pair another computer')).toBeVisible();
    expect(await listDevices(daemon)).toEqual([]);
    expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(fingerprint);
});
