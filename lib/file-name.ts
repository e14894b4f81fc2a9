/** Keeps the name under the 255 bytes that file systems allow, at 4 bytes a character. */
const MAX_STEM_LENGTH = 60;

/** Replaces each run of characters that a file system or URI could misread with one hyphen. */
export function createFileName(title: string, extension: 'pdf' | 'csv'): string {
  const words = title.match(/[\p{L}\p{M}\p{N}_]+/gu) ?? ['document'];
  return `${Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
