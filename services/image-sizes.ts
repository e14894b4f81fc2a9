import { MAX_LOGO_PIXELS, MAX_PHOTO_PIXELS } from '@/constants/limits';

import type { ImageRequest } from './pickers';

const MAX_EDGE_LENGTHS = { logo: MAX_LOGO_PIXELS, photo: MAX_PHOTO_PIXELS };
export const PHOTO_JPEG_QUALITY = 0.7;

interface Size {
  width: number;
  height: number;
}

/** Returns the centered area to keep and its final size. An image is never enlarged. */
export function planImageResize(kind: ImageRequest['kind'], source: Size) {
  const shortEdge = Math.min(source.width, source.height);
  const { width, height } = kind === 'logo' ? { width: shortEdge, height: shortEdge } : source;
  const scale = Math.min(1, MAX_EDGE_LENGTHS[kind] / Math.max(width, height));

  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    size: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  };
}
