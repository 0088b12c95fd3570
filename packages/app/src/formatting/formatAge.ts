import dayjs from 'dayjs';
import { commonStrings } from '@/strings/common';

const MAX_AGE_IN_DAYS = 6;

/** `now`, `5m`, `3h`, `2d`, then the date. */
export function formatAge(timestamp: number, now: number): string {
    const getAge = (unit: 'minute' | 'hour' | 'day'): number => dayjs(now).diff(timestamp, unit);
    if (getAge('day') > MAX_AGE_IN_DAYS) {
        return dayjs(timestamp).format('D MMM');
    }
    if (getAge('day') > 0) {
        return commonStrings.formatDays(getAge('day'));
    }
    if (getAge('hour') > 0) {
        return commonStrings.formatHours(getAge('hour'));
    }
    return getAge('minute') > 0 ? commonStrings.formatMinutes(getAge('minute')) : commonStrings.justNow;
}
