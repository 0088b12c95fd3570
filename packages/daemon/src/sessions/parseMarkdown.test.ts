import { expect, it } from 'vitest';
import { parseMarkdown } from './parseMarkdown';

it('combines nested inline styles', () => {
    expect(parseMarkdown('**[`a`](https://example.com)**')[0].runs).toEqual([
        { text: 'a', isBold: true, isCode: true, href: 'https://example.com' },
    ]);
});

it('flattens nested lists', () => {
    expect(parseMarkdown('3. a\n   - [x] b\n4. c')).toMatchObject([
        { listDepth: 1, listMarker: '3.', runs: [{ text: 'a' }] },
        { listDepth: 2, listMarker: '✓', runs: [{ text: 'b' }] },
        { listDepth: 1, listMarker: '4.', runs: [{ text: 'c' }] },
    ]);
});

it('shows an unfinished code fence as code', () => {
    expect(parseMarkdown('```ts\r\nconst a')).toEqual([{ type: 'code', language: 'ts', text: 'const a' }]);
});

it('keeps HTML and special characters as text', () => {
    const text = 'Use <b>List<T></b> & "x"';

    expect(
        parseMarkdown(text)[0]
            .runs.map((run) => run.text)
            .join(''),
    ).toBe(text);
});
