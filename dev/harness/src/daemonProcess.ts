import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ControlClient } from '@sidedesk/daemon/control/ControlClient';
import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { REPOSITORY_DIRECTORY } from '@sidedesk/stack/stackLayout';
import { stopAfterTest } from './cleanups';
import { connectClient, createClient, type PairedDaemon } from './testClient';
import { TEST_COMPUTER_NAME, type TestDaemon } from './testDaemon';
import { createTestHome, installFakeAgentAs, type TestHome } from './testHome';
import { completePairing } from './testPairing';
import { waitUntil } from './waitUntil';

/** Written by `npm run build`, which the test and benchmark commands run first. */
export const CLI_BUNDLE_PATH: string = join(REPOSITORY_DIRECTORY, 'packages/daemon/dist/main.js');

export interface CliProcess {
    child: ChildProcessWithoutNullStreams;
    /** Standard output and standard error so far. */
    getOutput: () => string;
    exited: Promise<number | null>;
    stop: () => Promise<void>;
}

/** A program and its first arguments, which run the CLI bundle. */
export type NodeCommand = [program: string, ...args: string[]];

/** Runs Node.js with a file size limit of 0. Every write to a file then fails, as on a full disk. */
export const NODE_ON_FULL_DISK: NodeCommand = ['/bin/sh', '-c', 'ulimit -f 0 && exec "$0" "$@"', process.execPath];

export function startCli(home: TestHome, args: string[], nodeCommand: NodeCommand = [process.execPath]): CliProcess {
    const [program, ...programArguments] = nodeCommand;
    const child = spawn(program, [...programArguments, CLI_BUNDLE_PATH, ...args], {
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

/** The arguments of a `sidedesk start` that touches neither the network nor the power settings of the machine. */
export function getStartArguments(port: number): string[] {
    return [
        'start',
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        `--name=${TEST_COMPUTER_NAME}`,
        '--no-mdns',
        '--no-keep-awake',
    ];
}

/** Resolves once the daemon accepts connections. */
export async function waitForDaemonStart(cli: CliProcess): Promise<void> {
    await waitUntil(() => cli.getOutput().includes('\n'));
    if (!cli.getOutput().startsWith('Sidedesk is running')) {
        throw new Error(`The daemon did not start: ${cli.getOutput()}`);
    }
}

/** Runs the built `sidedesk start` as a child process, with the sample repository shared. */
export async function startDaemonProcess(
    home = createTestHome(),
    requestedPort?: number,
    nodeCommand?: NodeCommand,
): Promise<DaemonProcess> {
    const port = requestedPort ?? (await findFreePort());
    const cli = startCli(home, getStartArguments(port), nodeCommand);
    await waitForDaemonStart(cli);
    const control = new ControlClient(home.stateDirectory);
    await control.sendRequest('share.add', { path: home.projectDirectory });
    return { home, address: { host: LOOPBACK_HOST, port }, control, cli, stop: cli.stop };
}

/** A daemon process with the fake agent installed as `gemini`, and a paired, connected client. */
export async function startPairedDaemonProcess(
    nodeCommand?: NodeCommand,
): Promise<PairedDaemon & { daemon: DaemonProcess }> {
    const daemon = await startDaemonProcess(createTestHome(), undefined, nodeCommand);
    installFakeAgentAs(daemon.home, 'gemini');
    const { keys } = await completePairing(daemon);
    return { daemon, keys, client: await connectClient(createClient(keys, daemon.address)) };
}
