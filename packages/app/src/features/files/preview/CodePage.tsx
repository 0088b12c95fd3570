import type { TextFileContent } from '@sidedesk/protocol';
import { type ReactNode, useEffect, useState } from 'react';
import type { LoadedPage } from '../pageMessages';
import { PreviewPage } from './PreviewPage';

export function CodePage({ content }: { content: TextFileContent }): ReactNode {
    const [page, setPage] = useState<LoadedPage>();
    useEffect(() => {
        const { text, spansByLine, part } = content;
        page?.sendCommand({ type: 'showCode', text, spansByLine, isTail: part === 'tail' });
    }, [page, content]);
    return <PreviewPage pageName="document" onPageChange={setPage} />;
}
