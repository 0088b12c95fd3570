/** The second parameter of a control handler. */
export interface ControlCall<Progress> {
    reportProgress: (progress: Progress) => void;
    /** Aborted when the CLI disconnects, as on Ctrl-C. */
    signal: AbortSignal;
}
