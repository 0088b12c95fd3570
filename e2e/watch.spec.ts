import { readFakeAgentLog } from '@sidedesk/harness/testDaemon';
import { expect, test } from './support/sidePanel';

test('shows "Answer on phone" and no buttons for a high-risk question', async ({ panel, startOtherSession }) => {
    await startOtherSession('/ask rm -rf build');

    await panel.tapWatchButton('rm -rf build');

    await expect(panel.watch.getByText('Answer on phone')).toBeVisible();
    await expect(panel.watch.getByRole('button')).toHaveCount(0);
});

test('answers a medium-risk question with a full crown turn', async ({ panel, phone, daemon }) => {
    await phone.startFirstSession('/ask npm install');
    await panel.tapWatchButton('npm install');
    await panel.tapWatchButton('Allow');

    await panel.turnCrown(1.25);
    await panel.tapWatchButton('Confirm');

    await expect(panel.watch.getByText('Answered', { exact: true })).toBeVisible();
    await expect(phone.getText(/Answered on watch/).first()).toBeVisible();
    await expect.poll(() => readFakeAgentLog(daemon.home)).toContain('allow: npm install');
});

test('answers nothing after a partial crown turn', async ({ panel, startOtherSession }) => {
    const session = await startOtherSession('/ask npm install');
    await panel.tapWatchButton('npm install');
    await panel.tapWatchButton('Allow');

    await panel.turnCrown(0.8);

    await expect(panel.watch.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[5-8]\d$/);
    await expect(panel.watch.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(session.listQuestions()).toHaveLength(1);
});

test('answers a low-risk question with a tap while the app is in the background', async ({
    panel,
    phone,
    startOtherSession,
}) => {
    await phone.setForeground(false);
    const session = await startOtherSession('/ask git status');
    await panel.tapWatchButton('git status');

    await panel.tapWatchButton('Allow');

    expect((await session.waitForQuestion('answered')).resolution.answeredBy).toBe('watch');
});

test('changes from empty to unreachable when the computer stops', async ({ panel, daemon }) => {
    await expect(panel.watch.getByText('No questions')).toBeVisible();

    await daemon.stop();

    await expect(panel.watch.getByText('Unreachable')).toBeVisible();
});
