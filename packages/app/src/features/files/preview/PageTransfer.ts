import { type ChunkedTransfer, type ComputerConnection, transferInChunks } from '@sidedesk/client';
import { type FilePreview, TRANSFER_CHUNK_BYTES } from '@sidedesk/protocol';
import { fromByteArray } from 'base64-js';
import type { LoadedPage } from '../pageMessages';

/** Passes a file from the daemon into a page chunk by chunk, so that the app never holds the whole file. */
export class PageTransfer {
    readonly fileId: string;
    private readonly sentOffsets = new Set<number>();

    constructor(
        private readonly connection: ComputerConnection,
        private readonly page: LoadedPage,
        private readonly file: FilePreview,
    ) {
        this.fileId = `${file.modifiedAt}:${file.realPath}`;
    }

    /** After a failure or an abort, another call resumes the transfer. */
    sendRemainingChunks(options: Pick<ChunkedTransfer, 'signal' | 'onProgress'>): Promise<void> {
        return transferInChunks({
            ...options,
            totalByteCount: this.file.byteCount,
            transferChunk: (offset) => this.sendChunk(offset),
        });
    }

    private async sendChunk(offset: number): Promise<void> {
        if (this.sentOffsets.has(offset)) {
            return;
        }
        const { realPath, modifiedAt } = this.file;
        const { bytes } = await this.connection.sendRequest('fs.read', { path: realPath, offset, modifiedAt });
        const chunkIndex = offset / TRANSFER_CHUNK_BYTES;
        this.page.sendCommand({ type: 'addChunk', fileId: this.fileId, chunkIndex, base64: fromByteArray(bytes) });
        this.sentOffsets.add(offset);
    }
}
