import { z } from 'zod';
import type { CacheStorage } from '@/services';
import { parseStoredJson } from './parseStoredJson';

const SNAPSHOT_WRITE_DELAY_MS = 1000;
export const MAX_SNAPSHOT_COUNT = 100;
const SNAPSHOT_INDEX_KEY = 'snapshotIndex';

/** One computer's part of the encrypted offline cache. */
export class ComputerCache {
    private readonly unwrittenSnapshots = new Map<string, unknown>();
    private writeTimer?: ReturnType<typeof setTimeout>;
    private isDeleted = false;

    constructor(
        private readonly storage: CacheStorage,
        private readonly fingerprint: string,
    ) {}

    /** A damaged entry reads as undefined, and the computer then supplies the value again. */
    readValue<Schema extends z.ZodType>(key: string, schema: Schema): z.infer<Schema> | undefined {
        if (this.unwrittenSnapshots.has(key)) {
            return this.unwrittenSnapshots.get(key) as z.infer<Schema>;
        }
        return parseStoredJson(this.storage.getString(this.getStorageKey(key)), schema);
    }

    /** For a copy of the computer's state. It is written after a delay, and the least recently written are evicted. */
    writeSnapshot(key: string, value: unknown): void {
        this.unwrittenSnapshots.set(key, value);
        this.writeTimer ??= setTimeout(() => this.flushSnapshots(), SNAPSHOT_WRITE_DELAY_MS);
    }

    /** For what exists only on this device, such as unsent text. Never evicted; `undefined` removes the entry. */
    writeValue(key: string, value: unknown): void {
        if (value === undefined) {
            this.storage.remove(this.getStorageKey(key));
        } else if (!this.isDeleted) {
            this.storage.set(this.getStorageKey(key), JSON.stringify(value));
        }
    }

    flushSnapshots(): void {
        clearTimeout(this.writeTimer);
        this.writeTimer = undefined;
        const storedKeys = this.readValue(SNAPSHOT_INDEX_KEY, z.array(z.string())) ?? [];
        const keysByRecency = [...new Set([...this.unwrittenSnapshots.keys(), ...storedKeys])];
        this.unwrittenSnapshots.forEach((value, key) => this.writeValue(key, value));
        this.unwrittenSnapshots.clear();
        keysByRecency.slice(MAX_SNAPSHOT_COUNT).forEach((key) => this.writeValue(key, undefined));
        this.writeValue(SNAPSHOT_INDEX_KEY, keysByRecency.slice(0, MAX_SNAPSHOT_COUNT));
    }

    /** Removes every entry and ignores later writes. */
    deleteCache(): void {
        this.isDeleted = true;
        this.deleteEntries(() => true);
    }

    deleteEntries(isMatch: (key: string) => boolean): void {
        const prefix = this.getStorageKey('');
        const storedKeys = this.storage
            .getAllKeys()
            .flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
        for (const key of [...storedKeys, ...this.unwrittenSnapshots.keys()].filter(isMatch)) {
            this.unwrittenSnapshots.delete(key);
            this.writeValue(key, undefined);
        }
    }

    private getStorageKey(key: string): string {
        return `${this.fingerprint}/${key}`;
    }
}
