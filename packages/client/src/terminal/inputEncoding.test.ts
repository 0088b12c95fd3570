import { expect, it } from 'vitest';
import { encodeArrow, encodeScrollStep, encodeText } from './keyEncoding';
import { encodePaste, sanitizeInput } from './pasteEncoding';

it.each([
    ['c', { control: true }, '\x03'],
    ['C', { control: true }, '\x03'],
    ['/', { control: true }, '\x1f'],
    ['é', { control: true }, 'é'],
    ['b', { alt: true }, '\x1bb'],
    ['h', { control: true, alt: true }, '\x1b\b'],
])('encodes %j with %j', (text, modifiers, expectedSequence) => {
    expect(encodeText(text, modifiers)).toBe(expectedSequence);
});

it.each([
    [{ hasApplicationCursorKeys: false }, {}, '\x1b[D'],
    [{ hasApplicationCursorKeys: true }, {}, '\x1bOD'],
    [{ hasApplicationCursorKeys: true }, { control: true }, '\x1b[1;5D'],
])('encodes the left arrow in the mode %j with %j', (state, modifiers, expectedSequence) => {
    expect(encodeArrow('left', state, modifiers)).toBe(expectedSequence);
});

it.each([
    ['none', '\x1b[B'],
    ['sgr', '\x1b[<65;3;200M'],
    ['x10', '\x1b[Ma#\x7f'],
])('encodes a scroll step for the mouse encoding %s', (mouseEncoding, expectedSequence) => {
    expect(encodeScrollStep('down', { mouseEncoding }, { column: 2, row: 199 })).toBe(expectedSequence);
});

it('removes every control character except Tab and the line breaks', () => {
    const text = String.fromCharCode(...Array(0xa1).keys());

    expect(sanitizeInput(text)).toBe(`\t\r\r${text.slice(0x20, 0x7f)}\u00a0`);
});

it('sends one Enter for a Windows line break', () => {
    expect(sanitizeInput('one\r\ntwo')).toBe('one\rtwo');
});

it('does not let pasted text end a bracketed paste', () => {
    expect(encodePaste('a\x1b[201~b\x9b201~', { hasBracketedPaste: true })).toBe('\x1b[200~a[201~b201~\x1b[201~');
});
