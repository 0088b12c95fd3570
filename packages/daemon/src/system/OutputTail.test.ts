import { expect, it } from 'vitest';
import { OutputTail } from './OutputTail';

function collectOutput(chunks) {
    const tail = new OutputTail();
    chunks.forEach((chunk) => tail.appendText(chunk));
    return tail.getPlainText();
}

it('removes a colour sequence that spans two chunks', () => {
    expect(collectOutput(['\u001B[3', '2mready\u001B[0m\n'])).toBe('ready');
});

it('keeps the last version of a redrawn line', () => {
    expect(collectOutput(['10%\r', '100%\r\n', 'done\r\n'])).toBe('100%\ndone');
});

it('keeps the last 200 lines', () => {
    const lines = Array.from({ length: 1000 }, (_, index) => `line ${index}`);

    expect(collectOutput([lines.join('\n')]).split('\n')).toEqual(lines.slice(800));
});

it('bounds output that has no line breaks', () => {
    expect(collectOutput(['x'.repeat(1_000_000)])).toHaveLength(16_000);
});
