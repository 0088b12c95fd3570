import { createStore, type StoreApi } from 'zustand';
import type { WatchBridge } from '@/features/watch/watchBridge';
import { type WatchReply, type WatchRequest, watchSchemas, type WatchSnapshot } from '@/features/watch/watchMessages';

interface FakeWatchState {
    snapshot?: WatchSnapshot;
    isPhoneReachable: boolean;
}

/** Adds the watch's end of the bridge. */
export interface FakeWatchBridge extends WatchBridge {
    store: StoreApi<FakeWatchState>;
    setPhoneReachable(isPhoneReachable: boolean): void;
    /** Resolves with undefined while the phone is unreachable. */
    sendRequest(request: WatchRequest): Promise<WatchReply | undefined>;
}

/** With `nativeBridge`, a real watch is served as well. */
export function createFakeWatchBridge(nativeBridge?: WatchBridge): FakeWatchBridge {
    const store = createStore<FakeWatchState>(() => ({ isPhoneReachable: true }));
    let handleRequest: ((requestJson: string) => Promise<string>) | undefined;
    return {
        store,
        publishSnapshot: (snapshotJson) => {
            nativeBridge?.publishSnapshot(snapshotJson);
            store.setState({ snapshot: watchSchemas.WatchSnapshot.parse(JSON.parse(snapshotJson)) });
        },
        onRequest: (handler) => {
            nativeBridge?.onRequest(handler);
            handleRequest = handler;
        },
        setPhoneReachable: (isPhoneReachable) => store.setState({ isPhoneReachable }),
        sendRequest: async (request) => {
            if (!handleRequest || !store.getState().isPhoneReachable) {
                return undefined;
            }
            const reply = watchSchemas.WatchReply.parse(JSON.parse(await handleRequest(JSON.stringify(request))));
            store.setState({ snapshot: reply.snapshot });
            return reply;
        },
    };
}
