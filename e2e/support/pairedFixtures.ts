import { connectClient, createClient } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { startSession } from '@sidedesk/harness/TestSession';
import { test as baseTest, expect } from './fixtures';

export { expect };

/** Runs in every frame of the page. A sandboxed preview frame has no storage. */
function storePairing({ record, keys }) {
    if (window === window.top) {
        localStorage['preferences/computers'] ??= JSON.stringify({ version: 1, records: [record] });
        localStorage[`secure/pairing.${record.fingerprint}`] ??= JSON.stringify(keys);
    }
}

/** Sets up pairings and sessions through the protocol, which is faster than through the screens. */
export const test = baseTest.extend({
    /** Another device that is connected to `daemon`. */
    client: async ({ daemon }, provide) => {
        const { keys } = await completePairing(daemon);
        await provide(await connectClient(createClient(keys, daemon.address)));
    },
    /** Opens the Agents tab of a phone that reaches `daemon` through `link`. */
    openPairedApp: async ({ phone, daemon, link }, provide) => {
        await provide(async () => {
            const { keys, computerName: name, ...identity } = await completePairing(daemon, 'Preview phone');
            const record = { ...identity, name, addresses: [link.address], pairedAt: Date.now() };
            await phone.page.addInitScript(storePairing, { record, keys });
            await phone.openApp();
            await expect(phone.getText(/ · Local$/)).toBeVisible();
        });
    },
    /** Starts a session, and opens its chat once the list shows `stateLabel`. */
    openChat: async ({ phone, daemon, client, openPairedApp }, provide) => {
        await provide(async (prompt, stateLabel = 'Idle') => {
            const [session] = await Promise.all([startSession({ daemon, client }, prompt), openPairedApp()]);
            await phone.tapButton(new RegExp(`Demo agent.* ${stateLabel}`));
            await expect(phone.page.getByTestId('message-list')).toBeVisible();
            return session;
        });
    },
});
