import { startPairing } from '@sidedesk/harness/testPairing';
import { expect, test } from '../support/fixtures';

test('pairing', async ({ phone, daemon, saveScreenshot }) => {
    await phone.openApp();
    await expect(phone.getText(/No computer found/)).toBeVisible();
    await saveScreenshot('welcome-empty');
    await phone.page.evaluate(() => globalThis.fakeServices.discovery.failScans());
    await saveScreenshot('welcome-denied');

    await phone.tapButton('Enter address manually');
    await phone.getField('Address').fill('192.168.1');
    await phone.tapButton('Continue');
    await saveScreenshot('pair-address');
    await phone.tapButton('Back');

    await phone.announceDaemon(daemon);
    await saveScreenshot('welcome');
    const pairing = await startPairing(daemon);
    await phone.chooseDaemon(daemon);
    await phone.getField('Pairing code').fill(pairing.wrongCode);
    await expect(phone.getText(/Wrong code/)).toBeVisible();
    await phone.getField('Pairing code').fill('482');
    await saveScreenshot('pair-code');
    await phone.getField('Pairing code').fill(pairing.code);
    await expect(phone.getButton('Words match')).toBeVisible();
    await saveScreenshot('pair-words');
});
