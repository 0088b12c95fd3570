import type { Repository } from '../repository/Repository';

/** Runs the operations that write one repository's index in sequence, since git fails while the index is locked. */
export class IndexQueue {
    private readonly lastOperationsByRoot = new Map<string, Promise<unknown>>();

    async runExclusively<Result>({ rootPath }: Repository, runOperation: () => Promise<Result>): Promise<Result> {
        const previousOperation = this.lastOperationsByRoot.get(rootPath) ?? Promise.resolve();
        const operation = previousOperation.then(runOperation, runOperation);
        this.lastOperationsByRoot.set(rootPath, operation);
        try {
            return await operation;
        } finally {
            if (this.lastOperationsByRoot.get(rootPath) === operation) {
                this.lastOperationsByRoot.delete(rootPath);
            }
        }
    }
}
