import type { fileMethods } from '@sidedesk/protocol';
import type { DaemonContext } from '../daemonContext';
import type { RequestHandlers } from '../transport/handlers';
import { DirectoryLister } from './DirectoryLister';
import { previewFile } from './previewFile';
import { readFileChunk } from './readFile';
import { searchFiles } from './searchFiles';

export interface FileFeature {
    requestHandlers: RequestHandlers<typeof fileMethods>;
    stop: () => unknown;
}

export function createFileFeature(context: DaemonContext): FileFeature {
    const { sharedDirectories, highlighter } = context;
    const lister = new DirectoryLister(sharedDirectories);
    return {
        requestHandlers: {
            'fs.list': async ({ path, offset }) => {
                const page = await lister.listPage(path, offset);
                highlighter.startWorker();
                return page;
            },
            'fs.search': (params) => searchFiles(sharedDirectories, params),
            'fs.preview': (params) => previewFile(context, params),
            'fs.read': async ({ path, offset, modifiedAt }) => ({
                bytes: await readFileChunk(sharedDirectories.resolveSharedPath(path), offset, modifiedAt),
            }),
            'fs.highlight': async ({ text, language }) => ({
                spansByLine: await highlighter.highlightLines(text, language),
            }),
        },
        stop: () => lister.clearListings(),
    };
}
