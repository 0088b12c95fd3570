import type { ClientEnvironment } from '@sidedesk/client';
import type { AppServices } from '@/services';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeDiscovery, type FakeDiscovery } from './createFakeDiscovery';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakePhotoPicker, type FakePhotoPicker } from './createFakePhotoPicker';
import { createFakePush, type FakePush } from './createFakePush';
import { createFakeWatchBridge, type FakeWatchBridge } from './createFakeWatchBridge';
import { FakeHtmlView } from './FakeHtmlView';
import { type BackingStorage, createFakeCacheStorage, createFakeKeyValueStorage } from './fakeStorages';

export interface FakeServiceOptions extends ClientEnvironment {
    storage: BackingStorage;
}

export interface FakeServices extends AppServices {
    billing: FakeBilling;
    discovery: FakeDiscovery;
    lifecycle: FakeLifecycle;
    notifier: FakeNotifier;
    photoPicker: FakePhotoPicker;
    push: FakePush;
    watchBridge: FakeWatchBridge;
    /** Sets the result of every later `authenticateUser`. */
    setUnlockResult: (isPassed: boolean) => void;
}

/** Replaces the phone's native services, in the browser preview and in the app's tests. */
export function createFakeServices({ storage, crypto, createWebSocket }: FakeServiceOptions): FakeServices {
    let clipboardText = '';
    let isUnlockPassed = true;
    const lifecycle = createFakeLifecycle();
    const notifier = createFakeNotifier(storage);
    // A tap or an action opens the app.
    notifier.onResponse(() => lifecycle.setForeground(true));
    const preferenceStorage = createFakeKeyValueStorage(storage, 'preferences/');
    return {
        crypto,
        createWebSocket,
        deviceName: 'Preview phone',
        fetch: (url, init) => fetch(url, init),
        billing: createFakeBilling(createFakeKeyValueStorage(storage, 'billing/')),
        secureStorage: createFakeKeyValueStorage(storage, 'secure/'),
        preferenceStorage,
        openCacheStorage: () => createFakeCacheStorage(storage, 'cache/'),
        discovery: createFakeDiscovery(),
        lifecycle,
        notifier,
        push: createFakePush({ crypto, lifecycle, notifier, preferenceStorage }),
        // A browser tab keeps its sockets in the background anyway.
        foregroundService: { start: async () => undefined, stop: async () => undefined },
        watchBridge: createFakeWatchBridge(),
        authenticateUser: async () => isUnlockPassed,
        setUnlockResult: (isPassed) => void (isUnlockPassed = isPassed),
        photoPicker: createFakePhotoPicker(),
        HtmlView: FakeHtmlView,
        clipboard: { readText: async () => clipboardText, writeText: async (text) => (clipboardText = text) },
        openWebLink: (url) => console.info(`A phone would open ${url} now.`),
        reportError: (error) => console.error('A phone would send a crash report now.', error),
        openSystemSettings: () => console.info('A phone would open its Settings app now.'),
    };
}
