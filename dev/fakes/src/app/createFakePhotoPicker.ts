import type { PhotoPicker, PhotoSelection } from '@/features/photos/photoPicker';
import { SAMPLE_PHOTO_BASE64 } from '../agent/samplePhoto';

export interface FakePhotoPicker extends PhotoPicker {
    /** Sets the result of every later selection. The default is one sample photo. */
    setSelection: (selection: PhotoSelection) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
    let nextSelection: PhotoSelection = { status: 'picked', photos: [SAMPLE_PHOTO_BASE64] };
    return {
        pickPhotos: async () => nextSelection,
        setSelection: (selection) => (nextSelection = selection),
    };
}
