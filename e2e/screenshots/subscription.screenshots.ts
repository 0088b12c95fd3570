import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { expect, test } from '../support/fixtures';

test('subscription', async ({ phone, account, daemon, server, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon);
    await phone.openTab('More');
    await saveScreenshot('more');
    await account.openSubscription();
    await saveScreenshot('subscription-free');
    await account.requestCode();
    await phone.getField('Sign-in code').fill(server.getLatestCode() === '000000' ? '000001' : '000000');
    await saveScreenshot('sign-in-code');
    await phone.tapButton('Use another email');
    await saveScreenshot('sign-in-email');
    await phone.tapButton('Send code');
    await expect(phone.getText('Check your email')).toBeVisible();
    await phone.getField('Sign-in code').fill(server.getLatestCode());

    await account.callBilling('setOutcome', 'failure');
    await phone.tapButton('Subscribe');
    await saveScreenshot('subscription-failure');
    await account.callBilling('setOutcome', 'success');
    await phone.tapButton('Retry');
    await saveScreenshot('subscription-offer');
    await phone.tapButton('Turn on');
    await saveScreenshot('subscription-active');

    await server.stop();
    await phone.tapButton('Back');
    await account.openSubscription();
    await phone.tapButton('Delete account');
    await saveScreenshot('subscription-offline-delete');
});

test('subscription without a server', async ({ phone, daemon, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon);
    await phone.openTab('More');
    await phone.tapButton(/^Subscription/);
    await saveScreenshot('subscription-no-server');
});

test('computers', async ({ phone, account, daemon, link, saveScreenshot }) => {
    await phone.pairWithDaemon(daemon, [link.address]);
    await account.subscribeWithRemoteAccess();
    link.refuseConnections();
    await account.openComputers();
    await phone.tapButton('Pair another computer');
    await saveScreenshot('computers-add');
    await phone.completePairing(await startTestDaemon({ computerName: 'Build server in the second-floor lab' }));
    await phone.tapButton(/ · Local$/);
    await saveScreenshot('computers-switcher');
    await phone.tapButton('Manage computers');
    await saveScreenshot('computers');
    await phone.tapButton(/^Studio Paired/);
    await saveScreenshot('computer');
    await account.getRemoteAccessSwitch().click();
    await saveScreenshot('computer-turn-off');
    await phone.tapButton('Cancel');

    await account.callBilling('simulateLapse');
    await phone.setForeground(true);
    await saveScreenshot('computer-locked');
    await phone.tapButton('Unpair this computer');
    await saveScreenshot('computer-unpair');
});
