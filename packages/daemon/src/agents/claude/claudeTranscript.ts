/** Reads the JSON Lines files in which Claude Code saves its conversations. */
import { createReadStream, type ReadStream } from 'node:fs';
import splitLines from 'split2';
import { z } from 'zod';
import type { StoredConversation } from '../conversationSource';
import type { History, HistoryEntry } from '../history';
import { contentBlockSchema, defineContentSchema } from './claudeMessages';
import { describeToolBlock } from './claudeTools';

/** Claude Code repeats the title near the end of the file. */
const TAIL_BYTES = 256 * 1024;
/** Splitting a very long line takes time quadratic in its number of chunks. */
const READ_CHUNK_BYTES = 512 * 1024;
/** Spares parsing the other records, which are most of a file. */
const RELEVANT_LINE_PATTERN = /"type":"(user|assistant|ai-title|custom-title)"/;
/** Context that Claude Code adds in the user's name. */
const INJECTED_TEXT_PATTERN =
    /^\s*(<(system-reminder|local-command-|task-notification|bash-std|ide_)|\[Request interrupted)/;
const SLASH_COMMAND_PATTERN = /<command-name>(.*?)<\/command-name>(?:.*<command-args>(.*?)<\/command-args>)?/s;

const recordSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.enum(['user', 'assistant']),
        uuid: z.string(),
        timestamp: z.iso.datetime().transform((text) => Date.parse(text)),
        cwd: z.string(),
        gitBranch: z.string().optional(),
        isSidechain: z.boolean().optional(),
        isMeta: z.boolean().optional(),
        isCompactSummary: z.boolean().optional(),
        message: z.object({ content: defineContentSchema(contentBlockSchema) }),
    }),
    z.object({ type: z.literal('ai-title'), aiTitle: z.string() }),
    z.object({ type: z.literal('custom-title'), customTitle: z.string() }),
]);
type TranscriptRecord = z.infer<typeof recordSchema>;

function parseRecord(line: string): TranscriptRecord | undefined {
    try {
        return RELEVANT_LINE_PATTERN.test(line) ? recordSchema.parse(JSON.parse(line)) : undefined;
    } catch {
        return undefined;
    }
}

async function* readRecords(file: ReadStream): AsyncGenerator<TranscriptRecord> {
    const records = file.pipe(splitLines('\n', parseRecord));
    file.on('error', (error) => records.destroy(error));
    try {
        yield* records as AsyncIterable<TranscriptRecord>;
    } finally {
        file.destroy();
    }
}

function formatUserText(text: string): string {
    const [, commandName, commandArguments = ''] =
        (text.startsWith('<command-') && SLASH_COMMAND_PATTERN.exec(text)) || [];
    if (commandName) {
        return `${commandName} ${commandArguments}`.trim();
    }
    return INJECTED_TEXT_PATTERN.test(text) ? '' : text;
}

function listEntries(record: TranscriptRecord): HistoryEntry[] {
    if (!('message' in record) || record.isSidechain || record.isMeta || record.isCompactSummary) {
        return [];
    }
    const { uuid, timestamp: createdAt } = record;
    const role = record.type === 'user' ? 'user' : 'agent';
    return record.message.content.flatMap((block, blockIndex): HistoryEntry[] => {
        if (block.type === 'text') {
            const text = role === 'user' ? formatUserText(block.text) : block.text;
            return text.trim() === '' ? [] : [{ id: `${uuid}/${blockIndex}`, createdAt, role, text }];
        }
        const toolUpdate = describeToolBlock(block);
        return toolUpdate ? [{ id: toolUpdate.toolCallId, createdAt, role: 'tool', changes: toolUpdate.changes }] : [];
    });
}

/** The cursor is the byte offset after the last complete line. */
export async function readTranscriptHistory(path: string, cursor: number): Promise<Required<History>> {
    const history: Required<History> = { entries: [], cursor };
    let chunkOffset = cursor;
    const file = createReadStream(path, { start: cursor, highWaterMark: READ_CHUNK_BYTES }).on('data', (chunk) => {
        const lineEndIndex = chunk.lastIndexOf('\n');
        if (lineEndIndex !== -1) {
            history.cursor = chunkOffset + lineEndIndex + 1;
        }
        chunkOffset += chunk.length;
    });
    for await (const record of readRecords(file)) {
        history.entries.push(...listEntries(record));
    }
    return history;
}

export type TranscriptSummary = Omit<StoredConversation, 'conversationId'>;

async function readTranscriptHead(path: string): Promise<TranscriptSummary | undefined> {
    for await (const record of readRecords(createReadStream(path))) {
        const [entry] = listEntries(record);
        if (entry?.role === 'user' && record.type === 'user') {
            const { cwd: workingDirectory, gitBranch, timestamp } = record;
            const branch = gitBranch && gitBranch !== 'HEAD' ? gitBranch : undefined;
            return { workingDirectory, branch, firstPrompt: entry.text, startedAt: timestamp, updatedAt: timestamp };
        }
    }
    return undefined;
}

/** Reads only the start and the end of the file. Undefined for a conversation without a prompt. */
export async function readTranscriptSummary(path: string, byteCount: number): Promise<TranscriptSummary | undefined> {
    const summary = await readTranscriptHead(path);
    if (!summary) {
        return undefined;
    }
    let customTitle: string | undefined;
    for await (const record of readRecords(createReadStream(path, { start: Math.max(0, byteCount - TAIL_BYTES) }))) {
        if (record.type === 'custom-title') {
            customTitle = record.customTitle;
        } else if (record.type === 'ai-title') {
            summary.title = record.aiTitle;
        } else {
            summary.updatedAt = record.timestamp;
        }
    }
    return { ...summary, title: customTitle ?? summary.title };
}
