import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { readProcessStartTime, signalProcess } from '../../system/processTree';

const processRecordSchema = z
    .object({
        pid: z.int().positive(),
        procStart: z.string().optional(),
        sessionId: z.string(),
        cwd: z.string(),
        entrypoint: z.string().default('cli'),
        status: z.enum(['idle', 'busy', 'waiting']).catch('idle'),
        statusUpdatedAt: z.number().default(0),
    })
    .transform((record) => ({ ...record, isHeadless: record.entrypoint.startsWith('sdk') }));
export type ClaudeProcess = z.infer<typeof processRecordSchema>;

/** A crashed process leaves its record behind, and its PID may have been reused since. */
async function isProcessRunning({ pid, procStart }: ClaudeProcess): Promise<boolean> {
    const hasComparableStartTime = process.platform === 'linux' && procStart !== undefined;
    return hasComparableStartTime ? (await readProcessStartTime(pid)) === procStart : signalProcess(pid, 0);
}

/** The running Claude Code processes. Reads the records that `claude agents --json` prints, without starting a process. */
export class ClaudeProcesses {
    private recordsByFileName = new Map<string, ClaudeProcess>();

    constructor(private readonly recordDirectory: string) {}

    async listProcesses(): Promise<ClaudeProcess[]> {
        const fileNames = await readdir(this.recordDirectory).catch((): string[] => []);
        const records = new Map<string, ClaudeProcess>();
        for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
            const record = await this.readRecord(fileName);
            if (record && (await isProcessRunning(record))) {
                records.set(fileName, record);
            }
        }
        this.recordsByFileName = records;
        return [...records.values()];
    }

    private async readRecord(fileName: string): Promise<ClaudeProcess | undefined> {
        try {
            return processRecordSchema.parse(JSON.parse(await readFile(join(this.recordDirectory, fileName), 'utf8')));
        } catch {
            // The file is being rewritten, which must not look like the end of its process.
            return this.recordsByFileName.get(fileName);
        }
    }
}
