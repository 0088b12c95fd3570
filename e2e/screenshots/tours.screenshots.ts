import { expect, test } from '../support/fixtures';

test('tours', async ({ phone, daemon, saveScreenshot }) => {
    phone.hasSeenTours = false;
    await phone.pairWithDaemon(daemon);
    await expect(phone.getButton('Got it')).toBeVisible();
    await saveScreenshot('tour-agents');

    await phone.tapButton('Got it');
    await phone.startFirstSession('/say Hello');
    await expect(phone.getButton('Next')).toBeVisible();
    await saveScreenshot('tour-chat');
});
