import { expect } from '@playwright/test';
import { TEST_EMAIL, type TestServer } from '@sidedesk/harness/testServer';
import type { PhonePage } from './PhonePage';

/** The Subscription and Computers screens of an app that has `server` as its server. */
export class AccountPage {
    constructor(
        readonly phone: PhonePage,
        readonly server: TestServer,
    ) {}

    /** Calls a method of the fake Billing. */
    async callBilling(methodName, argument) {
        await this.phone.page.evaluate(
            ([name, value]) => globalThis.fakeServices.billing[name](value),
            [methodName, argument],
        );
    }

    getPlanHeading(name) {
        return this.phone.page.getByRole('heading', { name });
    }

    getRemoteAccessSwitch() {
        return this.phone.page.getByRole('switch', { name: 'Remote access' });
    }

    async openSubscription() {
        await this.phone.openTab('More');
        await this.phone.tapButton(/^Subscription/);
    }

    async openComputers() {
        await this.phone.openTab('More');
        await this.phone.tapButton(/^Computers/);
    }

    async openComputer(name) {
        await this.openComputers();
        await this.phone.tapButton(new RegExp(`^${name} (In use|Paired)`));
    }

    /** From the Subscription screen to the code entry. */
    async requestCode() {
        await this.phone.tapButton('Sign in to subscribe');
        await this.phone.getField('Email').fill(TEST_EMAIL);
        await this.phone.tapButton('Send code');
        await expect(this.phone.getText('Check your email')).toBeVisible();
    }

    /** From a tab to the Subscription screen. */
    async signIn() {
        await this.openSubscription();
        await this.requestCode();
        await this.phone.getField('Sign-in code').fill(this.server.getLatestCode());
        await expect(this.phone.getText('Signed in')).toBeVisible();
    }

    /** Signs in, buys the monthly plan, turns remote access on as offered, and returns to the Agents tab. */
    async subscribeWithRemoteAccess() {
        await this.signIn();
        await this.phone.tapButton('Subscribe');
        await this.phone.tapButton('Turn on');
        await expect(this.phone.getText(/^Remote access is on/)).toBeVisible();
        await this.phone.tapButton('Back');
        await this.phone.openTab('Agents');
    }

    async pairAnotherComputer(daemon) {
        await this.openComputers();
        await this.phone.tapButton('Pair another computer');
        await this.phone.completePairing(daemon);
    }
}
