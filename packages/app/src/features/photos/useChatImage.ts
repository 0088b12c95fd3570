import { type ComputerConnection, transferInChunks } from '@sidedesk/client';
import type { ChatImage } from '@sidedesk/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';

export function getImageQueryKey(fingerprint: string, imageId: string): string[] {
    return [fingerprint, 'chatImage', imageId];
}

async function downloadImage(connection: ComputerConnection, image: ChatImage, signal: AbortSignal): Promise<string> {
    const imageBytes = new Uint8Array(image.byteCount);
    await transferInChunks({
        totalByteCount: image.byteCount,
        signal,
        transferChunk: async (offset) => {
            const { bytes } = await connection.sendRequest('image.read', { imageId: image.id, offset });
            imageBytes.set(bytes, offset);
        },
    });
    return `data:${image.mimeType};base64,${fromByteArray(imageBytes)}`;
}

/** The image as a data URI. */
export function useChatImage(image: ChatImage): UseQueryResult<string> {
    const { fingerprint, connection } = useComputer();
    return useQuery({
        queryKey: getImageQueryKey(fingerprint, image.id),
        queryFn: ({ signal }) => downloadImage(connection, image, signal),
        enabled: useConnectionStatus() === 'connected',
        staleTime: 'static',
    });
}
