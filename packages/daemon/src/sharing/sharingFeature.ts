import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_SUBDIRECTORY_COUNT, type SharedDirectory, type sharingMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RequestHandlers } from '../transport/handlers';
import { describeDirectory } from './SharedDirectories';

export interface SharingControlHandlers {
    'share.add': (params: { path: string }) => Promise<SharedDirectory>;
    'share.remove': (params: { path: string }) => Promise<void>;
    'share.list': () => SharedDirectory[];
}

export interface SharingFeature {
    requestHandlers: RequestHandlers<typeof sharingMethods>;
    controlHandlers: SharingControlHandlers;
}

export function createSharingFeature({ sharedDirectories, connections }: DaemonContext): SharingFeature {
    sharedDirectories.on('change', () => connections.broadcastEvent('share.update', {}));
    return {
        requestHandlers: {
            'share.list': () => ({ directories: sharedDirectories.listDirectories() }),
            'share.subdirectories': async ({ path }) => {
                const parentPath = sharedDirectories.resolveSharedPath(path);
                const paths = (await readdir(parentPath, { withFileTypes: true }))
                    .filter(
                        (entry) => entry.isDirectory() && !entry.name.startsWith('.') && entry.name !== 'node_modules',
                    )
                    .map((entry) => join(parentPath, entry.name))
                    .filter((childPath) => sharedDirectories.isRealPathShared(childPath))
                    .sort(new Intl.Collator().compare);
                return {
                    directories: paths.slice(0, MAX_SUBDIRECTORY_COUNT).map(describeDirectory),
                    isTruncated: paths.length > MAX_SUBDIRECTORY_COUNT,
                };
            },
        },
        controlHandlers: {
            'share.add': ({ path }) => sharedDirectories.addDirectory(path),
            'share.remove': ({ path }) => sharedDirectories.removeDirectory(path),
            'share.list': () => sharedDirectories.listDirectories(),
        },
    };
}
