import type { ReactNode } from 'react';
import { CodeBox } from '@/components/CodeBox';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { terminalStrings } from '@/strings/terminal';
import type { Paste } from './usePaste';

const MAX_PREVIEW_LENGTH = 4000;

function formatPreview(lines: string[]): string {
    const text = lines.join('\n').trimEnd();
    return revealHiddenCharacters(text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text);
}

export function PasteSheet({ paste }: { paste: Paste }): ReactNode {
    const { lines, isConfirming, confirmPaste, dismissPaste } = paste;
    return (
        <ConfirmSheet
            isOpen={isConfirming}
            onClose={dismissPaste}
            title={terminalStrings.formatPasteTitle(lines.at(-1) === '' ? lines.length - 1 : lines.length)}
            description={terminalStrings.pasteDescription}
            action={{ label: terminalStrings.paste, onPress: confirmPaste, isDisabled: !isConfirming }}
        >
            <CodeBox>{formatPreview(lines)}</CodeBox>
        </ConfirmSheet>
    );
}
