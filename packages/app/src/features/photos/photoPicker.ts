export type PhotoSource = 'camera' | 'library';

/** A cancelled selection has no photos. Each photo is a base64 JPEG within the protocol's size limit in pixels. */
export type PhotoSelection = { status: 'picked'; photos: string[] } | { status: 'denied' };

export interface PhotoPicker {
    /** Only the camera needs a permission. */
    pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection>;
}
