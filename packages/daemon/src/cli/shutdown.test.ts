import { findFreePort } from '@sidedesk/fakes/loopback';
import { addCleanup } from '@sidedesk/harness/cleanups';
import {
    CLI_BUNDLE_PATH,
    getStartArguments,
    runCli,
    startDaemonProcess,
    startPairedDaemonProcess,
} from '@sidedesk/harness/daemonProcess';
import { createTestHome } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { spawn } from 'node-pty';
import { describe, expect, it } from 'vitest';
import { readProcessStartTime } from '../system/processTree';

const CTRL_C = '\x03';

/** Returns the PID of a detached child of the agent, which does not exit by itself when the daemon does. */
async function startAgentChild(setup) {
    const session = await startSession(setup, '/child-pid', 'gemini');
    await session.waitForState('idle');
    return Number((await session.readContents()).at(-1).text);
}

describe('sidedesk stop', () => {
    it('returns after the daemon and the processes of its agents have exited', async () => {
        const setup = await startPairedDaemonProcess();
        const pids = [setup.daemon.cli.child.pid, await startAgentChild(setup)];

        await runCli(setup.daemon.home, ['stop']);

        expect(await Promise.all(pids.map(readProcessStartTime))).toEqual([undefined, undefined]);
    });

    it('makes the daemon exit with status 0, so that a service manager does not restart it', async () => {
        const { home, cli } = await startDaemonProcess();

        expect(await runCli(home, ['stop'])).toEqual({ exitCode: 0, output: 'Sidedesk stopped.\n' });
        expect(await cli.exited).toBe(0);
    });

    it('succeeds when the daemon is not running', async () => {
        expect(await runCli(createTestHome(), ['stop'])).toEqual({ exitCode: 0, output: 'Sidedesk is not running.\n' });
    });
});

describe('an uncaught exception', () => {
    /** A daemon that runs `statement` when it receives SIGUSR2. */
    function startFaultyDaemon(statement) {
        const moduleUrl = `data:text/javascript,process.on('SIGUSR2', () => { ${statement} })`;
        return startPairedDaemonProcess([process.execPath, '--import', moduleUrl]);
    }

    it('ends the processes of the agents', async () => {
        const setup = await startFaultyDaemon('throw new TypeError()');
        const pid = await startAgentChild(setup);

        setup.daemon.cli.child.kill('SIGUSR2');

        expect(await setup.daemon.cli.exited).toBe(1);
        expect(await readProcessStartTime(pid)).toBeUndefined();
    });

    it('is logged, also when it is an unhandled rejection', async () => {
        const { home, cli } = (await startFaultyDaemon('Promise.reject(new TypeError())')).daemon;

        cli.child.kill('SIGUSR2');
        await cli.exited;

        expect((await runCli(home, ['logs'])).output).toMatch(/fatal +Uncaught exception\n +TypeError\n +at /);
    });

    it('leaves the daemon running when its cause is a full disk', async () => {
        const { daemon, client } = await startFaultyDaemon("throw Object.assign(new Error(), { code: 'ENOSPC' })");

        daemon.cli.child.kill('SIGUSR2');
        await waitUntil(async () => (await runCli(daemon.home, ['logs'])).output.includes('ENOSPC'));

        expect((await client.sendRequest('share.list', {})).directories).toHaveLength(1);
    });
});

describe('Ctrl-C during the first start in a terminal', () => {
    async function startInTerminal() {
        const args = [CLI_BUNDLE_PATH, ...getStartArguments(await findFreePort())];
        const pty = spawn(process.execPath, args, { env: createTestHome().environment });
        let output = '';
        pty.onData((text) => (output += text));
        const exited = new Promise((resolve) => pty.onExit(resolve));
        addCleanup(() => pty.kill());
        await waitUntil(() => output.includes('Which folder'));
        return { pty, exited, getOutput: () => output };
    }

    it('stops the daemon at the directory prompt, without starting to pair', async () => {
        const { pty, exited, getOutput } = await startInTerminal();

        pty.write(CTRL_C);

        expect(await exited).toEqual({ exitCode: 0, signal: 0 });
        expect(getOutput()).not.toContain('enter this code');
    });

    it('stops the daemon while the pairing code is shown', async () => {
        const { pty, exited, getOutput } = await startInTerminal();
        pty.write('\r');
        await waitUntil(() => getOutput().includes('The code expires'));

        pty.write(CTRL_C);

        expect(await exited).toEqual({ exitCode: 0, signal: 0 });
    });
});
