import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';
import { PhonePage } from './support/PhonePage';

/** What the keyboard leaves of a 360 by 640 screen. */
const SPACE_ABOVE_KEYBOARD = { width: 360, height: 340 };

test.beforeEach(({ phone, daemon }) => phone.pairWithDaemon(daemon));

test('shows a high-risk command and returns to running after Allow', async ({ phone, daemon }) => {
    await phone.startFirstSession('/ask-and-continue rm -rf build');
    const card = phone.page.getByTestId('question-card').filter({ visible: true });
    await expect(card.getByText('rm -rf build')).toBeVisible();
    await expect(card.getByText('High', { exact: true })).toBeVisible();

    await phone.tapButton('Allow');

    await expect(phone.getText('Running')).toBeVisible();
    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('allow: rm -rf build');
});

test('answers the pending question with text from the composer', async ({ phone, daemon }) => {
    await phone.startFirstSession('/ask npm install');
    await expect(phone.getButton('Allow')).toBeVisible();

    await phone.sendMessage('use yarn');

    await expect(phone.getText(/Answered on Preview phone/)).toBeVisible();
    await expect(phone.getText('Understood: use yarn')).toBeVisible();
    expect(readFakeAgentLog(daemon.home).slice(1)).toEqual(['cancelled: npm install', 'prompt: use yarn']);
});

test('answers a question that is pinned on the Agents tab', async ({ phone, daemon }) => {
    await phone.startFirstSession('/ask npm install');
    await phone.tapButton('Back');

    await phone.tapButton('Deny');

    await expect(phone.getText('Idle')).toBeVisible();
    expect(readFakeAgentLog(daemon.home)).toContain('deny: npm install');
});

test('takes the demo agent through a low, a medium and a high question', async ({ phone, daemon }) => {
    await phone.startFirstSession('Add a discount to the cart');

    for (const reason of ['Only reads', 'Changes files in this project', 'Deletes or overwrites data']) {
        await expect(phone.getText(reason)).toBeVisible();
        await phone.tapButton('Allow');
    }

    await expect(phone.getText(/^All done/)).toBeInViewport();
    expect(readFileSync(join(daemon.home.projectDirectory, 'src/cart.js'), 'utf8')).toContain('applyDiscount');
});

test('shows why the agent failed and resends the prompt', async ({ phone, daemon }) => {
    await phone.startFirstSession('/quota');
    await expect(phone.getText(/resets at 17:00/)).toBeVisible();

    await phone.tapButton('Retry');

    await expect.poll(() => readFakeAgentLog(daemon.home)).toEqual(['prompt: /quota', 'prompt: /quota']);
});

test('disables the card on a second device and names the one that answered', async ({ phone, daemon, browser }) => {
    const secondPhone = new PhonePage(await browser.newPage());
    await secondPhone.pairWithDaemon(daemon);
    await phone.startFirstSession('/ask npm install');
    await expect(secondPhone.getButton('Deny')).toBeEnabled();

    await phone.tapButton('Allow');

    await expect(secondPhone.getText('Answered on Preview phone')).toBeVisible();
    await expect(secondPhone.getButton('Deny')).toBeDisabled();
    await secondPhone.page.close();
});

test('answers the second of two pending questions first', async ({ phone, daemon }) => {
    await phone.startFirstSession('/ask-twice');

    await phone.tapButton(/^1 of 2/);
    await phone.tapButton('Deny');

    await expect.poll(() => readFakeAgentLog(daemon.home).slice(1)).toEqual(['deny: npm run lint']);
});

test('sends a form with several choices and free text only on Submit', async ({ phone, daemon }) => {
    await phone.startFirstSession('/form');
    await phone.page.getByRole('radio', { name: 'yarn' }).click();
    await phone.page.getByRole('checkbox', { name: 'Lint' }).click();
    await phone.page.getByRole('checkbox', { name: 'Tests' }).click();
    await phone.getField(/Which checks should run/).fill('Spelling');
    expect(readFakeAgentLog(daemon.home)).toEqual(['prompt: /form']);

    await phone.tapButton('Submit');

    await expect
        .poll(() => readFakeAgentLog(daemon.home).at(-1))
        .toMatch(/Answer: yarn.*Answer: Lint, Tests, Spelling/s);
});

test('shows all of a long plan above the keyboard, and sends text as a revision request', async ({ phone, daemon }) => {
    await phone.startFirstSession('/plan 200');
    await expect(phone.getButton('Allow')).toBeEnabled();
    await phone.page.setViewportSize(SPACE_ABOVE_KEYBOARD);
    await phone.getField('Message').fill('skip table 7');

    await phone.getText('Migrate price table 200').scrollIntoViewIfNeeded();
    await expect(phone.getText('Migrate price table 200')).toBeInViewport();
    await expect(phone.getButton('Allow')).toBeInViewport({ ratio: 1 });
    await phone.tapButton('Send');

    await expect
        .poll(() => readFakeAgentLog(daemon.home).slice(1))
        .toEqual(['cancelled: Plan', 'prompt: skip table 7']);
});

test('keeps the buttons of a 40-line command above the keyboard', async ({ phone }) => {
    await phone.startFirstSession(`/ask ${'echo step\n'.repeat(40)}`);

    await phone.page.setViewportSize(SPACE_ABOVE_KEYBOARD);
    await phone.getField('Message').fill('wait');

    for (const name of ['Deny', 'Always allow', 'Allow', 'Send']) {
        await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
    }
});
