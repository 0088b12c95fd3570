import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { startPairing } from '@sidedesk/harness/testPairing';
import { expect, test } from './support/fixtures';

test('pairs with a discovered computer after the same four words appear on both', async ({ phone, daemon }) => {
    const pairing = await startPairing(daemon);
    await phone.openApp();
    await phone.chooseDaemon(daemon);

    await phone.getField('Pairing code').fill(pairing.code);
    await expect(phone.page.getByTestId('verification-word')).toHaveText(await pairing.waitForWords());
    await phone.tapButton('Words match');

    await expect(phone.getText('No sessions yet')).toBeVisible();
    await expect(phone.getButton('New session')).toBeEnabled();
});

test('fails on both sides after five wrong codes', async ({ phone, daemon }) => {
    const pairing = await startPairing(daemon);
    await phone.openApp();
    await phone.chooseDaemon(daemon);

    for (const remainingCount of [4, 3, 2, 1]) {
        await phone.getField('Pairing code').fill(pairing.wrongCode);
        await expect(phone.getText(new RegExp(`Wrong code. ${remainingCount} attempt`))).toBeVisible();
    }
    await phone.getField('Pairing code').fill(pairing.wrongCode);

    await expect(phone.getText(/Too many wrong codes/)).toBeVisible();
    expect(await pairing.outcome).toEqual({ type: 'failed', code: 'pairing_attempts_exhausted' });
});

test('stores nothing when the user cancels at the words', async ({ phone, daemon }) => {
    const pairing = await startPairing(daemon);
    await phone.openApp();
    await phone.chooseDaemon(daemon);
    await phone.getField('Pairing code').fill(pairing.code);

    await phone.tapButton('Cancel');

    expect(await pairing.outcome).toEqual({ type: 'failed', code: 'pairing_cancelled' });
    expect(await daemon.control.sendRequest('devices.list')).toEqual([]);
    expect((await phone.page.evaluate(() => Object.keys(localStorage))).join()).not.toMatch(/pairing|computers/);
});

test('says that a code has expired', async ({ phone }) => {
    const daemon = await startTestDaemon({ limits: { pairingCodeLifetimeMs: 1 } });
    const pairing = await startPairing(daemon);
    await phone.openApp();
    await phone.chooseDaemon(daemon);

    await phone.getField('Pairing code').fill(pairing.code);

    await expect(phone.getText(/The code expired/)).toBeVisible();
});

test('pairs through a typed address', async ({ phone, daemon }) => {
    await phone.openApp();
    await phone.tapButton('Enter address manually');

    await phone.getField('Address').fill(` ws://127.0.0.1:${daemon.address.port} `);
    await phone.tapButton('Continue');
    await phone.getField('Pairing code').fill((await startPairing(daemon)).code);
    await phone.tapButton('Words match');

    await expect(phone.getText('Studio · Local')).toBeVisible();
});

test('pairs although the first advertised address does not respond', async ({ phone, daemon, link }) => {
    link.discardTraffic();

    await phone.pairWithDaemon(daemon, [link.address, daemon.address]);

    expect(await daemon.control.sendRequest('devices.list')).toMatchObject([{ isConnected: true }]);
});

test('pairs again after the computer revoked the phone', async ({ phone, daemon }) => {
    await phone.pairWithDaemon(daemon);
    const [device] = await daemon.control.sendRequest('devices.list');
    await daemon.control.sendRequest('devices.revoke', { deviceId: device.id });

    await phone.tapButton('Pair again');
    await phone.getField('Pairing code').fill((await startPairing(daemon)).code);
    await phone.tapButton('Words match');

    await expect(phone.getText('Studio · Local')).toBeVisible();
});
