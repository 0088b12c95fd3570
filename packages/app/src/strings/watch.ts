import { hasErrorCode } from '@sidedesk/protocol';
import { describeError } from './errors';

/** The text that the phone sends. The watch app has the rest. */
export const watchStrings = {
    formatUnreachable: (computerName: string): string => `${computerName} is unreachable.`,
    formatMoreOnPhone: (questionCount: number): string => `${questionCount} more on your phone.`,
};

export function describeWatchError(error: unknown): string {
    return hasErrorCode(error, 'unreachable') ? 'Your phone could not reach your computer.' : describeError(error);
}
