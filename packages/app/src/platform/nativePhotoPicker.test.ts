import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));

async function pickPhotoOfSize(width, height) {
    const image = {
        width,
        height,
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ uri: 'file:///photo.jpg', base64: `${format} bytes` }),
    };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    const deletedUris = [];
    File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
    ImageManipulator.manipulate.mockReturnValue(context);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
    return { selection: await nativePhotoPicker.pickPhotos('library', 4), resize: context.resize, deletedUris };
}

it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [800, 600, []],
])('limits the long edge of a photo of %i by %i pixels', async (width, height, expectedCalls) => {
    const { resize } = await pickPhotoOfSize(width, height);

    expect(resize.mock.calls).toEqual(expectedCalls);
});

it('converts a photo to JPEG', async () => {
    const { selection } = await pickPhotoOfSize(800, 600);

    expect(selection).toEqual({ status: 'picked', photos: ['jpeg bytes'] });
});

it('deletes the temporary copies of a photo', async () => {
    const { deletedUris } = await pickPhotoOfSize(800, 600);

    expect(deletedUris).toEqual(['file:///photo.heic', 'file:///photo.jpg']);
});

it('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});
