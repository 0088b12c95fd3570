import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useComputer, useRuntime } from '@/runtime/runtimeHooks';
import type { LoadedPage } from '../pageMessages';
import { usePushFile } from '../usePushFile';
import { MarkdownResourceLoader } from './MarkdownResourceLoader';
import { PreviewPage } from './PreviewPage';
import { type LinkBase, resolveLinkPath } from './resolveLinkPath';

export function MarkdownPage({ text, documentPath, rootPath }: LinkBase & { text: string }): ReactNode {
    const { openWebLink } = useRuntime().services;
    const { connection } = useComputer();
    const pushFile = usePushFile();
    const [page, setPage] = useState<LoadedPage>();
    const loader = useMemo(
        () => page && new MarkdownResourceLoader(connection, page, { documentPath, rootPath }),
        [connection, page, documentPath, rootPath],
    );
    useEffect(() => () => loader?.stop(), [loader]);
    useEffect(() => page?.sendCommand({ type: 'showMarkdown', text }), [page, text]);

    function openLink(href: string): void {
        const path = resolveLinkPath(href, { documentPath, rootPath });
        if (path === undefined) {
            openWebLink(href);
        } else {
            pushFile(path);
        }
    }

    return (
        <PreviewPage
            pageName="document"
            onPageChange={setPage}
            onOpenLink={openLink}
            onResourceRequest={(request) => loader?.enqueueRequest(request)}
        />
    );
}
