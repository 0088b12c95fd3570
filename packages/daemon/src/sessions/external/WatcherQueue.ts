import type { Logger } from 'pino';
import type { ConversationWatcher } from './ConversationWatcher';

const POLL_INTERVAL_MS = 1000;
const POLL_INTERVAL_AFTER_FAILURE_MS = 15_000;

type Task<Result> = (watcher: ConversationWatcher) => Promise<Result>;

/** Runs a watcher's tasks one at a time, and polls it until it is stopped. */
export class WatcherQueue {
    private watcher?: ConversationWatcher;
    private lastTask: Promise<unknown> = Promise.resolve();
    private pollTimer?: NodeJS.Timeout;
    private isStopped = false;

    constructor(
        private readonly createWatcher: () => Promise<ConversationWatcher>,
        private readonly logger: Logger,
    ) {
        this.schedulePoll(POLL_INTERVAL_MS);
    }

    runTask<Result>(task: Task<Result>): Promise<Result> {
        const result = this.lastTask.then(async () => {
            if (this.isStopped) {
                throw new Error('The daemon is stopping');
            }
            return task((this.watcher ??= await this.createWatcher()));
        });
        this.lastTask = result.catch(() => undefined);
        return result;
    }

    /** Never rejects. Resolves with whether the task succeeded. */
    async runLoggedTask(task: Task<void>): Promise<boolean> {
        try {
            await this.runTask(task);
            return true;
        } catch (error) {
            this.logger.warn({ err: error }, 'Cannot read the conversations on this computer');
            return false;
        }
    }

    stop(): void {
        this.isStopped = true;
        clearTimeout(this.pollTimer);
        void this.lastTask.then(() => this.watcher?.source.stop?.());
    }

    private schedulePoll(delayMs: number): void {
        if (!this.isStopped) {
            this.pollTimer = setTimeout(() => void this.pollWatcher(), delayMs).unref();
        }
    }

    private async pollWatcher(): Promise<void> {
        const isSuccessful = await this.runLoggedTask((watcher) => watcher.pollLiveConversations());
        this.schedulePoll(isSuccessful ? POLL_INTERVAL_MS : POLL_INTERVAL_AFTER_FAILURE_MS);
    }
}
