import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type {
  EncodedImage,
  FilePicker,
  ImagePicker,
  ImagePickResult,
  ImageRequest,
} from '@/services/pickers';

import type { FakeDirectory } from './fake-files';

/** A 1 × 1 pixel PNG. */
export const FAKE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

interface FakeImagePicker extends ImagePicker {
  requests: ImageRequest[];
  /** The photo that Android delivers after it destroyed the activity. */
  pendingPhoto: EncodedImage | null;
  /** An Error makes the pick reject. With an empty queue, the user picks FAKE_IMAGE_BASE64. */
  queueResult(result: ImagePickResult | Error): void;
}

export function createFakeImagePicker() {
  const results: (ImagePickResult | Error)[] = [];
  const picker: FakeImagePicker = {
    requests: [],
    pendingPhoto: null,
    queueResult: (result) => void results.push(result),
    async pickImage(request) {
      picker.requests.push(request);
      const result = results.shift();
      if (result instanceof Error) throw result;
      const extension = request.kind === 'logo' ? 'png' : 'jpg';
      return result ?? { status: 'picked', image: { base64: FAKE_IMAGE_BASE64, extension } };
    },
    async takePendingPhoto() {
      const photo = picker.pendingPhoto;
      picker.pendingPhoto = null;
      return photo;
    },
  };
  return picker;
}

interface QueuedFile {
  name: string;
  /** An Error makes readBytes reject. */
  content: string | Uint8Array | Error;
  /** Overrides the reported size, to test a size limit without allocating it. */
  byteCount?: number;
}

interface FakeFilePicker extends FilePicker {
  /** Queues the result of one pick. With an empty queue, the user cancels. */
  queueFiles(...files: QueuedFile[]): void;
  isDirectoryPickCancelled: boolean;
  /** The files copied into the picked directory. */
  copiedFiles: Map<string, Uint8Array>;
}

function createPickedFile({ name, content, byteCount }: QueuedFile) {
  if (content instanceof Error) {
    return { name, byteCount: byteCount ?? 1, readBytes: () => Promise.reject(content) };
  }
  const bytes = typeof content === 'string' ? utf8fromStringLoose(content) : content;
  return { name, byteCount: byteCount ?? bytes.length, readBytes: async () => bytes };
}

export function createFakeFilePicker(cache: FakeDirectory) {
  const picks: QueuedFile[][] = [];
  const picker: FakeFilePicker = {
    isDirectoryPickCancelled: false,
    copiedFiles: new Map(),
    queueFiles: (...files) => void picks.push(files),
    pickFiles: async ({ multiple }) =>
      (picks.shift() ?? []).slice(0, multiple ? undefined : 1).map(createPickedFile),
    async pickDirectory() {
      if (picker.isDirectoryPickCancelled) return null;
      return {
        copyFromCache: async (name) => void picker.copiedFiles.set(name, cache.getBytes(name)),
      };
    },
  };
  return picker;
}
