const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** `512 B`, `1.5 KB`, `200 MB`. */
export function formatByteCount(byteCount: number): string {
    const unitIndex = UNITS.findLastIndex((_unit, index) => index === 0 || byteCount >= 1024 ** index);
    const value = byteCount / 1024 ** unitIndex;
    return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
