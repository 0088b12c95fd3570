/** One row of `sidedesk status`. */
export interface Finding {
    summary: string;
    /** What the user can do. Present only when something is wrong. */
    remedy?: string;
}
