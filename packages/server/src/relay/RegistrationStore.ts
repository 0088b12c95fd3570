import type { Database, Statement } from 'better-sqlite3';
import { DAY_MS } from '../durations';

const RETENTION_MS = 30 * DAY_MS;

/** The hashes of the relay tokens that each computer has issued. */
export class RegistrationStore {
    /** Prepared once, because the relay repeats it for every open connection. */
    private readonly selectRegistration: Statement<[string, string]>;

    constructor(
        private readonly database: Database,
        private readonly getTime: () => number,
    ) {
        this.selectRegistration = database.prepare(
            'SELECT 1 FROM relay_registrations WHERE computer_id = ? AND token_hash = ?',
        );
    }

    replaceTokenHashes(computerId: string, tokenHashes: string[]): void {
        const insertRegistration = this.database.prepare(
            'INSERT OR IGNORE INTO relay_registrations (computer_id, token_hash, last_seen_at) VALUES (?, ?, ?)',
        );
        this.database.transaction(() => {
            this.database.prepare('DELETE FROM relay_registrations WHERE computer_id = ?').run(computerId);
            tokenHashes.forEach((tokenHash) => insertRegistration.run(computerId, tokenHash, this.getTime()));
        })();
    }

    hasTokenHash(computerId: string, tokenHash: string): boolean {
        return this.selectRegistration.get(computerId, tokenHash) !== undefined;
    }

    /** A computer whose registration is deleted uploads it again when it next connects. */
    deleteStaleRegistrations(onlineComputerIds: string[]): void {
        this.database
            .prepare(
                'UPDATE relay_registrations SET last_seen_at = ? WHERE computer_id IN (SELECT value FROM json_each(?))',
            )
            .run(this.getTime(), JSON.stringify(onlineComputerIds));
        this.database
            .prepare('DELETE FROM relay_registrations WHERE last_seen_at < ?')
            .run(this.getTime() - RETENTION_MS);
    }
}
