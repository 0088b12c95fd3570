import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { stopAfterTest } from './cleanups';
import { TEST_COMPUTER_NAME, type TestDaemon } from './testDaemon';
import { createTestHome, type TestHome } from './testHome';
import { waitUntil } from './waitUntil';

/** Written by `npm run build`, which the test and benchmark commands run first. */
const CLI_BUNDLE_PATH = join(REPOSITORY_DIRECTORY, 'packages/daemon/dist/main.js');

export interface CliProcess {
    child: ChildProcessWithoutNullStreams;
    /** Standard output and standard error so far. */
    getOutput: () => string;
    exited: Promise<number | null>;
    stop: () => Promise<void>;
}

export function startCli(home: TestHome, args: string[]): CliProcess {
    const child = spawn(process.execPath, [CLI_BUNDLE_PATH, ...args], {
        cwd: home.homeDirectory,
        env: home.environment,
    });
    let output = '';
    [child.stdout, child.stderr].forEach((stream) =>
        stream.setEncoding('utf8').on('data', (text: string) => (output += text)),
    );
    const exited = once(child, 'close').then(() => child.exitCode);
    return stopAfterTest({
        child,
        exited,
        getOutput: () => output,
        stop: async () => {
            child.kill();
            await exited;
        },
    });
}

export async function runCli(home: TestHome, args: string[]): Promise<{ exitCode: number | null; output: string }> {
    const cli = startCli(home, args);
    return { exitCode: await cli.exited, output: cli.getOutput() };
}

export interface DaemonProcess extends TestDaemon {
    cli: CliProcess;
}

/** Runs the built `sidedesk start` as a child process, with the sample repository shared. */
export async function startDaemonProcess(home = createTestHome(), requestedPort?: number): Promise<DaemonProcess> {
    const port = requestedPort ?? (await findFreePort());
    const cli = startCli(home, [
        'start',
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        `--name=${TEST_COMPUTER_NAME}`,
        '--no-mdns',
    ]);
    await waitUntil(() => cli.getOutput().includes('\n'));
    if (!cli.getOutput().startsWith('Sidedesk is running')) {
        throw new Error(`The daemon did not start: ${cli.getOutput()}`);
    }
    const control = new ControlClient(home.stateDirectory);
    await control.sendRequest('share.add', { path: home.projectDirectory });
    return { home, address: { host: LOOPBACK_HOST, port }, control, cli, stop: cli.stop };
}
