import { KeyboardEditReader } from './KeyboardEditReader';

const BACKSPACE_PRESS = Symbol('Backspace');

/** An event is the field's new text or a press of Backspace. */
function readEdits(events) {
    const reader = new KeyboardEditReader();
    return events.map((event) => (event === BACKSPACE_PRESS ? reader.readBackspace() : reader.readChange(event)));
}

function readSequence(events) {
    return readEdits(events)
        .map(({ sequence }) => sequence)
        .join('');
}

/** What a line editor holds after the events. */
function readEditedLine(events) {
    return [...readSequence(events)].reduce((line, key) => (key === '\x7f' ? line.slice(0, -1) : line + key), '');
}

function typeAfter(fieldText, keys) {
    return [...keys].map((_, index) => fieldText + keys.slice(0, index + 1));
}

it('sends a line with a correction once', () => {
    const events = [...typeAfter('', 'git stat'), 'git sta', BACKSPACE_PRESS, ...typeAfter('git sta', 'tus\n')];

    expect(readSequence(events)).toBe('git stat\x7ftus\r');
});

it('replaces the Latin letters of a Pinyin composition', () => {
    expect(readEditedLine([...typeAfter('', 'echo shijie'), 'echo 世界'])).toBe('echo 世界');
});

it('follows an input method that changes a letter inside the word', () => {
    expect(readEditedLine([...typeAfter('', 'viet'), 'việt'])).toBe('việt');
});

it.each([
    ['--', ['-', '—']],
    ['"a"', ['“', '“a', '“a”']],
    ["'a'", ['‘', '‘a', '‘a’']],
    ['...', ['.', '..', '…']],
    ['a  ', ['a', 'a ', 'a. ']],
])('undoes Smart Punctuation in %j', (expectedSequence, events) => {
    expect(readSequence(events)).toBe(expectedSequence);
});

it.each([
    ['before', ['a', BACKSPACE_PRESS, '', BACKSPACE_PRESS]],
    ['after', ['a', '', BACKSPACE_PRESS, BACKSPACE_PRESS]],
])('deletes past the start of the field when the key press comes %s the change', (_order, events) => {
    expect(readSequence(events)).toBe('a\x7f\x7f');
});

it('sends one Backspace for a character of two code units', () => {
    expect(readSequence(['🙂', ''])).toBe('🙂\x7f');
});

it('does not repeat an earlier line when the caret has moved into it', () => {
    expect(readSequence([...typeAfter('', 'rm a\n'), 'xrm a\n'])).toBe('rm a\rx');
});

it('reports text that arrives at once as a paste, with its punctuation', () => {
    expect(readEdits(['a', 'a“b”']).at(-1)).toEqual({ type: 'paste', text: '“b”' });
});
