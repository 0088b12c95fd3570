import { expect } from '@playwright/test';
import { startSession } from '@sidedesk/harness/TestSession';
import { connectClient, createClient } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { test as baseTest } from './fixtures';

const PANEL_WIDTH = 300;
const CROWN_POINTS_PER_TURN = 160;

/** The fake watch and the fake notifications beside the preview. */
class SidePanel {
    constructor(page, server) {
        this.page = page;
        this.server = server;
        this.watch = page.getByTestId('watch-screen');
        this.notifications = page.getByTestId('notification');
    }

    async tapWatchButton(name) {
        await this.watch.getByRole('button', { name }).click();
    }

    async turnCrown(turnCount) {
        const { x, y } = await this.page.getByTestId('watch-crown').boundingBox();
        await this.page.mouse.move(x + 5, y + 5);
        await this.page.mouse.down();
        await this.page.mouse.move(x + 5, y + 5 + turnCount * CROWN_POINTS_PER_TURN, { steps: 20 });
        await this.page.mouse.up();
    }

    /** Stays on the preview's origin, whose storage the fixtures' scripts need. */
    async closeApp() {
        await this.page.goto(new URL('/metadata.json', process.env.PREVIEW_URL).href);
    }

    async waitForPush() {
        await expect.poll(() => this.server.pushes).toHaveLength(1);
    }

    async tapNotificationButton(name) {
        await this.notifications.getByRole('button', { name }).click();
    }

    async replyToNotification(text) {
        await this.notifications.getByRole('textbox').fill(text);
        await this.tapNotificationButton('Reply');
    }
}

export { expect };

export const test = baseTest.extend({
    /** Pairs the app and shows the panel. The window grows, so the app keeps its width. */
    panel: async ({ page, phone, daemon, server }, provide) => {
        const { width, height } = page.viewportSize();
        await page.setViewportSize({ width: width + PANEL_WIDTH, height });
        await page.addInitScript(() => history.replaceState(null, '', '?panel'));
        await phone.pairWithDaemon(daemon);
        await provide(new SidePanel(page, server));
    },
    /** Starts a session from another paired device. */
    startOtherSession: async ({ daemon }, provide) => {
        const { keys } = await completePairing(daemon);
        const client = await connectClient(createClient(keys, daemon.address));
        await provide((prompt) => startSession({ daemon, client }, prompt));
    },
});

export async function openNotificationSettings(phone) {
    await phone.openTab('More');
    await phone.tapButton(/^Notifications/);
}
