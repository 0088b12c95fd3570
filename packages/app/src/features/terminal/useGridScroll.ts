import type { RemoteTerminal } from '@sidedesk/client/terminal';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { VirtualizedList } from 'react-native';
import { type CellMetrics, clampValue, getLiveEndLine } from './gridGeometry';
import { useTerminalValue } from './useRemoteTerminal';

/** Scrollback within this distance of the visible lines is loaded. */
const PRELOAD_LINE_COUNT = 100;

export interface GridScroll {
    listRef: RefObject<VirtualizedList<number> | null>;
    firstLine: number;
    /** The line after the list's lowest one. */
    endLine: number;
    isFollowing: boolean;
    followOutput: () => void;
    handleScroll: (offset: number) => void;
    /** `y` is measured from the top of the viewport. */
    getLineAtPoint: (y: number) => number;
}

/**
 * The list is inverted, so its offset counts from the bottom: output, loaded history and the keyboard need no scrolling.
 * While the user is scrolled up, the list's end is held, so that new output does not move what they read.
 */
export function useGridScroll(terminal: RemoteTerminal, visibleRowCount: number, cell: CellMetrics): GridScroll {
    const { buffer } = terminal;
    const listRef = useRef<VirtualizedList<number>>(null);
    const offsetRef = useRef(0);
    const [heldEnd, setHeldEnd] = useState<{ epoch?: number; line: number }>();
    const isAttached = useTerminalValue(terminal, () => terminal.isAttached);
    const epoch = useTerminalValue(terminal, () => buffer.getState()?.epoch);
    const firstLine = useTerminalValue(terminal, () => buffer.getState()?.firstLine ?? 0);
    const liveEndLine = useTerminalValue(terminal, () => {
        const state = buffer.getState();
        return state ? getLiveEndLine(state, visibleRowCount) : 0;
    });
    const isFollowing = !heldEnd || heldEnd.epoch !== epoch || heldEnd.line - firstLine <= visibleRowCount;
    const endLine = isFollowing ? liveEndLine : heldEnd.line;

    function getLineAtPoint(y: number): number {
        const line = endLine - visibleRowCount + Math.floor((y - offsetRef.current) / cell.height);
        return clampValue(line, firstLine, endLine - 1);
    }

    function loadNearbyHistory(): void {
        if (isAttached) {
            const line = getLineAtPoint(0);
            // It fails only with the attachment, and the next attachment loads again.
            terminal
                .loadHistory(line - PRELOAD_LINE_COUNT, line + visibleRowCount + PRELOAD_LINE_COUNT)
                .catch(() => undefined);
        }
    }

    function handleScroll(offset: number): void {
        offsetRef.current = offset;
        if (offset < 1) {
            setHeldEnd(undefined);
        } else if (isFollowing) {
            setHeldEnd({ epoch, line: liveEndLine });
        }
        loadNearbyHistory();
    }

    const handleAttachment = useEffectEvent(loadNearbyHistory);
    useEffect(() => handleAttachment(), [isAttached]);

    useEffect(() => {
        if (isFollowing) {
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    }, [isFollowing]);

    const followOutput = (): void => setHeldEnd(undefined);
    return { listRef, firstLine, endLine, isFollowing, followOutput, handleScroll, getLineAtPoint };
}
