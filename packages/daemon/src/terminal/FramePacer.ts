export const FRAME_INTERVAL_MS = 34;
export const MAX_UNACKNOWLEDGED_FRAME_COUNT = 4;
export const SYNCHRONIZED_UPDATE_TIMEOUT_MS = 200;
/** One for the echo and one for the program's reaction. More would use up the window and delay the final screen. */
const UNDELAYED_FRAMES_PER_INPUT = 2;

interface FrameSource {
    /** Returns false when there was nothing to send. */
    sendFrame: () => boolean;
    /** Whether the screen is half drawn. */
    isUpdating: () => boolean;
}

/** Decides when one device gets its next frame. Changes made in between merge, so a slow link builds no backlog. */
export class FramePacer {
    /** The time of the oldest change that has not been sent. */
    private changedAt?: number;
    private sentAt = -Infinity;
    private unacknowledgedCount = 0;
    private undelayedCount = 0;
    private timer?: NodeJS.Timeout;

    constructor(private readonly source: FrameSource) {}

    handleChange(): void {
        this.changedAt ??= performance.now();
        this.sendWhenDue();
    }

    handleInput(): void {
        this.undelayedCount = UNDELAYED_FRAMES_PER_INPUT;
    }

    handleAcknowledgement(): void {
        // The frames of a device's previous attachment are acknowledged too.
        this.unacknowledgedCount = Math.max(this.unacknowledgedCount - 1, 0);
        this.sendWhenDue();
    }

    stop(): void {
        clearTimeout(this.timer);
    }

    private getDueTime(changedAt: number): number {
        if (this.source.isUpdating()) {
            return changedAt + SYNCHRONIZED_UPDATE_TIMEOUT_MS;
        }
        return this.undelayedCount > 0 ? changedAt : this.sentAt + FRAME_INTERVAL_MS;
    }

    private sendWhenDue(): void {
        clearTimeout(this.timer);
        if (this.changedAt === undefined || this.unacknowledgedCount >= MAX_UNACKNOWLEDGED_FRAME_COUNT) {
            return;
        }
        const delayMs = this.getDueTime(this.changedAt) - performance.now();
        if (delayMs > 0) {
            this.timer = setTimeout(() => this.sendWhenDue(), Math.ceil(delayMs));
            return;
        }
        this.changedAt = undefined;
        if (this.source.sendFrame()) {
            this.unacknowledgedCount += 1;
        }
        this.sentAt = performance.now();
        this.undelayedCount = Math.max(this.undelayedCount - 1, 0);
    }
}
