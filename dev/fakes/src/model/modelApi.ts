import type { ServerResponse } from 'node:http';

export interface ToolCall {
    toolName: string;
    input: object;
}

/** A reply in the terms of one vendor. */
export type VendorReply = { text: string } | ToolCall;

/** One scripted reply of the model. A command and a file write become calls of the agent's own tools. */
export type ModelReply =
    VendorReply | { command: string } | { filePath: string; content: string } | ((requestBody: string) => ModelReply);

/** One vendor's HTTP API, and the tools of the agent that uses it. */
export interface ModelApi {
    pathPattern: RegExp;
    /** False for an auxiliary request, such as one for a title, which consumes no scripted reply. */
    isConversationRequest: (body: string) => boolean;
    createCommandCall: (command: string) => ToolCall;
    createWriteCall: (filePath: string, content: string) => ToolCall;
    writeReply: (response: ServerResponse, reply: VendorReply, request: { url: string; body: string }) => void;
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
