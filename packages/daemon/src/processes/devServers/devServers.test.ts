import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findFreePort } from '@sidedesk/fakes/loopback';
import { startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { LISTENER_SOURCE, startDevServer, startNodeProcess } from '@sidedesk/harness/testProcesses';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { describe, expect, it } from 'vitest';
import { readProcessStartTime } from '../../system/processTree';

function waitForDevServer(client, isMatch = () => true) {
    return waitUntil(async () => (await client.sendRequest('proc.list', {})).devServers.find(isMatch));
}

function waitUntilStopped(client) {
    return waitForDevServer(client, ({ status }) => status.state === 'stopped');
}

async function listPortHolders(client, port) {
    const { processes } = await client.sendRequest('proc.list', {});
    return processes.filter(({ ports }) => ports.includes(port));
}

async function readOutput(client, devServerId) {
    return (await client.sendRequest('proc.devServer.output', { devServerId })).output;
}

describe('a wrapper whose grandchild listens on [::1]', () => {
    async function startWrappedServer({ serverPrelude = '', isDetached = false } = {}) {
        const { daemon, client } = await startPairedDaemon();
        const port = await findFreePort();
        writeFileSync(
            join(daemon.home.projectDirectory, 'server.cjs'),
            `${serverPrelude}; require('node:net').createServer().listen(${port}, '::1')`,
        );
        writeFileSync(
            join(daemon.home.projectDirectory, 'wrapper.cjs'),
            `require('node:child_process').spawn('node', ['server.cjs'], { stdio: 'inherit', detached: ${isDetached} })`,
        );
        // The second command keeps the shell from replacing itself with the wrapper.
        const devServerId = await startDevServer(daemon, 'node wrapper.cjs; exit');
        const { status } = await waitForDevServer(client, ({ ports }) => ports.length > 0);
        return { client, port, devServerId, pid: status.pid };
    }

    it('has the port attributed to it', async () => {
        const { client, port } = await startWrappedServer();

        expect(await waitForDevServer(client)).toMatchObject({ status: { state: 'running' }, ports: [port] });
    });

    it.each([
        ['is in its process group', {}],
        ['is in a new session', { isDetached: true }],
        ['ignores SIGTERM', { serverPrelude: "process.on('SIGTERM', () => {})" }],
    ])('releases the port on stop when the listener %s', async (_description, options) => {
        const { client, port, devServerId, pid } = await startWrappedServer(options);

        await client.sendRequest('proc.devServer.stop', { devServerId, pid });

        expect(await listPortHolders(client, port)).toEqual([]);
    });

    it('binds the same port with one listener after a restart', async () => {
        const { client, port, devServerId, pid } = await startWrappedServer();
        await client.sendRequest('proc.devServer.stop', { devServerId, pid });

        await client.sendRequest('proc.devServer.restart', { devServerId });

        await expect.poll(() => listPortHolders(client, port)).toMatchObject([{ devServerId }]);
    });

    it('releases the port when only the wrapper dies', async () => {
        const { client, port, pid } = await startWrappedServer();

        process.kill(pid, 'SIGKILL');
        await waitUntilStopped(client);

        expect(await listPortHolders(client, port)).toEqual([]);
    });

    it('releases the port when it is removed', async () => {
        const { client, port, devServerId } = await startWrappedServer();

        await client.sendRequest('proc.devServer.remove', { devServerId });

        expect(await listPortHolders(client, port)).toEqual([]);
    });
});

it('reports the exit code and output of a server that died', async () => {
    const { daemon, client } = await startPairedDaemon();

    const devServerId = await startDevServer(daemon, 'echo "Missing DATABASE_URL" >&2; exit 3');

    expect((await waitUntilStopped(client)).status).toMatchObject({ cause: 'exited', exitCode: 3 });
    expect(await readOutput(client, devServerId)).toBe('Missing DATABASE_URL');
});

it('runs one copy after concurrent restarts', async () => {
    const { daemon, client } = await startPairedDaemon();
    const command = `tail -f ${join(daemon.home.projectDirectory, 'README.md')}`;
    const devServerId = await startDevServer(daemon, command);

    await Promise.all([1, 2, 3].map(() => client.sendRequest('proc.devServer.restart', { devServerId })));

    await waitUntil(() => readOutput(client, devServerId));
    const { processes } = await client.sendRequest('proc.list', {});
    expect(processes.filter((processInfo) => processInfo.command === command)).toHaveLength(1);
});

it('refuses to start a command that is already running in a terminal', async () => {
    const { daemon, client } = await startPairedDaemon();
    await startNodeProcess(daemon.home, 'api.cjs', LISTENER_SOURCE);
    const workingDirectory = daemon.home.projectDirectory;
    const { id } = await daemon.control.sendRequest('devServers.add', { command: 'node api.cjs', workingDirectory });

    const response = client.sendRequest('proc.devServer.restart', { devServerId: id });

    await expect(response).rejects.toMatchObject({ code: 'dev_server_running_externally' });
});

it('refuses to stop a later run than the one that the user saw', async () => {
    const { daemon, client } = await startPairedDaemon();
    const devServerId = await startDevServer(daemon, 'sleep 120');
    const { pid } = (await waitForDevServer(client)).status;
    await client.sendRequest('proc.devServer.restart', { devServerId });

    const response = client.sendRequest('proc.devServer.stop', { devServerId, pid });

    await expect(response).rejects.toMatchObject({ code: 'process_changed' });
});

it('reports a working directory that was deleted', async () => {
    const { daemon, client } = await startPairedDaemon();
    const devServerId = await startDevServer(daemon, 'true');
    rmSync(daemon.home.projectDirectory, { recursive: true });

    const response = client.sendRequest('proc.devServer.restart', { devServerId });

    await expect(response).rejects.toMatchObject({ code: 'dev_server_directory_missing' });
});

it('keeps an entry and its output across a daemon restart', async () => {
    const first = await startPairedDaemon();
    const devServerId = await startDevServer(first.daemon, 'echo ready; sleep 120');
    await waitUntil(() => readOutput(first.client, devServerId));

    await first.daemon.stop();
    const { client } = await startPairedDaemon({ home: first.daemon.home });

    expect(await waitForDevServer(client)).toMatchObject({ id: devServerId, status: { cause: 'daemon_stopped' } });
    expect(await readOutput(client, devServerId)).toBe('ready');
});

it('ends the server of a crashed daemon at the next start', async () => {
    const crashedDaemon = await startDaemonProcess();
    await startDevServer(crashedDaemon, 'sleep 120');
    const [{ status }] = await crashedDaemon.control.sendRequest('devServers.list');
    crashedDaemon.cli.child.kill('SIGKILL');
    await crashedDaemon.cli.exited;

    const { client } = await startPairedDaemon({ home: crashedDaemon.home });

    expect(await readProcessStartTime(status.pid)).toBeUndefined();
    expect((await waitForDevServer(client)).status).toEqual({ state: 'stopped', cause: 'daemon_stopped' });
});
