import { stopAfterTest } from '@sidedesk/harness/cleanups';
import pino from 'pino';
import { expect, it } from 'vitest';
import { getLanguageForPath } from './getLanguageForPath';
import { markChangedRanges } from './markChangedRanges';
import { SyntaxHighlighter } from './SyntaxHighlighter';
import { tokenizeLines } from './tokenizeLines';

it('highlights a file by its extension in the worker', async () => {
    const highlighter = stopAfterTest(new SyntaxHighlighter(pino()));

    const spansByLine = await highlighter.highlightLines('let a', getLanguageForPath('src/Main.RS'));

    expect(spansByLine).toEqual([[[0, 3, 'keyword']]]);
});

it('splits a token that spans CRLF lines', () => {
    expect(tokenizeLines('/* a\r\nb */', 'ts')).toEqual([[[0, 4, 'comment']], [[0, 4, 'comment']]]);
});

it('leaves a very long line plain and colours the next', () => {
    expect(tokenizeLines(`${'1'.repeat(20_000)}\n2`, 'ts')).toEqual([[], [[0, 1, 'number']]]);
});

it('leaves an unknown language plain', () => {
    expect(tokenizeLines('let a', 'unknown')).toEqual([]);
});

it('marks the words that differ between a deleted and an added line', () => {
    const lines = [
        { kind: 'del', text: 'let count = 1' },
        { kind: 'add', text: 'let sum = 1' },
    ];

    markChangedRanges(lines);

    expect(lines.map((line) => line.intraRanges)).toEqual([[[4, 9]], [[4, 7]]]);
});
