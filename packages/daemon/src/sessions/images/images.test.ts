import { SAMPLE_PHOTO_BASE64 } from '@sidedesk/fakes/agent/samplePhoto';
import { startPairedDaemon } from '@sidedesk/harness/testClient';
import { uploadPhoto } from '@sidedesk/harness/TestSession';
import { MAX_PHOTO_BYTES, TRANSFER_CHUNK_BYTES } from '@sidedesk/protocol';
import { expect, it } from 'vitest';

function createPhoto({ width = 96, byteCount = 2000 }) {
    const bytes = Buffer.alloc(byteCount, 7);
    bytes.write(SAMPLE_PHOTO_BASE64, 'base64');
    bytes.writeUInt16BE(width, bytes.indexOf('ffc0', 'hex') + 7);
    return bytes;
}

it('returns the bytes of a photo that was uploaded in chunks', async () => {
    const { client } = await startPairedDaemon();
    const imageId = await uploadPhoto(client, createPhoto({ width: 2048, byteCount: TRANSFER_CHUNK_BYTES + 3 }));

    const { bytes } = await client.sendRequest('image.read', { imageId, offset: TRANSFER_CHUNK_BYTES });

    expect([...bytes]).toEqual([7, 7, 7]);
});

it.each([
    ['over 10 MB', createPhoto({ byteCount: MAX_PHOTO_BYTES + 1 }), 'image_too_large'],
    ['over 2048 pixels', createPhoto({ width: 2049 }), 'image_too_large'],
    ['not a JPEG', Buffer.from('GIF89a and so on'), 'image_invalid'],
])('refuses a photo that is %s', async (_description, bytes, code) => {
    const { client } = await startPairedDaemon();

    await expect(uploadPhoto(client, bytes)).rejects.toMatchObject({ code });
});

it('refuses an image id that is a path', async () => {
    const { client } = await startPairedDaemon();

    await expect(client.sendRequest('image.read', { imageId: '../sidedesk.db', offset: 0 })).rejects.toMatchObject({
        code: 'invalid_frame',
    });
});
