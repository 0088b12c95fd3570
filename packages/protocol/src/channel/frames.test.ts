import { expect, it } from 'vitest';
import { decodeFrame, encodeFrame, MAX_FRAME_BYTES } from './frames';

function createEvent(body) {
    return { type: 'event', name: 'test', body };
}

it.each([
    ['short JSON', { text: 'héllo 世界' }],
    ['long JSON', { text: 'line\n'.repeat(5000) }],
    ['raw bytes', { offset: 3, bytes: Uint8Array.of(0, 255, 10) }],
])('round-trips %s', (_description, body) => {
    expect(decodeFrame(encodeFrame(createEvent(body)))).toEqual(createEvent(body));
});

it('compresses JSON above 1 KiB', () => {
    expect(encodeFrame(createEvent({ text: 'a'.repeat(2000) })).length).toBeLessThan(200);
});

it('refuses to encode a frame above the limit', () => {
    const frame = createEvent({ bytes: new Uint8Array(MAX_FRAME_BYTES) });

    expect(() => encodeFrame(frame)).toThrow(expect.objectContaining({ code: 'frame_too_large' }));
});

it('refuses a compressed frame that declares a size above the limit', () => {
    expect(() => decodeFrame(Uint8Array.of(1, 255, 255, 255, 255, 0))).toThrow(
        expect.objectContaining({ code: 'frame_too_large' }),
    );
});

it.each([[[]], [[9]], [[0, 123]], [[1, 0]], [[2, 0, 0, 0, 9]]])('rejects the malformed bytes %j', (bytes) => {
    expect(() => decodeFrame(Uint8Array.from(bytes))).toThrow(expect.objectContaining({ code: 'invalid_frame' }));
});

it('reads an error code from a newer peer as internal', () => {
    const frame = { type: 'error', id: '1', code: 'not_yet_invented', message: '' };

    expect(decodeFrame(encodeFrame(frame))).toMatchObject({ code: 'internal' });
});
