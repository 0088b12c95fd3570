import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { ProtocolError, SIGN_IN_CODE_LENGTH } from '@sidedesk/protocol';
import type { Database } from 'better-sqlite3';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { computeSha256Hex } from '../tokens';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_CODES_PER_HOUR = 5;
const MAX_CODES_PER_DAY = 10;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** There are only a million codes, so a fast hash would be reversed well within a code's lifetime. */
const deriveHash = promisify<string, Buffer, number, Buffer>(scrypt);

interface StoredCode {
    id: number;
    salt: Buffer;
    codeHash: Buffer;
}

/** Only the newest code of an address is valid. */
export class SignInCodeStore {
    constructor(
        private readonly database: Database,
        private readonly getTime: () => number,
    ) {}

    async issueCode(email: string): Promise<{ id: number; code: string }> {
        const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
        const salt = randomBytes(SALT_BYTES);
        const codeHash = await deriveHash(code, salt, HASH_BYTES);

        // No `await` separates the count from the insertion, so parallel requests cannot exceed the limits.
        const emailHash = computeSha256Hex(email);
        if (
            this.countCodes(emailHash, HOUR_MS) >= MAX_CODES_PER_HOUR ||
            this.countCodes(emailHash, DAY_MS) >= MAX_CODES_PER_DAY
        ) {
            throw new ProtocolError('sign_in_limit_reached', 'Too many codes were requested for this email address');
        }
        const { lastInsertRowid } = this.database
            .prepare('INSERT INTO sign_in_codes (email_hash, salt, code_hash, created_at) VALUES (?, ?, ?, ?)')
            .run(emailHash, salt, codeHash, this.getTime());
        return { id: Number(lastInsertRowid), code };
    }

    /** Resolves at most once for each issued code. */
    async consumeCode(email: string, code: string): Promise<void> {
        // Counted before the asynchronous comparison, so that parallel guesses cannot exceed the limit.
        const storedCode = this.countAttempt(computeSha256Hex(email));
        if (!storedCode) {
            throw new ProtocolError('sign_in_code_expired', 'This email address has no valid code');
        }
        if (!timingSafeEqual(await deriveHash(code, storedCode.salt, HASH_BYTES), storedCode.codeHash)) {
            throw new ProtocolError('wrong_sign_in_code', 'code does not match the newest code sent');
        }
        const { changes } = this.database
            .prepare('UPDATE sign_in_codes SET is_used = 1 WHERE id = ? AND NOT is_used')
            .run(storedCode.id);
        if (changes === 0) {
            throw new ProtocolError('sign_in_code_expired', 'code was used by a parallel request');
        }
    }

    deleteCode(id: number): void {
        this.database.prepare('DELETE FROM sign_in_codes WHERE id = ?').run(id);
    }

    deleteOldCodes(): void {
        this.database.prepare('DELETE FROM sign_in_codes WHERE created_at <= ?').run(this.getTime() - DAY_MS);
    }

    private countCodes(emailHash: string, periodMs: number): number {
        return this.database
            .prepare('SELECT count(*) FROM sign_in_codes WHERE email_hash = ? AND created_at > ?')
            .pluck()
            .get(emailHash, this.getTime() - periodMs) as number;
    }

    /** Returns the newest code, unless it is used, expired or out of attempts. */
    private countAttempt(emailHash: string): StoredCode | undefined {
        return this.database
            .prepare<[string, number, number], StoredCode>(
                `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
                WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email_hash = ?)
                    AND NOT is_used AND attempt_count < ? AND created_at > ?
                RETURNING id, salt, code_hash AS codeHash`,
            )
            .get(emailHash, MAX_ATTEMPTS_PER_CODE, this.getTime() - CODE_LIFETIME_MS);
    }
}
