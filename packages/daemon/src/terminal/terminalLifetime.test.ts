import { readdirSync } from 'node:fs';
import { attachTerminal, openShell, TEST_TERMINAL_SIZE } from '@sidedesk/harness/TestTerminal';
import { startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { connectClient, createClient, startPairedDaemon, waitForEvent } from '@sidedesk/harness/testClient';
import { completePairing } from '@sidedesk/harness/testPairing';
import { MAX_TERMINAL_COUNT } from '@sidedesk/protocol';
import { expect, it } from 'vitest';
import { readProcessStartTime } from '../system/processTree';

const IS_LINUX = process.platform === 'linux';
/** Ignores a hangup, and prints its PID. */
const PERSISTENT_COMMAND = `sh -c 'trap "" HUP; echo; echo "pid $$"; exec sleep 100'`;

function requestShells(client, count, size = TEST_TERMINAL_SIZE) {
    const params = { purpose: { type: 'shell' }, size };
    return Promise.all(Array.from({ length: count }, () => client.sendRequest('term.open', params)));
}

async function startPersistentProcess(client, command = PERSISTENT_COMMAND) {
    const terminal = await openShell(client);
    const findPid = () => /^pid (\d+)/m.exec(terminal.listScreenLines().join('\n'))?.[1];
    terminal.sendInput(`${command}\r`);
    await terminal.waitForCondition(() => findPid() !== undefined);
    return { terminalId: terminal.terminalId, pid: Number(findPid()) };
}

async function runUntilExit(command) {
    const { client } = await startPairedDaemon();
    const terminal = await openShell(client);
    const update = waitForEvent(client, 'term.update', ({ terminals }) => terminals[0].exit !== undefined);
    terminal.sendInput(`${command}\r`);
    return { client, summary: (await update).terminals[0] };
}

it.each([
    ['exit 3', { exitCode: 3 }],
    ['kill -KILL $$', { signal: 9 }],
])('reports the exit status after "%s"', async (command, expectedExit) => {
    const { summary } = await runUntilExit(command);

    expect(summary.exit).toMatchObject(expectedExit);
});

it('keeps the screen of a program that has ended', async () => {
    const { client, summary } = await runUntilExit('echo goodbye; exit');

    const terminal = await attachTerminal(client, summary.id, { columnCount: 50, rowCount: 20 });

    expect(terminal.listScreenLines()).toContain('goodbye');
});

it('ends the processes of a terminal that is closed', async () => {
    const { client } = await startPairedDaemon();
    const { terminalId, pid } = await startPersistentProcess(client);

    await client.sendRequest('term.close', { terminalId });

    expect(await readProcessStartTime(pid)).toBeUndefined();
});

it.runIf(IS_LINUX)('ends a process that has lost its parent when its terminal is closed', async () => {
    const { client } = await startPairedDaemon();
    const { terminalId, pid } = await startPersistentProcess(client, `(${PERSISTENT_COMMAND} &); read`);

    await client.sendRequest('term.close', { terminalId });

    await expect.poll(() => readProcessStartTime(pid)).toBeUndefined();
});

it('ends the processes of every terminal when the daemon stops', async () => {
    const { daemon, client } = await startPairedDaemon();
    const { pid } = await startPersistentProcess(client);

    await daemon.stop();

    expect(await readProcessStartTime(pid)).toBeUndefined();
});

it.runIf(IS_LINUX)('ends the processes of every terminal when the daemon is killed', async () => {
    const daemon = await startDaemonProcess();
    const client = await connectClient(createClient((await completePairing(daemon)).keys, daemon.address));
    const processes = [await startPersistentProcess(client), await startPersistentProcess(client)];

    daemon.cli.child.kill('SIGKILL');

    await expect
        .poll(() => Promise.all(processes.map(({ pid }) => readProcessStartTime(pid))))
        .toEqual([undefined, undefined]);
});

it('releases every descriptor of 600 terminals', { timeout: 180_000 }, async () => {
    const { client } = await startPairedDaemon();
    async function openAndCloseShells(count) {
        const terminals = await requestShells(client, count);
        await Promise.all(terminals.map((terminal) => client.sendRequest('term.close', terminal)));
    }
    const countDescriptors = () => readdirSync('/dev/fd').length;
    await openAndCloseShells(1);
    const baselineCount = countDescriptors();

    for (let batchIndex = 0; batchIndex < 30; batchIndex += 1) {
        await openAndCloseShells(20);
    }

    await expect.poll(countDescriptors).toBeLessThanOrEqual(baselineCount);
});

it('refuses a terminal past the limit', async () => {
    const { client } = await startPairedDaemon();
    await requestShells(client, MAX_TERMINAL_COUNT);

    await expect(requestShells(client, 1)).rejects.toMatchObject({ code: 'too_many_terminals' });
});

it.each([
    { columnCount: 501, rowCount: 40 },
    { columnCount: 80, rowCount: 0 },
])('refuses the size %j', async (size) => {
    const { client } = await startPairedDaemon();

    await expect(requestShells(client, 1, size)).rejects.toMatchObject({ code: 'invalid_terminal_size' });
});
