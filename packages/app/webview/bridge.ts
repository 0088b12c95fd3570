import { toByteArray } from 'base64-js';
import type { PageCommand, PageEvent } from '@/features/files/pageMessages';

const chunksByFileId = new Map<string, Uint8Array[]>();

export function sendEvent(event: PageEvent): void {
    ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Joins the chunks of `fileId` and releases them. */
export function takeFile(fileId: string, mimeType: string): Blob {
    const file = new Blob(chunksByFileId.get(fileId) as BlobPart[], { type: mimeType });
    chunksByFileId.delete(fileId);
    return file;
}

/** Collects file chunks, passes every other command to `handleCommand`, and tells the app that the page is ready. */
export function connectToApp(handleCommand: (command: PageCommand) => Promise<void>): void {
    function handleMessage({ data }: MessageEvent<string>): void {
        const command = JSON.parse(data) as PageCommand;
        if (command.type === 'addChunk') {
            const chunks = chunksByFileId.get(command.fileId) ?? [];
            chunks[command.chunkIndex] = toByteArray(command.base64);
            chunksByFileId.set(command.fileId, chunks);
        } else {
            handleCommand(command).catch(() => sendEvent({ type: 'failure', failure: 'too_complex' }));
        }
    }

    // iOS dispatches on `window` and Android on `document`. A capturing listener receives both.
    window.addEventListener('message', handleMessage, { capture: true });
    sendEvent({ type: 'ready' });
}
