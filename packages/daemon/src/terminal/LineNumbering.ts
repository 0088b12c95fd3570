import type { IMarker, Terminal } from '@xterm/headless';

/**
 * Gives each line a number that survives scrolling. xterm indexes its buffer from the oldest line that it still holds,
 * so a marker on a scrollback line moves up by the count of lines trimmed since it was set.
 */
export class LineNumbering {
    private trimmedLineCount = 0;
    private anchor?: { marker: IMarker; index: number };

    constructor(
        private readonly terminal: Terminal,
        public epoch: number,
    ) {
        terminal.buffer.onBufferChange(() => this.startEpoch());
    }

    startEpoch(): void {
        this.epoch += 1;
        this.trimmedLineCount = 0;
        this.removeAnchor();
    }

    /** Returns the difference between a line's number and its index in the active buffer. May start an epoch. */
    updateLineOffset(): number {
        const { type, baseY, cursorY } = this.terminal.buffer.active;
        if (type === 'alternate') {
            // After a resize, xterm keeps some lines above the alternate screen. They get no number.
            return -baseY;
        }
        if (this.anchor?.marker.isDisposed) {
            this.startEpoch();
        } else if (this.anchor) {
            this.trimmedLineCount += this.anchor.index - this.anchor.marker.line;
            this.removeAnchor();
        }
        // Only trimming moves or disposes a marker that is above the screen.
        const marker = baseY > 0 ? this.terminal.registerMarker(-cursorY - 1) : undefined;
        this.anchor = marker && { marker, index: marker.line };
        return this.trimmedLineCount;
    }

    private removeAnchor(): void {
        this.anchor?.marker.dispose();
        this.anchor = undefined;
    }
}
