import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8 bits per channel, RGB, default compression and filtering, no interlacing. */
const PIXEL_FORMAT = Buffer.of(8, 2, 0, 0, 0);

function encodeUint32(value: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
}

function encodeChunk(type: string, ...parts: Buffer[]): Buffer {
    const body = Buffer.concat([Buffer.from(type), ...parts]);
    return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** A colour gradient. */
export function createSamplePng(width: number, height: number): Buffer {
    // Each row starts with a filter type, which stays 0.
    const rowByteCount = 1 + 3 * width;
    const rows = Buffer.alloc(height * rowByteCount);
    for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
            rows.set([(255 * x) / width, (200 * y) / height, 160], y * rowByteCount + 1 + 3 * x);
        }
    }
    return Buffer.concat([
        PNG_SIGNATURE,
        encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), PIXEL_FORMAT),
        encodeChunk('IDAT', deflateSync(rows)),
        encodeChunk('IEND'),
    ]);
}
