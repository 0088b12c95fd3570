import { type TerminalFrame, type TerminalRow, type TerminalState, terminalStateSchema } from '@sidedesk/protocol';

/** A device's copy of a terminal: the whole screen, and the part of the scrollback that has been loaded. */
export class TerminalBuffer {
    private state?: TerminalState;
    private readonly rows = new Map<number, TerminalRow>();

    /** Undefined until the first frame. */
    getState(): TerminalState | undefined {
        return this.state;
    }

    /** Returns the same object until the row changes. Undefined for a line that is not loaded. */
    getRow(line: number): TerminalRow | undefined {
        return this.rows.get(line);
    }

    listScreenRows(): TerminalRow[] {
        const { topLine = 0, rowCount = 0 } = this.state ?? {};
        return Array.from({ length: rowCount }, (_, index) => this.getRow(topLine + index) ?? [topLine + index, []]);
    }

    applyFrame({ staleLine = Infinity, rows, ...changedFields }: Omit<TerminalFrame, 'id'>): void {
        // A frame that was under way to an earlier attachment builds on a screen that this buffer never had.
        if (!this.state && !terminalStateSchema.safeParse(changedFields).success) {
            return;
        }
        const state = { ...this.state, ...changedFields } as TerminalState;
        if (this.state) {
            const previousEndLine = this.state.topLine + this.state.rowCount;
            const validEndLine = Math.min(staleLine, state.topLine + state.rowCount);
            this.deleteRows(this.state.firstLine, Math.min(state.firstLine, previousEndLine));
            this.deleteRows(Math.max(validEndLine, this.state.firstLine), previousEndLine);
        }
        this.state = state;
        this.storeRows(rows);
    }

    storeRows(rows: TerminalRow[]): void {
        for (const row of rows) {
            const [line] = row;
            this.rows.set(line, row);
        }
    }

    private deleteRows(startLine: number, endLine: number): void {
        for (let line = endLine - 1; line >= startLine && this.rows.size > 0; line -= 1) {
            this.rows.delete(line);
        }
    }
}
