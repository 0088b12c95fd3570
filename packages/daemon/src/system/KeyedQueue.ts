/** Runs the operations that share a key in sequence. A failed operation does not affect the next. */
export class KeyedQueue {
    private readonly lastOperations = new Map<string, Promise<unknown>>();

    async runExclusively<Result>(key: string, runOperation: () => Promise<Result>): Promise<Result> {
        const previousOperation = this.lastOperations.get(key) ?? Promise.resolve();
        const operation = previousOperation.then(runOperation, runOperation);
        this.lastOperations.set(key, operation);
        try {
            return await operation;
        } finally {
            if (this.lastOperations.get(key) === operation) {
                this.lastOperations.delete(key);
            }
        }
    }

    async waitForOperations(): Promise<void> {
        await Promise.allSettled(this.lastOperations.values());
    }
}
