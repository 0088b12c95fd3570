import { createHash, randomBytes } from 'node:crypto';
import { TOKEN_BYTES } from '@sidedesk/protocol';

export function generateToken(): string {
    return randomBytes(TOKEN_BYTES).toString('hex');
}

export function computeSha256Hex(input: string | Uint8Array): string {
    return createHash('sha256').update(input).digest('hex');
}
