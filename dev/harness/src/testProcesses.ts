import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { addCleanup } from './cleanups';
import type { TestDaemon } from './testDaemon';
import { type TestHome, writeFileWithParents } from './testHome';

/** Node.js source that listens on a free loopback port and prints it. */
export const LISTENER_SOURCE = `
    const server = require('node:net').createServer();
    server.listen(0, '127.0.0.1', () => console.log(String(server.address().port)));
`;

export interface TestProcess {
    child: ChildProcessWithoutNullStreams;
    pid: number;
    firstOutput: string;
}

/** Writes `source` into the sample repository, runs it outside the daemon and waits for its first output. */
export async function startNodeProcess(home: TestHome, fileName: string, source: string): Promise<TestProcess> {
    writeFileWithParents(join(home.projectDirectory, fileName), source);
    const child = spawn(process.execPath, [fileName], { cwd: home.projectDirectory, env: home.environment });
    addCleanup(() => child.kill('SIGKILL'));
    const [firstOutput] = (await once(child.stdout.setEncoding('utf8'), 'data')) as [string];
    return { child, pid: child.pid as number, firstOutput: firstOutput.trim() };
}

/** Saves `command` as a dev server of the sample repository, starts it and returns its id. */
export async function startDevServer({ control, home }: TestDaemon, command: string, name?: string): Promise<string> {
    const workingDirectory = home.projectDirectory;
    const { id } = await control.sendRequest('devServers.add', { command, name, workingDirectory });
    await control.sendRequest('devServers.restart', { devServerId: id });
    return id;
}

/** Puts the npm that ships with Node.js on the login shell's PATH, with its update check off. */
export function installNpm({ binDirectory, homeDirectory }: TestHome): void {
    symlinkSync(join(dirname(process.execPath), 'npm'), join(binDirectory, 'npm'));
    writeFileWithParents(join(homeDirectory, '.npmrc'), 'update-notifier=false\n');
}

export function writePackageScripts({ projectDirectory }: TestHome, scripts: Record<string, unknown>): void {
    writeFileWithParents(join(projectDirectory, 'package.json'), JSON.stringify({ type: 'module', scripts }));
}
