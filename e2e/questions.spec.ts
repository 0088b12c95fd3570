import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/fixtures';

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
