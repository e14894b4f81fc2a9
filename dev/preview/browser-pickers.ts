import { PHOTO_JPEG_QUALITY, planImageResize } from '@/services/image-sizes';
import type { EncodedImage, FilePicker, ImagePicker, ImageRequest } from '@/services/pickers';

import { type BrowserDirectory, downloadBlob, readBlobBytes } from './browser-files';
import { isSwitchOn } from './preview-settings';

function chooseFiles(options: { accept?: string; multiple?: boolean }) {
  return new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function getCanvasBase64(canvas: HTMLCanvasElement, mimeType: string) {
  return canvas.toDataURL(mimeType, PHOTO_JPEG_QUALITY).replace(/^.*,/, '');
}

async function encodeImage(file: File, kind: ImageRequest['kind']): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(file);
  const { crop, size } = planImageResize(kind, bitmap);
  const cropped = await createImageBitmap(
    bitmap,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
  );
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(cropped, 0, 0, size.width, size.height);

  return kind === 'logo'
    ? { base64: getCanvasBase64(canvas, 'image/png'), extension: 'png' }
    : { base64: getCanvasBase64(canvas, 'image/jpeg'), extension: 'jpg' };
}

export const browserImagePicker: ImagePicker = {
  async pickImage({ kind }) {
    if (isSwitchOn('denyPhotos')) return { status: 'denied' };
    const [file] = await chooseFiles({ accept: 'image/*' });
    if (!file) return { status: 'cancelled' };
    return { status: 'picked', image: await encodeImage(file, kind) };
  },
  takePendingPhoto: async () => null,
};

export function createBrowserFilePicker(cache: BrowserDirectory): FilePicker {
  return {
    pickFiles: async (options) =>
      (await chooseFiles(options)).map((file) => ({
        name: file.name,
        byteCount: file.size,
        readBytes: () => readBlobBytes(file),
      })),
    pickDirectory: async () => ({
      copyFromCache: async (name) => downloadBlob(name, cache.getBlob(name)),
    }),
  };
}
