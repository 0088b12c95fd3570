import { type CellPosition, encodeScrollStep, findRowLinks, type RemoteTerminal } from '@sidedesk/client/terminal';
import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useRuntime } from '@/runtime/runtimeHooks';
import { clampValue } from './gridGeometry';
import type { CellSelection } from './useCellSelection';
import type { GridScroll } from './useGridScroll';
import { useTerminalValue } from './useRemoteTerminal';
import type { TerminalFont } from './useTerminalFont';

const LONG_PRESS_DURATION_MS = 400;
/** A finger that moves less than this is holding still. */
const TOUCH_SLOP = 10;

interface Point {
    x: number;
    y: number;
}

export interface GridGestureOptions {
    terminal: RemoteTerminal;
    font: TerminalFont;
    scroll: GridScroll;
    selection: CellSelection;
    /** Called for a tap that is not on a link and does not extend a selection. */
    onTap: () => void;
}

/** `isListScrollable` is false during a pinch, and while swipes go to a full-screen program. */
export function useGridGesture({ terminal, font, scroll, selection, onTap }: GridGestureOptions): {
    gesture: ComposedGesture;
    isListScrollable: boolean;
} {
    const { buffer } = terminal;
    const { openWebLink } = useRuntime().services;
    const [isPinching, setIsPinching] = useState(false);
    const isFullScreen = useTerminalValue(terminal, () => buffer.getState()?.isAlternateScreen ?? false);

    function getPosition({ x, y }: Point): CellPosition {
        return { line: scroll.getLineAtPoint(y), column: Math.max(Math.floor(x / font.cell.width), 0) };
    }

    function handleTap(point: Point): void {
        const position = getPosition(point);
        const link = findRowLinks(buffer, position.line, buffer.getState()?.columnCount ?? 0).find(
            ({ column, width }) => position.column >= column && position.column < column + width,
        );
        if (selection.range) {
            selection.extendSelection(position);
        } else if (link) {
            openWebLink(link.url);
        } else {
            onTap();
        }
    }

    /** Sends one step for each row that the finger has crossed since the last event, at the cell where it started. */
    function handleSwipe({ x, y, translationY, changeY }: Point & { translationY: number; changeY: number }): void {
        const countRows = (distance: number): number => Math.trunc(distance / font.cell.height);
        const stepCount = countRows(translationY) - countRows(translationY - changeY);
        const state = buffer.getState();
        if (state && stepCount !== 0) {
            const { line, column } = getPosition({ x, y: y - translationY });
            const row = clampValue(line - state.topLine, 0, state.rowCount - 1);
            const step = encodeScrollStep(stepCount > 0 ? 'up' : 'down', state, { column, row });
            terminal.sendInput(step.repeat(Math.abs(stepCount)));
        }
    }

    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onTouchesDown(({ numberOfTouches }) => setIsPinching(numberOfTouches > 1))
        .onChange(({ scaleChange }) => font.scaleFontSize(scaleChange))
        .onFinalize(() => setIsPinching(false));
    const selectionDrag = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onStart((point) => selection.selectWord(getPosition(point)))
        .onUpdate((event) => {
            if (Math.hypot(event.translationX, event.translationY) > TOUCH_SLOP) {
                selection.extendSelection(getPosition(event));
            }
        });
    const swipe = Gesture.Pan()
        .runOnJS(true)
        .enabled(isFullScreen)
        .maxPointers(1)
        .activeOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
        .onChange((event) => handleSwipe(event));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TOUCH_SLOP)
        .onStart((point) => handleTap(point));

    return { gesture: Gesture.Race(pinch, selectionDrag, swipe, tap), isListScrollable: !isFullScreen && !isPinching };
}
