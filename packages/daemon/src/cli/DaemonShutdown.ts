import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Daemon } from '../createDaemon';
import { STOPPED_MESSAGE } from '../logging/logEntries';
import { isDiskFullError } from '../systemErrors';

export const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Stops the daemon, and with it every agent, terminal and dev server, before this process exits. */
export class DaemonShutdown {
    private readonly controller = new AbortController();
    /** Aborted when the shutdown begins. */
    readonly signal: AbortSignal = this.controller.signal;

    constructor(
        private readonly daemon: Daemon,
        private readonly logger: Logger,
    ) {}

    installHandlers(): void {
        for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
            process.on(signalName, () => void this.stopAndExit('request'));
        }
        void this.daemon.stopRequested.then(() => this.stopAndExit('request'));
        // Node.js also raises an unhandled rejection as this event.
        process.on('uncaughtException', (error) => this.handleUncaughtException(error));
    }

    async stopAndExit(cause: 'request' | 'error'): Promise<void> {
        // Under `npm run`, one Ctrl-C arrives twice: from the terminal and from npm.
        if (this.signal.aborted) {
            return;
        }
        this.controller.abort();
        const outcome = await Promise.race([this.daemon.stop(), delay(SHUTDOWN_TIMEOUT_MS, 'timeout')]);
        if (outcome === 'timeout') {
            this.logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'The shutdown timed out');
            console.error('Sidedesk could not end everything that it started. Its next start ends the rest.');
        } else if (cause === 'error') {
            console.error('Sidedesk hit an unexpected error and stopped, with its agents. See "sidedesk logs".');
        } else {
            this.logger.info(STOPPED_MESSAGE);
            console.log('\nSidedesk stopped.');
        }
        // A service manager restarts the daemon only after a failure.
        process.exit(cause === 'error' ? 1 : 0);
    }

    private handleUncaughtException(error: unknown): void {
        // A refused write leaves the stored data intact, so it is no reason to end the user's work.
        if (isDiskFullError(error)) {
            this.logger.error({ err: error }, 'A write failed on a full disk');
            return;
        }
        this.logger.fatal({ err: error }, 'Uncaught exception');
        void this.stopAndExit('error');
    }
}
