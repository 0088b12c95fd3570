import {
    type CellPosition,
    type CellRange,
    extendRange,
    findWordRange,
    type RemoteTerminal,
} from '@sidedesk/client/terminal';
import { useState } from 'react';
import { useTerminalValue } from './useRemoteTerminal';

export interface CellSelection {
    range?: CellRange;
    selectWord: (position: CellPosition) => void;
    extendSelection: (position: CellPosition) => void;
    clearSelection: () => void;
}

/** A selection ends when the lines are numbered anew. */
export function useCellSelection(terminal: RemoteTerminal): CellSelection {
    const epoch = useTerminalValue(terminal, () => terminal.buffer.getState()?.epoch);
    const [selection, setSelection] = useState<{ epoch?: number; anchor: CellRange; range: CellRange }>();
    return {
        range: selection?.epoch === epoch ? selection?.range : undefined,
        selectWord: (position) => {
            const anchor = findWordRange(terminal.buffer, position);
            setSelection({ epoch, anchor, range: anchor });
        },
        extendSelection: (position) =>
            setSelection((current) => current && { ...current, range: extendRange(current.anchor, position) }),
        clearSelection: () => setSelection(undefined),
    };
}
