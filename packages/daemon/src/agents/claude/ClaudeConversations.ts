import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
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
import { getClaudeDirectory } from './claudeDirectory';
import { permissionRequestSchema } from './claudeMessages';
import { ClaudeProcesses } from './ClaudeProcesses';
import { ClaudeTerminalDriver } from './ClaudeTerminalDriver';
import { readTranscriptHistory, readTranscriptSummary, type TranscriptSummary } from './claudeTranscript';

/** Claude Code shortens a longer name and appends a hash. */
const MAX_PROJECT_NAME_LENGTH = 200;

const hookInputSchema = permissionRequestSchema
    .omit({ input: true })
    .extend({ session_id: z.string(), tool_input: permissionRequestSchema.shape.input });

/** The name of the directory that holds the transcripts of `workingDirectory`. */
export function encodeProjectName(workingDirectory: string): string {
    return workingDirectory
        .normalize('NFC')
        .replace(/[^a-zA-Z0-9]/g, '-')
        .slice(0, MAX_PROJECT_NAME_LENGTH);
}

async function listPaths(directory: string, isMatch: (name: string) => boolean): Promise<string[]> {
    const names = await readdir(directory).catch((): string[] => []);
    return names.filter(isMatch).map((name) => join(directory, name));
}

export class ClaudeConversations implements ConversationSource {
    private readonly projectsDirectory: string;
    private readonly processes: ClaudeProcesses;
    /** By conversation id. */
    private readonly transcripts = new Map<string, { path: string; byteCount: number; summary?: TranscriptSummary }>();
    private readonly drivers = new Map<string, ClaudeTerminalDriver>();

    constructor(private readonly options: ConversationSourceOptions) {
        const claudeDirectory = getClaudeDirectory(options.environment, options.homeDirectory);
        this.projectsDirectory = join(claudeDirectory, 'projects');
        this.processes = new ClaudeProcesses(join(claudeDirectory, 'sessions'));
    }

    async listStoredConversations(directories: string[]): Promise<StoredConversation[]> {
        const prefixes = directories.map(encodeProjectName);
        const isCandidate = (name: string): boolean => prefixes.some((prefix) => name.startsWith(prefix));
        const conversations: StoredConversation[] = [];
        for (const projectDirectory of await listPaths(this.projectsDirectory, isCandidate)) {
            for (const path of await listPaths(projectDirectory, (name) => /^[\da-f-]{36}\.jsonl$/.test(name))) {
                const conversationId = basename(path, '.jsonl');
                const summary = await this.readSummary(conversationId, path);
                if (summary) {
                    conversations.push({ ...summary, conversationId });
                }
            }
        }
        return conversations;
    }

    async listLiveConversations(): Promise<LiveConversation[]> {
        return (await this.processes.listProcesses()).map(({ sessionId, cwd, isHeadless, status }) => ({
            conversationId: sessionId,
            workingDirectory: cwd,
            control: 'exclusive',
            isTurnInProgress: status !== 'idle',
            isHeadless,
            attach: (options) => this.attachConversation(sessionId, options),
        }));
    }

    async readHistory(conversationId: string, cursor: number): Promise<Required<History>> {
        const path = this.transcripts.get(conversationId)?.path;
        return path ? readTranscriptHistory(path, cursor) : { entries: [], cursor };
    }

    /** A headless process is skipped: the daemon's own ask directly, and a script must not wait for a phone. */
    async answerHook(inputText: string, signal: AbortSignal): Promise<string | undefined> {
        const { session_id, tool_input, ...request } = hookInputSchema.parse(JSON.parse(inputText));
        const processes = await this.processes.listProcesses();
        const hasDialog = processes.some(({ sessionId, isHeadless }) => sessionId === session_id && !isHeadless);
        const driver = hasDialog ? this.drivers.get(session_id) : undefined;
        const decision = await driver?.requestDecision({ ...request, input: tool_input }, signal);
        return decision && JSON.stringify({ hookSpecificOutput: { hookEventName: 'PermissionRequest', decision } });
    }

    private async readSummary(conversationId: string, path: string): Promise<TranscriptSummary | undefined> {
        try {
            const { size: byteCount } = await stat(path);
            if (this.transcripts.get(conversationId)?.byteCount !== byteCount) {
                const summary = await readTranscriptSummary(path, byteCount);
                this.transcripts.set(conversationId, { path, byteCount, summary });
            }
        } catch (error) {
            this.options.logger.warn({ err: error }, 'Skipped an unreadable transcript');
        }
        return this.transcripts.get(conversationId)?.summary;
    }

    private attachConversation(conversationId: string, options: AttachmentOptions): Attachment {
        const driver = new ClaudeTerminalDriver({
            ...options,
            readHistory: (cursor) => this.readHistory(conversationId, cursor),
            findProcess: async () =>
                (await this.processes.listProcesses()).find(({ sessionId }) => sessionId === conversationId),
        });
        this.drivers.set(conversationId, driver);
        return {
            driver,
            detach: () => {
                this.drivers.delete(conversationId);
                driver.stop();
            },
        };
    }
}
