import { KEY_SEQUENCES, sanitizeInput } from '@sidedesk/client/terminal';

/** What iOS Smart Punctuation does to the end of the field when `key` is typed. A `TextInput` cannot turn it off. */
const SUBSTITUTIONS = [
    { key: '"', before: '', after: '“' },
    { key: '"', before: '', after: '”' },
    { key: '"', before: '', after: '„' },
    { key: "'", before: '', after: '‘' },
    { key: "'", before: '', after: '’' },
    { key: "'", before: '', after: '‚' },
    { key: '-', before: '-', after: '—' },
    { key: '.', before: '..', after: '…' },
    { key: ' ', before: ' ', after: '. ' },
];

export type KeyboardEdit = { type: 'keys'; sequence: string } | { type: 'paste'; text: string };

function findSubstitutedKey(previousText: string, text: string): string | undefined {
    return SUBSTITUTIONS.find(
        ({ before, after }) => text.endsWith(after) && previousText === text.slice(0, -after.length) + before,
    )?.key;
}

function countCommonItems(first: string[], second: string[]): number {
    const mismatchIndex = first.findIndex((item, index) => item !== second[index]);
    return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** The code points that were removed and inserted. */
function findDifference(previousText: string, text: string): { removed: string[]; inserted: string[] } {
    const prefixLength = countCommonItems([...previousText], [...text]);
    const removed = [...previousText].slice(prefixLength);
    const inserted = [...text].slice(prefixLength);
    const suffixLength = countCommonItems([...removed].reverse(), [...inserted].reverse());
    // An input method can replace a letter inside the current word, whose end must then be typed again.
    if (suffixLength < Math.min(removed.length, inserted.length) && !removed.includes('\n')) {
        return { removed, inserted };
    }
    return {
        removed: removed.slice(0, removed.length - suffixLength),
        inserted: inserted.slice(0, inserted.length - suffixLength),
    };
}

/**
 * Turns the changes of a text field into terminal input. A soft keyboard reports text, not keys, and an input method
 * rewrites the word that it is composing, so each change becomes backspaces followed by new text.
 */
export class KeyboardEditReader {
    private text = '';
    /** One Backspace causes a key press and a deletion, in an order that depends on the platform and keyboard. */
    private unpairedEvent?: 'keyPress' | 'deletion';

    readChange(text: string): KeyboardEdit {
        const substitutedKey = findSubstitutedKey(this.text, text);
        const { removed, inserted } = findDifference(this.text, text);
        const isDeletion = removed.length > 0 && inserted.length === 0;
        this.unpairedEvent = isDeletion && this.unpairedEvent !== 'keyPress' ? 'deletion' : undefined;
        this.text = text;

        if (substitutedKey !== undefined) {
            return { type: 'keys', sequence: substitutedKey };
        }
        const insertedText = inserted.join('');
        if (inserted.length > 1 && (removed.length === 0 || /[\r\n]/.test(insertedText))) {
            return { type: 'paste', text: insertedText };
        }
        return { type: 'keys', sequence: KEY_SEQUENCES.backspace.repeat(removed.length) + sanitizeInput(insertedText) };
    }

    /** Backspace in an empty field changes no text, so only its key press reports it. */
    readBackspace(): KeyboardEdit {
        const isReportedByChange = this.unpairedEvent === 'deletion' || this.text !== '';
        this.unpairedEvent = this.unpairedEvent !== 'deletion' && this.text !== '' ? 'keyPress' : undefined;
        return { type: 'keys', sequence: isReportedByChange ? '' : KEY_SEQUENCES.backspace };
    }
}
