import { randomUUID } from 'node:crypto';
import type { Database } from 'better-sqlite3';

/** Every `email` must have been normalized by `emailSchema`. */
export class AccountStore {
    constructor(private readonly database: Database) {}

    findAccountId(email: string): string | undefined {
        return this.database.prepare<[string], string>('SELECT id FROM accounts WHERE email = ?').pluck().get(email);
    }

    /** Returns the account's id. */
    findOrCreateAccount(email: string): string {
        this.database.prepare('INSERT OR IGNORE INTO accounts (id, email) VALUES (?, ?)').run(randomUUID(), email);
        return this.findAccountId(email) as string;
    }

    /** Also deletes its sessions and entitlements, which frees its receipts for another account. */
    deleteAccount(accountId: string): void {
        this.database.prepare('DELETE FROM accounts WHERE id = ?').run(accountId);
    }
}
