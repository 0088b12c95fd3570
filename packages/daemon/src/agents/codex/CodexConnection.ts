import { realpathSync } from 'node:fs';
import { connect } from 'node:net';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import type { Logger } from 'pino';
import splitLines from 'split2';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { DAEMON_VERSION } from '../../version';
import { readJsonLines } from '../readJsonLines';

const messageSchema = z.object({
    id: z.union([z.string(), z.number()]).optional(),
    method: z.string().optional(),
    params: z.unknown().optional(),
    result: z.unknown().optional(),
    error: z.object({ message: z.string() }).optional(),
});
type Message = z.infer<typeof messageSchema>;

/** A request has an `id`; a notification has none. */
export interface CodexCall {
    id?: string | number;
    method: string;
    params: unknown;
}

/** JSON-RPC with a Codex app-server. */
export class CodexConnection {
    onCall?: (call: CodexCall) => void;
    private readonly replyHandlers = new Map<Message['id'], (reply: Message) => void>();
    private readonly initialization: Promise<void>;
    private nextRequestId = 1;

    constructor(
        private readonly streams: { stdin: Writable; stdout: Readable },
        logger: Logger,
    ) {
        readJsonLines(streams.stdout, messageSchema, logger, (message) => this.handleMessage(message));
        streams.stdout.on('close', () => this.failPendingRequests());
        this.initialization = this.exchangeMessages('initialize', {
            clientInfo: { name: 'sidedesk', version: DAEMON_VERSION },
            capabilities: { experimentalApi: true },
        }).then(() => this.sendMessage({ method: 'initialized' }));
        // Each request reports the failure.
        this.initialization.catch(() => undefined);
    }

    get isClosed(): boolean {
        return this.streams.stdout.destroyed;
    }

    async sendRequest(method: string, params: object): Promise<unknown> {
        await this.initialization;
        return this.exchangeMessages(method, params);
    }

    /** Yields the items of every page of a list method. */
    async *listItems<Item>(method: string, params: object, itemSchema: z.ZodType<Item>): AsyncGenerator<Item> {
        const pageSchema = z.object({ data: z.array(itemSchema), nextCursor: z.string().nullish() });
        let cursor: string | null | undefined;
        do {
            const page = pageSchema.parse(await this.sendRequest(method, { ...params, cursor }));
            yield* page.data;
            cursor = page.nextCursor;
        } while (cursor);
    }

    sendMessage(message: object): void {
        this.streams.stdin.write(`${JSON.stringify(message)}\n`);
    }

    close(): void {
        this.streams.stdout.destroy();
    }

    private exchangeMessages(method: string, params: object): Promise<unknown> {
        const id = this.nextRequestId++;
        return new Promise((resolve, reject) => {
            this.replyHandlers.set(id, ({ result, error }) =>
                error ? reject(new Error(error.message)) : resolve(result),
            );
            if (this.isClosed) {
                this.failPendingRequests();
            } else {
                this.sendMessage({ id, method, params });
            }
        });
    }

    private handleMessage(message: Message): void {
        const { id, method, params } = message;
        if (method) {
            this.onCall?.({ id, method, params });
        } else {
            this.replyHandlers.get(id)?.(message);
            this.replyHandlers.delete(id);
        }
    }

    private failPendingRequests(): void {
        this.replyHandlers.forEach((handleReply) =>
            handleReply({ error: { message: 'Codex closed the connection.' } }),
        );
        this.replyHandlers.clear();
    }
}

/** Connects to the app-server that Codex's terminal interfaces share. It takes one message per WebSocket frame. */
export function connectToSharedServer(socketPath: string, logger: Logger): CodexConnection {
    const [stdin, stdout] = [new PassThrough(), new PassThrough()];
    // The link exists because its own path can be too long for a socket address.
    const realSocketPath = realpathSync(socketPath);
    const socket = new WebSocket('ws://localhost', {
        createConnection: () => connect(realSocketPath),
        perMessageDeflate: false,
    });
    socket
        .on('open', () => stdin.pipe(splitLines()).on('data', (line: string) => socket.send(line)))
        .on('message', (frame: Buffer) => stdout.write(`${frame.toString()}\n`))
        .on('error', (error) => logger.debug({ err: error }, 'Lost the shared Codex server'))
        .on('close', () => stdout.destroy());
    stdout.on('close', () => socket.terminate());
    return new CodexConnection({ stdin, stdout }, logger);
}
