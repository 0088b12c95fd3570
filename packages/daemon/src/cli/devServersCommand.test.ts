import { runCli } from '@sidedesk/harness/daemonProcess';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { startDevServer } from '@sidedesk/harness/testProcesses';
import { expect, it } from 'vitest';

it("saves a command for a directory relative to the caller's", async () => {
    const { home, control } = await startTestDaemon();

    await runCli(home, ['dev-servers', 'add', 'npm run dev', '--folder', 'projects/corner-shop']);

    expect(await control.sendRequest('devServers.list')).toMatchObject([
        { name: 'corner-shop', workingDirectory: home.projectDirectory, status: { cause: 'never_started' } },
    ]);
});

it('lists a server that was added with --start as running', async () => {
    const { home } = await startTestDaemon();
    await runCli(home, ['dev-servers', 'add', 'sleep 120', '--name', 'web', '--start']);

    const { output } = await runCli(home, ['dev-servers', 'list']);

    expect(output).toMatch(/web +running as process \d+ .* sleep 120/);
});

it('removes a server by name', async () => {
    const daemon = await startTestDaemon();
    await startDevServer(daemon, 'sleep 120', 'web');

    await runCli(daemon.home, ['dev-servers', 'remove', 'web']);

    expect(await daemon.control.sendRequest('devServers.list')).toEqual([]);
});

it('refuses to remove by an ambiguous name', async () => {
    const daemon = await startTestDaemon();
    await startDevServer(daemon, 'sleep 120', 'web');
    await startDevServer(daemon, 'sleep 121', 'web');

    const result = await runCli(daemon.home, ['dev-servers', 'remove', 'web']);

    expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining('Several dev servers') });
});

it('refuses a directory that does not exist', async () => {
    const { home } = await startTestDaemon();

    const result = await runCli(home, ['dev-servers', 'add', 'npm run dev', '--folder', 'missing']);

    expect(result).toMatchObject({ exitCode: 1, output: expect.stringContaining('missing is not a folder') });
});
