import { constants, type Stats } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';
import {
    type FileTextPart,
    MAX_TEXT_PREVIEW_BYTES,
    ProtocolError,
    type TextFileContent,
    TRANSFER_CHUNK_BYTES,
} from '@sidedesk/protocol';

/** The file may have been replaced since its path was checked: by a symbolic link, or by a FIFO that blocks `open`. */
const OPEN_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;
const UTF16_ENCODINGS_BY_BOM: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

async function withRegularFile<Result>(
    realPath: string,
    readResult: (file: FileHandle, stats: Stats) => Promise<Result>,
): Promise<Result> {
    const file = await open(realPath, OPEN_FLAGS);
    try {
        const stats = await file.stat();
        if (!stats.isFile()) {
            throw new ProtocolError('file_changed', `path "${realPath}" is not a regular file`);
        }
        return await readResult(file, stats);
    } finally {
        await file.close();
    }
}

async function readRange(file: FileHandle, position: number, byteCount: number): Promise<Buffer> {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(byteCount), position });
    return buffer.subarray(0, bytesRead);
}

export function readFileChunk(realPath: string, offset: number, modifiedAt: number): Promise<Buffer> {
    return withRegularFile(realPath, (file, { mtimeMs }) => {
        if (mtimeMs !== modifiedAt) {
            throw new ProtocolError('file_changed', `modifiedAt of "${realPath}" is ${mtimeMs}, not ${modifiedAt}`);
        }
        return readRange(file, offset, TRANSFER_CHUNK_BYTES);
    });
}

/** Reads the whole file, or only `part` of one that exceeds `MAX_TEXT_PREVIEW_BYTES`. */
export function readFileText(realPath: string, part: FileTextPart): Promise<Pick<TextFileContent, 'text' | 'part'>> {
    return withRegularFile(realPath, async (file, { size }) => {
        const isTruncated = size > MAX_TEXT_PREVIEW_BYTES;
        const offset = isTruncated && part === 'tail' ? size - MAX_TEXT_PREVIEW_BYTES : 0;
        const encoding = UTF16_ENCODINGS_BY_BOM[(await readRange(file, 0, 2)).toString('hex')] ?? 'utf-8';
        const bytes = await readRange(file, offset, MAX_TEXT_PREVIEW_BYTES);
        // Truncation can split a character: `stream` omits one at the end, and one at the start decodes as U+FFFD.
        const text = new TextDecoder(encoding).decode(bytes, { stream: isTruncated }).replace(/\r\n?/g, '\n');
        return { text: offset > 0 ? text.replace(/^\uFFFD+/, '') : text, part: isTruncated ? part : undefined };
    });
}
