import * as z from 'zod';

import { getImageReferences } from '@/domain/backup/image-references';
import type { BusinessDocument } from '@/domain/schemas/document';
import { instantSchema } from '@/domain/schemas/fields';
import { profileSchema } from '@/domain/schemas/profile';
import { compareStrings } from '@/domain/sorting';
import type { Services } from '@/services/services';

import type { ProgressListener } from '../yield-to-ui';
import { createJsonFileWriter, writeDocumentJson } from './json-file-writer';
import { parseOptionalJson } from './optional-json';
import { parseDocument } from './parse-document';

const DOCUMENT_SUFFIX = '.document.json';
const SUMMARY_SUFFIX = '.summary.json';

const summarySchema = z.object({
  /** The common prefix of the copy's two file names. */
  id: z.string(),
  createdAt: instantSchema,
  counters: profileSchema.pick({ nextInvoiceNo: true, nextQuoteNo: true }),
  imageNames: z.array(z.string()),
});
export type DocumentCopy = z.infer<typeof summarySchema>;

/**
 * Keeps whole documents as files in the data directory. File writes are not atomic, so the summary
 * is written last and removed first: a copy exists only while its summary parses.
 */
export function createDocumentCopies(
  { files, clock, createId }: Pick<Services, 'files' | 'clock' | 'createId'>,
  kind: 'snapshot' | 'undo',
) {
  async function listFileNames(): Promise<string[]> {
    const entries = await files.data.listFiles();
    return entries.map(({ name }) => name).filter((name) => name.startsWith(`${kind}-`));
  }

  /** Newest first. */
  async function listCopies(): Promise<DocumentCopy[]> {
    const summaryNames = (await listFileNames()).filter((name) => name.endsWith(SUMMARY_SUFFIX));
    const texts = await Promise.all(summaryNames.map((name) => files.data.readText(name)));
    return texts
      .flatMap((text) => parseOptionalJson(summarySchema, text) ?? [])
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt));
  }

  async function removeCopy({ id }: Pick<DocumentCopy, 'id'>): Promise<void> {
    await files.data.deleteFile(id + SUMMARY_SUFFIX);
    await files.data.deleteFile(id + DOCUMENT_SUFFIX);
  }

  /** Also removes the files of an interrupted write. */
  async function removeCopiesExcept(keptCopies: readonly DocumentCopy[]): Promise<void> {
    const ids = new Set((await listFileNames()).map((name) => name.slice(0, name.indexOf('.'))));
    for (const { id } of keptCopies) ids.delete(id);
    for (const id of ids) await removeCopy({ id });
  }

  async function writeCopy(document: BusinessDocument): Promise<DocumentCopy> {
    const { nextInvoiceNo, nextQuoteNo } = document.profile;
    const copy = {
      id: `${kind}-${createId()}`,
      createdAt: clock.getNow().toISOString(),
      counters: { nextInvoiceNo, nextQuoteNo },
      imageNames: [...getImageReferences(document).keys()],
    };
    try {
      const writer = createJsonFileWriter(files.data, copy.id + DOCUMENT_SUFFIX);
      await writeDocumentJson(writer, document, () => undefined);
      await writer.flushText();
      await files.data.writeText(copy.id + SUMMARY_SUFFIX, JSON.stringify(copy));
    } catch (error) {
      await removeCopy(copy).catch(() => undefined);
      throw error;
    }
    return copy;
  }

  async function readCopy({ id }: DocumentCopy, onProgress: ProgressListener) {
    return parseDocument(JSON.parse(await files.data.readText(id + DOCUMENT_SUFFIX)), onProgress);
  }

  return { listCopies, writeCopy, readCopy, removeCopy, removeCopiesExcept };
}

export type DocumentCopies = ReturnType<typeof createDocumentCopies>;
