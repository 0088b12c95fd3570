import { type ComputerConnection, transferInChunks } from '@sidedesk/client';
import { generateRandomId, MAX_PHOTO_BYTES, MAX_PHOTOS_PER_MESSAGE, ProtocolError } from '@sidedesk/protocol';
import { toByteArray } from 'base64-js';
import { createStore } from 'zustand';
import type { AppServices } from '@/services';
import type { PhotoSource } from './photoPicker';

export interface AttachedPhoto {
    id: string;
    base64: string;
    uri: string;
    /** 1 once the computer has stored the photo. */
    uploadedFraction: number;
    error?: unknown;
    cancellation: AbortController;
}

export interface PhotoAttachmentState {
    photos: AttachedPhoto[];
    isPicking: boolean;
    pickFailure?: { source: PhotoSource; isDenied: boolean };
}

/** The photos of the message that is being written. Each is uploaded as soon as it is picked. */
export class PhotoAttachments {
    readonly store = createStore<PhotoAttachmentState>(() => ({ photos: [], isPicking: false }));
    /** The daemon takes one upload at a time. */
    private lastUpload: Promise<void> = Promise.resolve();

    constructor(
        private readonly services: Pick<AppServices, 'photoPicker' | 'crypto'>,
        private readonly connection: ComputerConnection,
        private readonly onUploaded: (photo: AttachedPhoto) => void,
    ) {}

    async pickPhotos(source: PhotoSource): Promise<void> {
        const maxCount = MAX_PHOTOS_PER_MESSAGE - this.store.getState().photos.length;
        this.store.setState({ isPicking: true, pickFailure: undefined });
        const selection = await this.services.photoPicker.pickPhotos(source, maxCount).catch(() => undefined);
        if (selection?.status === 'picked') {
            selection.photos.forEach((base64) => this.addPhoto(base64));
        } else {
            this.store.setState({ pickFailure: { source, isDenied: selection?.status === 'denied' } });
        }
        this.store.setState({ isPicking: false });
    }

    retryFailedUploads(): void {
        this.store
            .getState()
            .photos.filter(({ error }) => error)
            .forEach((photo) => this.queueUpload(photo));
    }

    removePhoto({ id, cancellation }: AttachedPhoto): void {
        cancellation.abort();
        this.store.setState(({ photos }) => ({ photos: photos.filter((photo) => photo.id !== id) }));
    }

    removeAllPhotos(): void {
        this.store.getState().photos.forEach(({ cancellation }) => cancellation.abort());
        this.store.setState({ photos: [], pickFailure: undefined });
    }

    /** Undefined without photos. */
    listPhotoIds(): string[] | undefined {
        const { photos } = this.store.getState();
        return photos.length > 0 ? photos.map(({ id }) => id) : undefined;
    }

    private addPhoto(base64: string): void {
        const photo: AttachedPhoto = {
            id: generateRandomId(this.services.crypto),
            base64,
            uri: `data:image/jpeg;base64,${base64}`,
            uploadedFraction: 0,
            cancellation: new AbortController(),
        };
        this.store.setState(({ photos }) => ({ photos: [...photos, photo] }));
        this.queueUpload(photo);
    }

    private queueUpload(photo: AttachedPhoto): void {
        this.updatePhoto(photo.id, { uploadedFraction: 0, error: undefined });
        this.lastUpload = this.lastUpload
            .then(() => this.uploadPhoto(photo))
            .catch((error: unknown) => this.updatePhoto(photo.id, { error }));
    }

    private async uploadPhoto(photo: AttachedPhoto): Promise<void> {
        const photoBytes = toByteArray(photo.base64);
        const totalByteCount = photoBytes.length;
        if (totalByteCount > MAX_PHOTO_BYTES) {
            throw new ProtocolError('image_too_large', `A photo of ${totalByteCount} bytes exceeds ${MAX_PHOTO_BYTES}`);
        }
        await transferInChunks({
            totalByteCount,
            signal: photo.cancellation.signal,
            transferChunk: (offset, byteCount) => {
                const bytes = photoBytes.subarray(offset, offset + byteCount);
                return this.connection.sendRequest('image.upload', {
                    imageId: photo.id,
                    offset,
                    totalByteCount,
                    bytes,
                });
            },
            onProgress: (byteCount) => this.updatePhoto(photo.id, { uploadedFraction: byteCount / totalByteCount }),
        });
        this.onUploaded(photo);
    }

    private updatePhoto(photoId: string, changes: Partial<AttachedPhoto>): void {
        this.store.setState(({ photos }) => ({
            photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
        }));
    }
}
