import type { ClientEnvironment } from '@sidedesk/client';
import type { AppServices } from '@/services';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeDiscovery, type FakeDiscovery } from './createFakeDiscovery';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakePhotoPicker, type FakePhotoPicker } from './createFakePhotoPicker';
import { FakeHtmlView } from './FakeHtmlView';
import { type BackingStorage, createFakeCacheStorage, createFakeKeyValueStorage } from './fakeStorages';

export interface FakeServiceOptions extends ClientEnvironment {
    storage: BackingStorage;
}

export interface FakeServices extends AppServices {
    billing: FakeBilling;
    discovery: FakeDiscovery;
    lifecycle: FakeLifecycle;
    photoPicker: FakePhotoPicker;
}

/** Replaces the phone's native services, in the browser preview and in the app's tests. */
export function createFakeServices({ storage, crypto, createWebSocket }: FakeServiceOptions): FakeServices {
    let clipboardText = '';
    return {
        crypto,
        createWebSocket,
        deviceName: 'Preview phone',
        fetch: (url, init) => fetch(url, init),
        billing: createFakeBilling(createFakeKeyValueStorage(storage, 'billing/')),
        secureStorage: createFakeKeyValueStorage(storage, 'secure/'),
        preferenceStorage: createFakeKeyValueStorage(storage, 'preferences/'),
        openCacheStorage: () => createFakeCacheStorage(storage, 'cache/'),
        discovery: createFakeDiscovery(),
        lifecycle: createFakeLifecycle(),
        photoPicker: createFakePhotoPicker(),
        HtmlView: FakeHtmlView,
        clipboard: { readText: async () => clipboardText, writeText: async (text) => (clipboardText = text) },
        openWebLink: (url) => console.info(`A phone would open ${url} now.`),
        openSystemSettings: () => console.info('A phone would open its Settings app now.'),
    };
}
