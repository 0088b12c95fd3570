import { type Entitlement, entitlementSchema } from '@sidedesk/protocol';
import { z } from 'zod';
import type { KeyValueStorage } from '@/services';
import { parseStoredJson } from './parseStoredJson';

const STORAGE_KEY = 'account';

const accountRecordSchema = z.object({
    /** Undefined while signed out. */
    session: z.object({ email: z.string(), token: z.string() }).optional(),
    /** The last one that the server sent. It outlives a session that the server refuses. */
    entitlement: entitlementSchema,
    willRenew: z.boolean(),
});
export type AccountRecord = z.infer<typeof accountRecordSchema>;

export const SIGNED_OUT_RECORD: AccountRecord = {
    session: undefined,
    entitlement: { plan: 'free', active: false },
    willRenew: false,
};

export async function readAccountRecord(secureStorage: KeyValueStorage): Promise<AccountRecord> {
    return parseStoredJson(await secureStorage.getItem(STORAGE_KEY), accountRecordSchema) ?? SIGNED_OUT_RECORD;
}

export function writeAccountRecord(
    secureStorage: KeyValueStorage,
    { session, entitlement, willRenew }: AccountRecord,
): Promise<void> {
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify({ session, entitlement, willRenew }));
}

/** How much longer an entitlement holds. Zero or less when it does not. */
export function getRemainingTimeMs({ active, expiresAt = Infinity }: Entitlement): number {
    return active ? expiresAt - Date.now() : 0;
}
