import { type ReactNode, useRef, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { parseStoredJson } from '@/runtime/parseStoredJson';
import { useRuntime } from '@/runtime/runtimeHooks';
import { commonStrings } from '@/strings/common';
import { fileStrings } from '@/strings/files';
import type { HtmlViewHandle, PageName } from '../htmlView';
import { type LoadedPage, pageEventSchema, type PageFailure, type ResourceRequest } from '../pageMessages';

/** A file that exhausts the memory of the page's process would otherwise reload forever. */
const MAX_RELOAD_COUNT = 2;

interface PreviewPageProps {
    pageName: PageName;
    /** Called with each load of the page, and with undefined when that load has ended. */
    onPageChange: (page: LoadedPage | undefined) => void;
    onOpenLink?: (href: string) => void;
    onResourceRequest?: (request: ResourceRequest) => void;
}

/** Hosts a bundled page, shows its failures, and reloads it when the system ends its process. */
export function PreviewPage({ pageName, onPageChange, onOpenLink, onResourceRequest }: PreviewPageProps): ReactNode {
    const { HtmlView } = useRuntime().services;
    const viewRef = useRef<HtmlViewHandle>(null);
    const [reloadCount, setReloadCount] = useState(0);
    const [failure, setFailure] = useState<PageFailure>();

    function handleMessage(data: string): void {
        const event = parseStoredJson(data, pageEventSchema);
        switch (event?.type) {
            case 'ready':
                return onPageChange({
                    sendCommand: (command) => viewRef.current?.postMessage(JSON.stringify(command)),
                });
            case 'failure':
                onPageChange(undefined);
                return setFailure(event.failure);
            case 'openLink':
                return onOpenLink?.(event.href);
            case 'requestImage':
            case 'requestHighlight':
                return onResourceRequest?.(event);
        }
    }

    function handleProcessExit(): void {
        onPageChange(undefined);
        if (reloadCount < MAX_RELOAD_COUNT) {
            setReloadCount(reloadCount + 1);
        } else {
            setFailure('too_complex');
        }
    }

    if (failure) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={fileStrings.pageFailedTitle}
                description={fileStrings.pageFailures[failure]}
                action={{ label: commonStrings.tryAgain, onPress: () => setFailure(undefined) }}
            />
        );
    }
    return (
        <HtmlView
            key={reloadCount}
            ref={viewRef}
            pageName={pageName}
            label={fileStrings.pageLabel}
            onMessage={handleMessage}
            onProcessExit={handleProcessExit}
        />
    );
}
