import { appendFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startPairedDaemonProcess } from '@sidedesk/harness/daemonProcess';
import { createTemporaryDirectory } from '@sidedesk/harness/testHome';
import { startSession } from '@sidedesk/harness/TestSession';
import { openShell } from '@sidedesk/harness/TestTerminal';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { executeFile } from '../system/executeFile';
import { createLogger } from './createLogger';
import { MAX_LOG_FILE_BYTES, RotatingLog } from './RotatingLog';

const SECRET = 'hunter2';

function captureLog(writeEntry) {
    let logText = '';
    writeEntry(createLogger({ write: (line) => (logText += line) }));
    return logText;
}

describe('a logged error', () => {
    it.each([
        ['the arguments and output of a program', () => executeFile('/bin/sh', ['-c', `echo ${SECRET}; exit 1`])],
        ['the name of a missing program', () => executeFile(SECRET)],
        ['the input of JSON.parse', async () => JSON.parse(SECRET)],
        ['the input of a schema', async () => z.strictObject({}).parse({ [SECRET]: 1 })],
        ['message lines that look like stack frames', () => Promise.reject(new Error(`Failed\n    at ${SECRET}`))],
        ['the message of its cause', () => Promise.reject(new Error('Failed', { cause: new Error(SECRET) }))],
        ['a thrown string', () => Promise.reject(SECRET)],
    ])('omits %s', async (_description, throwError) => {
        const error = await throwError().catch((thrownValue) => thrownValue);

        const logText = captureLog((logger) => logger.error({ err: error }, 'It failed'));

        expect(logText).toContain('It failed');
        expect(logText).not.toContain(SECRET);
    });

    it('omits its message when the caller gives none', () => {
        expect(captureLog((logger) => logger.error(new Error(SECRET)))).not.toContain(SECRET);
    });

    it('keeps its type, code and location', () => {
        const error = Object.assign(new RangeError(SECRET), { code: 'ERANGE' });

        const entry = JSON.parse(captureLog((logger) => logger.error({ err: error }, 'It failed')));

        expect(entry.err).toMatchObject({ type: 'RangeError', code: 'ERANGE' });
        expect(entry.err.stack[0]).toContain('logging.test.ts');
    });
});

describe('the log file', () => {
    function writeFiveFilesOfLines(directory) {
        const log = new RotatingLog(directory);
        for (let lineIndex = 0; lineIndex < 10; lineIndex += 1) {
            log.write(`${String(lineIndex).padEnd(MAX_LOG_FILE_BYTES / 2 - 1)}\n`);
        }
        return log;
    }

    it('is limited to two files of the maximum size', () => {
        const directory = createTemporaryDirectory();

        writeFiveFilesOfLines(directory);

        const fileSizes = readdirSync(directory).map((name) => statSync(join(directory, name)).size);
        expect(fileSizes).toEqual([MAX_LOG_FILE_BYTES, MAX_LOG_FILE_BYTES]);
    });

    it('keeps the newest lines in order', () => {
        expect(writeFiveFilesOfLines(createTemporaryDirectory()).readLines().map(Number)).toEqual([6, 7, 8, 9]);
    });

    it('is read without a line that is still being written', () => {
        const log = new RotatingLog(createTemporaryDirectory());

        appendFileSync(log.path, 'complete\nincompl');

        expect(log.readLines()).toEqual(['complete']);
    });
});

it('logs no prompt, command, file content or terminal output', async () => {
    const { daemon, client } = await startPairedDaemonProcess();
    const session = await startSession({ daemon, client }, `/ask deploy --token ${SECRET}`, 'gemini');
    await session.chooseOption('allow');
    await session.waitForState('idle');
    const manifestPath = join(daemon.home.projectDirectory, 'package.json');
    writeFileSync(manifestPath, SECRET);
    await (await openShell(client)).runCommand(`echo ${SECRET}`);

    // Invalid input takes the error paths, which are the ones that log.
    client.sendEvent('term.input', { terminalId: SECRET, text: [SECRET] });
    await Promise.allSettled([
        client.sendRequest('proc.scripts', { workingDirectory: daemon.home.projectDirectory }),
        client.sendRequest('fs.preview', { path: `${manifestPath}\0${SECRET}` }),
    ]);
    await client.sendRequest('fs.preview', { path: manifestPath });
    await daemon.stop();

    const logText = readFileSync(new RotatingLog(daemon.home.stateDirectory).path, 'utf8');
    expect(logText).toContain('"err"');
    expect(logText).not.toContain(SECRET);
});
