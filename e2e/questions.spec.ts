import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/pairedFixtures';

/** What the keyboard leaves of a 360 by 640 screen. */
const SPACE_ABOVE_KEYBOARD = { width: 360, height: 340 };

test('shows a high-risk command and returns to running after Allow', async ({ phone, daemon, openChat }) => {
    await openChat('/ask-and-continue rm -rf build', 'Waiting');
    const card = phone.page.getByTestId('question-card').filter({ visible: true });
    await expect(card.getByText('rm -rf build')).toBeVisible();
    await expect(card.getByText('High', { exact: true })).toBeVisible();

    await phone.tapButton('Allow');

    await expect(phone.getText('Running')).toBeVisible();
    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('allow: rm -rf build');
});

test('answers the pending question with text from the composer', async ({ phone, daemon, openChat }) => {
    await openChat('/ask npm install', 'Waiting');
    await expect(phone.getButton('Allow')).toBeVisible();

    await phone.sendMessage('use yarn');

    await expect(phone.getText(/Answered on Preview phone/)).toBeVisible();
    await expect(phone.getText('Understood: use yarn')).toBeVisible();
    expect(readFakeAgentLog(daemon.home).slice(1)).toEqual(['cancelled: npm install', 'prompt: use yarn']);
});

test('takes the demo agent through a low, a medium and a high question', async ({ phone, daemon, openPairedApp }) => {
    await openPairedApp();
    await phone.startFirstSession('Add a discount to the cart');

    for (const reason of ['Only reads', 'Changes files in this project', 'Deletes or overwrites data']) {
        await expect(phone.getText(reason)).toBeVisible();
        await phone.tapButton('Allow');
    }

    await expect(phone.getText(/^All done/)).toBeInViewport();
    expect(readFileSync(join(daemon.home.projectDirectory, 'src/cart.js'), 'utf8')).toContain('applyDiscount');
});

test('shows why the agent failed and resends the prompt', async ({ phone, daemon, openChat }) => {
    await openChat('/quota', 'Failed');
    await expect(phone.getText(/resets at 17:00/)).toBeVisible();

    await phone.tapButton('Retry');

    await expect.poll(() => readFakeAgentLog(daemon.home)).toEqual(['prompt: /quota', 'prompt: /quota']);
});

test('disables the card on a second device and names the one that answered', async ({ phone, openChat }) => {
    const sessionOnOtherDevice = await openChat('/ask npm install', 'Waiting');
    await expect(phone.getButton('Deny')).toBeEnabled();

    await sessionOnOtherDevice.chooseOption('allow');

    await expect(phone.getText('Answered on Test phone')).toBeVisible();
    await expect(phone.getButton('Deny')).toBeDisabled();
});

test('sends a form with several choices and free text only on Submit', async ({ phone, daemon, openChat }) => {
    await openChat('/form', 'Waiting');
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

test('shows all of a long plan above the keyboard, and sends text as a revision request', async ({
    phone,
    daemon,
    openChat,
}) => {
    await openChat('/plan 200', 'Waiting');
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

test('keeps the buttons of a 40-line command above the keyboard', async ({ phone, openChat }) => {
    await openChat(`/ask ${'echo step\n'.repeat(40)}`, 'Waiting');

    await phone.page.setViewportSize(SPACE_ABOVE_KEYBOARD);
    await phone.getField('Message').fill('wait');

    for (const name of ['Deny', 'Always allow', 'Allow', 'Send']) {
        await expect(phone.getButton(name)).toBeInViewport({ ratio: 1 });
    }
});
