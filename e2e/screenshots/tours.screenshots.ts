import { expect, test } from '../support/fixtures';

test('tours', async ({ phone, daemon, saveScreenshot }) => {
    phone.hasSeenTours = false;
    await phone.pairWithDaemon(daemon);
    await expect(phone.getButton('Got it')).toBeVisible();
    await saveScreenshot('tour-agents');

    await phone.tapButton('Got it');
    await phone.tapButton('New session');
    await expect(phone.getButton('Got it')).toBeVisible();
    await saveScreenshot('tour-new-session');

    await phone.tapButton('Got it');
    await phone.sendMessage('/say Hello');
    await phone.tapButton('Trust and start');
    await expect(phone.getButton('Next')).toBeVisible();
    await saveScreenshot('tour-chat');

    await phone.tapButton('Next');
    await expect(phone.getButton('Got it')).toBeVisible();
    await saveScreenshot('tour-session-options');
});
