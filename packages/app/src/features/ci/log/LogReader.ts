import type { ComputerConnection } from '@sidedesk/client';
import { hasErrorCode, type JobReference, type LogPosition, methods } from '@sidedesk/protocol';
import { hashKey } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { ComputerCache } from '@/runtime/ComputerCache';
import { addLogPage, getNewerPosition, getOlderPosition, type LogWindow } from './logWindow';

const END_POSITION: LogPosition = { type: 'end' };

export interface LogReaderState {
    logWindow?: LogWindow;
    /** False while `logWindow` is absent or comes from the offline cache. */
    isLoaded: boolean;
    /** Whether new output is requested and scrolled to. */
    isFollowing: boolean;
    pendingPosition?: LogPosition;
    failure?: { error: unknown; position: LogPosition };
}

/** Loads one job's log page by page, and keeps its end in the offline cache. */
export class LogReader {
    readonly store: StoreApi<LogReaderState>;
    private readonly cacheKey: string;

    constructor(
        private readonly reference: JobReference,
        private readonly connection: ComputerConnection,
        private readonly cache: ComputerCache,
    ) {
        this.cacheKey = hashKey(['ci.log', reference]);
        const cachedResult = cache.readValue(this.cacheKey, methods['ci.log'].result);
        const logWindow = cachedResult && addLogPage(undefined, END_POSITION, cachedResult.page);
        this.store = createStore<LogReaderState>(() => ({ logWindow, isLoaded: false, isFollowing: true }));
    }

    setFollowing(isFollowing: boolean): void {
        if (isFollowing !== this.store.getState().isFollowing) {
            this.store.setState({ isFollowing });
        }
    }

    jumpTo(type: 'start' | 'end'): void {
        void this.loadPage({ type });
    }

    loadOlderPage(): void {
        const { logWindow, isLoaded, pendingPosition } = this.store.getState();
        if (logWindow && isLoaded && !pendingPosition) {
            void this.loadPage(getOlderPosition(logWindow));
        }
    }

    loadNewerPage(): void {
        const { logWindow, isLoaded, pendingPosition } = this.store.getState();
        if (!pendingPosition) {
            void this.loadPage(isLoaded ? getNewerPosition(logWindow) : END_POSITION);
        }
    }

    retryFailedPage(): void {
        void this.loadPage(this.store.getState().failure?.position);
    }

    /** A later call supersedes an earlier one, whose result is then discarded. */
    private async loadPage(position: LogPosition | undefined): Promise<void> {
        if (!position) {
            return;
        }
        this.store.setState({ pendingPosition: position });
        const changes = await this.requestPage(position);
        if (this.store.getState().pendingPosition === position) {
            this.store.setState({ ...changes, pendingPosition: undefined });
        }
    }

    private async requestPage(position: LogPosition): Promise<Partial<LogReaderState>> {
        try {
            const result = await this.connection.sendRequest('ci.log', { ...this.reference, position });
            if (position.type === 'end') {
                this.cache.writeSnapshot(this.cacheKey, result);
            }
            const state = this.store.getState();
            const logWindow = addLogPage(state.logWindow, position, result.page);
            const isExtended = logWindow.generation === state.logWindow?.generation;
            const isFollowing = isExtended ? state.isFollowing : logWindow.anchor === 'end';
            return { logWindow, isFollowing, isLoaded: true, failure: undefined };
        } catch (error) {
            if (hasErrorCode(error, 'not_shared')) {
                this.cache.writeSnapshot(this.cacheKey, undefined);
            }
            return { failure: { error, position } };
        }
    }
}
