import type { Pipeline } from '@sidedesk/protocol';
import { ciStrings } from '@/strings/ci';
import { commonStrings } from '@/strings/common';

export function formatPipelineNumber({ number }: Pipeline): string | undefined {
    return number === null ? undefined : ciStrings.formatNumber(number);
}

/** `42s`, `1m 34s` or `2h 5m`. */
export function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / 1000);
    const minutes = Math.floor(seconds / 60);
    if (minutes >= 60) {
        return `${commonStrings.formatHours(Math.floor(minutes / 60))} ${commonStrings.formatMinutes(minutes % 60)}`;
    }
    const secondsText = ciStrings.formatSeconds(seconds % 60);
    return minutes > 0 ? `${commonStrings.formatMinutes(minutes)} ${secondsText}` : secondsText;
}
