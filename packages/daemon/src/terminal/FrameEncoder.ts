import {
    SCROLLBACK_PAGE_LINE_COUNT,
    type TerminalFrame,
    type TerminalRow,
    type TerminalState,
} from '@sidedesk/protocol';
import type { Emulator } from './Emulator';

function pickChangedFields(state: TerminalState, sentState?: TerminalState): Partial<TerminalState> {
    return Object.fromEntries(
        Object.entries(state).filter(([name, value]) => value !== sentState?.[name as keyof TerminalState]),
    );
}

/** Remembers what one device has of an emulator's screen, and encodes the difference. */
export class FrameEncoder {
    private sentState?: TerminalState;
    /** The JSON of each screen row, which includes its line number. */
    private sentRows = new Set<string>();
    /** The lowest line that has been on the screen since the last frame. No line above it can have changed. */
    private lowestTopLine = 0;

    constructor(private readonly emulator: Emulator) {}

    /** Call it after each resize, which can move scrollback lines onto the screen. */
    handleResize(): void {
        this.lowestTopLine = Math.min(this.lowestTopLine, this.emulator.readState().topLine);
    }

    /** Undefined when nothing has changed. */
    encodeChanges(isSizedByOtherDevice: boolean): Omit<TerminalFrame, 'id'> | undefined {
        const state = { ...this.emulator.readState(), isSizedByOtherDevice };
        const changedFields = pickChangedFields(state, this.sentState);
        const staleLine = this.findStaleLine(state);
        if (staleLine !== undefined) {
            this.sentRows.clear();
            this.lowestTopLine = state.topLine;
        }
        const rows = this.emulator.readRows(this.lowestTopLine, Infinity);
        const changedRows = rows.filter((row) => !this.sentRows.has(JSON.stringify(row)));

        this.sentState = state;
        this.sentRows = new Set(rows.slice(-state.rowCount).map((row) => JSON.stringify(row)));
        this.lowestTopLine = state.topLine;
        const hasChanges = changedRows.length > 0 || Object.keys(changedFields).length > 0;
        return hasChanges ? { ...changedFields, staleLine, rows: changedRows } : undefined;
    }

    /** Leaves out the lines that the next frame replaces. */
    readScrollbackPage(startLine: number): TerminalRow[] {
        if (this.emulator.readState().epoch !== this.sentState?.epoch) {
            return [];
        }
        return this.emulator.readRows(startLine, Math.min(startLine + SCROLLBACK_PAGE_LINE_COUNT, this.lowestTopLine));
    }

    /** After a scroll by more than a screen, the lines that passed are left for the device to request. */
    private findStaleLine({ epoch, topLine, rowCount }: TerminalState): number | undefined {
        if (epoch !== this.sentState?.epoch) {
            return 0;
        }
        return topLine - this.lowestTopLine > rowCount ? this.lowestTopLine : undefined;
    }
}
