import { EventEmitter } from 'node:events';
import { SCROLLBACK_LINE_COUNT, type TerminalRow, type TerminalSize, type TerminalState } from '@sidedesk/protocol';
import unicode11 from '@xterm/addon-unicode11';
import xterm, { type Terminal } from '@xterm/headless';
import { LineNumbering } from './LineNumbering';
import { ignoreExcessiveRepeats, type PrivateModes, trackPrivateModes } from './parserHooks';
import { readRuns } from './readRuns';

export type EmulatorState = Omit<TerminalState, 'isSizedByOtherDevice'>;

interface XtermInstance {
    terminal: Terminal;
    numbering: LineNumbering;
    privateModes: Readonly<PrivateModes>;
}

/** Turns a program's output into numbered rows. Emits `reply` with the answer to a query such as the cursor position. */
export class Emulator extends EventEmitter<{ reply: [text: string]; title: [title: string] }> {
    private instance: XtermInstance;

    constructor(size: TerminalSize) {
        super();
        this.instance = this.createInstance(size, 0);
    }

    /** Parses `output` before it returns, so a program that prints faster waits for the PTY and nothing is queued. */
    writeOutput(output: string): void {
        const { terminal, numbering } = this.instance;
        try {
            // xterm parses synchronously only after user input. Otherwise it uses a timer, where an error is uncaught.
            terminal.input('');
            terminal.write(output);
        } catch {
            // xterm throws on a few sequences, and then accepts no more output.
            const size = { columnCount: terminal.cols, rowCount: terminal.rows };
            this.instance = this.createInstance(size, numbering.epoch + 1);
            terminal.dispose();
        }
    }

    resizeScreen({ columnCount, rowCount }: TerminalSize): void {
        const { terminal, numbering } = this.instance;
        if (columnCount !== terminal.cols) {
            numbering.startEpoch();
        }
        terminal.resize(columnCount, rowCount);
        // A taller screen takes lines back from the scrollback, and the marker must leave them.
        numbering.updateLineOffset();
    }

    readState(): EmulatorState {
        const { terminal, numbering, privateModes } = this.instance;
        const { type, baseY, cursorX, cursorY } = terminal.buffer.active;
        const { applicationCursorKeysMode, bracketedPasteMode, mouseTrackingMode } = terminal.modes;
        const lineOffset = numbering.updateLineOffset();
        const mouseEncoding = privateModes.hasSgrMouse ? 'sgr' : 'x10';
        return {
            epoch: numbering.epoch,
            columnCount: terminal.cols,
            rowCount: terminal.rows,
            firstLine: Math.max(lineOffset, 0),
            topLine: baseY + lineOffset,
            cursorColumn: Math.min(cursorX, terminal.cols - 1),
            cursorRow: cursorY,
            isCursorVisible: privateModes.isCursorVisible,
            isAlternateScreen: type === 'alternate',
            hasApplicationCursorKeys: applicationCursorKeysMode,
            hasBracketedPaste: bracketedPasteMode,
            mouseEncoding: mouseTrackingMode === 'none' ? 'none' : mouseEncoding,
        };
    }

    /** The rows that exist from `startLine` up to, but not including, `endLine`. */
    readRows(startLine: number, endLine: number): TerminalRow[] {
        const { terminal } = this.instance;
        const { firstLine, topLine, rowCount, columnCount } = this.readState();
        const buffer = terminal.buffer.active;
        const rows: TerminalRow[] = [];
        for (let line = Math.max(startLine, firstLine); line < Math.min(endLine, topLine + rowCount); line += 1) {
            const bufferLine = buffer.getLine(buffer.baseY + line - topLine);
            const runs = bufferLine ? readRuns(bufferLine, columnCount) : [];
            rows.push(bufferLine?.isWrapped ? [line, runs, true] : [line, runs]);
        }
        return rows;
    }

    /** Whether the program has begun a synchronized update, during which the screen is half drawn. */
    isUpdating(): boolean {
        return this.instance.terminal.modes.synchronizedOutputMode;
    }

    dispose(): void {
        this.instance.terminal.dispose();
    }

    private createInstance({ columnCount, rowCount }: TerminalSize, epoch: number): XtermInstance {
        const terminal = new xterm.Terminal({
            cols: columnCount,
            rows: rowCount,
            scrollback: SCROLLBACK_LINE_COUNT,
            allowProposedApi: true,
            // Its messages quote the output.
            logLevel: 'off',
        });
        terminal.loadAddon(new unicode11.Unicode11Addon());
        terminal.unicode.activeVersion = '11';
        terminal.onData((text) => text !== '' && this.emit('reply', text));
        terminal.onTitleChange((title) => this.emit('title', title));
        ignoreExcessiveRepeats(terminal.parser);
        return {
            terminal,
            numbering: new LineNumbering(terminal, epoch),
            privateModes: trackPrivateModes(terminal.parser),
        };
    }
}
