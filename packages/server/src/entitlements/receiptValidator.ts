import { type PaidPlan, ProtocolError } from '@sidedesk/protocol';

export interface ValidatedPurchase {
    /** The same for every receipt and renewal of one subscription. */
    purchaseId: string;
    plan: PaidPlan;
    /** The subscription's current expiry according to the store, however old the receipt is. */
    expiresAt: number;
}

export interface ReceiptValidator {
    /** Rejects with `invalid_receipt`, or with `billing_unavailable` when the store cannot be asked. */
    validateReceipt(receipt: string): Promise<ValidatedPurchase>;
}

/** For a server with no store integration: it accepts no receipt. */
export const unavailableReceiptValidator: ReceiptValidator = {
    validateReceipt: () =>
        Promise.reject(new ProtocolError('billing_unavailable', 'This server has no receipt validator')),
};
