import { createHash } from 'node:crypto';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';

export interface FakeRequest {
    method: string;
    url: URL;
    headers: IncomingHttpHeaders;
    body: string;
}

export interface FakeReply {
    status?: number;
    headers?: Record<string, string>;
    json?: unknown;
    textParts?: (string | Buffer)[];
}

export type RequestHandler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export interface FakeHttpServer {
    url: string;
    requests: FakeRequest[];
    stop: () => void;
}

function writeReply(request: FakeRequest, response: ServerResponse, reply: FakeReply): void {
    const { status = 200, headers, json, textParts = [] } = reply;
    if (json === undefined) {
        const byteCount = textParts.reduce((sum, part) => sum + Buffer.byteLength(part), 0);
        response.writeHead(status, { 'content-type': 'text/plain', 'content-length': byteCount, ...headers });
        textParts.forEach((part) => response.write(part));
        response.end();
        return;
    }
    const body = JSON.stringify(json);
    const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
    if (request.headers['if-none-match'] === etag) {
        response.writeHead(304, { etag }).end();
    } else {
        response.writeHead(status, { 'content-type': 'application/json', etag, ...headers }).end(body);
    }
}

/** A loopback server that records every request. */
export async function createFakeHttpServer(handleRequest: RequestHandler): Promise<FakeHttpServer> {
    const requests: FakeRequest[] = [];

    async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
        const { method = '', headers } = message;
        const request = { method, headers, url: new URL(message.url ?? '', url), body: await readText(message) };
        requests.push(request);
        writeReply(request, response, await handleRequest(request));
    }

    const server = createServer(
        (message, response) => void serveRequest(message, response).catch(() => response.destroy()),
    );
    const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
    return { url, requests, stop: () => server.close().closeAllConnections() };
}
