import { createFakeReceipt } from '@sidedesk/fakes/billing/fakeReceipts';
import { openServerStores } from '@sidedesk/harness/serverProcess';
import { signInAccount, startTestServer } from '@sidedesk/harness/testServer';
import { expect, it } from 'vitest';
import { DAY_MS } from '../durations';

const PURCHASE = { purchaseId: 'purchase-1', plan: 'yearly', expiresAt: Date.now() + DAY_MS };
const RENEWAL = { ...PURCHASE, expiresAt: PURCHASE.expiresAt + DAY_MS };

function submitPurchase(server, sessionToken, purchase) {
    return server.client.sendRequest('submitReceipt', { receipt: createFakeReceipt(purchase) }, sessionToken);
}

async function startServerWithPurchase() {
    const server = await startTestServer();
    const sessionToken = await signInAccount(server);
    return { server, sessionToken, entitlement: await submitPurchase(server, sessionToken, PURCHASE) };
}

it('activates the plan of a valid receipt', async () => {
    const { entitlement } = await startServerWithPurchase();

    expect(entitlement).toMatchObject({ plan: 'yearly', active: true, expiresAt: PURCHASE.expiresAt });
});

it('refuses a receipt that the validator rejects', async () => {
    const { server, sessionToken } = await startServerWithPurchase();

    const response = server.client.sendRequest('submitReceipt', { receipt: 'forged' }, sessionToken);

    await expect(response).rejects.toMatchObject({ code: 'invalid_receipt' });
});

it('reports a plan as inactive after its expiry', async () => {
    const { server, sessionToken } = await startServerWithPurchase();

    server.advanceTime(DAY_MS);

    expect(await server.client.sendRequest('getEntitlement', undefined, sessionToken)).toMatchObject({
        plan: 'yearly',
        active: false,
    });
});

it('extends the plan on a renewal', async () => {
    const { server, sessionToken } = await startServerWithPurchase();

    expect(await submitPurchase(server, sessionToken, RENEWAL)).toMatchObject({ expiresAt: RENEWAL.expiresAt });
});

it("refuses a receipt for another account's purchase", async () => {
    const { server } = await startServerWithPurchase();

    const response = submitPurchase(server, await signInAccount(server, 'eve@example.test'), RENEWAL);

    await expect(response).rejects.toMatchObject({ code: 'receipt_in_use' });
});

it('frees the receipt of a deleted account', async () => {
    const { server, sessionToken } = await startServerWithPurchase();
    await server.client.sendRequest('deleteAccount', undefined, sessionToken);

    const entitlement = await submitPurchase(server, await signInAccount(server, 'new@example.test'), PURCHASE);

    expect(entitlement.active).toBe(true);
});

it('keeps a revoked plan revoked when its receipt is submitted again', async () => {
    const { server, sessionToken, entitlement } = await startServerWithPurchase();

    openServerStores(server.databasePath).entitlements.revokeEntitlement(entitlement.userId);

    expect(await submitPurchase(server, sessionToken, PURCHASE)).toMatchObject({ active: false });
});
