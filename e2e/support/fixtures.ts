import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { runCleanups, stopAfterTest } from '@sidedesk/harness/cleanups';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { startTestServer } from '@sidedesk/harness/testServer';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { AccountPage } from './AccountPage';
import { PhonePage } from './PhonePage';

const ANIMATION_TIME_MS = 700;

export { expect };

export const test = baseTest.extend({
    cleanups: [
        async ({}, provide) => {
            await provide();
            await runCleanups();
        },
        { auto: true },
    ],
    /** A real daemon with the fake agent and the sample repository. */
    daemon: async ({}, provide) => provide(await startTestDaemon()),
    /** A proxy in front of `daemon` that can fail. */
    link: async ({ daemon }, provide) => provide(stopAfterTest(await createFakeLink(daemon.address.port))),
    /** Fails the test when the app throws. */
    phone: async ({ page }, provide) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        // The error boundary catches a rendering error, which then appears only in the console.
        page.on('console', (message) => message.text().includes('crash report') && pageErrors.push(message.text()));
        await provide(new PhonePage(page));
        expect(pageErrors).toEqual([]);
    },
    /** A real server with the mail catcher. Without this fixture the app has no server address. */
    server: async ({ page }, provide) => {
        const server = await startTestServer();
        // A sandboxed preview frame has no storage.
        await page.addInitScript((url) => window === window.top && localStorage.setItem('serverUrl', url), server.url);
        await provide(server);
    },
    account: async ({ phone, server }, provide) => provide(new AccountPage(phone, server)),
    /** Writes screenshots/<size>/<name>.png. */
    saveScreenshot: async ({ page }, provide, { project }) => {
        await provide(async (name) => {
            await page.waitForTimeout(ANIMATION_TIME_MS);
            const sizeName = project.name.replace('screenshots-', '');
            await page.screenshot({ path: join(REPOSITORY_DIRECTORY, 'screenshots', sizeName, `${name}.png`) });
        });
    },
});
