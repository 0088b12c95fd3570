import { TerminalBuffer } from '@sidedesk/client/terminal';
import { SCROLLBACK_LINE_COUNT } from '@sidedesk/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Emulator } from './Emulator';
import { FrameEncoder } from './FrameEncoder';

const OUTPUT_SAMPLES = [
    ...['text', 'a line that is long enough to wrap twice', '世界', 'e\u0301', '🙂', '\r', '\r\n', '\b', '\t'],
    ...['\x1b[31;1m', '\x1b[48;2;1;2;3m', '\x1b[m', '\x1b[H', '\x1b[2A', '\x1b[99;99H', '\x1bM'],
    ...['\x1b[K', '\x1b[J', '\x1b[1J', '\x1b[2J', '\x1b[3J', '\x1b[2L', '\x1b[2M', '\x1b[S', '\x1b[T'],
    ...['\x1b[1;3r', '\x1b[2;4r', '\x1b[r', '\x1b[?1049h', '\x1b[?1049l', '\x1b[?25l', '\x1bc'],
];

/** An emulator and one device's copy of it. */
class Mirror {
    emulator = new Emulator({ columnCount: 20, rowCount: 6 });
    encoder = new FrameEncoder(this.emulator);
    buffer = new TerminalBuffer();
    printedLineCount = 0;

    writeOutput(output) {
        this.emulator.writeOutput(output);
    }

    printLines(lineCount) {
        this.writeOutput(Array.from({ length: lineCount }, () => `${(this.printedLineCount += 1)}\r\n`).join(''));
    }

    resizeScreen(changes) {
        this.emulator.resizeScreen({ ...this.emulator.readState(), ...changes });
        this.encoder.handleResize();
    }

    sendFrame() {
        const frame = this.encoder.encodeChanges(false);
        if (frame) {
            this.buffer.applyFrame(frame);
        }
        return frame;
    }

    loadScrollback(distance) {
        const { topLine = 0 } = this.buffer.getState() ?? {};
        this.buffer.storeRows(this.encoder.readScrollbackPage(Math.max(topLine - distance, 0)));
    }

    reconnect() {
        this.encoder = new FrameEncoder(this.emulator);
    }
}

function defineStep(weight, methodName, argument = fc.constant(undefined)) {
    return { weight, arbitrary: fc.tuple(fc.constant(methodName), argument) };
}

const stepArbitrary = fc.oneof(
    defineStep(8, 'writeOutput', fc.string({ unit: fc.constantFrom(...OUTPUT_SAMPLES), maxLength: 3 })),
    defineStep(4, 'writeOutput', fc.constant('\x1b7\x1b[Hedited\x1b8')),
    defineStep(8, 'printLines', fc.integer({ min: 1, max: 15 })),
    defineStep(6, 'resizeScreen', fc.record({ rowCount: fc.integer({ min: 2, max: 12 }) })),
    defineStep(1, 'resizeScreen', fc.record({ columnCount: fc.integer({ min: 10, max: 30 }) })),
    defineStep(8, 'sendFrame'),
    defineStep(5, 'loadScrollback', fc.constantFrom(10, 100, SCROLLBACK_LINE_COUNT)),
    defineStep(1, 'reconnect'),
);

function expectEqualRows({ emulator, buffer }) {
    const state = emulator.readState();
    const lines = Array.from({ length: state.topLine + 2 * state.rowCount }, (_, line) => line);
    const loadedRows = lines.map((line) => buffer.getRow(line)).filter(Boolean);

    expect(buffer.getState()).toMatchObject(state);
    expect(buffer.listScreenRows()).toEqual(emulator.readRows(state.topLine, Infinity));
    expect(loadedRows).toEqual(loadedRows.flatMap(([line]) => emulator.readRows(line, line + 1)));
}

it.each([
    { scrollback: 'an empty', initialLineCount: 0, numRuns: 300 },
    { scrollback: 'a nearly full', initialLineCount: SCROLLBACK_LINE_COUNT, numRuns: 40 },
])('keeps a device equal to the emulator, starting from $scrollback scrollback', ({ initialLineCount, numRuns }) => {
    const property = fc.property(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), (steps) => {
        const mirror = new Mirror();
        mirror.printLines(initialLineCount);
        for (const [methodName, argument] of [...steps, ['sendFrame']]) {
            mirror[methodName](argument);
            if (methodName === 'sendFrame') {
                expectEqualRows(mirror);
            }
        }
    });

    fc.assert(property, { seed: 1, numRuns });
});

function createScrolledMirror() {
    const mirror = new Mirror();
    mirror.printLines(SCROLLBACK_LINE_COUNT + 50);
    mirror.sendFrame();
    mirror.loadScrollback(100);
    return mirror;
}

it('sends one row for a scroll by one line', () => {
    const mirror = createScrolledMirror();

    mirror.writeOutput('\r\nnext');

    expect(mirror.sendFrame().rows).toEqual([[expect.any(Number), [[0, 4, 'next']]]]);
});

it('sends nothing when the output changed nothing', () => {
    const mirror = createScrolledMirror();

    mirror.writeOutput('\x1b[K');

    expect(mirror.sendFrame()).toBeUndefined();
});

it('keeps the loaded scrollback when only the height changes', () => {
    const mirror = createScrolledMirror();
    const line = mirror.buffer.getState().topLine - 50;

    mirror.resizeScreen({ rowCount: 3 });
    mirror.sendFrame();

    expect(mirror.buffer.getRow(line)).toBeDefined();
});

it('discards the loaded scrollback after output that replaces all of it', () => {
    const mirror = createScrolledMirror();

    mirror.printLines(2 * SCROLLBACK_LINE_COUNT);
    mirror.sendFrame();

    expectEqualRows(mirror);
});
