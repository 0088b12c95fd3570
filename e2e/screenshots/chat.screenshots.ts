import { expect, test } from '../support/pairedFixtures';

test('messages', async ({ phone, link, openChat, saveScreenshot }) => {
    await openChat('/explain');
    await expect(phone.getText('return')).toBeVisible();
    await saveScreenshot('chat-markdown');

    await phone.sendMessage('/edit');
    // On a tablet, the list beside the chat has the first of these buttons.
    await expect(phone.getButton('Allow').last()).toBeEnabled();
    await saveScreenshot('chat-edit-question');
    await phone.getButton('Allow').last().click();
    await phone.tapButton('Attach photo');
    await phone.tapButton('Choose from library');
    await phone.getField('Message').fill('/e');
    await saveScreenshot('chat-composer');
    await phone.sendMessage('Use this as the banner');
    await phone.page.evaluate(() => globalThis.fakeServices.photoPicker.setSelection({ status: 'denied' }));
    await phone.tapButton('Attach photo');
    await phone.tapButton('Take a photo');
    await saveScreenshot('chat-photo');
    await phone.tapButton('Open image');
    await saveScreenshot('chat-image');
    await phone.tapButton('Back');

    await phone.tapButton(/^Mode and model/);
    await saveScreenshot('chat-settings');
    await phone.tapButton('Close');
    await phone.getButton('Session options').last().click();
    await saveScreenshot('session-details');
    await phone.tapButton('Back');

    link.stop();
    await saveScreenshot('chat-offline');
});

test('questions', async ({ phone, openChat, saveScreenshot }) => {
    await openChat('/say Ready');
    await phone.sendMessage('/form');
    await phone.page.getByRole('radio', { name: 'yarn' }).last().click();
    await saveScreenshot('chat-form');
    await phone.getButton('Skip').last().click();
    await expect(phone.getButton('Stop')).toBeHidden();

    await phone.sendMessage('/ask-twice');
    await expect(phone.getButton(/^1 of 2/)).toBeVisible();
    await saveScreenshot('chat-two-questions');
    await phone.tapButton('Stop');
    await expect(phone.getButton('Stop')).toBeHidden();

    await phone.sendMessage('/plan 200');
    await expect(phone.getButton('Allow').last()).toBeEnabled();
    await phone.page.setViewportSize({ width: 360, height: 340 });
    await phone.getField('Message').fill('Skip table 7');
    await saveScreenshot('chat-plan-above-keyboard');
});
