const MAX_CAUSE_DEPTH = 3;

export interface SerializedError {
    type?: string;
    code?: string;
    stack?: string[];
    cause?: SerializedError;
}

/** An agent or a server chooses the `name` and `code` of some errors, so free text is dropped. */
function parseIdentifier(value: unknown): string | undefined {
    const text = typeof value === 'number' ? String(value) : value;
    return typeof text === 'string' && /^-?\w{1,40}$/.test(text) ? text : undefined;
}

/** `stack` begins with the message, whose own lines can look like frames. */
function listStackFrames({ stack = '', message }: Error): string[] {
    const messageIndex = stack.indexOf(`${message}\n    at `);
    const lines = messageIndex === -1 ? [] : stack.slice(messageIndex + message.length).split('\n');
    return lines.filter((line) => line.startsWith('    at ')).map((line) => line.trim());
}

/**
 * Keeps only what kind of error occurred and where. The message and the other properties are dropped, because those of
 * `child_process`, zod and `JSON.parse` quote arguments, output and content.
 */
export function serializeError(error: unknown, depth = 0): SerializedError {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
    return {
        type: parseIdentifier(error.name),
        code: 'code' in error ? parseIdentifier(error.code) : undefined,
        stack: listStackFrames(error),
        cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
    };
}
