import { type FilePreview, hasErrorCode } from '@sidedesk/protocol';
import { useEffect, useState } from 'react';
import { getBaseName } from '@/formatting/getBaseName';
import { useComputer, useConnectionStatus } from '@/runtime/runtimeHooks';
import type { LoadedPage } from '../pageMessages';
import { PageTransfer } from './PageTransfer';

type TransferState = { status: 'running' | 'cancelled' | 'complete' } | { status: 'failed'; error: unknown };

interface MediaTransfer {
    state: TransferState;
    percent: number;
    cancelTransfer: () => void;
    resumeTransfer: () => void;
}

/** Sends a PDF or an image to `page` and shows it there. It resumes by itself after a reconnection. */
export function useMediaTransfer(page: LoadedPage, preview: FilePreview, mimeType: string): MediaTransfer {
    const { connection } = useComputer();
    const [transfer] = useState(() => new PageTransfer(connection, page, preview));
    const [state, setState] = useState<TransferState>({ status: 'running' });
    const [percent, setPercent] = useState(0);
    const shouldRun = useConnectionStatus() === 'connected' && state.status === 'running';
    const { byteCount, realPath } = preview;

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;

        async function runTransfer(): Promise<void> {
            await transfer.sendRemainingChunks({
                signal,
                onProgress: (sentByteCount) => setPercent(Math.floor((100 * sentByteCount) / byteCount)),
            });
            if (!signal.aborted) {
                page.sendCommand({ type: 'showMedia', fileId: transfer.fileId, mimeType, name: getBaseName(realPath) });
                setState({ status: 'complete' });
            }
        }

        if (shouldRun) {
            runTransfer().catch((error: unknown) => {
                if (!signal.aborted && !hasErrorCode(error, 'unreachable')) {
                    setState({ status: 'failed', error });
                }
            });
        }
        return () => controller.abort();
    }, [shouldRun, transfer, page, byteCount, realPath, mimeType]);

    return {
        state,
        percent,
        cancelTransfer: () => setState({ status: 'cancelled' }),
        resumeTransfer: () => setState({ status: 'running' }),
    };
}
