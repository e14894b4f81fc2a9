import { useServices } from '@/context/services-context';
import { saveImage } from '@/lib/images/save-image';
import type { ImageRequest } from '@/services/pickers';

export type StoredImageResult =
  { status: 'picked'; imageName: string } | { status: 'cancelled' | 'denied' | 'failed' };

/** Returns a function that picks an image and copies it into the images directory. */
export function useImagePicker() {
  const services = useServices();

  async function pickAndSaveImage(request: ImageRequest): Promise<StoredImageResult> {
    const result = await services.imagePicker.pickImage(request);
    if (result.status !== 'picked') return result;
    return { status: 'picked', imageName: await saveImage(services, result.image) };
  }

  return (request: ImageRequest) =>
    pickAndSaveImage(request).catch((): StoredImageResult => ({ status: 'failed' }));
}
