import { json as readJson } from 'node:stream/consumers';
import { type ErrorCode, ProtocolError } from '@sidedesk/protocol';
import type { z } from 'zod';
import { DAEMON_VERSION } from '../../version';
import { createNetworkError, createStatusError, getRetryDelayMs } from './httpErrors';

const MAX_CACHED_RESPONSE_COUNT = 100;
/** After one of these, the provider may or may not have applied a POST. */
const INCONCLUSIVE_CODES: ErrorCode[] = ['ci_timeout', 'ci_unreachable', 'ci_server_error', 'ci_invalid_response'];

export interface HttpEnvironment {
    /** The longest wait for a response's headers or for its next chunk. */
    timeoutMs: number;
    getTime: () => number;
}

export interface Download {
    headers: Headers;
    chunks: AsyncIterable<Uint8Array>;
    /** Releases the connection when `chunks` will not be read to its end. */
    cancel: () => void;
}

interface PostOptions<Result> {
    /** Sent as a form if it is a `URLSearchParams`, and otherwise as JSON. */
    body?: object;
    /** Omitted to discard the response body. */
    schema?: z.ZodType<Result>;
    /** The provider confirms this request with a redirect. */
    isRedirectExpected?: boolean;
}

interface RequestOptions extends Pick<RequestInit, 'method' | 'body' | 'redirect'> {
    headers: Record<string, string>;
    successStatuses?: number[];
}

/**
 * Sends one connection's requests, and never retries one. Every URL starts with `baseUrl`, and `fetch` drops the
 * Authorization header at a cross-origin redirect, so the credential reaches no other host.
 */
export class CiHttpClient {
    private readonly host: string;
    private readonly cachedResponses = new Map<string, { etag: string; value: unknown }>();
    private rateLimitEndsAt = 0;

    constructor(
        readonly baseUrl: string,
        private readonly defaultHeaders: Record<string, string>,
        private readonly environment: HttpEnvironment,
    ) {
        this.host = new URL(baseUrl).host;
    }

    /** Revalidates by ETag, because GitHub does not count a 304 against the rate limit. */
    async getJson<Result>(path: string, schema: z.ZodType<Result>): Promise<Result> {
        const cached = this.cachedResponses.get(path);
        const response = await this.sendRequest(path, {
            headers: cached ? { 'if-none-match': cached.etag, 'cache-control': 'max-age=0' } : {},
            successStatuses: [304],
        });
        if (cached && response.status === 304) {
            return cached.value as Result;
        }
        const value = await this.parseBody(response, schema);
        const etag = response.headers.get('etag');
        if (this.cachedResponses.size >= MAX_CACHED_RESPONSE_COUNT) {
            this.cachedResponses.clear();
        }
        if (etag) {
            this.cachedResponses.set(path, { etag, value });
        }
        return value;
    }

    startDownload(path: string): Promise<Download> {
        return this.sendRequest(path, { headers: { accept: '*/*' } });
    }

    async sendPost<Result = undefined>(path: string, options: PostOptions<Result> = {}): Promise<Result> {
        const { body, schema, isRedirectExpected } = options;
        const isJson = body !== undefined && !(body instanceof URLSearchParams);
        try {
            const response = await this.sendRequest(path, {
                method: 'POST',
                // Following a 307 or 308 would send the POST again.
                redirect: 'manual',
                headers: isJson ? { 'content-type': 'application/json' } : {},
                body: isJson ? JSON.stringify(body) : body,
                successStatuses: isRedirectExpected ? [302, 303] : [],
            });
            if (schema) {
                return await this.parseBody(response, schema);
            }
            response.cancel();
            return undefined as Result;
        } catch (error) {
            if (error instanceof ProtocolError && INCONCLUSIVE_CODES.includes(error.code)) {
                throw new ProtocolError('ci_outcome_unknown', error.message);
            }
            throw error;
        }
    }

    private async sendRequest(path: string, options: RequestOptions): Promise<Download & { status: number }> {
        this.assertNotRateLimited();
        const { successStatuses = [], ...init } = options;
        const controller = new AbortController();
        const timer = this.startTimeout(controller);
        try {
            const response = await fetch(this.baseUrl + path, {
                ...init,
                headers: {
                    accept: 'application/json',
                    'user-agent': `Sidedesk/${DAEMON_VERSION}`,
                    ...this.defaultHeaders,
                    ...init.headers,
                },
                signal: controller.signal,
            });
            const { status, headers } = response;
            if (!successStatuses.includes(status)) {
                this.assertSuccess(response);
            }
            return { status, headers, chunks: this.readChunks(response, controller), cancel: () => controller.abort() };
        } catch (error) {
            controller.abort();
            throw createNetworkError(this.host, error);
        } finally {
            clearTimeout(timer);
        }
    }

    private async *readChunks(response: Response, controller: AbortController): AsyncIterable<Uint8Array> {
        const timer = this.startTimeout(controller);
        try {
            for await (const chunk of response.body ?? []) {
                timer.refresh();
                yield chunk;
            }
        } catch (error) {
            throw createNetworkError(this.host, error);
        } finally {
            clearTimeout(timer);
        }
    }

    private async parseBody<Result>({ chunks }: Download, schema: z.ZodType<Result>): Promise<Result> {
        try {
            return schema.parse(await readJson(chunks));
        } catch (error) {
            throw error instanceof ProtocolError
                ? error
                : new ProtocolError('ci_invalid_response', `${this.host} sent a response that does not match its API`);
        }
    }

    private startTimeout(controller: AbortController): NodeJS.Timeout {
        const { timeoutMs } = this.environment;
        const message = `${this.host} did not answer within ${timeoutMs} ms`;
        return setTimeout(() => controller.abort(new ProtocolError('ci_timeout', message)), timeoutMs);
    }

    private assertSuccess(response: Response): void {
        const now = this.environment.getTime();
        const retryDelayMs = getRetryDelayMs(response, now);
        if (retryDelayMs !== undefined) {
            this.rateLimitEndsAt = now + retryDelayMs;
            throw this.createRateLimitError();
        }
        if (response.status >= 400) {
            throw createStatusError(this.host, response.status);
        }
        if (response.headers.get('content-type')?.startsWith('text/html')) {
            throw new ProtocolError(
                'ci_login_page',
                `${this.host} sent a web page, such as a sign-in page, not API data`,
            );
        }
        if (!response.ok) {
            throw createStatusError(this.host, response.status);
        }
    }

    private assertNotRateLimited(): void {
        if (this.environment.getTime() < this.rateLimitEndsAt) {
            throw this.createRateLimitError();
        }
    }

    private createRateLimitError(): ProtocolError {
        const endTime = new Date(this.rateLimitEndsAt).toISOString();
        return new ProtocolError('ci_rate_limited', `${this.host} accepts no requests until ${endTime}`);
    }
}
