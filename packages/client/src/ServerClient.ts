import {
    errorCodeSchema,
    ProtocolError,
    type ServerEndpointBody,
    type ServerEndpointName,
    type ServerEndpointResult,
    serverEndpoints,
    toProtocolError,
} from '@sidedesk/protocol';
import { z } from 'zod';

const SERVER_REQUEST_TIMEOUT_MS = 10_000;

const errorResponseSchema = z.object({ code: errorCodeSchema.catch('internal'), message: z.string() });

export type FetchFunction = (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'json'>>;

/** Calls the server's HTTP endpoints. */
export class ServerClient {
    constructor(
        private readonly fetch: FetchFunction,
        private readonly serverUrl: string | undefined,
    ) {}

    /** A response that is not the server's own, such as a proxy's error page, rejects with `server_unreachable`. */
    async sendRequest<Name extends ServerEndpointName>(
        name: Name,
        body: ServerEndpointBody<Name>,
        sessionToken?: string,
    ): Promise<ServerEndpointResult<Name>> {
        if (this.serverUrl === undefined) {
            throw new ProtocolError('server_unreachable', 'serverUrl is not configured');
        }
        const { method, url, schema } = serverEndpoints[name];
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), SERVER_REQUEST_TIMEOUT_MS);
        try {
            const response = await this.fetch(this.serverUrl + url, {
                method,
                headers: {
                    ...(body !== undefined && { 'content-type': 'application/json' }),
                    ...(sessionToken !== undefined && { authorization: `Bearer ${sessionToken}` }),
                },
                body: JSON.stringify(body),
                signal: controller.signal,
            });
            const responseBody: unknown = await response.json();
            if (!response.ok) {
                const { code, message } = errorResponseSchema.parse(responseBody);
                throw new ProtocolError(code, message);
            }
            return schema.response[200].parse(responseBody) as ServerEndpointResult<Name>;
        } catch (error) {
            throw toProtocolError(error, controller.signal.aborted ? 'server_timeout' : 'server_unreachable');
        } finally {
            clearTimeout(timer);
        }
    }
}
