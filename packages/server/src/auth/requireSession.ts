import { ProtocolError } from '@sidedesk/protocol';
import type { FastifyRequest } from 'fastify';
import { computeSha256Hex } from '../tokens';
import type { SessionStore } from './SessionStore';

export interface Session {
    accountId: string;
    tokenHash: string;
}

/** Returns and extends the session of the request's bearer token. Throws `signed_out` when there is none. */
export function requireSession(request: FastifyRequest, sessions: SessionStore): Session {
    const tokenHash = computeSha256Hex(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    const accountId = sessions.findAccountId(tokenHash);
    if (!accountId) {
        throw new ProtocolError('signed_out', 'The Authorization header must hold a valid session token');
    }
    sessions.extendSession(tokenHash);
    return { accountId, tokenHash };
}
