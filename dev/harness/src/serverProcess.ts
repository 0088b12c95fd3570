import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { startMailCatcher } from '@sidedesk/fakes/mail/startMailCatcher';
import { createStores, type Stores } from '@sidedesk/server/storage/createStores';
import { openDatabase } from '@sidedesk/server/storage/openDatabase';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { addCleanup, stopAfterTest } from './cleanups';
import { createTemporaryDirectory } from './testHome';
import { waitUntil } from './waitUntil';

/** Written by `npm run build`, which the test and benchmark commands run first. */
const SERVER_BUNDLE_PATH = join(REPOSITORY_DIRECTORY, 'packages/server/dist/main.js');

export interface ServerCommandResult {
    exitCode: number | null;
    output: string;
}

export interface ServerCommand {
    pid: number;
    result: Promise<ServerCommandResult>;
    /** Sends SIGTERM. */
    stop: () => Promise<ServerCommandResult>;
}

export interface ServerProcess extends ServerCommand {
    url: string;
    databasePath: string;
    environment: NodeJS.ProcessEnv;
}

export function startServerCommand(args: string[], environment: NodeJS.ProcessEnv): ServerCommand {
    const child = spawn(process.execPath, [SERVER_BUNDLE_PATH, ...args], { env: environment });
    const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
        ([stdout, stderr]) => ({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    return stopAfterTest({
        pid: child.pid as number,
        result,
        stop: () => {
            child.kill();
            return result;
        },
    });
}

/** Runs the built production server as a child process. */
export async function startServerProcess(): Promise<ServerProcess> {
    const port = await findFreePort();
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const databasePath = join(createTemporaryDirectory(), 'server.db');
    const environment = {
        SIDEDESK_DATABASE_PATH: databasePath,
        SIDEDESK_PUBLIC_URL: url,
        SIDEDESK_PORT: String(port),
        SIDEDESK_SMTP_URL: stopAfterTest(await startMailCatcher(() => undefined)).smtpUrl,
        SIDEDESK_MAIL_FROM: 'sign-in@sidedesk.test',
    };
    const command = startServerCommand(['start'], environment);
    await waitUntil(() =>
        fetch(`${url}/health`).then(
            ({ ok }) => ok,
            () => false,
        ),
    );
    return { ...command, url, databasePath, environment };
}

/** The stores of a running server, for creating accounts without sending mail. */
export function openServerStores(databasePath: string): Stores {
    const database = openDatabase(databasePath);
    addCleanup(() => database.close());
    return createStores(database, Date.now);
}
