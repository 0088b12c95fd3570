import type { TerminalRow } from '@sidedesk/protocol';
import type { TerminalBuffer } from './TerminalBuffer';

export type RowSource = Pick<TerminalBuffer, 'getRow'>;

export interface CellPosition {
    line: number;
    column: number;
}

/** In reading order. Both cells are part of the range. */
export interface CellRange {
    start: CellPosition;
    end: CellPosition;
}

/** The text of each column up to the row's last run. The second column of a wide character is empty. */
export function listCellTexts(row: TerminalRow | undefined): string[] {
    const [, runs = []] = row ?? [];
    const cellTexts: string[] = [];
    for (const [column, width, text] of runs) {
        const characters = [...text];
        cellTexts.push(
            ...' '.repeat(Math.max(column - cellTexts.length, 0)),
            ...(characters.length === width ? characters : [text, ''].slice(0, width)),
        );
    }
    return cellTexts;
}

export function isRowWrapped(row: TerminalRow | undefined): boolean {
    const [, , isWrapped = false] = row ?? [];
    return isWrapped;
}

/** Rows that the terminal wrapped are joined without a line break. */
export function readRangeText(rows: RowSource, { start, end }: CellRange): string {
    let text = '';
    for (let line = start.line; line <= end.line; line += 1) {
        const rowText = listCellTexts(rows.getRow(line))
            .slice(line === start.line ? start.column : 0, line === end.line ? end.column + 1 : undefined)
            .join('');
        if (line === end.line) {
            text += rowText.trimEnd();
        } else {
            text += isRowWrapped(rows.getRow(line + 1)) ? rowText : `${rowText.trimEnd()}\n`;
        }
    }
    return text;
}

/** The cells between the spaces around `position`, in its row. */
export function findWordRange(rows: RowSource, position: CellPosition): CellRange {
    const { line, column } = position;
    const cellTexts = [...listCellTexts(rows.getRow(line)), ' '];
    if ((cellTexts[column] ?? ' ') === ' ') {
        return { start: position, end: position };
    }
    return {
        start: { line, column: cellTexts.lastIndexOf(' ', column) + 1 },
        end: { line, column: cellTexts.indexOf(' ', column) - 1 },
    };
}

function isBefore(first: CellPosition, second: CellPosition): boolean {
    return first.line === second.line ? first.column < second.column : first.line < second.line;
}

/** The range from `anchor` to `position`. A position inside `anchor` shortens it. */
export function extendRange(anchor: CellRange, position: CellPosition): CellRange {
    return isBefore(position, anchor.start)
        ? { start: position, end: anchor.end }
        : { start: anchor.start, end: position };
}
