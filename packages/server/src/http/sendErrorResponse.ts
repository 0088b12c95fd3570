import { type ErrorCode, ProtocolError } from '@sidedesk/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Any other code is sent with 400. */
const STATUS_CODES: Partial<Record<ErrorCode, number>> = {
    signed_out: 401,
    receipt_in_use: 409,
    unknown_push_handle: 410,
    rate_limited: 429,
    sign_in_limit_reached: 429,
    mail_failed: 502,
    billing_unavailable: 503,
    push_unavailable: 503,
};

/** Sends every failure as `{ code, message }`. The cause of an unexpected one goes only to the log. */
export function sendErrorResponse(
    error: FastifyError | ProtocolError,
    request: FastifyRequest,
    reply: FastifyReply,
): FastifyReply {
    if (error instanceof ProtocolError) {
        return reply.code(STATUS_CODES[error.code] ?? 400).send({ code: error.code, message: error.message });
    }
    const { statusCode = 500, message } = error;
    if (statusCode < 500) {
        return reply.code(statusCode).send({ code: statusCode === 429 ? 'rate_limited' : 'invalid_request', message });
    }
    request.log.error({ err: error }, 'A request failed');
    return reply.code(500).send({ code: 'internal', message: 'The server failed to handle the request' });
}
