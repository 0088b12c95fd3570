/** Carries JSON text between the phone and the watch. */
export interface WatchBridge {
    /** The watch receives the newest snapshot, at the latest when its app next runs. */
    publishSnapshot(snapshotJson: string): void;
    /** Subscribe at startup: a request wakes or launches the app in the background. `handleRequest` must not reject. */
    onRequest(handleRequest: (requestJson: string) => Promise<string>): void;
}
