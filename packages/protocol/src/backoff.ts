const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** 1, 2, 4 … 30 s. */
export function getBackoffDelayMs(previousFailureCount: number): number {
    return Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS);
}
