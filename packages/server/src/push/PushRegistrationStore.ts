import { randomUUID } from 'node:crypto';
import { ProtocolError, type ServerEndpointResult } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import { DAY_MS } from '../durations';
import { computeSha256Hex, generateToken } from '../tokens';

export const PUSH_REGISTRATION_LIFETIME_MS: number = 180 * DAY_MS;

interface PushRegistration {
    registrationId: string;
    pushToken: string;
}

/** The push token behind each handle. The app replaces a registration long before it expires. */
export class PushRegistrationStore {
    constructor(
        private readonly database: Database,
        private readonly getTime: () => number,
    ) {}

    createRegistration(pushToken: string): ServerEndpointResult<'registerPush'> {
        const handle = generateToken();
        const registrationId = randomUUID();
        this.database
            .prepare('INSERT INTO push_registrations (id, handle_hash, push_token, expires_at) VALUES (?, ?, ?, ?)')
            .run(registrationId, computeSha256Hex(handle), pushToken, this.getTime() + PUSH_REGISTRATION_LIFETIME_MS);
        return { handle, registrationId };
    }

    getRegistration(handle: string): PushRegistration {
        const registration = this.database
            .prepare<[string, number], PushRegistration>(
                `SELECT id AS registrationId, push_token AS pushToken FROM push_registrations
                 WHERE handle_hash = ? AND expires_at > ?`,
            )
            .get(computeSha256Hex(handle), this.getTime());
        if (!registration) {
            throw new ProtocolError('unknown_push_handle', 'handle is not registered');
        }
        return registration;
    }

    deleteRegistration(handle: string): void {
        this.database.prepare('DELETE FROM push_registrations WHERE handle_hash = ?').run(computeSha256Hex(handle));
    }

    deleteExpiredRegistrations(): void {
        this.database.prepare('DELETE FROM push_registrations WHERE expires_at <= ?').run(this.getTime());
    }
}
