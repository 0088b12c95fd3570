import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** A short explanation under a list or a button. */
export function Footnote({ text }: { text: string }): ReactNode {
    return (
        <AppText variant="metadata" color="tertiaryText" isCentered>
            {text}
        </AppText>
    );
}
