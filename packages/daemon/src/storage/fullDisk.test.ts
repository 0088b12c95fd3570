import { PairingClient } from '@sidedesk/client';
import { findFreePort } from '@sidedesk/fakes/loopback';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import {
    getStartArguments,
    NODE_ON_FULL_DISK,
    runCli,
    startCli,
    waitForDaemonStart,
} from '@sidedesk/harness/daemonProcess';
import { connectClient, createClient, startPairedDaemon } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { createTestHome } from '@sidedesk/harness/testHome';
import { completePairing, startPairing } from '@sidedesk/harness/testPairing';
import { startSession } from '@sidedesk/harness/TestSession';
import { openShell } from '@sidedesk/harness/TestTerminal';
import pino from 'pino';
import { describe, expect, it, vi } from 'vitest';
import { DISK_FULL_MESSAGE } from '../systemErrors';
import { MutationLog } from '../transport/MutationLog';
import { openDatabase } from './openDatabase';

vi.mock('./openDatabase', { spy: true });

/** Longer than a database page, so storing it needs new pages. */
const LONG_TEXT = 'word '.repeat(4000);

it('says why the first start fails on a full disk', async () => {
    const cli = startCli(createTestHome(), getStartArguments(await findFreePort()), NODE_ON_FULL_DISK);

    expect(await cli.exited).toBe(1);
    expect(cli.getOutput()).toBe(`${DISK_FULL_MESSAGE}\n`);
});

describe('a paired daemon that restarts on a full disk', () => {
    async function restartOnFullDisk() {
        const daemon = await startTestDaemon();
        const { keys } = await completePairing(daemon);
        await daemon.stop();
        await waitForDaemonStart(startCli(daemon.home, getStartArguments(daemon.address.port), NODE_ON_FULL_DISK));
        return { daemon, client: await connectClient(createClient(keys, daemon.address)) };
    }

    it('opens a terminal for the paired device', async () => {
        const terminal = await openShell((await restartOnFullDisk()).client);

        await terminal.runCommand('echo $((6 * 7))');

        expect(terminal.listScreenLines()).toContain('42');
    });

    it('tells the CLI why a change is refused', async () => {
        const { home } = (await restartOnFullDisk()).daemon;

        const result = await runCli(home, ['share', 'remove', home.projectDirectory]);

        expect(result).toEqual({ exitCode: 1, output: `${DISK_FULL_MESSAGE}\n` });
    });

    it('says why another device cannot pair', async () => {
        const { daemon } = await restartOnFullDisk();
        const { code, outcome } = await startPairing(daemon);
        const pairing = await new PairingClient(nodeClientEnvironment, [daemon.address], 'Tablet').submitCode(code);

        await expect(pairing.confirmWords()).rejects.toThrow();

        expect(await outcome).toEqual({ type: 'failed', code: 'disk_full' });
    });
});

describe('a running daemon whose database cannot grow', () => {
    async function startWithFullDatabase() {
        const setup = await startPairedDaemon();
        const database = vi.mocked(openDatabase).mock.results.at(-1).value;
        // SQLite raises a lower limit to the current page count.
        database.pragma('max_page_count = 1');
        return { ...setup, database };
    }

    it('refuses a new session with disk_full', async () => {
        const response = startSession(await startWithFullDatabase(), LONG_TEXT);

        await expect(response).rejects.toMatchObject({ code: 'disk_full' });
    });

    it('works again without a restart once there is space', async () => {
        const setup = await startWithFullDatabase();
        await expect(startSession(setup, LONG_TEXT)).rejects.toThrow();

        setup.database.pragma('max_page_count = 100000');

        const session = await startSession(setup, '/say hello');
        await session.waitForState('idle');
        expect(await session.readContents()).toContainEqual(expect.objectContaining({ role: 'agent', text: 'hello' }));
    });

    it('repeats the reply of a mutation that succeeded although the reply cannot be stored', async () => {
        const { daemon, database } = await startWithFullDatabase();
        const [device] = await daemon.control.sendRequest('devices.list');
        const mutationLog = new MutationLog({ database, getTime: Date.now, logger: pino({ enabled: false }) });
        const request = { type: 'request', id: 'request', name: 'git.commit' };
        const reply = { type: 'response', id: request.id, body: LONG_TEXT };
        await mutationLog.runOnce(device.id, request, async () => reply);

        expect(await mutationLog.runOnce(device.id, request, expect.unreachable)).toEqual(reply);
    });
});
