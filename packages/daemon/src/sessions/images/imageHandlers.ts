import { type imageMethods, MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS, ProtocolError } from '@sidedesk/protocol';
import type { DeviceConnection } from '../../transport/DeviceConnections';
import type { RequestHandlers } from '../../transport/handlers';
import type { ImageStore } from './ImageStore';
import { readJpegSize } from './readJpegSize';

interface Upload {
    imageId: string;
    chunks: Uint8Array[];
    byteCount: number;
}

function assertPhotoDimensions(bytes: Buffer): void {
    const size = readJpegSize(bytes);
    if (!size) {
        throw new ProtocolError('image_invalid', 'The image is not a JPEG');
    }
    if (Math.max(size.width, size.height) > MAX_PHOTO_EDGE_PIXELS) {
        throw new ProtocolError(
            'image_too_large',
            `The long edge must be at most ${MAX_PHOTO_EDGE_PIXELS} pixels, received ${size.width} by ${size.height}`,
        );
    }
}

export function createImageHandlers(imageStore: ImageStore): RequestHandlers<typeof imageMethods> {
    /** A connection uploads one photo at a time, which bounds the memory that it can hold. */
    const uploads = new WeakMap<DeviceConnection, Upload>();
    return {
        'image.upload': ({ imageId, offset, totalByteCount, bytes }, connection) => {
            if (totalByteCount > MAX_PHOTO_BYTES) {
                throw new ProtocolError(
                    'image_too_large',
                    `totalByteCount must be at most ${MAX_PHOTO_BYTES}, received ${totalByteCount}`,
                );
            }
            if (offset === 0) {
                uploads.set(connection, { imageId, chunks: [], byteCount: 0 });
            }
            const upload = uploads.get(connection);
            if (upload?.imageId !== imageId || upload.byteCount !== offset || offset + bytes.length > totalByteCount) {
                throw new ProtocolError(
                    'image_invalid',
                    `offset ${offset} does not continue the upload of "${imageId}"`,
                );
            }
            upload.chunks.push(bytes);
            upload.byteCount += bytes.length;
            if (upload.byteCount === totalByteCount) {
                uploads.delete(connection);
                const photoBytes = Buffer.concat(upload.chunks);
                assertPhotoDimensions(photoBytes);
                imageStore.savePhoto(imageId, photoBytes);
            }
            return {};
        },
        'image.read': async ({ imageId, offset }) => ({ bytes: await imageStore.readChunk(imageId, offset) }),
    };
}
