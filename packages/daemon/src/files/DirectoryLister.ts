import type { Dirent } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DIRECTORY_PAGE_SIZE, type MethodResult } from '@sidedesk/protocol';
import type { SharedDirectories } from '../sharing/SharedDirectories';
import { describeEntry } from './describeEntry';

const MAX_LISTING_COUNT = 4;
const IDLE_TIMEOUT_MS = 5 * 60_000;

async function readSortedEntries(realPath: string): Promise<Dirent[]> {
    const collator = new Intl.Collator('en', { numeric: true });
    const dirents = await readdir(realPath, { withFileTypes: true });
    dirents.sort((first, second) => collator.compare(first.name, second.name));
    return [...dirents.filter((dirent) => dirent.isDirectory()), ...dirents.filter((dirent) => !dirent.isDirectory())];
}

/** Pages through directories. It keeps recent listings of several pages, so that a later page costs no new sort. */
export class DirectoryLister {
    private readonly listings = new Map<string, Promise<Dirent[]>>();
    private idleTimer?: NodeJS.Timeout;

    constructor(private readonly sharedDirectories: SharedDirectories) {}

    async listPage(path: string, offset: number): Promise<MethodResult<'fs.list'>> {
        const realPath = this.sharedDirectories.resolveSharedPath(path);
        const cachedListing = offset > 0 ? this.listings.get(realPath) : undefined;
        const dirents = await (cachedListing ?? this.loadListing(realPath));
        const endOffset = offset + DIRECTORY_PAGE_SIZE;
        const entries = await Promise.all(
            dirents
                .slice(offset, endOffset)
                .filter(({ name }) => this.sharedDirectories.isRealPathShared(join(realPath, name)))
                .map((dirent) => describeEntry(this.sharedDirectories, realPath, dirent)),
        );
        return {
            // Paths extend the requested one, so that a cycle of symbolic links is not a cycle in the app's tree.
            entries: entries.map((entry) => ({ ...entry, path: join(path, entry.name) })),
            remainingCount: Math.max(dirents.length - endOffset, 0),
        };
    }

    clearListings(): void {
        clearTimeout(this.idleTimer);
        this.listings.clear();
    }

    private async loadListing(realPath: string): Promise<Dirent[]> {
        // Stored before it resolves, because a refresh requests all of its pages at once.
        const listing = readSortedEntries(realPath);
        this.listings.set(realPath, listing);
        const dirents = await listing.finally(() => this.listings.delete(realPath));
        if (dirents.length > DIRECTORY_PAGE_SIZE) {
            this.retainListing(realPath, listing);
        }
        return dirents;
    }

    private retainListing(realPath: string, listing: Promise<Dirent[]>): void {
        this.listings.set(realPath, listing);
        [...this.listings.keys()].slice(0, -MAX_LISTING_COUNT).forEach((oldPath) => this.listings.delete(oldPath));
        clearTimeout(this.idleTimer);
        this.idleTimer = setTimeout(() => this.clearListings(), IDLE_TIMEOUT_MS).unref();
    }
}
