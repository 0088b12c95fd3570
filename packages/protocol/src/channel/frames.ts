/**
 * A frame starts with one encoding byte:
 *
 *     0  JSON
 *     1  uint32 JSON length, deflated JSON
 *     2  uint32 JSON length, JSON, then the raw `body.bytes`
 */
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { deflateSync, inflateSync } from 'fflate';
import { z } from 'zod';
import { errorCodeSchema, ProtocolError, toProtocolError } from '../errors';
import { idSchema } from '../methodDefinition';

export const MAX_FRAME_BYTES = 16 * 1024 * 1024;
/** The schema of a frame that holds a key or token must keep it below this size, so that it is never compressed. */
export const COMPRESSION_THRESHOLD_BYTES = 1024;

const PLAIN_ENCODING = 0;
const DEFLATE_ENCODING = 1;
const BINARY_ENCODING = 2;
const HEADER_BYTES = 5;

const bodySchema = z.record(z.string(), z.unknown());
const frameSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('request'), id: idSchema, name: z.string(), body: bodySchema }),
    z.object({ type: z.literal('response'), id: idSchema, body: bodySchema }),
    z.object({ type: z.literal('error'), id: idSchema, code: errorCodeSchema.catch('internal'), message: z.string() }),
    z.object({ type: z.literal('event'), name: z.string(), body: bodySchema }),
]);
export type Frame = z.infer<typeof frameSchema>;
export type RequestFrame = Extract<Frame, { type: 'request' }>;
export type ReplyFrame = Extract<Frame, { type: 'response' | 'error' }>;
export type EventFrame = Extract<Frame, { type: 'event' }>;

export function assertFrameSize(byteCount: number): void {
    if (byteCount > MAX_FRAME_BYTES) {
        throw new ProtocolError('frame_too_large', `A frame of ${byteCount} bytes exceeds ${MAX_FRAME_BYTES} bytes`);
    }
}

function encodeHeader(encoding: number, jsonByteCount: number): Uint8Array {
    const header = new Uint8Array(HEADER_BYTES);
    header[0] = encoding;
    new DataView(header.buffer).setUint32(1, jsonByteCount);
    return header;
}

export function encodeFrame(frame: Frame): Uint8Array {
    if ('body' in frame && ArrayBuffer.isView(frame.body.bytes)) {
        const { bytes, ...body } = frame.body;
        const json = utf8ToBytes(JSON.stringify({ ...frame, body }));
        assertFrameSize(HEADER_BYTES + json.length + bytes.byteLength);
        return concatBytes(encodeHeader(BINARY_ENCODING, json.length), json, bytes as Uint8Array);
    }
    const json = utf8ToBytes(JSON.stringify(frame));
    assertFrameSize(HEADER_BYTES + json.length);
    return json.length > COMPRESSION_THRESHOLD_BYTES
        ? concatBytes(encodeHeader(DEFLATE_ENCODING, json.length), deflateSync(json))
        : concatBytes(Uint8Array.of(PLAIN_ENCODING), json);
}

function parseFrameJson(json: Uint8Array): Frame {
    return frameSchema.parse(JSON.parse(new TextDecoder().decode(json)));
}

function readJsonByteCount(encodedFrame: Uint8Array): number {
    const byteCount = new DataView(encodedFrame.buffer, encodedFrame.byteOffset, encodedFrame.length).getUint32(1);
    assertFrameSize(byteCount);
    return byteCount;
}

function decodeDeflatedFrame(encodedFrame: Uint8Array): Frame {
    // A fixed output buffer bounds memory whatever the compressed data expands to.
    const out = new Uint8Array(readJsonByteCount(encodedFrame));
    return parseFrameJson(inflateSync(encodedFrame.subarray(HEADER_BYTES), { out }));
}

function decodeBinaryFrame(encodedFrame: Uint8Array): Frame {
    const bytesOffset = HEADER_BYTES + readJsonByteCount(encodedFrame);
    const frame = parseFrameJson(encodedFrame.subarray(HEADER_BYTES, bytesOffset));
    return 'body' in frame ? { ...frame, body: { ...frame.body, bytes: encodedFrame.subarray(bytesOffset) } } : frame;
}

export function decodeFrame(encodedFrame: Uint8Array): Frame {
    try {
        switch (encodedFrame[0]) {
            case PLAIN_ENCODING:
                return parseFrameJson(encodedFrame.subarray(1));
            case DEFLATE_ENCODING:
                return decodeDeflatedFrame(encodedFrame);
            case BINARY_ENCODING:
                return decodeBinaryFrame(encodedFrame);
            default:
                throw new RangeError(`Unknown frame encoding ${encodedFrame[0]}`);
        }
    } catch (error) {
        throw toProtocolError(error, 'invalid_frame');
    }
}
