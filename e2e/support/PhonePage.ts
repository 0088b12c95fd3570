import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import { startPairing } from '@sidedesk/harness/testPairing';

// Playwright loads the app package as CommonJS.
const { tourHints } = createRequire(import.meta.url)('../../packages/app/src/strings/tours.ts');

/** Runs in every frame of the page. A sandboxed preview frame has no storage. */
function storeInitialPreferences(values) {
    if (window === window.top) {
        localStorage['preferences/preferences'] ??= JSON.stringify({ version: 1, values });
    }
}

/** The app in the browser preview. Screens lower in the stack stay in the DOM, so every query takes visible elements only. */
export class PhonePage {
    /** Set it to false before the app opens to start as a new user, who is shown the tours. */
    hasSeenTours = true;

    constructor(readonly page: Page) {}

    getText(text) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    getButton(name) {
        return this.page.getByRole('button', { name, exact: true });
    }

    getField(name) {
        return this.page.getByRole('textbox', { name, exact: true });
    }

    async tapButton(name) {
        await this.getButton(name).click();
    }

    async openTab(name) {
        await this.page.getByRole('tab', { name }).click();
    }

    async openApp() {
        if (this.hasSeenTours) {
            await this.page.addInitScript(storeInitialPreferences, { toursSeen: Object.keys(tourHints) });
        }
        await this.page.goto(process.env.PREVIEW_URL);
    }

    /** Makes the fake discovery report `daemon`, at `addresses` if they are given. */
    async announceDaemon(daemon, addresses = [daemon.address]) {
        const { computerName, fingerprint } = await daemon.control.sendRequest('status.get');
        const computer = { name: computerName, fingerprint, addresses, isPairing: true };
        await this.page.evaluate(
            (announced) => globalThis.fakeServices.discovery.announceComputers([announced]),
            computer,
        );
        return computer;
    }

    /** From the Welcome screen to the code entry. */
    async chooseDaemon(daemon, addresses) {
        const { name } = await this.announceDaemon(daemon, addresses);
        await this.tapButton(new RegExp(`^${name}`));
    }

    /** Opens the app and pairs it. */
    async pairWithDaemon(daemon, addresses) {
        await this.openApp();
        await this.completePairing(daemon, addresses);
    }

    /** From the list of computers nearby to the Agents tab. */
    async completePairing(daemon, addresses) {
        await this.chooseDaemon(daemon, addresses);
        await this.getField('Pairing code').fill((await startPairing(daemon)).code);
        await this.tapButton('Words match');
        await expect(this.getText(/ · Local$/)).toBeVisible();
    }

    async sendMessage(text) {
        await this.getField('Message').fill(text);
        await this.tapButton('Send');
    }

    /** Starts a session in the sample repository, which is not trusted yet, and leaves its chat open. */
    async startFirstSession(prompt) {
        await this.tapButton('New session');
        await this.sendMessage(prompt);
        await this.tapButton('Trust and start');
        await expect(this.page.getByTestId('message-list')).toBeVisible();
    }

    async changeNetwork() {
        await this.page.evaluate(() => globalThis.fakeServices.lifecycle.changeNetwork());
    }

    async setForeground(isForeground) {
        await this.page.evaluate((value) => globalThis.fakeServices.lifecycle.setForeground(value), isForeground);
    }
}
