import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { PHOTO_JPEG_QUALITY, planImageResize } from '../image-sizes';
import type { EncodedImage, ImagePicker, ImageRequest } from '../pickers';
import { deleteTemporaryFile } from './files';

type ImageKind = ImageRequest['kind'];

const PICKER_OPTIONS: Record<ImageKind, ImagePickerOptions> = {
  logo: { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] },
  photo: { mediaTypes: 'images' },
};

const ENCODINGS = {
  logo: { extension: 'png', format: SaveFormat.PNG },
  photo: { extension: 'jpg', format: SaveFormat.JPEG },
} as const;

/** Re-encoding converts HEIC and drops the metadata, which includes the location. */
async function encodeImage(sourceUri: string, kind: ImageKind): Promise<EncodedImage> {
  const { extension, format } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size is read from the decoded image.
  const source = await context.renderAsync();
  const { crop, size } = planImageResize(kind, source);
  const image = await context.crop(crop).resize(size).renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format,
    compress: PHOTO_JPEG_QUALITY,
    base64: true,
  });

  [context, source, image].forEach((nativeObject) => nativeObject.release());
  [sourceUri, uri].forEach(deleteTemporaryFile);
  if (!base64) throw new Error(`saveAsync returned no base64 for ${sourceUri}`);
  return { base64, extension };
}

export const imagePicker: ImagePicker = {
  async pickImage({ source, kind }) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS[kind])).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', image: await encodeImage(asset.uri, kind) };
  },
  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? encodeImage(asset.uri, 'photo') : null;
  },
};
