import type { ComputerConnection } from '@sidedesk/client';
import { generateRandomId, MAX_PHOTOS_PER_MESSAGE } from '@sidedesk/protocol';
import { createStore } from 'zustand';
import type { AppServices } from '@/services';
import type { PhotoSource } from './photoPicker';
import { uploadPhoto } from './uploadPhoto';

interface AttachedPhoto {
    id: string;
    base64: string;
    uri: string;
    /** 1 once the computer has stored the photo. */
    uploadedFraction: number;
    error?: unknown;
    cancellation: AbortController;
}

interface PhotoAttachmentState {
    photos: AttachedPhoto[];
    isPicking: boolean;
    pickFailure?: 'denied' | 'unreadable';
}

/** The photos of the message that is being written. Each is uploaded as soon as it is picked. */
export class PhotoAttachments {
    readonly store = createStore<PhotoAttachmentState>(() => ({ photos: [], isPicking: false }));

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
            this.store.setState({ pickFailure: selection?.status ?? 'unreadable' });
        }
        this.store.setState({ isPicking: false });
    }

    clearPickFailure(): void {
        this.store.setState({ pickFailure: undefined });
    }

    retryFailedUploads(): void {
        this.store
            .getState()
            .photos.filter(({ error }) => error)
            .forEach((photo) => this.startUpload(photo));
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
        this.startUpload(photo);
    }

    private startUpload(photo: AttachedPhoto): void {
        const { id, base64, cancellation } = photo;
        this.updatePhoto(id, { uploadedFraction: 0, error: undefined });
        uploadPhoto(this.connection, {
            imageId: id,
            base64,
            signal: cancellation.signal,
            onProgress: (uploadedFraction) => this.updatePhoto(id, { uploadedFraction }),
        }).then(
            () => this.onUploaded(photo),
            (error: unknown) => this.updatePhoto(id, { error }),
        );
    }

    private updatePhoto(photoId: string, changes: Partial<AttachedPhoto>): void {
        this.store.setState(({ photos }) => ({
            photos: photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
        }));
    }
}
