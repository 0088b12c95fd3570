import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findFreePort } from '@sidedesk/fakes/loopback';
import {
    installNpm,
    LISTENER_SOURCE,
    startDevServer,
    startNodeProcess,
    writePackageScripts,
} from '@sidedesk/harness/testProcesses';
import { expect, test } from '../support/fixtures';
import { openProcesses } from '../support/openProcesses';

test('dev servers', async ({ phone, daemon, link, saveScreenshot }) => {
    const port = await findFreePort();
    installNpm(daemon.home);
    await openProcesses(phone, daemon, [link.address]);
    await expect(phone.getText('Save your first dev server')).toBeVisible();
    await saveScreenshot('processes-no-dev-servers');

    writeFileSync(join(daemon.home.projectDirectory, 'package.json'), '{ "scripts": {}, }');
    await phone.tapButton('Add dev server');
    await saveScreenshot('dev-server-add-invalid');
    writePackageScripts(daemon.home, {});
    await phone.tapButton('Retry');
    await saveScreenshot('dev-server-add-empty');
    await phone.tapButton('Back');
    writePackageScripts(daemon.home, { dev: `PORT=${port} node src/server.js`, build: 'vite build', test: 'vitest' });
    await phone.tapButton('Add dev server');
    await saveScreenshot('dev-server-add');
    await phone.tapButton('Save and start');
    await expect(phone.getText(`:${port}`)).toBeVisible();
    await saveScreenshot('dev-server');
    await phone.tapButton('Stop');
    await saveScreenshot('dev-server-stop');
    await phone.tapButton('Cancel');
    await phone.tapButton('Back');

    await startDevServer(
        daemon,
        'node src/workers/sendReceipts.js --queue receipts',
        'receipt-mailer-background-worker',
    );
    await expect(phone.getText('Crashed')).toBeVisible();
    await saveScreenshot('processes');
    await phone.tapButton(/^receipt-mailer/);
    await saveScreenshot('dev-server-crashed');
    await phone.tapButton('Back');

    link.stop();
    await saveScreenshot('processes-offline');
});

test('stopping a process', async ({ phone, daemon, saveScreenshot }) => {
    const source = `process.on('SIGTERM', () => {}); ${LISTENER_SOURCE}`;
    const { pid, firstOutput: port } = await startNodeProcess(daemon.home, 'mock-api.cjs', source);
    await openProcesses(phone, daemon);

    await phone.getField('Search by name or port').fill(String(daemon.address.port));
    await phone.tapButton(new RegExp(` PID ${process.pid} `));
    await saveScreenshot('process-protected');
    await phone.tapButton('Close');

    await phone.getField('Search by name or port').fill(port);
    await phone.tapButton(new RegExp(`^node PID ${pid} `));
    await expect(phone.page.getByRole('dialog', { name: 'Stop node?' })).toContainText(`PID ${pid} `);
    await saveScreenshot('process-stop');
    await phone.tapButton('Stop process');
    await expect(phone.getButton('Force stop')).toBeVisible();
    await saveScreenshot('process-force-stop');
    await phone.tapButton('Force stop');
    await expect(phone.getText(/^Stopped node/)).toBeVisible();
    await saveScreenshot('process-stopped');
});
