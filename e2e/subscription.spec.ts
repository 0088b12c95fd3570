import { TEST_EMAIL } from '@sidedesk/harness/testServer';
import { expect, test } from './support/fixtures';

test.beforeEach(({ account, daemon }) => account.phone.pairWithDaemon(daemon));

test('opens Subscription when a free user pairs a second computer', async ({ phone, account }) => {
    await account.openComputers();

    await phone.tapButton('Pair another computer');

    await expect(phone.page.getByRole('heading', { name: 'Subscription', exact: true })).toBeVisible();
});

test("a free user's app and daemon send the server nothing", async ({ phone, account, daemon, server }) => {
    await account.openSubscription();
    await phone.tapButton('Back');
    await phone.setForeground(true);
    await daemon.stop();
    await phone.changeNetwork();
    await expect(phone.page.getByRole('alert').getByText('Unreachable')).toBeVisible();

    await fetch(`${server.url}/marker`);

    expect(server.logLines.flatMap((line) => JSON.parse(line).req?.url ?? [])).toEqual(['/marker']);
});

test('signs in with the code sent by SMTP and buys the yearly plan', async ({ phone, account, server }) => {
    await account.signIn();

    await phone.tapButton(/^Yearly plan/);
    await phone.tapButton('Subscribe');

    await expect(account.getPlanHeading('Yearly plan')).toBeVisible();
    expect(server.mails).toMatchObject([{ recipient: TEST_EMAIL }]);
});

test('restores a purchase made on another device', async ({ phone, account }) => {
    await account.callBilling('simulatePurchaseElsewhere', 'monthly');
    await account.signIn();

    await phone.tapButton('Restore purchases');

    await expect(account.getPlanHeading('Monthly plan')).toBeVisible();
});

test('returns to the free plan after a lapse', async ({ phone, account }) => {
    await account.subscribeWithRemoteAccess();

    await account.callBilling('simulateLapse');
    await account.openSubscription();

    await expect(phone.getText(/^Your subscription ended on/)).toBeVisible();
});

test('shows an error and keeps the plan when billing fails', async ({ phone, account }) => {
    await account.signIn();
    await account.callBilling('setOutcome', 'failure');

    await phone.tapButton('Subscribe');

    await expect(phone.getText(/^The store is not available/)).toBeVisible();
    await expect(account.getPlanHeading('Free plan')).toBeVisible();
});

test('deletes the account and leaves the screen usable', async ({ phone, account }) => {
    await account.signIn();

    await phone.tapButton('Delete account');
    await phone.tapButton('Delete');

    await phone.tapButton('Sign in to subscribe');
    await expect(phone.getField('Email')).toBeVisible();
});
