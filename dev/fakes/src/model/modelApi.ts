import type { ServerResponse } from 'node:http';

/** One scripted reply of the model. */
export type ModelReply = { text: string } | { command: string };

/** One vendor's HTTP API. */
export interface ModelApi {
    pathPattern: RegExp;
    /** A request that does not declare this tool is auxiliary, such as one for a title, and consumes no reply. */
    shellToolName: string;
    writeReply: (response: ServerResponse, reply: ModelReply, requestUrl: string) => void;
}

export function writeJson(response: ServerResponse, body: unknown, statusCode = 200): void {
    response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** An event with a `type` is sent as a named event. */
export function writeEventStream(
    response: ServerResponse,
    events: { type?: string; [field: string]: unknown }[],
): void {
    const chunks = events.map(
        (event) => `${event.type ? `event: ${event.type}\n` : ''}data: ${JSON.stringify(event)}\n\n`,
    );
    response.writeHead(200, { 'content-type': 'text/event-stream' }).end(chunks.join(''));
}
