import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { SyntaxSpan } from '@sidedesk/protocol';
import type { Logger } from 'pino';

const MAX_TEXT_LENGTH = 512 * 1024;
const HIGHLIGHT_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Colours code in a worker thread, which runs only while it is in use. */
export class SyntaxHighlighter {
    private worker?: Worker;
    private idleTimer?: NodeJS.Timeout;
    private queue: Promise<SyntaxSpan[][]> = Promise.resolve([]);

    constructor(private readonly logger: Logger) {}

    /** The spans of each line. Empty, so that the text is shown plain, for an unknown language or too large a text. */
    highlightLines(text: string, language: string): Promise<SyntaxSpan[][]> {
        if (text === '' || text.length > MAX_TEXT_LENGTH) {
            return Promise.resolve([]);
        }
        this.queue = this.queue.then(() => this.runInWorker(text, language.toLowerCase()));
        return this.queue;
    }

    /** Loads the grammars ahead of a request that is likely to follow. */
    startWorker(): Worker {
        clearTimeout(this.idleTimer);
        this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS).unref();
        if (!this.worker) {
            // A worker cannot load TypeScript, so it always runs from the build output.
            this.worker = new Worker(createRequire(import.meta.url).resolve('@sidedesk/daemon/highlightWorker'), {
                execArgv: [],
            });
            this.worker
                .on('error', (error) => this.logger.error({ err: error }, 'The highlight worker failed'))
                .unref();
        }
        return this.worker;
    }

    stop(): void {
        clearTimeout(this.idleTimer);
        void this.worker?.terminate();
        this.worker = undefined;
    }

    private async runInWorker(text: string, language: string): Promise<SyntaxSpan[][]> {
        try {
            const worker = this.startWorker();
            worker.postMessage({ text, language });
            const [spansByLine] = (await once(worker, 'message', {
                signal: AbortSignal.timeout(HIGHLIGHT_TIMEOUT_MS),
            })) as [SyntaxSpan[][]];
            return spansByLine;
        } catch (error) {
            this.logger.warn({ err: error }, 'Highlighting failed');
            this.stop();
            return [];
        }
    }
}
