import { createServer } from 'node:http';
import { join } from 'node:path';
import { listenOnLoopback, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import sirv from 'sirv';

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
    const server = createServer(sirv(join(REPOSITORY_DIRECTORY, 'dev/preview/dist'), { dotfiles: true }));
    return {
        url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
        stop: () => server.close().closeAllConnections(),
    };
}
