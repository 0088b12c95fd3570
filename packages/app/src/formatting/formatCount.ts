// `toLocaleString` creates a formatter on each call, which is slow on Hermes for Android.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** `1,500`. */
export function formatInteger(value: number): string {
    return NUMBER_FORMAT.format(value);
}

/** `1 file`, `1,500 files`. */
export function formatCount(count: number, noun: string): string {
    return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
