const HIDDEN_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cf}]/gu;

/** Spells out control, zero-width and bidirectional characters, with which a command could look like another. */
export function revealHiddenCharacters(text: string): string {
    return text.replace(HIDDEN_CHARACTER_PATTERN, (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`);
}
