import { statSync } from 'node:fs';
import { join } from 'node:path';
import { PairingClient } from '@sidedesk/client';
import { findFreePort } from '@sidedesk/fakes/loopback';
import { nodeClientEnvironment } from '@sidedesk/fakes/network/nodeClientEnvironment';
import { getStartArguments, runCli, startCli } from '@sidedesk/harness/daemonProcess';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { startTestDaemon } from '@sidedesk/harness/testDaemon';
import { createTestHome, writeFileWithParents } from '@sidedesk/harness/testHome';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { expect, it } from 'vitest';

function describeFailure(text) {
    return { exitCode: 1, output: expect.stringContaining(text) };
}

it('says how to share and pair on the first start', async () => {
    const cli = startCli(createTestHome(), getStartArguments(await findFreePort()));

    await expect.poll(cli.getOutput).toMatch(/Nothing is shared yet.*sidedesk share add.*sidedesk pair/s);
});

it('says that the daemon is not running', async () => {
    expect(await runCli(createTestHome(), ['pair'])).toEqual(describeFailure('Sidedesk is not running'));
});

it('refuses a second daemon and leaves the first working', async () => {
    const { home } = await startTestDaemon();

    const result = await runCli(home, getStartArguments(await findFreePort()));

    expect(result).toEqual(describeFailure('already running'));
    expect((await runCli(home, ['status'])).output).toContain('Studio');
});

it('names a port that is in use', async () => {
    const { port } = (await startTestDaemon()).address;

    expect(await runCli(createTestHome(), getStartArguments(port))).toEqual(describeFailure(`Port ${port} is in use`));
});

it('names a database that is damaged', async () => {
    const home = createTestHome();
    writeFileWithParents(join(home.stateDirectory, 'sidedesk.db'), 'This is not a database.');

    const result = await runCli(home, getStartArguments(await findFreePort()));

    expect(result).toEqual(describeFailure('sidedesk.db is damaged'));
});

it('keeps its keys and control socket in a directory that only the owner can enter', async () => {
    const { home } = await startTestDaemon();

    expect(statSync(home.stateDirectory).mode & 0o777).toBe(0o700);
});

it("shares a path relative to the caller's directory", async () => {
    const { home } = await startTestDaemon();
    home.environment.INIT_CWD = home.projectDirectory;

    await runCli(home, ['share', 'add', 'src']);

    expect((await runCli(home, ['share', 'list'])).output).toContain(`${home.projectDirectory}/src`);
});

it('removes a shared directory', async () => {
    const { home } = await startTestDaemon();

    await runCli(home, ['share', 'remove', '~/projects/corner-shop/']);

    expect((await runCli(home, ['share', 'list'])).output).toBe('Nothing is shared.\n');
});

it('refuses to share a directory that does not exist', async () => {
    const { home } = await startTestDaemon();

    expect(await runCli(home, ['share', 'add', 'missing'])).toEqual(describeFailure('missing is not a folder'));
});

it('prints the code, the address, the words and the revoke command while pairing', async () => {
    const { home, address } = await startTestDaemon();
    const cli = startCli(home, ['pair']);
    const code = await waitUntil(() => /^ {4}(\d{6})$/m.exec(cli.getOutput())?.[1]);

    const pairing = await new PairingClient(nodeClientEnvironment, [address], 'Test phone').submitCode(code);
    await pairing.confirmWords();

    expect(await cli.exited).toBe(0);
    expect(cli.getOutput()).toMatch(
        new RegExp(`:${address.port}.*expires in.*${pairing.words.join('  ')}.*devices revoke`, 's'),
    );
});

it('revokes a listed device', async () => {
    const { home } = (await startPairedDaemon()).daemon;
    const [deviceId] = (await runCli(home, ['devices', 'list'])).output.split(' ');

    await runCli(home, ['devices', 'revoke', deviceId]);

    expect((await runCli(home, ['devices', 'list'])).output).toBe('No device is paired.\n');
});
