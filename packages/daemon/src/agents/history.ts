import type { ToolInvocation } from '@sidedesk/protocol';

/** The entries of one tool call share an `id`. */
export type HistoryEntry = { id: string; createdAt: number } & (
    { role: 'user' | 'agent'; text: string } | { role: 'tool'; changes: Partial<ToolInvocation> }
);

export interface History {
    /** Oldest first. May repeat entries that were reported before. */
    entries: HistoryEntry[];
    /** Where the next read continues. Only the source interprets it; 0 is the start. */
    cursor?: number;
}
