import type { TerminalRow } from '@sidedesk/protocol';
import { isRowWrapped, listCellTexts, type RowSource } from './cellText';

/** Punctuation at the end belongs to the sentence, and a parenthesis to the URL only if both halves are in it. */
const URL_PATTERN = /https?:\/\/(?:[^\s"'<>`()]|\([^\s()]*\))*(?:[^\s"'<>`().,:;!?\]}]|\([^\s()]*\))/g;
/** Bounds the work for a row in a very long line. */
const MAX_URL_LENGTH = 2048;

export interface RowLink {
    url: string;
    column: number;
    width: number;
}

const asciiTextCache = new WeakMap<TerminalRow, string>();

/** One character for each column, with a space in place of any that is not ASCII. */
function getAsciiText(row: TerminalRow | undefined): string {
    if (row && !asciiTextCache.has(row)) {
        const characters = listCellTexts(row).map((text) => (text.length === 1 && text <= '~' ? text : ' '));
        asciiTextCache.set(row, characters.join('').trimEnd());
    }
    return (row && asciiTextCache.get(row)) ?? '';
}

/** The parts of web links that lie in the row at `line`. A link can span several rows. */
export function findRowLinks(rows: RowSource, line: number, columnCount: number): RowLink[] {
    const getText = (textLine: number): string => getAsciiText(rows.getRow(textLine));
    // Agents' sign-in screens break a long URL themselves, so a full row also continues in one without spaces.
    const continuesBelow = (upperLine: number): boolean =>
        getText(upperLine).length >= columnCount &&
        (isRowWrapped(rows.getRow(upperLine + 1)) || !getText(upperLine + 1).includes(' '));

    let textAbove = '';
    for (let upperLine = line - 1; textAbove.length < MAX_URL_LENGTH && continuesBelow(upperLine); upperLine -= 1) {
        textAbove = getText(upperLine) + textAbove;
    }
    let text = getText(line);
    for (let upperLine = line; text.length < MAX_URL_LENGTH && continuesBelow(upperLine); upperLine += 1) {
        text += getText(upperLine + 1);
    }
    return [...(textAbove + text).matchAll(URL_PATTERN)]
        .map(({ 0: url, index }) => {
            const startColumn = index - textAbove.length;
            const column = Math.max(startColumn, 0);
            return { url, column, width: Math.min(startColumn + url.length, columnCount) - column };
        })
        .filter(({ width }) => width > 0);
}
