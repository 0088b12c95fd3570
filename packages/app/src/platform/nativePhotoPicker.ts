import { MAX_PHOTO_EDGE_PIXELS } from '@sidedesk/protocol';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '@/features/photos/photoPicker';

/** At this quality, even 2048 by 2048 pixels of noise stay well below the limit in bytes. */
const JPEG_QUALITY = 0.8;

async function convertToJpeg(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    // The picker's own dimensions can be 0, or ignore the photo's rotation.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
        image.release();
        context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
        image = await context.renderAsync();
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    image.release();
    context.release();
    // Both are copies in the app's cache directory, which is not encrypted, and the first has the photo's location.
    new File(uri).delete();
    new File(jpeg.uri).delete();
    return jpeg.base64 ?? '';
}

export const nativePhotoPicker: PhotoPicker = {
    async pickPhotos(source, maxCount) {
        // The system's library picker needs no permission.
        if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
            return { status: 'denied' };
        }
        const { assets } =
            source === 'camera'
                ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
                : await ImagePicker.launchImageLibraryAsync({
                      mediaTypes: 'images',
                      allowsMultipleSelection: true,
                      selectionLimit: maxCount,
                  });
        const photos: string[] = [];
        // One at a time, because a decoded photo takes tens of megabytes.
        for (const { uri } of assets?.slice(0, maxCount) ?? []) {
            photos.push(await convertToJpeg(uri));
        }
        return { status: 'picked', photos };
    },
};
