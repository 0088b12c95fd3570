import { describe, expect, it } from 'vitest';
import { extendRange, findWordRange, readRangeText } from './cellText';
import { findRowLinks } from './rowLinks';

/** A text that starts with `+` is a wrapped row. */
function createRows(...texts) {
    const rows = texts.map((markedText, line) => {
        const text = markedText.replace(/^\+/, '');
        return [line, [[0, text.length, text]], text !== markedText];
    });
    return { getRow: (line) => rows[line] };
}

function createRange(startLine, startColumn, endLine, endColumn) {
    return { start: { line: startLine, column: startColumn }, end: { line: endLine, column: endColumn } };
}

describe('selection', () => {
    it('reads a range across rows', () => {
        expect(readRangeText(createRows('one two  ', '', 'three'), createRange(0, 4, 2, 2))).toBe('two\n\nthr');
    });

    it('joins a wrapped line and keeps the space at which it broke', () => {
        expect(readRangeText(createRows('git ', '+log'), createRange(0, 0, 1, 3))).toBe('git log');
    });

    it('counts two columns for a wide character', () => {
        const runs = ['世', '🙂', '界'].map((text, index) => [1 + index * 2, 2, text]);

        expect(readRangeText({ getRow: () => [0, runs] }, createRange(0, 0, 0, 4))).toBe(' 世🙂');
    });

    it('starts with the word under the finger', () => {
        expect(findWordRange(createRows('cd src/app now'), { line: 0, column: 5 })).toEqual(createRange(0, 3, 0, 9));
    });

    it('keeps that word when it is extended backwards', () => {
        expect(extendRange(createRange(2, 3, 2, 9), { line: 1, column: 5 })).toEqual(createRange(1, 5, 2, 9));
    });
});

describe('links', () => {
    it.each([
        ['See https://a.example/docs.', 'https://a.example/docs'],
        ['(at http://localhost:3000)', 'http://localhost:3000'],
        ['>>> https://a.example/Go_(game)', 'https://a.example/Go_(game)'],
    ])('finds the link in %j', (text, url) => {
        expect(findRowLinks(createRows(text), 0, 80)).toEqual([{ url, column: 4, width: url.length }]);
    });

    it.each([
        ['the terminal', '+in?a=1 to go on'],
        ['the program', 'in?a=1'],
    ])('joins a link that %s wrapped', (_description, secondText) => {
        const rows = createRows('https://a.example/log', secondText);

        expect(findRowLinks(rows, 1, 21)).toEqual([{ url: 'https://a.example/login?a=1', column: 0, width: 6 }]);
    });

    it('does not join the sentence below a link that fills its row', () => {
        const rows = createRows('https://a.example/log', 'Press Enter');

        expect(findRowLinks(rows, 0, 21)).toMatchObject([{ url: 'https://a.example/log' }]);
    });

    it('ignores other schemes', () => {
        expect(findRowLinks(createRows('file:///etc/hosts tel:123'), 0, 80)).toEqual([]);
    });
});
