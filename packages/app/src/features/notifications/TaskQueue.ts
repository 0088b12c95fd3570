/** Runs asynchronous tasks one at a time. */
export class TaskQueue {
    private lastTask: Promise<void> = Promise.resolve();

    /** A failure does not stop later tasks, and is not an unhandled rejection when the caller ignores the result. */
    runTask(task: () => Promise<void>): Promise<void> {
        const result = this.lastTask.then(task);
        this.lastTask = result.catch(() => undefined);
        return result;
    }
}
