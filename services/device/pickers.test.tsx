import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from './file-picker';
import { files } from './files';
import { imagePicker } from './image-picker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.heic', width: 0, height: 0 }] };
const CANCELED = { canceled: true, assets: null };

function mockDecodedImage(size) {
  const saveAsync = async ({ format }) => ({ uri: 'file:///saved', base64: `${format}-data` });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('imagePicker', () => {
  test('crops a logo to a centered square and encodes it as PNG', async () => {
    ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
    const context = mockDecodedImage({ width: 3000, height: 2000 });

    const result = await imagePicker.pickImage({ source: 'library', kind: 'logo' });

    expect(result).toEqual({ status: 'picked', image: { base64: 'png-data', extension: 'png' } });
    expect(context.crop).toHaveBeenCalledWith({
      originX: 500,
      originY: 0,
      width: 2000,
      height: 2000,
    });
    expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  });

  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 960, height: 1280 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('resizes a photo of %j to %j', async (sourceSize, expectedSize) => {
    ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
    const context = mockDecodedImage(sourceSize);

    await imagePicker.pickImage({ source: 'library', kind: 'photo' });

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('reports a cancelled pick', async () => {
    ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED);

    expect(await imagePicker.pickImage({ source: 'library', kind: 'logo' })).toEqual({
      status: 'cancelled',
    });
  });

  test('reports a denied camera', async () => {
    ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imagePicker.pickImage({ source: 'camera', kind: 'photo' })).toEqual({
      status: 'denied',
    });
  });

  test.each([
    [PICKED, { base64: 'jpeg-data', extension: 'jpg' }],
    [CANCELED, null],
    [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, null],
    [null, null],
  ])('converts the pending result %j', async (result, expectedPhoto) => {
    ExpoImagePicker.getPendingResultAsync.mockResolvedValue(result);
    mockDecodedImage({ width: 640, height: 480 });

    expect(await imagePicker.takePendingPhoto()).toEqual(expectedPhoto);
  });
});

describe('filePicker', () => {
  test('reads a picked file of any type, also when its size is not reported', async () => {
    const file = new File(Paths.cache, 'picked');
    file.write('abc');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'a.csv', uri: file.uri }],
    });

    const [pickedFile] = await filePicker.pickFiles({ multiple: false });

    expect(pickedFile).toMatchObject({ name: 'a.csv', byteCount: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
      multiple: false,
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
  });

  test('returns no files after a cancelled pick', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED);

    expect(await filePicker.pickFiles({ multiple: true })).toEqual([]);
  });

  test('copies a cache file into the picked directory without replacing a file', async () => {
    const directory = new Directory(Paths.document, 'picked');
    directory.create();
    new File(directory, 'backup.json').write('earlier');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    await files.cache.writeText('backup.json', '{}');

    await (await filePicker.pickDirectory()).copyFromCache('backup.json');

    expect(await new File(directory, 'backup.json').text()).toBe('earlier');
    expect(await new File(directory, 'backup (2).json').text()).toBe('{}');
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancelled pick',
    async (code) => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await filePicker.pickDirectory()).toBeNull();
    },
  );

  test('rejects with any other error of the directory picker', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no activity'));

    await expect(filePicker.pickDirectory()).rejects.toThrow('no activity');
  });
});
