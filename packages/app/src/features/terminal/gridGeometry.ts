import { MAX_TERMINAL_SIZE, MIN_TERMINAL_SIZE, type TerminalSize, type TerminalState } from '@sidedesk/protocol';

export const GRID_PADDING = 4;

export interface CellMetrics {
    fontSize: number;
    width: number;
    height: number;
}

export interface Dimensions {
    width: number;
    height: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}

export function computeGridSize(viewport: Dimensions, cell: CellMetrics): TerminalSize {
    const columnCount = Math.floor((viewport.width - 2 * GRID_PADDING) / cell.width);
    const rowCount = Math.floor((viewport.height - GRID_PADDING) / cell.height);
    return {
        columnCount: clampValue(columnCount, MIN_TERMINAL_SIZE.columnCount, MAX_TERMINAL_SIZE.columnCount),
        rowCount: clampValue(rowCount, MIN_TERMINAL_SIZE.rowCount, MAX_TERMINAL_SIZE.rowCount),
    };
}

/**
 * The line after the last one to show. Of a screen that is taller than the viewport, the cursor's part is shown. A
 * shorter one without enough scrollback is padded at the bottom.
 */
export function getLiveEndLine(state: TerminalState, visibleRowCount: number): number {
    const shownRowCount = clampValue(visibleRowCount, state.cursorRow + 1, state.rowCount);
    return Math.max(state.topLine + shownRowCount, state.firstLine + visibleRowCount);
}
