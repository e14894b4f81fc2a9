import type { FileDirectory } from '@/services/files';

import { type ProgressListener, yieldToUi } from '../yield-to-ui';

/** In UTF-16 code units. */
const FLUSH_LENGTH = 1_000_000;
/** In array elements. */
const SLICE_LENGTH = 200;

export type JsonFileWriter = ReturnType<typeof createJsonFileWriter>;

/** Builds a file in pieces, so that its whole text is never in memory. */
export function createJsonFileWriter(directory: FileDirectory, name: string) {
  let pendingText = '';
  let append = false;

  async function flushText(): Promise<void> {
    await directory.writeText(name, pendingText, { append });
    pendingText = '';
    append = true;
  }

  async function writeText(text: string): Promise<void> {
    pendingText += text;
    if (pendingText.length < FLUSH_LENGTH) return;
    await flushText();
    await yieldToUi();
  }

  return { writeText, flushText };
}

/** Writes the equivalent of JSON.stringify(document), one slice of each array at a time. */
export async function writeDocumentJson(
  { writeText }: JsonFileWriter,
  document: object,
  onProgress: ProgressListener,
): Promise<void> {
  const fields: [string, unknown][] = Object.entries(document);
  for (const [fieldIndex, [name, value]] of fields.entries()) {
    await writeText(`${fieldIndex === 0 ? '{' : ','}${JSON.stringify(name)}:`);
    if (!Array.isArray(value)) {
      await writeText(JSON.stringify(value));
      continue;
    }
    await writeText('[');
    for (let start = 0; start < value.length; start += SLICE_LENGTH) {
      const elementsText = JSON.stringify(value.slice(start, start + SLICE_LENGTH)).slice(1, -1);
      await writeText(start === 0 ? elementsText : `,${elementsText}`);
      onProgress((fieldIndex + start / value.length) / fields.length);
    }
    await writeText(']');
  }
  await writeText('}');
}
