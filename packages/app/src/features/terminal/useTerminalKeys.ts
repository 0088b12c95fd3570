import {
    type ArrowDirection,
    encodeArrow,
    encodeText,
    type KeyModifiers,
    NO_MODIFIERS,
    type TerminalBuffer,
} from '@sidedesk/client/terminal';
import { useState } from 'react';

export interface TerminalKeys {
    /** They apply to the next key, and are then released. */
    modifiers: KeyModifiers;
    toggleModifier: (name: keyof KeyModifiers) => void;
    sendText: (text: string) => void;
    sendArrow: (direction: ArrowDirection) => void;
}

export function useTerminalKeys(buffer: TerminalBuffer, sendInput: (text: string) => void): TerminalKeys {
    const [modifiers, setModifiers] = useState(NO_MODIFIERS);

    function sendSequence(sequence: string): void {
        sendInput(sequence);
        setModifiers(NO_MODIFIERS);
    }

    return {
        modifiers,
        toggleModifier: (name) => setModifiers({ ...modifiers, [name]: !modifiers[name] }),
        sendText: (text) => {
            if (text !== '') {
                sendSequence(encodeText(text, modifiers));
            }
        },
        sendArrow: (direction) => {
            const { hasApplicationCursorKeys = false } = buffer.getState() ?? {};
            sendSequence(encodeArrow(direction, { hasApplicationCursorKeys }, modifiers));
        },
    };
}
