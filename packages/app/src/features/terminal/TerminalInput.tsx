import type { RemoteTerminal } from '@sidedesk/client/terminal';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { TourTarget } from '@/features/tours/TourTarget';
import { useConnectionStatus } from '@/runtime/runtimeHooks';
import { terminalStrings } from '@/strings/terminal';
import { KeyboardField } from './KeyboardField';
import { KeyRow } from './KeyRow';
import { PasteSheet } from './PasteSheet';
import { usePaste } from './usePaste';
import type { SoftKeyboard } from './useSoftKeyboard';
import { useTerminalKeys } from './useTerminalKeys';

interface TerminalInputProps {
    terminal: RemoteTerminal;
    keyboard: SoftKeyboard;
    onInput: () => void;
}

export function TerminalInput({ terminal, keyboard, onInput }: TerminalInputProps): ReactNode {
    function sendInput(text: string): void {
        terminal.sendInput(text);
        onInput();
    }

    const { fieldRef } = keyboard;
    const keys = useTerminalKeys(terminal.buffer, sendInput);
    const paste = usePaste(terminal.buffer, sendInput);
    const isConnected = useConnectionStatus() === 'connected';

    return (
        <>
            {paste.failure && (
                <Banner
                    message={terminalStrings.pasteFailures[paste.failure]}
                    action={{ label: terminalStrings.dismiss, onPress: paste.dismissPaste }}
                    isFullWidth
                />
            )}
            <KeyboardField
                ref={fieldRef}
                onEdit={(edit) => (edit.type === 'paste' ? paste.pasteText(edit.text) : keys.sendText(edit.sequence))}
            />
            <TourTarget hintId="terminalKeys">
                <KeyRow keys={keys} keyboard={keyboard} onPaste={paste.pasteClipboard} isDisabled={!isConnected} />
            </TourTarget>
            <PasteSheet paste={paste} />
        </>
    );
}
