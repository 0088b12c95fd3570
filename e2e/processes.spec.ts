import { findFreePort, LOOPBACK_HOST } from '@sidedesk/fakes/loopback';
import {
    installNpm,
    LISTENER_SOURCE,
    startDevServer,
    startNodeProcess,
    writePackageScripts,
} from '@sidedesk/harness/testProcesses';
import { expect, test } from './support/fixtures';
import { openProcesses } from './support/openProcesses';

async function fetchPageText(port) {
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}`);
    return response.text();
}

test('a stopped dev server runs and shows its port again after Restart', async ({ phone, daemon }) => {
    const port = await findFreePort();
    await startDevServer(daemon, `PORT=${port} node src/server.js`);
    await openProcesses(phone, daemon);
    await expect(phone.getText(`:${port}`)).toBeVisible();

    await phone.tapButton('Stop');
    await phone.tapButton('Stop server');
    await expect(phone.getText('Stopped')).toBeVisible();
    await expect(phone.getText(`:${port}`)).toBeHidden();
    await phone.tapButton('Restart');

    await expect(phone.getText('Running')).toBeVisible();
    await expect(phone.getText(`:${port}`)).toBeVisible();
    expect(await fetchPageText(port)).toContain('Total');
});

test('a dev server that died shows its exit code and output', async ({ phone, daemon }) => {
    await startDevServer(daemon, 'node missing.js', 'checkout-api');
    await openProcesses(phone, daemon);

    await phone.tapButton(/^checkout-api Crashed/);

    await expect(phone.getText(/Cannot find module/)).toBeVisible();
    await expect(phone.getText('Exit code 1')).toBeVisible();
});

test('a package.json script is saved and started from the phone', async ({ phone, daemon }) => {
    const port = await findFreePort();
    installNpm(daemon.home);
    writePackageScripts(daemon.home, { serve: `PORT=${port} node src/server.js` });
    await openProcesses(phone, daemon);

    await phone.tapButton('Add dev server');
    await phone.tapButton(/^serve/);
    await phone.tapButton('Save and start');

    await expect(phone.getText(`:${port}`)).toBeVisible();
    expect(await fetchPageText(port)).toContain('Total');
});

test('a removed dev server leaves the list', async ({ phone, daemon }) => {
    await startDevServer(daemon, 'sleep 120', 'checkout-api');
    await openProcesses(phone, daemon);

    await phone.tapButton(/^checkout-api/);
    await phone.tapButton('Remove dev server');
    await phone.tapButton('Remove');

    await expect(phone.getText('Save your first dev server')).toBeVisible();
});

test('a process is found by its port and stopped', async ({ phone, daemon }) => {
    const { child, pid, firstOutput: port } = await startNodeProcess(daemon.home, 'listener.cjs', LISTENER_SOURCE);
    await openProcesses(phone, daemon);

    await phone.getField('Search by name or port').fill(port);
    await phone.tapButton(new RegExp(`^node PID ${pid} `));
    await expect(phone.page.getByRole('dialog')).toContainText(`PID ${pid} `);
    await phone.tapButton('Stop process');

    await expect.poll(() => child.signalCode).toBe('SIGTERM');
});
