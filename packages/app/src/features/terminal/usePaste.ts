import { encodePaste, sanitizeInput, type TerminalBuffer } from '@sidedesk/client/terminal';
import { MAX_PASTE_LENGTH } from '@sidedesk/protocol';
import { useState } from 'react';
import { useRuntime } from '@/runtime/runtimeHooks';

type PasteFailure = 'empty' | 'unreadable' | 'tooLong';

export interface Paste {
    /** The lines of the latest paste that needed confirmation. They stay while its sheet closes. */
    lines: string[];
    isConfirming: boolean;
    failure?: PasteFailure;
    pasteText: (text: string) => void;
    pasteClipboard: () => void;
    confirmPaste: () => void;
    dismissPaste: () => void;
}

export function usePaste(buffer: TerminalBuffer, sendInput: (text: string) => void): Paste {
    const { clipboard } = useRuntime().services;
    const [lines, setLines] = useState<string[]>([]);
    const [status, setStatus] = useState<PasteFailure | 'confirming'>();

    function sendPaste(text: string): void {
        setStatus(undefined);
        sendInput(encodePaste(text, buffer.getState() ?? { hasBracketedPaste: false }));
    }

    function pasteText(rawText: string): void {
        if (rawText.length > MAX_PASTE_LENGTH) {
            setStatus('tooLong');
            return;
        }
        const text = sanitizeInput(rawText);
        if (text === '') {
            setStatus('empty');
        } else if (text.includes('\r') && !buffer.getState()?.hasBracketedPaste) {
            setLines(text.split('\r'));
            setStatus('confirming');
        } else {
            sendPaste(text);
        }
    }

    return {
        lines,
        isConfirming: status === 'confirming',
        failure: status === 'confirming' ? undefined : status,
        pasteText,
        pasteClipboard: () => void clipboard.readText().then(pasteText, () => setStatus('unreadable')),
        confirmPaste: () => sendPaste(lines.join('\r')),
        dismissPaste: () => setStatus(undefined),
    };
}
