import { CELL_ATTRIBUTES, DEFAULT_CELL_COLOR, RGB_COLOR_OFFSET, type TerminalRun } from '@sidedesk/protocol';
import type { IBufferCell, IBufferLine } from '@xterm/headless';

/** Latin, Cyrillic and box drawing, which the app's font has. A fallback font's glyph could shift the rest of a run. */
const MONOSPACED_CHARACTER_PATTERN = /^[\u0020-\u007e\u00c0-\u017f\u0400-\u045f\u2500-\u259f]$/;
/** A program can add any number of combining marks to one cell. */
const MAX_CELL_TEXT_LENGTH = 16;

type CellStyle = [foreground: number, attributes: number, background: number];
const DEFAULT_STYLE: CellStyle = [DEFAULT_CELL_COLOR, 0, DEFAULT_CELL_COLOR];

interface CellGroup {
    column: number;
    width: number;
    text: string;
    style: CellStyle;
    isMonospaced: boolean;
}

function readStyle(cell: IBufferCell): CellStyle {
    return [
        cell.getFgColor() + (cell.isFgRGB() ? RGB_COLOR_OFFSET : 0),
        (cell.isBold() && CELL_ATTRIBUTES.bold) |
            (cell.isDim() && CELL_ATTRIBUTES.dim) |
            (cell.isItalic() && CELL_ATTRIBUTES.italic) |
            (cell.isUnderline() && CELL_ATTRIBUTES.underline) |
            (cell.isStrikethrough() && CELL_ATTRIBUTES.strikethrough) |
            (cell.isInverse() && CELL_ATTRIBUTES.inverse) |
            (cell.isInvisible() && CELL_ATTRIBUTES.invisible),
        cell.getBgColor() + (cell.isBgRGB() ? RGB_COLOR_OFFSET : 0),
    ];
}

/** False for the second half of a wide character, and for a cell that is empty and has no colour. */
function hasContent(cell: IBufferCell): boolean {
    return cell.getWidth() > 0 && (cell.getCode() !== 0 || !cell.isAttributeDefault());
}

function canMergeGroups(left: CellGroup, right: CellGroup): boolean {
    return (
        left.isMonospaced &&
        right.isMonospaced &&
        left.column + left.width === right.column &&
        left.style.every((value, index) => value === right.style[index])
    );
}

function encodeRun({ column, width, text, style }: CellGroup): TerminalRun {
    const styleLength = style.findLastIndex((value, index) => value !== DEFAULT_STYLE[index]) + 1;
    return [column, width, text, ...(style.slice(0, styleLength) as Partial<CellStyle>)];
}

function isUnstyledGap([, , text, ...style]: TerminalRun): boolean {
    return style.length === 0 && /^ +$/.test(text);
}

export function readRuns(bufferLine: IBufferLine, columnCount: number): TerminalRun[] {
    const groups: CellGroup[] = [];
    let cell: IBufferCell | undefined;
    for (let column = 0; column < columnCount; column += 1) {
        cell = bufferLine.getCell(column, cell);
        if (!cell || !hasContent(cell)) {
            continue;
        }
        const text = cell.getChars().slice(0, MAX_CELL_TEXT_LENGTH) || ' ';
        const isMonospaced = MONOSPACED_CHARACTER_PATTERN.test(text);
        const group = { column, width: cell.getWidth(), text, style: readStyle(cell), isMonospaced };
        const previousGroup = groups.at(-1);
        if (previousGroup && canMergeGroups(previousGroup, group)) {
            previousGroup.text += text;
            previousGroup.width += group.width;
        } else {
            groups.push(group);
        }
    }
    // The next run's column implies a gap. Trailing spaces are kept, because a wrapped line can break at one.
    return groups.map(encodeRun).filter((run, index) => index === groups.length - 1 || !isUnstyledGap(run));
}
