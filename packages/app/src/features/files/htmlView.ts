import type { Ref } from 'react';

/** The pages that are built from packages/app/webview. */
export type PageName = 'document' | 'pdf';

export interface HtmlViewHandle {
    postMessage: (data: string) => void;
}

/** Shows a bundled page, which can neither navigate nor reach the network. */
export interface HtmlViewProps {
    ref: Ref<HtmlViewHandle>;
    pageName: PageName;
    /** Read by screen readers. */
    label: string;
    onMessage: (data: string) => void;
    /** The system ended the page's process. The view stays blank and must be replaced. */
    onProcessExit: () => void;
}
