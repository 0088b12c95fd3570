import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';

const KEYWORD_COLOR = 'rgb(95, 168, 255)';

test.beforeEach(({ phone, daemon }) => phone.pairWithDaemon(daemon));

test('shows a highlighted code block that can be copied', async ({ phone }) => {
    await phone.startFirstSession('/say ```js\nconst total = 0;\n```');
    await expect(phone.getText('const')).toHaveCSS('color', KEYWORD_COLOR);
    await expect(phone.getText('Idle')).toBeVisible();

    await phone.tapButton('Copy code');

    expect(await phone.page.evaluate(() => globalThis.fakeServices.clipboard.readText())).toBe('const total = 0;');
});

test('opens a path in the reply as a file', async ({ phone }) => {
    await phone.startFirstSession('/say See `src/server.js:3`.');

    await phone.page.getByRole('link', { name: 'src/server.js:3' }).click();

    await expect(phone.page.getByRole('heading', { name: 'server.js', exact: true })).toBeVisible();
});

test("collapses a finished turn's tool calls into one row", async ({ phone }) => {
    await phone.startFirstSession('/explain');
    await expect(phone.getButton('2 steps')).toBeVisible();
    await expect(phone.getText('totalCents')).toBeHidden();

    await phone.tapButton('2 steps');

    await expect(phone.getText('totalCents')).toBeVisible();
});

test('shows an edit inline and opens its diff', async ({ phone }) => {
    await phone.startFirstSession('/edit');
    await phone.tapButton('Allow');
    await expect(phone.getText('Idle')).toBeVisible();
    await expect(phone.page.getByTestId('message-list')).toContainText('export function applyDiscount');

    await phone.tapButton('Open diff of cart.js');

    await expect(phone.page.getByRole('heading', { name: 'cart.js' })).toBeVisible();
});

test('says that a very large output is truncated', async ({ phone }) => {
    await phone.startFirstSession('/output 10000');

    await phone.tapButton(/cat build.log/);

    await expect(phone.getText(/142,000 characters in the middle are left out/)).toBeVisible();
});

test('queues a message during a turn and delivers it after Stop', async ({ phone, daemon }) => {
    await phone.startFirstSession('/work 600000');
    await expect.poll(() => readFakeAgentLog(daemon.home)).toHaveLength(1);
    await phone.sendMessage('then deploy');
    await expect(phone.getText('Queued')).toBeVisible();

    await phone.tapButton('Stop');

    await expect(phone.getText('Understood: then deploy')).toBeVisible();
});

test("completes one of the agent's slash commands", async ({ phone }) => {
    await phone.startFirstSession('/say hi');

    await phone.getField('Message').fill('/ex');
    await phone.tapButton(/^\/explain/);

    await expect(phone.getField('Message')).toHaveValue('/explain ');
});

test('changes the model of a session', async ({ phone, daemon }) => {
    await phone.startFirstSession('/say hi');

    await phone.tapButton('Mode and model: Default · Thorough');
    await phone.tapButton('Fast');

    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('model: fast');
});

test('sends a photo, and downloads it again after an app restart', async ({ phone }) => {
    await phone.startFirstSession('/say hi');
    await phone.tapButton('Attach photo');
    await phone.tapButton('Choose from library');
    await expect(phone.getButton('Remove photo')).toBeVisible();
    await phone.sendMessage('like this');
    await expect(phone.getText('Understood: like this [image]')).toBeVisible();

    await phone.openApp();
    await phone.tapButton(/^\/say hi/);

    await expect(phone.getButton('Open image').locator('img')).toHaveJSProperty('naturalWidth', 96);
});

test('explains a denied camera permission and still sends text', async ({ phone }) => {
    await phone.startFirstSession('/say hi');
    await phone.page.evaluate(() => globalThis.fakeServices.photoPicker.setSelection({ status: 'denied' }));

    await phone.tapButton('Attach photo');
    await phone.tapButton('Take a photo');
    await expect(phone.getButton('Open Settings')).toBeVisible();
    await phone.sendMessage('no photo');

    await expect(phone.getText('Understood: no photo')).toBeVisible();
});
