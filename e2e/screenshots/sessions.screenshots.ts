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
