import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createFakeLink } from '@sidedesk/fakes/network/createFakeLink';
import { runCleanups, stopAfterTest } from '@sidedesk/harness/cleanups';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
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
        await provide(new PhonePage(page));
        expect(pageErrors).toEqual([]);
    },
    /** Writes screenshots/<size>/<name>.png. */
    saveScreenshot: async ({ page }, provide, { project }) => {
        await provide(async (name) => {
            await page.waitForTimeout(ANIMATION_TIME_MS);
            const sizeName = project.name.replace('screenshots-', '');
            await page.screenshot({ path: join(REPOSITORY_DIRECTORY, 'screenshots', sizeName, `${name}.png`) });
        });
    },
});
