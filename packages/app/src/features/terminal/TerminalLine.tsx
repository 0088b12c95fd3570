import { type CellRange, findRowLinks, type RemoteTerminal } from '@sidedesk/client/terminal';
import type { TerminalRun } from '@sidedesk/protocol';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { appTheme } from '@/theme/appTheme';
import { terminalColors } from '@/theme/terminalPalette';
import type { CellMetrics, Dimensions } from './gridGeometry';
import { getRunStyle } from './runStyle';
import { useTerminalValue } from './useRemoteTerminal';

/** A text box is wider than its cells, so that rounding or a fallback glyph never makes it wrap. */
const TEXT_OVERFLOW_COLUMN_COUNT = 4;

interface TerminalLineProps {
    terminal: RemoteTerminal;
    line: number;
    cell: CellMetrics;
    hasCursor: boolean;
    /** Given only to a line that is part of the selection. */
    selection?: CellRange;
}

function getCellBox(
    cell: CellMetrics,
    column: number,
    width: number,
): Dimensions & { position: 'absolute'; left: number } {
    return { position: 'absolute', left: column * cell.width, width: width * cell.width, height: cell.height };
}

function Run({ run, cell }: { run: TerminalRun; cell: CellMetrics }): ReactNode {
    const [column, width, text] = run;
    const { text: textStyle, backgroundColor } = getRunStyle(run);
    return (
        <>
            {backgroundColor !== undefined && <View style={{ ...getCellBox(cell, column, width), backgroundColor }} />}
            <Text
                allowFontScaling={false}
                style={{
                    ...getCellBox(cell, column, width + TEXT_OVERFLOW_COLUMN_COUNT),
                    ...textStyle,
                    fontSize: cell.fontSize,
                    lineHeight: cell.height,
                    includeFontPadding: false,
                }}
            >
                {text}
            </Text>
        </>
    );
}

/** Subscribes to its own row, so a frame renders only the lines that it changed. */
export const TerminalLine = memo(function TerminalLine({
    terminal,
    line,
    cell,
    hasCursor,
    selection,
}: TerminalLineProps): ReactNode {
    const { buffer } = terminal;
    const [, runs = []] = useTerminalValue(terminal, () => buffer.getRow(line)) ?? [];
    const cursorColumn = useTerminalValue(terminal, () => {
        const state = buffer.getState();
        return state?.isCursorVisible && state.topLine + state.cursorRow === line ? state.cursorColumn : undefined;
    });
    const columnCount = buffer.getState()?.columnCount ?? 0;
    const selectionStart = selection?.start.line === line ? selection.start.column : 0;
    const selectionEnd = selection?.end.line === line ? selection.end.column + 1 : columnCount;

    return (
        <View accessible={runs.length > 0} testID={`terminal-line-${line}`} style={{ height: cell.height }}>
            {runs.map((run, index) => (
                <Run key={index} run={run} cell={cell} />
            ))}
            {findRowLinks(buffer, line, columnCount).map(({ column, width }) => (
                <View key={column} style={{ ...getCellBox(cell, column, width), ...LINK_STYLE }} />
            ))}
            {selection && (
                <View
                    style={{ ...getCellBox(cell, selectionStart, selectionEnd - selectionStart), ...SELECTION_STYLE }}
                />
            )}
            {hasCursor && cursorColumn !== undefined && (
                <View testID="terminal-cursor" style={{ ...getCellBox(cell, cursorColumn, 1), ...CURSOR_STYLE }} />
            )}
        </View>
    );
});

// Plain objects: Unistyles tracks each view that uses one of its styles, and these views come and go with every frame.
const LINK_STYLE = { borderBottomWidth: 1, borderColor: appTheme.colors.information };
const SELECTION_STYLE = { backgroundColor: terminalColors.selection };
const CURSOR_STYLE = { borderWidth: 1, borderColor: appTheme.colors.accent, backgroundColor: terminalColors.cursor };
