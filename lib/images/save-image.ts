import type { EncodedImage } from '@/services/pickers';
import type { Services } from '@/services/services';

/** Writes image under a new name and returns that name. Stored images are never overwritten. */
export async function saveImage(
  { files, createId }: Pick<Services, 'files' | 'createId'>,
  image: EncodedImage,
): Promise<string> {
  const imageName = `${createId()}.${image.extension}`;
  await files.images.writeBase64(imageName, image.base64);
  return imageName;
}
