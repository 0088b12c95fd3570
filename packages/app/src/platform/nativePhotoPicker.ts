import type { PhotoPicker } from '@/features/photos/photoPicker';

export const nativePhotoPicker: PhotoPicker = {};
