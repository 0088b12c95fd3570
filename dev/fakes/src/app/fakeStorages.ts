import type { CacheStorage, KeyValueStorage } from '@/services';

/** `localStorage` in the preview, and a plain object in tests. */
export type BackingStorage = Record<string, string | undefined>;

export function createFakeKeyValueStorage(storage: BackingStorage, prefix: string): KeyValueStorage {
    return {
        getItem: async (key) => storage[prefix + key] ?? null,
        setItem: async (key, value) => void (storage[prefix + key] = value),
        removeItem: async (key) => void delete storage[prefix + key],
    };
}

export function createFakeCacheStorage(storage: BackingStorage, prefix: string): CacheStorage {
    return {
        getString: (key) => storage[prefix + key],
        set: (key, value) => void (storage[prefix + key] = value),
        remove: (key) => void delete storage[prefix + key],
        getAllKeys: () =>
            Object.keys(storage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    };
}
