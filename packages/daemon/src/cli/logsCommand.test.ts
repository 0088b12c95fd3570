import { mkdirSync } from 'node:fs';
import { runCli, startCli } from '@sidedesk/harness/daemonProcess';
import { createTestHome } from '@sidedesk/harness/testHome';
import { waitUntil } from '@sidedesk/harness/waitUntil';
import { expect, it } from 'vitest';
import { createLogger } from '../logging/createLogger';
import { MAX_LOG_FILE_BYTES, RotatingLog } from '../logging/RotatingLog';

function createHomeWithLog() {
    const home = createTestHome();
    mkdirSync(home.stateDirectory);
    const log = new RotatingLog(home.stateDirectory);
    return { home, log, logger: createLogger(log) };
}

it('says that nothing has been logged', async () => {
    expect((await runCli(createTestHome(), ['logs'])).output).toContain('Nothing has been logged');
});

it('prints the last entries with their time, level and fields', async () => {
    const { home, logger } = createHomeWithLog();
    logger.info('First');
    logger.warn({ port: 7420 }, 'Second');

    const { output } = await runCli(home, ['logs', '--lines=1']);

    expect(output).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d +warn +Second +port=7420\n$/);
});

it('prints a truncated entry as it is', async () => {
    const { home, log } = createHomeWithLog();
    log.write('{"level":"in\n');

    expect(await runCli(home, ['logs'])).toEqual({ exitCode: 0, output: '{"level":"in\n' });
});

it('follows the log through a rotation, and prints each entry once', async () => {
    const { home, logger } = createHomeWithLog();
    const padding = '.'.repeat(MAX_LOG_FILE_BYTES / 2);
    logger.info({ padding }, 'First');
    const cli = startCli(home, ['logs', '--follow']);
    await waitUntil(() => cli.getOutput().includes('First'));

    logger.info('Second');
    logger.info({ padding }, 'Third');

    await expect.poll(() => cli.getOutput().match(/First|Second|Third/g)).toEqual(['First', 'Second', 'Third']);
});
