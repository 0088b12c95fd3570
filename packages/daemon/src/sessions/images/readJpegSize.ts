const START_OF_IMAGE = 0xffd8;
const MARKER_PREFIX = 0xff;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** The marker, the length, the precision, the height and the width. */
const FRAME_HEADER_BYTES = 9;

/** Undefined if `bytes` is not a JPEG. */
export function readJpegSize(bytes: Buffer): { width: number; height: number } | undefined {
    if (bytes.length < FRAME_HEADER_BYTES || bytes.readUint16BE(0) !== START_OF_IMAGE) {
        return undefined;
    }
    let offset = 2;
    while (offset + FRAME_HEADER_BYTES <= bytes.length && bytes[offset] === MARKER_PREFIX) {
        if (START_OF_FRAME_MARKERS.includes(bytes.readUint8(offset + 1))) {
            return { height: bytes.readUint16BE(offset + 5), width: bytes.readUint16BE(offset + 7) };
        }
        offset += 2 + bytes.readUint16BE(offset + 2);
    }
    return undefined;
}
