import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensureString needs a standard TextDecoder, and the one that Expo installs reads UTF-8 only.
Object.assign(globalThis, { TextDecoder });

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. The mark is removed. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
