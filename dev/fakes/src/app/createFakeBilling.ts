import { type PaidPlan, ProtocolError } from '@sidedesk/protocol';
import type { Billing, BillingPlan, Purchase } from '@/features/subscription/billing';
import type { KeyValueStorage } from '@/services';
import { createFakeReceipt } from '../billing/fakeReceipts';

const STORAGE_KEY = 'fakeSubscription';
const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATIONS_MS: Record<PaidPlan, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const PLANS: BillingPlan[] = [
    { plan: 'monthly', priceText: '$4.99' },
    { plan: 'yearly', priceText: '$39.99' },
];

interface FakeSubscription {
    purchaseId: string;
    plan: PaidPlan;
    expiresAt: number;
    willRenew: boolean;
    isOnThisDevice: boolean;
}

/** With `cancel`, the user dismisses each purchase. With `failure`, the store is unreachable. */
export type FakeBillingOutcome = 'success' | 'cancel' | 'failure';

export interface FakeBilling extends Billing {
    setOutcome(outcome: FakeBillingOutcome): void;
    /** The user cancels the subscription in the store. It lasts until its expiry. */
    simulateCancel(): Promise<void>;
    simulateLapse(): Promise<void>;
    /** A purchase that only `restorePurchases` finds. */
    simulatePurchaseElsewhere(plan: PaidPlan): Promise<void>;
}

/** A store that grants a plan at once, and keeps its one subscription in `storage`. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
    let outcome: FakeBillingOutcome = 'success';

    function assertReachable(): void {
        if (outcome === 'failure') {
            throw new ProtocolError('billing_unavailable', 'The outcome of the fake Billing is "failure"');
        }
    }

    async function readSubscription(): Promise<FakeSubscription | undefined> {
        const json = await storage.getItem(STORAGE_KEY);
        return json ? (JSON.parse(json) as FakeSubscription) : undefined;
    }

    async function updateSubscription(changes: Partial<FakeSubscription>): Promise<void> {
        const subscription = await readSubscription();
        if (subscription) {
            await storage.setItem(STORAGE_KEY, JSON.stringify({ ...subscription, ...changes }));
        }
    }

    function startSubscription(plan: PaidPlan, isOnThisDevice: boolean): Promise<void> {
        const expiresAt = Date.now() + PLAN_DURATIONS_MS[plan];
        const subscription = { purchaseId: String(Date.now()), plan, expiresAt, willRenew: true, isOnThisDevice };
        return storage.setItem(STORAGE_KEY, JSON.stringify(subscription satisfies FakeSubscription));
    }

    async function getEntitlement(): Promise<Purchase | undefined> {
        assertReachable();
        const subscription = await readSubscription();
        return subscription?.isOnThisDevice ? { ...subscription, receipt: createFakeReceipt(subscription) } : undefined;
    }

    return {
        getEntitlement,
        getPlans: async () => {
            assertReachable();
            return PLANS;
        },
        purchasePlan: async (plan) => {
            assertReachable();
            if (outcome === 'cancel') {
                return undefined;
            }
            await startSubscription(plan, true);
            return getEntitlement();
        },
        restorePurchases: async () => {
            assertReachable();
            await updateSubscription({ isOnThisDevice: true });
            return getEntitlement();
        },
        setOutcome: (newOutcome) => (outcome = newOutcome),
        simulateCancel: () => updateSubscription({ willRenew: false }),
        // A minute ago, so that it has also passed on a server whose clock is a little behind.
        simulateLapse: () => updateSubscription({ willRenew: false, expiresAt: Date.now() - 60_000 }),
        simulatePurchaseElsewhere: (plan) => startSubscription(plan, false),
    };
}
