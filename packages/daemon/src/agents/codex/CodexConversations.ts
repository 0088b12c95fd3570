import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type {
    Attachment,
    AttachmentOptions,
    ConversationSource,
    ConversationSourceOptions,
    LiveConversation,
    StoredConversation,
} from '../conversationSource';
import type { History } from '../history';
import { CodexConnection, connectToSharedServer } from './CodexConnection';
import { CodexDriver, type ThreadAccess } from './CodexDriver';
import { openedThreadSchema, readThreadHistory, threadSchema } from './codexThreads';

const QUERY_TIMEOUT_MS = 30_000;
const THREAD_PAGE_SIZE = 100;

async function runWithTimeout<Result>(connection: CodexConnection, query: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => connection.close(), QUERY_TIMEOUT_MS);
    return query.finally(() => clearTimeout(timer));
}

async function listThreads(connection: CodexConnection): Promise<StoredConversation[]> {
    const conversations: StoredConversation[] = [];
    // An empty list of providers selects all of them.
    const params = { limit: THREAD_PAGE_SIZE, modelProviders: [], sourceKinds: ['cli', 'vscode', 'exec', 'appServer'] };
    for await (const thread of connection.listItems('thread/list', params, threadSchema)) {
        conversations.push({
            conversationId: thread.id,
            workingDirectory: thread.cwd,
            firstPrompt: thread.preview,
            title: thread.name ?? undefined,
            branch: thread.gitInfo?.branch ?? undefined,
            startedAt: thread.createdAt,
            updatedAt: thread.updatedAt,
        });
    }
    return conversations;
}

export class CodexConversations implements ConversationSource {
    private readonly rolloutDirectory: string;
    private readonly socketPath: string;
    private sharedConnection?: CodexConnection;
    private listing = { rolloutByteCount: 0, conversations: [] as StoredConversation[] };

    constructor(private readonly options: ConversationSourceOptions) {
        const codexDirectory = options.environment.CODEX_HOME || join(options.homeDirectory, '.codex');
        this.rolloutDirectory = join(codexDirectory, 'sessions');
        this.socketPath = join(codexDirectory, 'app-server-control', 'app-server-control.sock');
    }

    async listStoredConversations(): Promise<StoredConversation[]> {
        const rolloutByteCount = await this.measureRollouts();
        if (rolloutByteCount !== this.listing.rolloutByteCount) {
            this.listing = { rolloutByteCount, conversations: await this.queryServer(listThreads) };
        }
        return this.listing.conversations;
    }

    async listLiveConversations(): Promise<LiveConversation[]> {
        if (!existsSync(this.socketPath)) {
            return [];
        }
        if (!this.sharedConnection || this.sharedConnection.isClosed) {
            this.sharedConnection = connectToSharedServer(this.socketPath, this.options.logger);
        }
        const connection = this.sharedConnection;
        try {
            return await runWithTimeout(connection, this.listLoadedThreads(connection));
        } catch (error) {
            // A server that was killed leaves its socket file behind.
            if (connection.isClosed) {
                return [];
            }
            throw error;
        }
    }

    readHistory(conversationId: string, cursor: number): Promise<History> {
        return this.queryServer((connection) => readThreadHistory(connection, conversationId, cursor));
    }

    stop(): void {
        this.sharedConnection?.close();
    }

    /** Codex appends each conversation to a file, so an unchanged total spares starting a server to list them. */
    private async measureRollouts(): Promise<number> {
        const paths = await readdir(this.rolloutDirectory, { recursive: true }).catch((): string[] => []);
        const fileStats = await Promise.all(paths.map((path) => stat(join(this.rolloutDirectory, path))));
        return fileStats.reduce((byteCount, { size }) => byteCount + size, 0);
    }

    /** Uses the shared server if it is running, and otherwise starts a server for this query. */
    private async queryServer<Result>(runQuery: (connection: CodexConnection) => Promise<Result>): Promise<Result> {
        if (this.sharedConnection?.isClosed === false) {
            return runWithTimeout(this.sharedConnection, runQuery(this.sharedConnection));
        }
        const { childProcesses, homeDirectory, environment, logger } = this.options;
        const server = await childProcesses.startProcess({
            command: 'codex',
            args: ['app-server'],
            workingDirectory: homeDirectory,
            environment,
        });
        server.stderr.resume();
        const connection = new CodexConnection(server, logger);
        return runWithTimeout(connection, runQuery(connection)).finally(() => void server.terminateTree());
    }

    private async listLoadedThreads(connection: CodexConnection): Promise<LiveConversation[]> {
        const conversations: LiveConversation[] = [];
        for await (const threadId of connection.listItems('thread/loaded/list', {}, z.string())) {
            // A thread can be unloaded between the two requests.
            const result = await connection.sendRequest('thread/read', { threadId }).catch(() => undefined);
            const thread = openedThreadSchema.pick({ thread: true }).safeParse(result).data?.thread;
            if (thread && !thread.ephemeral && !thread.parentThreadId) {
                conversations.push({
                    conversationId: threadId,
                    workingDirectory: thread.cwd,
                    control: 'shared',
                    isTurnInProgress: thread.status.type === 'active',
                    isHeadless: false,
                    attach: (options) => this.attachThread(threadId, options),
                });
            }
        }
        return conversations;
    }

    private attachThread(threadId: string, options: AttachmentOptions): Attachment {
        const connection = connectToSharedServer(this.socketPath, options.logger);
        const openThread: ThreadAccess['openThread'] = async () => {
            // Resuming a loaded thread subscribes to it and replays its pending requests.
            const result = await connection.sendRequest('thread/resume', { threadId, excludeTurns: true });
            const { newestTurn, ...history } = await readThreadHistory(connection, threadId, options.historyCursor);
            options.emitEvent({ type: 'history', history });
            return { ...openedThreadSchema.parse(result), newestTurn };
        };
        return {
            driver: new CodexDriver({ connection, isShared: true, openThread }, options),
            detach: () => connection.close(),
        };
    }
}
