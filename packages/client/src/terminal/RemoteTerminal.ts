import {
    hasErrorCode,
    type ProtocolError,
    SCROLLBACK_PAGE_LINE_COUNT,
    type TerminalSize,
    toProtocolError,
} from '@sidedesk/protocol';
import { EventEmitter } from 'eventemitter3';
import type { ComputerConnection, Unsubscribe } from '../ComputerConnection';
import { TerminalBuffer } from './TerminalBuffer';

/** One terminal on the computer, as a device sees it. */
export class RemoteTerminal {
    readonly buffer = new TerminalBuffer();
    /** Whether `buffer` is live. */
    isAttached = false;
    attachError?: ProtocolError;
    private readonly emitter = new EventEmitter<{ change: [] }>();
    /** The running `term.history` requests, by their start line. */
    private readonly pageRequests = new Map<number, Promise<unknown>>();
    private unsubscribers: Unsubscribe[] = [];

    constructor(
        private readonly connection: ComputerConnection,
        readonly terminalId: string,
        private size: TerminalSize,
    ) {}

    /** Follows the terminal, across reconnections, until `detach`. */
    attach(): void {
        const { connection, terminalId } = this;
        this.unsubscribers = [
            connection.onEvent('term.data', ({ id, ...frame }) => {
                if (id === terminalId) {
                    connection.sendEvent('term.ack', { terminalId });
                    this.buffer.applyFrame(frame);
                    this.emitter.emit('change');
                }
            }),
            connection.onEvent('term.scrollback', ({ id, rows }) => {
                if (id === terminalId && this.isAttached) {
                    this.buffer.storeRows(rows);
                    this.emitter.emit('change');
                }
            }),
            connection.onStatusChange(() => void this.requestAttachment()),
        ];
        void this.requestAttachment();
    }

    detach(): void {
        this.unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        this.connection.sendEvent('term.detach', { terminalId: this.terminalId });
        this.setAttachment(false);
    }

    /** Also retries after an `attachError`. */
    async requestAttachment(): Promise<void> {
        this.setAttachment(false);
        if (!this.canSend()) {
            return;
        }
        try {
            await this.connection.sendRequest('term.attach', { terminalId: this.terminalId, size: this.size });
            this.setAttachment(this.canSend());
        } catch (error) {
            this.setAttachment(false, hasErrorCode(error, 'unreachable') ? undefined : toProtocolError(error));
        }
    }

    onChange(listener: () => void): Unsubscribe {
        this.emitter.on('change', listener);
        return () => this.emitter.off('change', listener);
    }

    setSize(size: TerminalSize): void {
        const hasChanged = size.columnCount !== this.size.columnCount || size.rowCount !== this.size.rowCount;
        this.size = size;
        if (hasChanged && this.canSend()) {
            // It fails only when the attachment has ended, and the next one carries the size.
            this.connection.sendRequest('term.resize', { terminalId: this.terminalId, size }).catch(() => undefined);
        }
    }

    /** Input is dropped while the computer is not connected. */
    sendInput(text: string): void {
        this.connection.sendEvent('term.input', { terminalId: this.terminalId, text });
    }

    /** Makes this the device in use without typing anything. */
    claimSize(): void {
        this.sendInput('');
    }

    isLoadingHistory(): boolean {
        return this.pageRequests.size > 0;
    }

    /** Loads the scrollback lines from `startLine` up to, but not including, `endLine` that `buffer` lacks. */
    async loadHistory(startLine: number, endLine: number): Promise<void> {
        const { firstLine = 0, topLine = 0 } = this.buffer.getState() ?? {};
        const pageStartLines = new Set<number>();
        for (let line = Math.min(endLine, topLine) - 1; line >= Math.max(startLine, firstLine); line -= 1) {
            if (!this.buffer.getRow(line)) {
                pageStartLines.add(line - (line % SCROLLBACK_PAGE_LINE_COUNT));
            }
        }
        await Promise.all([...pageStartLines].map((line) => this.pageRequests.get(line) ?? this.requestPage(line)));
    }

    private requestPage(startLine: number): Promise<unknown> {
        const request = this.connection
            .sendRequest('term.history', { terminalId: this.terminalId, startLine })
            .finally(() => {
                this.pageRequests.delete(startLine);
                this.emitter.emit('change');
            });
        this.pageRequests.set(startLine, request);
        this.emitter.emit('change');
        return request;
    }

    private canSend(): boolean {
        return this.unsubscribers.length > 0 && this.connection.getStatus() === 'connected';
    }

    private setAttachment(isAttached: boolean, attachError?: ProtocolError): void {
        this.isAttached = isAttached;
        this.attachError = attachError;
        this.emitter.emit('change');
    }
}
