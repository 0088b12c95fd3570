import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_CI_LOG_MEGABYTES, ProtocolError } from '@sidedesk/protocol';
import type { Download } from '../http/CiHttpClient';

const MAX_LOG_BYTES = MAX_CI_LOG_MEGABYTES * 1_000_000;
const WRITE_BUFFER_BYTES = 1024 * 1024;
const COMPARISON_BYTES = 4096;

function assertLogSize(byteCount: number): void {
    if (byteCount > MAX_LOG_BYTES) {
        throw new ProtocolError('ci_log_too_large', `A log of ${byteCount} bytes exceeds ${MAX_LOG_BYTES} bytes`);
    }
}

/** A downloaded log on disk. */
export class LogFile {
    byteCount = 0;
    private readonly path: string;

    constructor(directory: string) {
        this.path = join(directory, randomUUID());
    }

    /** A failure leaves `byteCount` unchanged, so the next call overwrites the partial data. */
    async appendDownload({ headers, chunks }: Download): Promise<void> {
        const start = this.byteCount;
        let byteCount = start;
        assertLogSize(start + Number(headers.get('content-length')));
        async function* countChunks(): AsyncIterable<Uint8Array> {
            for await (const chunk of chunks) {
                byteCount += chunk.byteLength;
                assertLogSize(byteCount);
                yield chunk;
            }
        }
        const flags = start === 0 ? 'w' : 'r+';
        const file = createWriteStream(this.path, { flags, start, mode: 0o600, highWaterMark: WRITE_BUFFER_BYTES });
        await pipeline(countChunks, file);
        this.byteCount = byteCount;
    }

    /** The range is clamped to the file. */
    async readBytes(startOffset: number, endOffset: number): Promise<Buffer> {
        const position = Math.max(0, startOffset);
        const buffer = Buffer.alloc(Math.max(0, Math.min(endOffset, this.byteCount) - position));
        const handle = await open(this.path);
        try {
            await handle.read({ buffer, position });
            return buffer;
        } finally {
            await handle.close();
        }
    }

    /** Whether offsets into `earlierFile` are valid in this file. An edit that changes a length shifts the end. */
    async isExtensionOf(earlierFile: LogFile): Promise<boolean> {
        const readEnd = (file: LogFile): Promise<Buffer> =>
            file.readBytes(earlierFile.byteCount - COMPARISON_BYTES, earlierFile.byteCount);
        return (await readEnd(this)).equals(await readEnd(earlierFile));
    }

    deleteFile(): Promise<void> {
        return rm(this.path, { force: true });
    }
}
