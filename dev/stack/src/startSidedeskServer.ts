import { join } from 'node:path';
import { startServerWithFakes } from '@sidedesk/fakes/network/startServerWithFakes';
import pino from 'pino';
import { DEV_PORTS, DEV_STATE_DIRECTORY } from './stackLayout';

/** The real server, at the IPv4 address `host`. Each sign-in code and push that it sends is printed in the terminal. */
export async function startSidedeskServer(host: string): Promise<{ url: string; stop: () => Promise<void> }> {
    const url = `http://${host}:${DEV_PORTS.server}`;
    const { stop } = await startServerWithFakes({
        host,
        port: DEV_PORTS.server,
        publicUrl: url,
        databasePath: join(DEV_STATE_DIRECTORY, 'server.db'),
        logger: pino(pino.destination(join(DEV_STATE_DIRECTORY, 'server.log'))),
        onMail: ({ recipient, code }) => console.log(`Sign-in code for ${recipient}: ${code}`),
        onPush: ({ title }) => console.log(`Push queued: ${title}`),
    });
    return { url, stop };
}
