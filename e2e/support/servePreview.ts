import { createServer } from 'node:http';
import { join } from 'node:path';
import { listenOnLoopback, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import sirv from 'sirv';

/** Serves the output of `npm run build:preview` for the whole run. */
export default async function servePreview() {
    const server = createServer(sirv(join(REPOSITORY_DIRECTORY, 'dev/preview/dist'), { dotfiles: true }));
    process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
    return () => server.close().closeAllConnections();
}
