import { type PaidPlan, ProtocolError } from '@sidedesk/protocol';

export interface BillingPlan {
    plan: PaidPlan;
    /** Formatted by the store, in the user's currency. */
    priceText: string;
}

/** The store's view of a subscription. It grants nothing until the server has validated `receipt`. */
export interface Purchase {
    plan: PaidPlan;
    expiresAt: number;
    willRenew: boolean;
    receipt: string;
}

/** The app store. Every method rejects with `billing_unavailable` when the store cannot be reached. */
export interface Billing {
    getPlans(): Promise<BillingPlan[]>;
    /** Resolves with undefined when the user cancels. */
    purchasePlan(plan: PaidPlan): Promise<Purchase | undefined>;
    /** Asks the store for the latest purchase of its account, which may prompt the user. */
    restorePurchases(): Promise<Purchase | undefined>;
    /** The latest purchase that this device knows of. Never prompts. */
    getEntitlement(): Promise<Purchase | undefined>;
}

function rejectAsUnavailable(): Promise<never> {
    return Promise.reject(new ProtocolError('billing_unavailable', 'This build has no store integration'));
}

export const unavailableBilling: Billing = {
    getPlans: rejectAsUnavailable,
    purchasePlan: rejectAsUnavailable,
    restorePurchases: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
};
