import type { ServerClient } from '@sidedesk/client';
import { type Entitlement, hasErrorCode, type PaidPlan, ProtocolError } from '@sidedesk/protocol';
import { createStore } from 'zustand';
import type { Purchase } from '@/features/subscription/billing';
import type { AppServices } from '@/services';
import {
    type AccountRecord,
    getRemainingTimeMs,
    readAccountRecord,
    SIGNED_OUT_RECORD,
    writeAccountRecord,
} from './accountRecord';

/** A timer cannot wait as long as a plan lasts. */
const MAX_TIMER_MS = 24 * 60 * 60 * 1000;
const RECEIPT_REFUSAL_CODES = ['billing_unavailable', 'invalid_receipt', 'receipt_in_use'] as const;

export interface AccountState extends AccountRecord {
    isEntitled: boolean;
}

function isCurrent(purchase: Purchase): boolean {
    return purchase.expiresAt > Date.now();
}

/** The subscriber's sign-in and entitlement. While signed out, only `requestCode` and `verifyCode` contact the server. */
export class Account {
    readonly store = createStore<AccountState>(() => ({ ...SIGNED_OUT_RECORD, isEntitled: false }));
    private expiryTimer?: ReturnType<typeof setTimeout>;
    private startedSyncCount = 0;
    private appliedSyncNumber = 0;

    constructor(
        private readonly services: AppServices,
        private readonly server: ServerClient,
    ) {}

    async load(): Promise<void> {
        this.updateState(await readAccountRecord(this.services.secureStorage));
        this.checkEntitlement();
    }

    getSessionToken(): string | undefined {
        return this.store.getState().session?.token;
    }

    /** Applies an expiry at once and refreshes in the background. After a failure, the last entitlement stays. */
    checkEntitlement(): void {
        this.updateState({});
        if (this.store.getState().session) {
            this.refreshEntitlement().catch(() => undefined);
        }
    }

    /** Also submits a purchase or renewal that the server does not know yet. */
    async refreshEntitlement(): Promise<Entitlement> {
        const purchase = await this.services.billing.getEntitlement().catch(() => undefined);
        if (purchase && purchase.expiresAt !== this.store.getState().entitlement.expiresAt) {
            try {
                return await this.syncEntitlement(purchase, purchase.receipt);
            } catch (error) {
                if (!RECEIPT_REFUSAL_CODES.some((code) => hasErrorCode(error, code))) {
                    throw error;
                }
            }
        }
        return this.syncEntitlement(purchase);
    }

    /** Resolves with undefined when the user cancels. */
    async purchasePlan(plan: PaidPlan): Promise<Entitlement | undefined> {
        const { billing } = this.services;
        // A retry after the server failed must submit the paid receipt, and not charge again.
        const knownPurchase = await billing.getEntitlement();
        const purchase = knownPurchase && isCurrent(knownPurchase) ? knownPurchase : await billing.purchasePlan(plan);
        return purchase && this.syncEntitlement(purchase, purchase.receipt);
    }

    async restorePurchases(): Promise<Entitlement> {
        const purchase = await this.services.billing.restorePurchases();
        if (!purchase || !isCurrent(purchase)) {
            throw new ProtocolError('nothing_to_restore', 'The store account has no current purchase');
        }
        return this.syncEntitlement(purchase, purchase.receipt);
    }

    async requestCode(email: string): Promise<void> {
        await this.server.sendRequest('requestCode', { email });
    }

    async verifyCode(email: string, code: string): Promise<void> {
        const { sessionToken, entitlement } = await this.server.sendRequest('verifyCode', { email, code });
        await this.saveState({ session: { email, token: sessionToken }, entitlement, willRenew: false });
    }

    /** Works without the server, where the session then expires unused. */
    async signOut(): Promise<void> {
        this.server.sendRequest('signOut', undefined, this.getSessionToken()).catch(() => undefined);
        await this.saveState(SIGNED_OUT_RECORD);
    }

    async deleteAccount(): Promise<void> {
        await this.runSignedIn((sessionToken) => this.server.sendRequest('deleteAccount', undefined, sessionToken));
        await this.saveState(SIGNED_OUT_RECORD);
    }

    stop(): void {
        clearTimeout(this.expiryTimer);
    }

    /** Fetches and stores the server's entitlement, submitting `receipt` if it is given. */
    private async syncEntitlement(purchase?: Purchase, receipt?: string): Promise<Entitlement> {
        const syncNumber = (this.startedSyncCount += 1);
        return this.runSignedIn(async (sessionToken) => {
            const entitlement = await (receipt
                ? this.server.sendRequest('submitReceipt', { receipt }, sessionToken)
                : this.server.sendRequest('getEntitlement', undefined, sessionToken));
            // A slow response must undo neither a later purchase nor a sign-out.
            if (this.getSessionToken() === sessionToken && syncNumber > this.appliedSyncNumber) {
                this.appliedSyncNumber = syncNumber;
                const willRenew = purchase
                    ? purchase.willRenew && purchase.expiresAt === entitlement.expiresAt
                    : this.store.getState().willRenew;
                await this.saveState({ entitlement, willRenew });
            }
            return entitlement;
        });
    }

    /** Discards the session when the server no longer knows it. */
    private async runSignedIn<Result>(operation: (sessionToken: string) => Promise<Result>): Promise<Result> {
        const sessionToken = this.getSessionToken();
        if (!sessionToken) {
            throw new ProtocolError('signed_out', 'This device has no session token');
        }
        try {
            return await operation(sessionToken);
        } catch (error) {
            if (hasErrorCode(error, 'signed_out') && this.getSessionToken() === sessionToken) {
                await this.saveState({ session: undefined });
            }
            throw error;
        }
    }

    private saveState(changes: Partial<AccountRecord>): Promise<void> {
        this.updateState(changes);
        return writeAccountRecord(this.services.secureStorage, this.store.getState());
    }

    private updateState(changes: Partial<AccountRecord>): void {
        const remainingTimeMs = getRemainingTimeMs(changes.entitlement ?? this.store.getState().entitlement);
        clearTimeout(this.expiryTimer);
        if (remainingTimeMs > 0) {
            this.expiryTimer = setTimeout(() => this.checkEntitlement(), Math.min(remainingTimeMs, MAX_TIMER_MS));
        }
        this.store.setState({ ...changes, isEntitled: remainingTimeMs > 0 });
    }
}
