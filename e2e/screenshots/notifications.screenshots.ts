import { expect, openNotificationSettings, test } from '../support/sidePanel';

test('notifications', async ({ panel, phone, page, server, startOtherSession, saveScreenshot }) => {
    await openNotificationSettings(phone);
    await startOtherSession('/ask npm install');
    await expect(panel.notifications).toHaveCount(1);
    await saveScreenshot('notifications-settings');
    await page.getByRole('switch', { name: 'Push notifications' }).click();
    await saveScreenshot('notifications-push-consent');
    await server.stop();
    await phone.tapButton('Turn on');
    await page.evaluate(() => globalThis.fakeServices.notifier.setPermission(false));
    await phone.setForeground(true);
    await saveScreenshot('notifications-denied');

    await page.evaluate(() => globalThis.fakeServices.setUnlockResult(false));
    await panel.replyToNotification('Use yarn instead');
    await saveScreenshot('notifications-answer-failed');
});

test('watch', async ({ panel, daemon, startOtherSession, saveScreenshot }) => {
    const showList = () => panel.watch.getByRole('link').click();
    await saveScreenshot('watch-empty');
    await startOtherSession('Add a discount to the cart');
    await expect(panel.watch.getByText('git log')).toBeVisible();
    await saveScreenshot('watch-list');
    await panel.tapWatchButton('git log');
    await saveScreenshot('watch-low');
    await panel.tapWatchButton('Allow');
    await saveScreenshot('watch-answered');

    await showList();
    await panel.tapWatchButton('cart.js');
    await saveScreenshot('watch-medium');
    await panel.tapWatchButton('Allow');
    await panel.turnCrown(0.75);
    await saveScreenshot('watch-crown');
    await panel.turnCrown(0.75);
    await panel.tapWatchButton('Confirm');
    await expect(panel.watch.getByText('Answered', { exact: true })).toBeVisible();

    await showList();
    await panel.tapWatchButton('rm -rf');
    await saveScreenshot('watch-high');
    await showList();
    await daemon.stop();
    await saveScreenshot('watch-unreachable');
});
