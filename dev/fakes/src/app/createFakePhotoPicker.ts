import type { PhotoPicker } from '@/features/photos/photoPicker';

export type FakePhotoPicker = PhotoPicker;

export function createFakePhotoPicker(): FakePhotoPicker {
    return {};
}
