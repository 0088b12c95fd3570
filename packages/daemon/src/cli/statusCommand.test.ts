import { join } from 'node:path';
import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import { runCli, startDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import {
    createHomeWithProfile,
    createTestHome,
    installFakeAgentAs,
    writeFileWithParents,
} from '@sidedesk/harness/testHome';
import { startTestServer } from '@sidedesk/harness/testServer';
import { describe, expect, it } from 'vitest';

async function readStatus(home, port) {
    const args = ['status', `--host=${LOOPBACK_HOST}`, `--port=${port ?? (await findFreePort())}`];
    return (await runCli(home, args)).output;
}

describe('with a running daemon', () => {
    it('lists the shell and the installed agents', async () => {
        const { home } = await startTestDaemon();

        expect(await readStatus(home)).toMatch(/✓ Shell +\/bin\/bash\n✓ Agents +\w/);
    });

    it('says how to add an agent when none is installed', async () => {
        const { home } = await startTestDaemon({ agents: [] });

        expect(await readStatus(home)).toMatch(/! Agents +none found.*\n +→ .*sidedesk agents add/);
    });

    it('says how to find out why the shell hangs', async () => {
        const home = createHomeWithProfile('sleep 600');
        await startTestDaemon({ home, limits: { shellProbeTimeoutMs: 200 } });

        expect(await readStatus(home)).toMatch(/! Shell +\/bin\/bash did not finish starting.*\n +→ .*startup files/);
    });

    it('says that a phone cannot reach a loopback address', async () => {
        const { home } = await startTestDaemon();

        expect(await readStatus(home)).toMatch(/! Port +listening at 127.*\n +→ .*without --host/);
    });

    it('says how to connect when mDNS has failed', async () => {
        const advertiser = { getState: () => 'failed', publishAdvertisement: () => undefined, stop: () => undefined };
        const { home } = await startTestDaemon({ advertiser });

        expect(await readStatus(home)).toMatch(/! Discovery .*\n +→ .*enter the address on your phone/);
    });

    it('names a relay that has become unreachable', async () => {
        const [server, { daemon, client }] = [await startTestServer(), await startPairedDaemon()];
        await client.sendRequest('relay.enable', { serverUrl: server.url });

        await server.stop();

        await expect.poll(() => readStatus(daemon.home)).toContain(`not connected to ${server.url} (unreachable)`);
    });
});

describe('without a running daemon', () => {
    it('exits with status 1 and says how to start it', async () => {
        const args = ['status', `--host=${LOOPBACK_HOST}`, `--port=${await findFreePort()}`];

        const { exitCode, output } = await runCli(createTestHome(), args);

        expect(exitCode).toBe(1);
        expect(output).toMatch(/! Sidedesk +not running\n +→ Start it with "sidedesk start"/);
    });

    it.each([
        ['SIGKILL', true],
        ['SIGTERM', false],
    ])('tells whether an exit by %s was unexpected', async (signal, isUnexpected) => {
        const { home, cli } = await startDaemonProcess();

        cli.child.kill(signal);
        await cli.exited;

        expect((await readStatus(home)).includes('ended unexpectedly')).toBe(isUnexpected);
    });

    it('names a port that another program uses', async () => {
        const { port } = (await startTestDaemon()).address;

        expect(await readStatus(createTestHome(), port)).toContain(`Port ${port} is in use by another program`);
    });

    it("finds an agent on the login shell's PATH", async () => {
        const home = createTestHome();
        installFakeAgentAs(home, 'gemini');

        expect(await readStatus(home)).toMatch(/✓ Agents .*Gemini CLI/);
    });

    it('names a shell whose startup files exit', async () => {
        expect(await readStatus(createHomeWithProfile('exit'))).toContain('/bin/bash did not report its environment');
    });

    it('names a Node.js that the service file refers to but that was removed', async () => {
        const home = createTestHome();
        const unitPath = join(home.homeDirectory, '.config/systemd/user/sidedesk.service');
        writeFileWithParents(unitPath, '[Service]\nExecStart="/removed/bin/node" "/sidedesk/main.js" start\n');

        expect(await readStatus(home)).toMatch(/! Start at login +\/removed\/bin\/node does not exist/);
    });
});
