import { paidPlanSchema, ProtocolError } from '@sidedesk/protocol';
import type { ReceiptValidator, ValidatedPurchase } from '@sidedesk/server/entitlements/receiptValidator';
import { z } from 'zod';

const receiptFieldsSchema = z.tuple([z.literal('fake'), z.string(), paidPlanSchema, z.coerce.number().int()]);

export function createFakeReceipt({ purchaseId, plan, expiresAt }: ValidatedPurchase): string {
    return ['fake', purchaseId, plan, expiresAt].join(':');
}

/** Believes whatever a fake receipt says. */
export const fakeReceiptValidator: ReceiptValidator = {
    validateReceipt: async (receipt) => {
        const fields = receiptFieldsSchema.safeParse(receipt.split(':')).data;
        if (!fields) {
            throw new ProtocolError('invalid_receipt', 'receipt was not made by createFakeReceipt');
        }
        const [, purchaseId, plan, expiresAt] = fields;
        return { purchaseId, plan, expiresAt };
    },
};
