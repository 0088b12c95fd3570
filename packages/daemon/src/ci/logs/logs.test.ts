import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { FAILED_JOB, getLogText, RUNNING_JOB, startCiProject } from '@sidedesk/harness/testCi';
import { describe, expect, it } from 'vitest';
import { parseLogLines } from './parseLogLines';

const NUMBERED_LINES = Array.from({ length: 12_000 }, (_, index) => `línea ${index} ✓`);

async function addJobWithLog(log, job = FAILED_JOB) {
    return (await startCiProject('gitlab')).addPipeline([{ ...job, log }]);
}

async function readLinesBackwards(pipeline) {
    const pages = [await pipeline.readLog()];
    while (pages[0].startOffset > 0) {
        pages.unshift(
            await pipeline.readLog({ type: 'before', revision: pages[0].revision, offset: pages[0].startOffset }),
        );
    }
    return pages.flatMap(getLogText);
}

async function readLinesForwards(pipeline) {
    const pages = [await pipeline.readLog({ type: 'start' })];
    while (pages.at(-1).continuation === 'stored') {
        const { revision, endOffset } = pages.at(-1);
        pages.push(await pipeline.readLog({ type: 'after', revision, offset: endOffset }));
    }
    return pages.flatMap(getLogText);
}

describe.each([readLinesBackwards, readLinesForwards])('%O', (readLines) => {
    it('returns every line once', async () => {
        const lines = await readLines(await addJobWithLog(NUMBERED_LINES.join('\n')));

        expect(lines.slice(1)).toEqual(NUMBERED_LINES);
    });

    it('splits a line that is longer than a page between characters', async () => {
        const longLine = 'é😀✓'.repeat(12_000);

        const lines = await readLines(await addJobWithLog(`${longLine}\n`));

        expect(lines.slice(1).join('')).toBe(longLine);
    });
});

it('reads both ends of a 50 MB log from one download', async () => {
    const project = await startCiProject('gitlab');
    const log = Buffer.concat([Buffer.alloc(50_000_000, 'compiling\n'), Buffer.from('last line\n')]);
    const pipeline = project.addPipeline([{ ...FAILED_JOB, log }]);

    const lastPage = await pipeline.readLog();
    const firstPage = await pipeline.readLog({ type: 'before', revision: lastPage.revision, offset: 1000 });

    expect([getLogText(firstPage)[0], getLogText(lastPage).at(-1)]).toEqual(['Prepare the runner', 'last line']);
    expect(project.provider.requests.filter(({ url }) => url.pathname.endsWith('/trace'))).toHaveLength(1);
});

it('refuses a log above the size limit before downloading it', async () => {
    const project = await startCiProject('gitlab');
    project.provider.interceptRequests(/trace$/, () => ({ headers: { 'content-length': '600000000' } }));

    await expect(project.addPipeline([FAILED_JOB]).readLog()).rejects.toMatchObject({ code: 'ci_log_too_large' });
});

it('starts a new revision when the provider rewrites the log', async () => {
    const pipeline = await addJobWithLog('step (running for 2s)\n', RUNNING_JOB);
    const { revision, endOffset } = await pipeline.readLog();
    pipeline.firstJob.log = Buffer.from('step (14s)\nnext step (running for 1s)\n');

    const page = await pipeline.readLog({ type: 'after', revision, offset: endOffset });

    expect(page.revision).not.toBe(revision);
    expect(getLogText(page).slice(1)).toEqual(['step (14s)', 'next step (running for 1s)']);
});

it('keeps only the four most recently read logs on disk', async () => {
    const project = await startCiProject('gitlab');

    for (let index = 0; index < 6; index += 1) {
        await project.addPipeline([FAILED_JOB]).readLog();
    }

    expect(readdirSync(join(project.setup.daemon.home.stateDirectory, 'ci-logs'))).toHaveLength(4);
});

describe('parseLogLines', () => {
    const parseText = (text, precedingText = '') =>
        parseLogLines(text, precedingText, { normalizeLogLine: (line) => line });

    it.each([
        ['\x1b[1;91mx', { foreground: 9, isBold: true }],
        ['\x1b[38;5;208;44mx', { foreground: 208, background: 4 }],
        ['\x1b[38;2;255;0;16mx', { foreground: '#ff0010' }],
    ])('converts %j', (text, expectedStyle) => {
        expect(parseText(text)).toEqual([[{ text: 'x', ...expectedStyle }]]);
    });

    it('continues a colour from the preceding page', () => {
        expect(parseText('second\n', '\x1b[31mfirst\n')).toEqual([[{ text: 'second', foreground: 1 }]]);
    });

    it('keeps only the final state of a progress bar', () => {
        expect(parseText('10%\r50%\r\x1b[2K100%\r\n')).toEqual([[{ text: '100%' }]]);
    });

    it('removes hyperlink sequences and control characters', () => {
        expect(parseText('\x1b]8;;https://acme.test\x07report\x1b]8;;\x07\x00\n')).toEqual([[{ text: 'report' }]]);
    });

    it('keeps blank lines', () => {
        expect(parseText('a\n\nb\n')).toEqual([[{ text: 'a' }], [], [{ text: 'b' }]]);
    });
});
