import { type Entitlement, type PaidPlan, ProtocolError } from '@sidedesk/protocol';
import type { Database, Statement } from 'better-sqlite3';
import type { ValidatedPurchase } from './receiptValidator';

interface PaidPeriod {
    plan: PaidPlan;
    expiresAt: number;
}

/** An account's entitlement is whichever of its purchases and operator grants expires last. */
export class EntitlementStore {
    /** Prepared once, because the relay repeats it for every open connection. */
    private readonly selectLatestPeriod: Statement<[string], PaidPeriod>;

    constructor(
        private readonly database: Database,
        private readonly getTime: () => number,
    ) {
        this.selectLatestPeriod = database.prepare(
            `SELECT plan, expires_at AS expiresAt FROM entitlements
            WHERE account_id = ? AND expires_at > revoked_through ORDER BY expires_at DESC LIMIT 1`,
        );
    }

    getEntitlement(accountId: string): Entitlement {
        const period = this.selectLatestPeriod.get(accountId);
        return period
            ? { ...period, active: period.expiresAt > this.getTime(), userId: accountId }
            : { plan: 'free', active: false, userId: accountId };
    }

    /** Throws `receipt_in_use` when the purchase belongs to another account. */
    linkPurchase(accountId: string, { purchaseId, plan, expiresAt }: ValidatedPurchase): void {
        const { changes } = this.database
            .prepare(
                `INSERT INTO entitlements (source, account_id, plan, expires_at) VALUES (?, ?, ?, ?)
                ON CONFLICT (source) DO UPDATE SET plan = excluded.plan, expires_at = excluded.expires_at
                WHERE account_id = excluded.account_id`,
            )
            .run(`purchase/${purchaseId}`, accountId, plan, expiresAt);
        if (changes === 0) {
            throw new ProtocolError('receipt_in_use', 'receipt is linked to another account');
        }
    }

    /** Replaces the account's earlier grant. */
    grantEntitlement(accountId: string, period: PaidPeriod): void {
        this.database
            .prepare('INSERT OR REPLACE INTO entitlements (source, account_id, plan, expires_at) VALUES (?, ?, ?, ?)')
            .run(`operator/${accountId}`, accountId, period.plan, period.expiresAt);
    }

    /** Submitting the same receipt again does not undo this, but a renewal does. */
    revokeEntitlement(accountId: string): void {
        this.database
            .prepare('UPDATE entitlements SET revoked_through = expires_at WHERE account_id = ?')
            .run(accountId);
    }
}
