import { randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer as readBuffer } from 'node:stream/consumers';
import { type ChatImage, MAX_PHOTO_BYTES, ProtocolError, TRANSFER_CHUNK_BYTES } from '@sidedesk/protocol';
import type { EncodedImage } from '../../agents/agentDriver';
import type { DaemonContext } from '../../daemonContext';

const UNSENT_IMAGE_RETENTION_MS = 24 * 60 * 60 * 1000;
const DISPLAYABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

/** The images of all chats, as files in the state directory. */
export class ImageStore {
    private readonly directory: string;

    constructor(private readonly context: Pick<DaemonContext, 'database' | 'stateDirectory' | 'getTime'>) {
        this.directory = join(context.stateDirectory, 'images');
    }

    /** The photo is deleted after a day unless a message uses it. */
    savePhoto(imageId: string, bytes: Buffer): void {
        this.deleteUnsentImages();
        this.saveImage({ id: imageId, mimeType: 'image/jpeg', byteCount: bytes.length }, bytes, null);
    }

    /** Undefined for an image that the app cannot display. */
    saveAgentImage(sessionId: string, { mimeType, base64 }: EncodedImage): ChatImage | undefined {
        const bytes = Buffer.from(base64, 'base64');
        if (!DISPLAYABLE_MIME_TYPES.includes(mimeType) || bytes.length > MAX_PHOTO_BYTES) {
            return undefined;
        }
        const image = { id: randomUUID(), mimeType, byteCount: bytes.length };
        this.saveImage(image, bytes, sessionId);
        return image;
    }

    getImage(imageId: string): ChatImage {
        const image = this.context.database
            .prepare<[string], ChatImage>(
                'SELECT id, mime_type AS mimeType, byte_count AS byteCount FROM images WHERE id = ?',
            )
            .get(imageId);
        if (!image) {
            throw new ProtocolError('not_found', `No image has imageId "${imageId}"`);
        }
        return image;
    }

    /** Keeps the images for as long as the session exists. */
    assignImages(sessionId: string, images: ChatImage[] = []): void {
        const statement = this.context.database.prepare('UPDATE images SET session_id = ? WHERE id = ?');
        images.forEach(({ id }) => statement.run(sessionId, id));
    }

    encodeImages(images: ChatImage[] = []): EncodedImage[] {
        return images.map(({ id, mimeType }) => ({
            mimeType,
            base64: readFileSync(join(this.directory, id), 'base64'),
        }));
    }

    readChunk(imageId: string, offset: number): Promise<Buffer> {
        const path = join(this.directory, this.getImage(imageId).id);
        return readBuffer(createReadStream(path, { start: offset, end: offset + TRANSFER_CHUNK_BYTES - 1 }));
    }

    private saveImage({ id, mimeType, byteCount }: ChatImage, bytes: Buffer, sessionId: string | null): void {
        mkdirSync(this.directory, { recursive: true });
        writeFileSync(join(this.directory, id), bytes, { mode: 0o600 });
        this.context.database
            .prepare('REPLACE INTO images (id, mime_type, byte_count, session_id, created_at) VALUES (?, ?, ?, ?, ?)')
            .run(id, mimeType, byteCount, sessionId, this.context.getTime());
    }

    private deleteUnsentImages(): void {
        this.context.database
            .prepare<[number], string>('DELETE FROM images WHERE session_id IS NULL AND created_at < ? RETURNING id')
            .pluck()
            .all(this.context.getTime() - UNSENT_IMAGE_RETENTION_MS)
            .forEach((imageId) => rmSync(join(this.directory, imageId), { force: true }));
    }
}
