import type { LogPage, LogPosition, LogSpan } from '@sidedesk/protocol';

export const MAX_WINDOW_LINE_COUNT = 10_000;

/** The consecutive pages of a log that are in memory. */
export interface LogWindow {
    /** Increases when the pages are replaced instead of extended. */
    generation: number;
    /** Where the list opens. */
    anchor: 'start' | 'end';
    /** Empty while the provider has no log for the job. */
    pages: LogPage[];
}

export interface LogRow {
    key: string;
    spans: LogSpan[];
}

function countLines(pages: LogPage[]): number {
    return pages.reduce((sum, { lines }) => sum + lines.length, 0);
}

/**
 * Above the limit, keeps half of it and at least the first two pages, which may both be visible. Dropping one page
 * could leave the row count unchanged, and FlashList then does not maintain the scroll position.
 */
function takePagesWithinLimit(pages: LogPage[]): LogPage[] {
    if (countLines(pages) <= MAX_WINDOW_LINE_COUNT) {
        return pages;
    }
    return pages.filter((_page, index) => index < 2 || countLines(pages.slice(0, index)) < MAX_WINDOW_LINE_COUNT / 2);
}

/** Adds the page that was read at `position`, and drops pages at the opposite end. */
export function addLogPage(logWindow: LogWindow | undefined, position: LogPosition, page: LogPage | null): LogWindow {
    if (!logWindow || !page || !('revision' in position) || position.revision !== page.revision) {
        return {
            generation: (logWindow?.generation ?? 0) + 1,
            anchor: position.type === 'start' ? 'start' : 'end',
            pages: page ? [page] : [],
        };
    }
    if (position.type === 'before') {
        return { ...logWindow, pages: takePagesWithinLimit([page, ...logWindow.pages]) };
    }
    // Each poll without new output returns an empty page.
    const earlierPages = logWindow.pages.filter(({ startOffset, endOffset }) => endOffset > startOffset);
    return { ...logWindow, pages: takePagesWithinLimit([...earlierPages, page].reverse()).reverse() };
}

export function getOlderPosition({ pages: [page] }: LogWindow): LogPosition | undefined {
    return page && page.startOffset > 0
        ? { type: 'before', revision: page.revision, offset: page.startOffset }
        : undefined;
}

export function getNewerPosition(logWindow: LogWindow | undefined): LogPosition | undefined {
    const page = logWindow?.pages.at(-1);
    if (!page) {
        return { type: 'end' };
    }
    return page.continuation === 'none'
        ? undefined
        : { type: 'after', revision: page.revision, offset: page.endOffset };
}

export function listLogRows(pages: LogPage[]): LogRow[] {
    return pages.flatMap(({ startOffset, lines }) =>
        lines.map((spans, index) => ({ key: `${startOffset}:${index}`, spans })),
    );
}
