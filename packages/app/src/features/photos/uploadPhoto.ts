import { type ComputerConnection, transferInChunks } from '@sidedesk/client';
import { MAX_PHOTO_BYTES, ProtocolError } from '@sidedesk/protocol';
import { toByteArray } from 'base64-js';

interface PhotoUpload {
    imageId: string;
    base64: string;
    signal: AbortSignal;
    onProgress: (uploadedFraction: number) => void;
}

const lastUploadByConnection = new WeakMap<ComputerConnection, Promise<void>>();

async function sendPhoto(connection: ComputerConnection, upload: PhotoUpload): Promise<void> {
    const { imageId, base64, signal, onProgress } = upload;
    const photoBytes = toByteArray(base64);
    const totalByteCount = photoBytes.length;
    if (totalByteCount > MAX_PHOTO_BYTES) {
        throw new ProtocolError('image_too_large', `A photo of ${totalByteCount} bytes exceeds ${MAX_PHOTO_BYTES}`);
    }
    await transferInChunks({
        totalByteCount,
        signal,
        onProgress: (byteCount) => onProgress(byteCount / totalByteCount),
        transferChunk: (offset, byteCount) => {
            const bytes = photoBytes.subarray(offset, offset + byteCount);
            return connection.sendRequest('image.upload', { imageId, offset, totalByteCount, bytes });
        },
    });
}

/** Starts after the connection's earlier uploads, because the daemon takes one at a time. */
export function uploadPhoto(connection: ComputerConnection, upload: PhotoUpload): Promise<void> {
    const previousUpload = lastUploadByConnection.get(connection);
    const completion = Promise.allSettled([previousUpload]).then(() => sendPhoto(connection, upload));
    lastUploadByConnection.set(connection, completion);
    return completion;
}
