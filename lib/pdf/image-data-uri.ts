import type { FileDirectory } from '@/services/files';

/** iOS prints only embedded images. Resolves to null when the file is missing or unreadable. */
export async function readImageDataUri(
  images: FileDirectory,
  imageName: string | null,
): Promise<string | null> {
  const base64 = imageName && (await images.readBase64(imageName).catch(() => null));
  if (!base64) return null;
  return `data:image/${imageName.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
}
