import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, openNotificationSettings, test } from './support/sidePanel';

test('opens the session from a notification that names its topic and computer', async ({
    panel,
    phone,
    startOtherSession,
}) => {
    await phone.openTab('More');
    await startOtherSession('/title Add a discount');
    await expect(panel.notifications).toContainText(/Add a discount.*Studio.*finished/);

    await panel.tapNotificationButton('Open');

    await expect(phone.page.getByTestId('message-list')).toBeVisible();
});

test('opens the session once from a cold start', async ({ panel, phone, page, startOtherSession }) => {
    await phone.setForeground(false);
    const question = await (await startOtherSession('/ask npm install')).waitForQuestion();
    await expect(panel.notifications).toHaveCount(1);
    await page.evaluate((id) => globalThis.fakeServices.notifier.pressBeforeLaunch(id), question.id);

    await page.reload();

    await expect(page.getByTestId('message-list')).toBeVisible();
    await phone.tapButton('Back');
    await expect(phone.getButton('New session')).toBeVisible();
});

test('answers the question with a reply', async ({ panel, phone, daemon, startOtherSession }) => {
    await phone.setForeground(false);
    const session = await startOtherSession('/ask npm install');

    await panel.replyToNotification('use yarn');

    await expect(phone.getText('Understood: use yarn')).toBeVisible();
    expect((await session.waitForQuestion('answered')).resolution.answeredBy).toBe('notification');
    expect(readFakeAgentLog(daemon.home).slice(1)).toEqual(['cancelled: npm install', 'prompt: use yarn']);
});

test('keeps the reply and sends nothing after a failed unlock', async ({ panel, phone, page, startOtherSession }) => {
    await phone.setForeground(false);
    await page.evaluate(() => globalThis.fakeServices.setUnlockResult(false));
    const session = await startOtherSession('/ask npm install');

    await panel.replyToNotification('use yarn');

    await expect(phone.getText('Answer not delivered')).toBeVisible();
    await phone.tapButton('OK');
    await expect(phone.getText('use yarn')).toBeVisible();
    expect(session.listQuestions()).toHaveLength(1);
});

test('withdraws the notification when another device answers', async ({ panel, phone, startOtherSession }) => {
    await phone.setForeground(false);
    const session = await startOtherSession('/ask-and-continue npm install');
    await expect(panel.notifications).toHaveCount(1);

    await session.chooseOption('allow');

    await expect(panel.notifications).toHaveCount(0);
});

test('notifies only of the session whose chat is not open', async ({ panel, phone, startOtherSession }) => {
    await phone.startFirstSession('/say Hello');
    await phone.sendMessage('/ask npm install');
    await expect(phone.getButton('Allow')).toBeVisible();

    await startOtherSession('/quota');

    await expect(panel.notifications).toHaveText([/failed/]);
});

test('shows only the badge when the permission is denied', async ({ panel, phone, page, startOtherSession }) => {
    await page.evaluate(() => globalThis.fakeServices.notifier.setPermission(false));
    await phone.setForeground(true);
    await phone.openTab('More');

    await startOtherSession('/ask npm install');

    await expect(page.getByRole('tab', { name: 'Agents' })).toContainText('1');
    await openNotificationSettings(phone);
    await expect(phone.getButton('Open Settings')).toBeVisible();
    await expect(panel.notifications).toHaveCount(0);
});

test('sends a test notification', async ({ panel, phone }) => {
    await openNotificationSettings(phone);

    await phone.tapButton('Send a test notification');

    await expect(panel.notifications).toContainText('Notifications work');
});

test('opens the session from a generic push that was sent while the app was closed', async ({
    panel,
    phone,
    page,
    startOtherSession,
}) => {
    await openNotificationSettings(phone);
    const pushSwitch = page.getByRole('switch', { name: 'Push notifications' });
    await pushSwitch.click();
    await phone.tapButton('Turn on');
    await expect(pushSwitch).toBeChecked();
    await expect(pushSwitch).toBeEnabled();
    await panel.closeApp();
    await startOtherSession('/ask npm install');
    await panel.waitForPush();
    await phone.openApp();

    await phone.tapButton('Deliver queued pushes');

    await expect(panel.notifications).toHaveText(['An agent needs your answerOpen Sidedesk to see the question.Open']);
    await panel.tapNotificationButton('Open');
    await expect(page.getByTestId('message-list')).toBeVisible();
});
