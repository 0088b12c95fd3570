import { type CiErrorCode, hasErrorCode, ProtocolError } from '@sidedesk/protocol';

const DEFAULT_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** How long the provider asks for no requests, or undefined if `response` does not report a rate limit. */
export function getRetryDelayMs({ status, headers }: Response, now: number): number | undefined {
    const retryAfter = headers.get('retry-after');
    const isQuotaExhausted = headers.get('x-ratelimit-remaining') === '0';
    // GitHub also reports its rate limits with status 403.
    if (status !== 429 && !(status === 403 && (retryAfter !== null || isQuotaExhausted))) {
        return undefined;
    }
    let delayMs = DEFAULT_RETRY_DELAY_MS;
    if (retryAfter !== null) {
        delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now;
    } else if (isQuotaExhausted) {
        delayMs = Number(headers.get('x-ratelimit-reset')) * 1000 - now;
    }
    return delayMs >= 0 ? Math.min(delayMs, MAX_RETRY_DELAY_MS) : DEFAULT_RETRY_DELAY_MS;
}

/** The response body is never quoted, because a proxy's error page can echo the request's headers. */
export function createStatusError(host: string, status: number): ProtocolError {
    const createError = (code: CiErrorCode, description: string): ProtocolError =>
        new ProtocolError(code, `${host} ${description} (HTTP ${status})`);
    switch (status) {
        case 401:
            return createError('ci_unauthorized', 'rejected the token');
        case 403:
            return createError('ci_forbidden', 'does not permit this request with this token');
        case 404:
        case 410:
            return createError('ci_not_found', 'has no such resource, or hides it from this token');
        default:
            return status >= 500
                ? createError('ci_server_error', 'reported a server error')
                : createError('ci_refused', 'refused the request');
    }
}

/** Only the error's code is quoted, because its message can contain a header value or a signed URL. */
export function createNetworkError(host: string, error: unknown): ProtocolError {
    if (error instanceof ProtocolError) {
        return error;
    }
    const cause = error instanceof Error ? error.cause : undefined;
    const code = cause instanceof Error && 'code' in cause ? String(cause.code) : 'no error code';
    return /CERT|UNABLE_TO_VERIFY/.test(code)
        ? new ProtocolError('ci_untrusted_certificate', `The certificate of ${host} is not trusted (${code})`)
        : new ProtocolError('ci_unreachable', `The connection to ${host} failed (${code})`);
}

/** Resolves with undefined if `request` fails with one of `codes`. */
export async function ignoreErrors<Result>(
    request: Promise<Result>,
    ...codes: CiErrorCode[]
): Promise<Result | undefined> {
    try {
        return await request;
    } catch (error) {
        if (codes.some((code) => hasErrorCode(error, code))) {
            return undefined;
        }
        throw error;
    }
}
