import type { IParser } from '@xterm/headless';

const CURSOR_VISIBLE_MODE = 25;
const SGR_MOUSE_MODE = 1006;

/** Insert, delete and scroll lines, repeat a character, and move by tab stops. */
const REPEATING_FINAL_BYTES = ['L', 'M', 'S', 'T', 'b', 'I', 'Z'];
const MAX_REPEAT_COUNT = 10_000;

export interface PrivateModes {
    isCursorVisible: boolean;
    hasSgrMouse: boolean;
}

const INITIAL_MODES: PrivateModes = { isCursorVisible: true, hasSgrMouse: false };

/** Keeps the returned object up to date with the modes that `Terminal.modes` lacks. */
export function trackPrivateModes(parser: IParser): Readonly<PrivateModes> {
    const modes = { ...INITIAL_MODES };
    /** Returns false, so that xterm also handles the sequence. */
    const updateModes = (changes: Partial<PrivateModes>): boolean => {
        Object.assign(modes, changes);
        return false;
    };
    for (const final of ['h', 'l']) {
        const isSet = final === 'h';
        parser.registerCsiHandler({ prefix: '?', final }, (params) =>
            updateModes({
                ...(params.includes(CURSOR_VISIBLE_MODE) && { isCursorVisible: isSet }),
                ...(params.includes(SGR_MOUSE_MODE) && { hasSgrMouse: isSet }),
            }),
        );
    }
    // A soft reset, then a full reset.
    parser.registerCsiHandler({ intermediates: '!', final: 'p' }, () => updateModes({ isCursorVisible: true }));
    parser.registerEscHandler({ final: 'c' }, () => updateModes(INITIAL_MODES));
    return modes;
}

/** xterm loops up to 2^31 times for these sequences, which would block the daemon for minutes. */
export function ignoreExcessiveRepeats(parser: IParser): void {
    for (const final of REPEATING_FINAL_BYTES) {
        parser.registerCsiHandler({ final }, ([repeatCount]) => Number(repeatCount) > MAX_REPEAT_COUNT);
    }
}
