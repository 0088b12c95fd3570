import type { ComputerConnection, Unsubscribe } from '@sidedesk/client';
import { hasErrorCode } from '@sidedesk/protocol';
import type { LoadedPage, ResourceRequest } from '../pageMessages';
import { PageTransfer } from './PageTransfer';
import { type LinkBase, resolveLinkPath } from './resolveLinkPath';

/** A larger image stays a link, and opening that link shows the transfer's progress. */
const MAX_EMBEDDED_IMAGE_BYTES = 10 * 1024 * 1024;

/** Answers a markdown page's requests one at a time, so that all of its images share one transfer window. */
export class MarkdownResourceLoader {
    private readonly controller = new AbortController();
    private readonly interruptedRequests: ResourceRequest[] = [];
    private queue = Promise.resolve();
    private stopRetrying?: Unsubscribe;

    constructor(
        private readonly connection: ComputerConnection,
        private readonly page: LoadedPage,
        private readonly linkBase: LinkBase,
    ) {}

    enqueueRequest(request: ResourceRequest): void {
        this.queue = this.queue.then(() => this.answerRequest(request));
    }

    stop(): void {
        this.controller.abort();
        this.stopRetrying?.();
    }

    /** Never rejects: after a failure the page keeps its placeholder or its plain code. */
    private async answerRequest(request: ResourceRequest): Promise<void> {
        if (this.controller.signal.aborted) {
            return;
        }
        try {
            await (request.type === 'requestImage'
                ? this.embedImage(request.href)
                : this.highlightBlock(request.text, request.language));
        } catch (error) {
            if (hasErrorCode(error, 'unreachable') && !this.controller.signal.aborted) {
                this.retryAfterReconnection(request);
            }
        }
    }

    private retryAfterReconnection(request: ResourceRequest): void {
        this.interruptedRequests.push(request);
        this.stopRetrying ??= this.connection.onHello(() => {
            this.interruptedRequests.splice(0).forEach((interruptedRequest) => this.enqueueRequest(interruptedRequest));
        });
    }

    private async embedImage(href: string): Promise<void> {
        const path = resolveLinkPath(href, this.linkBase);
        if (path === undefined) {
            return;
        }
        const file = await this.connection.sendRequest('fs.preview', { path });
        if (file.content.kind === 'image' && file.byteCount <= MAX_EMBEDDED_IMAGE_BYTES) {
            const transfer = new PageTransfer(this.connection, this.page, file);
            await transfer.sendRemainingChunks({ signal: this.controller.signal });
            this.page.sendCommand({
                type: 'embedImage',
                href,
                fileId: transfer.fileId,
                mimeType: file.content.mimeType,
            });
        }
    }

    private async highlightBlock(text: string, language: string): Promise<void> {
        const { spansByLine } = await this.connection.sendRequest('fs.highlight', { text, language });
        this.page.sendCommand({ type: 'highlightBlock', text, language, spansByLine });
    }
}
