import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/pairedFixtures';
import { spreadFingers } from './support/touchGestures';

const KEYWORD_COLOR = 'rgb(95, 168, 255)';

test('shows a highlighted code block that can be copied', async ({ phone, openChat }) => {
    await openChat('/say ```js\nconst total = 0;\n```');
    await expect(phone.getText('const')).toHaveCSS('color', KEYWORD_COLOR);

    await phone.tapButton('Copy code');

    expect(await phone.page.evaluate(() => globalThis.fakeServices.clipboard.readText())).toBe('const total = 0;');
});

test('opens a path in the reply as a file', async ({ phone, openChat }) => {
    await openChat('/say See `src/server.js:3`.');

    await phone.page.getByRole('link', { name: 'src/server.js:3' }).click();

    await expect(phone.page.getByRole('heading', { name: 'server.js', exact: true })).toBeVisible();
});

test('shows an edit inline and opens its diff', async ({ phone, openChat }) => {
    await openChat('/edit', 'Waiting');
    await phone.tapButton('Allow');
    await expect(phone.getText('Idle')).toBeVisible();
    await expect(phone.page.getByTestId('message-list')).toContainText('export function applyDiscount');

    await phone.tapButton('Open diff of cart.js');

    await expect(phone.page.getByRole('heading', { name: 'cart.js' })).toBeVisible();
});

test('queues a message during a turn and delivers it after Stop', async ({ phone, daemon, openChat }) => {
    await openChat('/work 600000', 'Running');
    await expect.poll(() => readFakeAgentLog(daemon.home)).toHaveLength(1);
    await phone.sendMessage('then deploy');
    await expect(phone.getText('Queued')).toBeVisible();

    await phone.tapButton('Stop');

    await expect(phone.getText('Understood: then deploy')).toBeVisible();
});

test('changes the model of a session', async ({ phone, daemon, openChat }) => {
    await openChat('/say hi');

    await phone.tapButton('Mode and model: Default · Thorough');
    await phone.tapButton('Fast');

    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('model: fast');
});

test('sends a photo, and downloads it again after an app restart', async ({ phone, openChat }) => {
    await openChat('/say hi');
    await phone.tapButton('Attach photo');
    await phone.tapButton('Choose from library');
    await expect(phone.getButton('Remove photo')).toBeVisible();
    await phone.sendMessage('like this');
    await expect(phone.getText('Understood: like this [image]')).toBeVisible();

    await phone.openApp();
    await phone.tapButton(/^\/say hi/);

    await expect(phone.getButton('Open image').locator('img')).toHaveJSProperty('naturalWidth', 96);
});

test('enlarges an image with a pinch', async ({ phone, openChat }) => {
    await openChat('/image');
    await phone.tapButton('Open image');
    const image = phone.page.getByAltText('Image');
    const { width: fittedWidth } = await image.boundingBox();

    await spreadFingers(phone.page);

    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(fittedWidth * 1.5);
});

test('keeps the scroll offset while another screen covers the chat', async ({ phone, openChat }) => {
    const session = await openChat(`/say ${'paragraph\n\n'.repeat(60)}`);
    const list = phone.page.getByTestId('message-list');
    await expect(phone.getButton('Copy message')).toBeInViewport();
    await list.evaluate((element) => (element.scrollTop = 300));
    await expect(phone.getButton('Show the latest message')).toBeVisible();
    const initialHeight = await list.evaluate((element) => element.scrollHeight);

    await phone.tapButton('Session options');
    await session.sendMessage('go on');
    await phone.tapButton('Back');

    await expect.poll(() => list.evaluate((element) => element.scrollHeight)).toBeGreaterThan(initialHeight);
    await expect(list).toHaveJSProperty('scrollTop', 300);
});
