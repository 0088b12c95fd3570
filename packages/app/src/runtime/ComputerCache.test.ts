import { createFakeCacheStorage } from '@sidedesk/fakes/app/fakeStorages';
import { z } from 'zod';
import { ComputerCache, MAX_SNAPSHOT_COUNT } from './ComputerCache';

function createOverfilledCache() {
    const cache = new ComputerCache(createFakeCacheStorage({}, ''), 'computer');
    cache.writeValue('draft', 'unsent');
    for (let index = 0; index <= MAX_SNAPSHOT_COUNT; index += 1) {
        cache.writeSnapshot(`snapshot-${index}`, 'value');
        cache.flushSnapshots();
    }
    return cache;
}

it('evicts the least recently written snapshot', () => {
    const cache = createOverfilledCache();

    expect(['snapshot-0', 'snapshot-1'].map((key) => cache.readValue(key, z.string()))).toEqual([undefined, 'value']);
});

it('never evicts a value that exists only on the device', () => {
    expect(createOverfilledCache().readValue('draft', z.string())).toBe('unsent');
});

it("deletes only its own computer's entries", () => {
    const storage = createFakeCacheStorage({}, '');
    const [firstCache, secondCache] = ['first', 'second'].map((fingerprint) => new ComputerCache(storage, fingerprint));
    [firstCache, secondCache].forEach((cache) => cache.writeValue('draft', 'text'));

    firstCache.deleteCache();

    expect(storage.getAllKeys()).toEqual(['second/draft']);
});
