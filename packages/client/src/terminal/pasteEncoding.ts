import type { TerminalState } from '@sidedesk/protocol';

/** U+0000 to U+001F except Tab, LF and CR, and U+007F to U+009F. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

/** Removes control characters, and turns each line break into the CR that the Enter key sends. */
export function sanitizeInput(text: string): string {
    return text.replace(CONTROL_CHARACTER_PATTERN, '').replace(/\r?\n/g, '\r');
}

/** `text` is sanitized first, so it cannot contain the end marker. */
export function encodePaste(text: string, { hasBracketedPaste }: Pick<TerminalState, 'hasBracketedPaste'>): string {
    return hasBracketedPaste ? `\x1b[200~${sanitizeInput(text)}\x1b[201~` : sanitizeInput(text);
}
