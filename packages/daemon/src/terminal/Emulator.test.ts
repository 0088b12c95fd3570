import { CELL_ATTRIBUTES, DEFAULT_CELL_COLOR, RGB_COLOR_OFFSET } from '@sidedesk/protocol';
import { expect, it, vi } from 'vitest';
import { Emulator } from './Emulator';

function createEmulator(...outputs) {
    const emulator = new Emulator({ columnCount: 20, rowCount: 4 });
    outputs.forEach((output) => emulator.writeOutput(output));
    return emulator;
}

function readFirstRuns(...outputs) {
    const [[, runs]] = createEmulator(...outputs).readRows(0, 1);
    return runs;
}

it.each([
    ['31', [1]],
    ['92', [10]],
    ['38;5;200', [200]],
    ['38;2;1;2;3', [RGB_COLOR_OFFSET + 0x010203]],
    ['48;2;0;0;0', [DEFAULT_CELL_COLOR, 0, RGB_COLOR_OFFSET]],
    ['1;4', [DEFAULT_CELL_COLOR, CELL_ATTRIBUTES.bold | CELL_ATTRIBUTES.underline]],
    ['2;3;9', [DEFAULT_CELL_COLOR, CELL_ATTRIBUTES.dim | CELL_ATTRIBUTES.italic | CELL_ATTRIBUTES.strikethrough]],
    ['7;8', [DEFAULT_CELL_COLOR, CELL_ATTRIBUTES.inverse | CELL_ATTRIBUTES.invisible]],
])('encodes the style of SGR %s', (parameters, expectedStyle) => {
    expect(readFirstRuns(`\x1b[${parameters}mab`)).toEqual([[0, 2, 'ab', ...expectedStyle]]);
});

it('gives each wide character a run of its own', () => {
    expect(readFirstRuns('a世🙂b')).toEqual([
        [0, 1, 'a'],
        [1, 2, '世'],
        [3, 2, '🙂'],
        [5, 1, 'b'],
    ]);
});

it('restores the screen when a program leaves the alternate screen', () => {
    expect(readFirstRuns('shell', '\x1b[?1049h\x1b[Heditor', '\x1b[?1049l')).toEqual([[0, 5, 'shell']]);
});

it.each([
    ['\x1b[?25l', { isCursorVisible: false }],
    ['\x1b[?25l\x1bc', { isCursorVisible: true }],
    ['\x1b[?1000h', { mouseEncoding: 'x10' }],
    ['\x1b[?1000;1006h', { mouseEncoding: 'sgr' }],
    ['\x1b[?1049h', { isAlternateScreen: true }],
])('reports the mode that %j sets', (output, expectedState) => {
    expect(createEmulator(output).readState()).toMatchObject(expectedState);
});

it('answers a cursor position query', () => {
    const handleReply = vi.fn();

    createEmulator('ab').on('reply', handleReply).writeOutput('\x1b[6n');

    expect(handleReply.mock.calls).toEqual([['\x1b[1;3R']]);
});

it('accepts output after a sequence that makes xterm throw', () => {
    expect(readFirstRuns('\x1b[99;99H\x1b[1J', '\x1b[Halive')).toEqual([[0, 5, 'alive']]);
});

it('ignores a sequence that repeats two billion times', () => {
    expect(readFirstRuns('a\x1b[2000000000b\x1b[2000000000L')).toEqual([[0, 1, 'a']]);
});

it('bounds the combining marks of one cell', () => {
    expect(readFirstRuns(`e${'\u0301'.repeat(10_000)}`)).toEqual([[0, 1, `e${'\u0301'.repeat(15)}`]]);
});
