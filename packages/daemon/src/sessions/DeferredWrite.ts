import type { Logger } from 'pino';
import { isDiskFullError } from '../systemErrors';

const RETRY_DELAY_MS = 2000;

/** Holds one write that a full disk refused, and repeats it until there is space. */
export class DeferredWrite {
    private pending?: { runWrite: () => void; retryTimer: NodeJS.Timeout };

    constructor(private readonly logger: Logger) {}

    get isPending(): boolean {
        return this.pending !== undefined;
    }

    /** Never throws. Replaces a pending write. */
    attemptWrite(runWrite: () => void): void {
        this.cancelWrite();
        try {
            runWrite();
        } catch (error) {
            if (isDiskFullError(error)) {
                const retryTimer = setTimeout(() => this.attemptWrite(runWrite), RETRY_DELAY_MS).unref();
                this.pending = { runWrite, retryTimer };
            } else {
                this.logger.error({ err: error }, 'A write to the database failed');
            }
        }
    }

    /** Runs the pending write now. If it throws, it stays pending. */
    flushWrite(): void {
        this.pending?.runWrite();
        this.cancelWrite();
    }

    cancelWrite(): void {
        clearTimeout(this.pending?.retryTimer);
        this.pending = undefined;
    }
}
