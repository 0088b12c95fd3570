import { connectClient, createClient } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { startSession } from '@sidedesk/harness/TestSession';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, daemon }) => {
    phone.hasSeenTours = false;
    await phone.pairWithDaemon(daemon);
});

function getTip({ page }) {
    return page.getByRole('alert', { name: 'Tip' });
}

test('points at a button on the first visit to its screen', async ({ phone, page }) => {
    await phone.tapButton('Got it');
    await phone.openTab('More');

    await phone.tapButton(/^Processes/);

    await expect(getTip(phone)).toContainText('Save a dev server');
    expect(await page.getByTestId('tour-ring').boundingBox()).toEqual(
        await phone.getButton('Add dev server').first().boundingBox(),
    );
});

test('does not repeat a dismissed tip after a restart', async ({ phone }) => {
    await phone.tapButton('Got it');

    await phone.openApp();
    await phone.openTab('Files');

    await expect(getTip(phone)).toContainText('Finds files by name');
});

test("skips the rest of a screen's tips", async ({ phone, page }) => {
    await phone.openTab('Files');

    await phone.tapButton('Skip');

    const preferences = JSON.parse(await page.evaluate(() => localStorage['preferences/preferences']));
    expect(preferences.values.toursSeen).toEqual(['computerSwitcher', 'fileSearch']);
});

test('repeats the tips from More', async ({ phone }) => {
    await phone.tapButton('Got it');
    await phone.openTab('More');

    await phone.tapButton(/^Show tips again/);

    await expect(getTip(phone)).toContainText('Tap it to switch');
});

test('gives way to a question until it is answered', async ({ phone, daemon }) => {
    await expect(getTip(phone)).toBeVisible();
    const client = await connectClient(createClient((await completePairing(daemon)).keys, daemon.address));

    await startSession({ daemon, client }, '/ask npm install');

    await expect(getTip(phone)).toBeHidden();
    await phone.tapButton('Deny');
    await expect(getTip(phone)).toBeVisible();
});
