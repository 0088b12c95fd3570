import type { LogFile } from './LogFile';

const PAGE_BYTES = 32 * 1024;
const LINE_FEED = 0x0a;

export interface ByteRange {
    startOffset: number;
    endOffset: number;
}

function isCharacterStart(byte: number): boolean {
    return (byte & 0b1100_0000) !== 0b1000_0000;
}

/** The end of the last whole line. An unfinished line that is longer than a page counts as whole. */
export async function findLastLineEnd(file: LogFile): Promise<number> {
    const startOffset = Math.max(0, file.byteCount - PAGE_BYTES);
    const lineFeedIndex = (await file.readBytes(startOffset, file.byteCount)).lastIndexOf(LINE_FEED);
    return lineFeedIndex === -1 && startOffset > 0 ? file.byteCount : startOffset + lineFeedIndex + 1;
}

/** The page that ends at `endOffset`. It starts at a line, or at a character if one line fills it. */
export async function findRangeBefore(file: LogFile, endOffset: number): Promise<ByteRange> {
    const earliestOffset = endOffset - PAGE_BYTES;
    if (earliestOffset <= 0) {
        return { startOffset: 0, endOffset };
    }
    const bytes = await file.readBytes(earliestOffset, endOffset - 1);
    const lineFeedIndex = bytes.indexOf(LINE_FEED);
    const startIndex = lineFeedIndex === -1 ? Math.max(0, bytes.findIndex(isCharacterStart)) : lineFeedIndex + 1;
    return { startOffset: earliestOffset + startIndex, endOffset };
}

/** The page that starts at `startOffset`. It ends after a line, or after a character if one line fills it. */
export async function findRangeAfter(file: LogFile, startOffset: number, maxOffset: number): Promise<ByteRange> {
    if (startOffset + PAGE_BYTES >= maxOffset) {
        return { startOffset, endOffset: maxOffset };
    }
    const bytes = await file.readBytes(startOffset, startOffset + PAGE_BYTES);
    const lineFeedIndex = bytes.lastIndexOf(LINE_FEED);
    const endIndex = lineFeedIndex === -1 ? bytes.findLastIndex(isCharacterStart) : lineFeedIndex + 1;
    return { startOffset, endOffset: startOffset + (endIndex > 0 ? endIndex : PAGE_BYTES) };
}
