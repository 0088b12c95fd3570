import type { Database, Statement } from 'better-sqlite3';
import { DAY_MS } from '../durations';
import { computeSha256Hex, generateToken } from '../tokens';

export const SESSION_IDLE_LIFETIME_MS = 180 * DAY_MS;

export class SessionStore {
    /** Prepared once, because the relay repeats it for every open connection. */
    private readonly selectAccountId: Statement<[string, number], string>;

    constructor(
        private readonly database: Database,
        private readonly getTime: () => number,
    ) {
        this.selectAccountId = database
            .prepare<[string, number], string>(
                'SELECT account_id FROM sessions WHERE token_hash = ? AND expires_at > ?',
            )
            .pluck();
    }

    /** Returns the token, of which only the hash is stored. */
    createSession(accountId: string): string {
        const token = generateToken();
        this.database
            .prepare('INSERT INTO sessions (token_hash, account_id, expires_at) VALUES (?, ?, ?)')
            .run(computeSha256Hex(token), accountId, this.getTime() + SESSION_IDLE_LIFETIME_MS);
        return token;
    }

    findAccountId(tokenHash: string): string | undefined {
        return this.selectAccountId.get(tokenHash, this.getTime());
    }

    extendSession(tokenHash: string): void {
        this.database
            .prepare('UPDATE sessions SET expires_at = ? WHERE token_hash = ?')
            .run(this.getTime() + SESSION_IDLE_LIFETIME_MS, tokenHash);
    }

    deleteSession(tokenHash: string): void {
        this.database.prepare('DELETE FROM sessions WHERE token_hash = ?').run(tokenHash);
    }

    deleteExpiredSessions(): void {
        this.database.prepare('DELETE FROM sessions WHERE expires_at <= ?').run(this.getTime());
    }
}
