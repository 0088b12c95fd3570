import { createHash, randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { TOKEN_BYTES } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';

/** The hash of each device's relay token. A device has one while its remote access is on. */
export class RelayTokenStore extends EventEmitter<{ change: [] }> {
    constructor(private readonly database: Database) {
        super();
    }

    /** Replaces the device's earlier token. */
    issueToken(deviceId: string, serverUrl: string): string {
        const token = randomBytes(TOKEN_BYTES).toString('hex');
        this.database
            .prepare('INSERT OR REPLACE INTO relay_tokens (device_id, server_url, token_hash) VALUES (?, ?, ?)')
            .run(deviceId, serverUrl, createHash('sha256').update(token).digest('hex'));
        this.emit('change');
        return token;
    }

    deleteToken(deviceId: string): void {
        this.database.prepare('DELETE FROM relay_tokens WHERE device_id = ?').run(deviceId);
        this.emit('change');
    }

    hasToken(deviceId: string): boolean {
        return this.database.prepare('SELECT 1 FROM relay_tokens WHERE device_id = ?').get(deviceId) !== undefined;
    }

    listServerUrls(): string[] {
        return this.database.prepare<[], string>('SELECT DISTINCT server_url FROM relay_tokens').pluck().all();
    }

    listTokenHashes(serverUrl: string): string[] {
        return this.database
            .prepare<[string], string>('SELECT token_hash FROM relay_tokens WHERE server_url = ?')
            .pluck()
            .all(serverUrl);
    }
}
