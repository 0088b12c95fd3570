import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import type { JobReference, LogPage, LogPosition } from '@sidedesk/protocol';
import type { CiProvider, LogDownload } from '../ciProvider';
import { LogFile } from './LogFile';
import { type ByteRange, findLastLineEnd, findRangeAfter, findRangeBefore } from './pageRanges';
import { parseLogLines } from './parseLogLines';

const STYLE_LOOKBEHIND_BYTES = 16 * 1024;
/** Limits the average rate at which a running job's whole log is downloaded again, to 1 MB/s. */
const REPEATED_DOWNLOAD_BYTES_PER_MS = 1000;

interface LogCopy extends Pick<LogDownload, 'isComplete' | 'resumeOffset'> {
    file: LogFile;
    revision: string;
    /** Excludes the line that a running job is still printing. */
    readableByteCount: number;
    nextDownloadAt: number;
}

function findRange({ file, revision, readableByteCount }: LogCopy, position: LogPosition): Promise<ByteRange> {
    if (position.type === 'start') {
        return findRangeAfter(file, 0, readableByteCount);
    }
    if (!('revision' in position) || position.revision !== revision) {
        return findRangeBefore(file, readableByteCount);
    }
    const offset = Math.min(position.offset, readableByteCount);
    return position.type === 'before' ? findRangeBefore(file, offset) : findRangeAfter(file, offset, readableByteCount);
}

/** One job's log. It is downloaded to a file and read by page, so its size does not affect memory use. */
export class JobLog {
    private copy?: LogCopy;
    private activeDownload?: LogDownload;
    private lastOperation: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly reference: JobReference,
        private readonly directory: string,
        private readonly getTime: () => number,
    ) {}

    readPage(provider: CiProvider, position: LogPosition): Promise<LogPage | null> {
        return this.runExclusively(async () => {
            if (this.needsDownload(position)) {
                await this.updateCopy(provider);
            }
            if (!this.copy) {
                return null;
            }
            const { file, revision, readableByteCount, isComplete } = this.copy;
            const { startOffset, endOffset } = await findRange(this.copy, position);
            const bytes = await file.readBytes(startOffset, endOffset);
            const precedingBytes = await file.readBytes(startOffset - STYLE_LOOKBEHIND_BYTES, startOffset);
            const continuationAtEnd = isComplete ? 'none' : 'live';
            return {
                revision,
                startOffset,
                endOffset,
                continuation: endOffset < readableByteCount ? 'stored' : continuationAtEnd,
                lines: parseLogLines(bytes.toString(), precedingBytes.toString(), provider),
            };
        });
    }

    cancelDownload(): void {
        this.activeDownload?.cancel();
    }

    deleteCopy(): Promise<void> {
        this.cancelDownload();
        return this.runExclusively(async () => this.copy?.file.deleteFile());
    }

    private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
        const result = this.lastOperation.then(operation, operation);
        this.lastOperation = result;
        return result;
    }

    private needsDownload(position: LogPosition): boolean {
        if (!this.copy) {
            return true;
        }
        const { isComplete, readableByteCount, nextDownloadAt } = this.copy;
        const isAtEnd = position.type === 'end' || (position.type === 'after' && position.offset >= readableByteCount);
        return isAtEnd && !isComplete && this.getTime() >= nextDownloadAt;
    }

    private async updateCopy(provider: CiProvider): Promise<void> {
        await mkdir(this.directory, { recursive: true, mode: 0o700 });
        const download = await provider.downloadLog(this.reference, this.copy?.resumeOffset);
        if (!download) {
            return;
        }
        this.activeDownload = download;
        const { file, revision } = await this.storeDownload(download).finally(download.cancel);
        const { isComplete, resumeOffset } = download;
        const delayMs = resumeOffset === undefined ? Math.floor(file.byteCount / REPEATED_DOWNLOAD_BYTES_PER_MS) : 0;
        this.copy = {
            file,
            revision,
            isComplete,
            resumeOffset,
            readableByteCount: isComplete ? file.byteCount : await findLastLineEnd(file),
            nextDownloadAt: this.getTime() + delayMs,
        };
    }

    private async storeDownload(download: LogDownload): Promise<Pick<LogCopy, 'file' | 'revision'>> {
        const { copy } = this;
        if (copy && download.isResumed) {
            await copy.file.appendDownload(download);
            return copy;
        }
        const file = new LogFile(this.directory);
        try {
            await file.appendDownload(download);
        } catch (error) {
            await file.deleteFile();
            throw error;
        }
        const revision = copy && (await file.isExtensionOf(copy.file)) ? copy.revision : randomUUID();
        await copy?.file.deleteFile();
        return { file, revision };
    }
}
