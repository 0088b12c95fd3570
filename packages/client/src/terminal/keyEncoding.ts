import type { TerminalState } from '@sidedesk/protocol';

const ESCAPE = '\x1b';
const ARROW_LETTERS = { up: 'A', down: 'B', right: 'C', left: 'D' } as const;
/** Characters whose control code is not simply their low five bits. */
const IRREGULAR_CONTROL_CODES = new Map(Object.entries({ '/': '\x1f', '-': '\x1f', '?': '\x7f', '\x7f': '\b' }));
const WHEEL_BUTTONS = { up: 64, down: 65 } as const;
/** X10 adds 32 to each value. A sum above 127 would be sent as two bytes of UTF-8. */
const X10_VALUE_OFFSET = 32;
const MAX_X10_VALUE = 95;

export const KEY_SEQUENCES = { escape: ESCAPE, tab: '\t', shiftTab: '\x1b[Z', backspace: '\x7f' } as const;

export type ArrowDirection = keyof typeof ARROW_LETTERS;

export interface KeyModifiers {
    control: boolean;
    alt: boolean;
}
export const NO_MODIFIERS: KeyModifiers = { control: false, alt: false };

function applyControl(text: string): string {
    if (/^[ @-_a-z]$/.test(text)) {
        return String.fromCharCode(text.charCodeAt(0) & 0x1f);
    }
    return IRREGULAR_CONTROL_CODES.get(text) ?? text;
}

export function encodeText(text: string, { control, alt }: KeyModifiers): string {
    return (alt ? ESCAPE : '') + (control ? applyControl(text) : text);
}

export function encodeArrow(
    direction: ArrowDirection,
    { hasApplicationCursorKeys }: Pick<TerminalState, 'hasApplicationCursorKeys'>,
    { control, alt } = NO_MODIFIERS,
): string {
    const letter = ARROW_LETTERS[direction];
    if (control || alt) {
        return `${ESCAPE}[1;${1 + (alt ? 2 : 0) + (control ? 4 : 0)}${letter}`;
    }
    return `${ESCAPE}${hasApplicationCursorKeys ? 'O' : '['}${letter}`;
}

/** One step of the mouse wheel over a screen cell, or an arrow key for a program that does not read the mouse. */
export function encodeScrollStep(
    direction: 'up' | 'down',
    state: Pick<TerminalState, 'hasApplicationCursorKeys' | 'mouseEncoding'>,
    { column, row }: { column: number; row: number },
): string {
    const values = [WHEEL_BUTTONS[direction], column + 1, row + 1];
    switch (state.mouseEncoding) {
        case 'none':
            return encodeArrow(direction, state);
        case 'sgr':
            return `${ESCAPE}[<${values.join(';')}M`;
        case 'x10': {
            const codes = values.map((value) => Math.min(value, MAX_X10_VALUE) + X10_VALUE_OFFSET);
            return `${ESCAPE}[M${String.fromCharCode(...codes)}`;
        }
    }
}
