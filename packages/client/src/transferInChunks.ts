import { TRANSFER_CHUNK_BYTES } from '@sidedesk/protocol';

/** With 16 KiB chunks this is a 64 KiB window, so a keystroke or a question never waits long behind a transfer. */
const MAX_CHUNKS_IN_FLIGHT = 4;

export interface ChunkedTransfer {
    totalByteCount: number;
    /** Sends or fetches one chunk, and resolves on the daemon's reply. Calls start in ascending `offset` order. */
    transferChunk: (offset: number, byteCount: number) => Promise<unknown>;
    onProgress?: (transferredByteCount: number) => void;
    signal?: AbortSignal;
}

/** Rejects, and starts no further chunk, when a chunk fails or `signal` is aborted. */
export async function transferInChunks({
    totalByteCount,
    transferChunk,
    onProgress,
    signal,
}: ChunkedTransfer): Promise<void> {
    let nextOffset = 0;
    let transferredByteCount = 0;

    async function transferRemainingChunks(): Promise<void> {
        while (nextOffset < totalByteCount) {
            if (signal?.aborted) {
                throw new Error(`The transfer was aborted at offset ${nextOffset}`);
            }
            const offset = nextOffset;
            const byteCount = Math.min(TRANSFER_CHUNK_BYTES, totalByteCount - offset);
            nextOffset += byteCount;
            await transferChunk(offset, byteCount);
            transferredByteCount += byteCount;
            onProgress?.(transferredByteCount);
        }
    }

    try {
        await Promise.all(Array.from({ length: MAX_CHUNKS_IN_FLIGHT }, transferRemainingChunks));
    } finally {
        nextOffset = totalByteCount;
    }
}
