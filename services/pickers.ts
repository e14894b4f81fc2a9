export interface ImageRequest {
  source: 'library' | 'camera';
  /** A logo is cropped square and encoded as PNG; a photo is encoded as JPEG. Both are resized. */
  kind: 'logo' | 'photo';
}

export interface EncodedImage {
  base64: string;
  extension: 'jpg' | 'png';
}

export type ImagePickResult =
  { status: 'picked'; image: EncodedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Rejects when the image cannot be read or encoded. */
  pickImage(request: ImageRequest): Promise<ImagePickResult>;
  /** Returns, once, the photo of a pick during which Android destroyed the activity. */
  takePendingPhoto(): Promise<EncodedImage | null>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PickedDirectory {
  /** Copies the named file from the cache directory into the picked directory, replacing nothing. */
  copyFromCache(name: string): Promise<void>;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
}
