import { createFakeDaemon, FAKE_PAIRING_CODE } from '@sidedesk/fakes/network/createFakeDaemon';
import { stopAfterTest } from '@sidedesk/harness/cleanups';
import { pressButton, renderPairedApp, startRuntime, typeText } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const SERVER_URL = 'https://server.example.test';
const SESSION_TOKEN = 'ab'.repeat(32);
const FREE = { plan: 'free', active: false };
const MONTHLY = { plan: 'monthly', active: true, expiresAt: Date.now() + 3_600_000 };

/** Services whose server answers each path from `responses`. A body with a `code` is an error; a missing one, no reply. */
function createServerServices(responses) {
    async function fetchResponse(url) {
        const body = await responses[url.replace(SERVER_URL, '')];
        if (!body) {
            throw new TypeError('Network request failed');
        }
        return { ok: !body.code, json: async () => body };
    }
    return { serverUrl: SERVER_URL, fetch: fetchResponse };
}

async function startSignedInRuntime(entitlement) {
    const responses = { '/auth/verify-code': { sessionToken: SESSION_TOKEN, entitlement } };
    const app = await startRuntime(createServerServices(responses));
    await app.runtime.account.verifyCode('ada@example.test', '123456');
    return { ...app, responses, account: app.runtime.account };
}

async function openMoreRow(name) {
    fireEvent.press(screen.getByRole('tab', { name: 'More' }));
    await pressButton(name);
}

it('stores the session token only in the secure store', async () => {
    const { storage } = await startSignedInRuntime(FREE);

    expect(Object.keys(storage).filter((key) => storage[key].includes(SESSION_TOKEN))).toEqual(['secure/account']);
});

it('keeps the last entitlement after a restart with the server down', async () => {
    const { storage } = await startSignedInRuntime(MONTHLY);
    const { account } = (await startRuntime({ storage, ...createServerServices({}) })).runtime;

    await expect(account.refreshEntitlement()).rejects.toMatchObject({ code: 'server_unreachable' });

    expect(account.store.getState().isEntitled).toBe(true);
});

it('keeps the last entitlement, but not the session, when the server refuses the session', async () => {
    const { account, responses } = await startSignedInRuntime(MONTHLY);
    responses['/entitlement'] = { code: 'signed_out', message: '' };

    await account.refreshEntitlement().catch(() => undefined);

    expect(account.store.getState()).toMatchObject({ isEntitled: true, session: undefined });
});

it('ends the last entitlement at its expiry without the server', async () => {
    const { account, services } = await startSignedInRuntime(MONTHLY);
    jest.spyOn(Date, 'now').mockReturnValue(MONTHLY.expiresAt);

    services.lifecycle.setForeground(true);

    expect(account.store.getState().isEntitled).toBe(false);
});

it('does not charge again when a purchase is retried after a server failure', async () => {
    const { account, services, responses } = await startSignedInRuntime(FREE);
    const purchasePlan = jest.spyOn(services.billing, 'purchasePlan');
    await account.purchasePlan('monthly').catch(() => undefined);
    responses['/receipts'] = MONTHLY;

    expect(await account.purchasePlan('monthly')).toEqual(MONTHLY);

    expect(purchasePlan).toHaveBeenCalledTimes(1);
});

it('treats a dismissed purchase as neither a plan nor an error', async () => {
    const { account, services } = await startSignedInRuntime(FREE);
    services.billing.setOutcome('cancel');

    await expect(account.purchasePlan('monthly')).resolves.toBeUndefined();
});

it('keeps a cancelled plan active, as one that does not renew', async () => {
    const { account, services, responses } = await startSignedInRuntime(FREE);
    const { expiresAt } = await services.billing.purchasePlan('monthly');
    responses['/receipts'] = responses['/entitlement'] = { ...MONTHLY, expiresAt };
    await account.refreshEntitlement();

    await services.billing.simulateCancel();
    await account.refreshEntitlement();

    expect(account.store.getState()).toMatchObject({ isEntitled: true, willRenew: false });
});

it('ignores a slow refresh that started before a purchase', async () => {
    const { account, responses } = await startSignedInRuntime(FREE);
    let sendSlowResponse;
    responses['/entitlement'] = new Promise((resolve) => (sendSlowResponse = resolve));
    responses['/receipts'] = MONTHLY;
    const refresh = account.refreshEntitlement();
    await account.purchasePlan('monthly');

    sendSlowResponse(FREE);
    await refresh;

    expect(account.store.getState().isEntitled).toBe(true);
});

it('turns remote access off on a computer that has a token that this device lacks', async () => {
    const daemon = stopAfterTest(await createFakeDaemon({ hello: { hasRelayToken: true } }));
    const { runtime } = await startRuntime();

    await runtime.computers.addComputer(daemon.pairing, [daemon.address]);

    await waitFor(() => expect(daemon.listReceived('relay.disable')).toHaveLength(1));
});

it('lets a free user pair again with their one computer', async () => {
    const { daemon } = await renderPairedApp();
    daemon.sendEvent('unpaired', {});

    await pressButton('Pair again');
    await typeText('Pairing code', FAKE_PAIRING_CODE);
    await pressButton('Words match');

    expect(await screen.findByText('Studio · Local')).toBeVisible();
});

it('opens Subscription from the Remote access switch on the free plan', async () => {
    await renderPairedApp({ 'share.list': { directories: [] } }, createServerServices({}));
    await openMoreRow('Computers');
    await pressButton('In use');

    fireEvent(await screen.findByLabelText('Remote access'), 'valueChange', true);

    expect(await screen.findByText('Sign in to subscribe')).toBeVisible();
});

it('says so when the build has no server address', async () => {
    await renderPairedApp();

    await openMoreRow('Subscription');

    expect(await screen.findByText(/has no server address/)).toBeVisible();
});

it('retries a code request from the banner', async () => {
    const responses = {};
    await renderPairedApp({}, createServerServices(responses));
    await openMoreRow('Subscription');
    await pressButton('Sign in to subscribe');
    await typeText('Email', ' Ada@Example.test ');
    await pressButton('Send code');
    await screen.findByText(/^Could not reach the Sidedesk server/);

    responses['/auth/request-code'] = {};
    await pressButton('Retry');

    expect(await screen.findByText('Type the six digits we sent to ada@example.test.')).toBeVisible();
});
