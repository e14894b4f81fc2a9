import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { importCustomers, undoCustomerImport } from '@/domain/customers/customer-import';
import {
  type ColumnMapping,
  detectColumnMapping,
  hasNameColumn,
} from '@/lib/csv/import/column-mapping';
import { assertCsvSize, type CsvTable, readCsvTable } from '@/lib/csv/import/csv-table';
import { createImportPreview, type ImportPreview } from '@/lib/csv/import/import-preview';
import { yieldToUi } from '@/lib/yield-to-ui';

import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

export interface MappedFile {
  name: string;
  table: CsvTable;
  columnMapping: ColumnMapping;
}

type ImportState =
  | { step: 'start'; error?: unknown }
  | { step: 'progress'; label: string; fraction: number }
  | { step: 'mapping'; file: MappedFile }
  | { step: 'preview'; file: MappedFile; preview: ImportPreview }
  | { step: 'done'; customerIds: string[] };

export function useCustomerImport() {
  const { filePicker, createId, haptics } = useServices();
  const getDocument = useDocumentGetter();
  const commit = useCommit();
  const { runAction } = useFeedback();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  function startProgress(label: string) {
    const showProgress = (fraction: number) => setState({ step: 'progress', label, fraction });
    showProgress(0);
    return showProgress;
  }

  function showFileError(error: unknown) {
    haptics.playFeedback('error');
    setState({ step: 'start', error });
  }

  async function previewFile(file: MappedFile) {
    if (!hasNameColumn(file.columnMapping)) return setState({ step: 'mapping', file });
    const preview = await createImportPreview(file.table, file.columnMapping, {
      existingCustomers: getDocument().customers,
      createId,
      onProgress: startProgress('Checking for duplicates'),
    });
    setState({ step: 'preview', file, preview });
  }

  async function pickFile() {
    const [pickedFile] = await filePicker.pickFiles({ multiple: false });
    if (!pickedFile) return;
    assertCsvSize(pickedFile.byteCount);
    const onProgress = startProgress('Reading your file');
    const table = await readCsvTable(await pickedFile.readBytes(), onProgress);
    const columnMapping = detectColumnMapping(table.headers);
    await previewFile({ name: pickedFile.name, table, columnMapping });
  }

  async function importPreview({ newCustomers }: ImportPreview) {
    const onProgress = startProgress('Saving your customers');
    // The progress bar renders before the rule occupies the thread.
    await yieldToUi();
    await commit(importCustomers, newCustomers, onProgress).catch((error: unknown) => {
      setState(state);
      throw error;
    });
    haptics.playFeedback('success');
    setState({ step: 'done', customerIds: newCustomers.map(({ id }) => id) });
  }

  async function undoImport(customerIds: string[]) {
    await commit(undoCustomerImport, customerIds);
    setState({ step: 'start' });
  }

  return {
    state,
    pickFile: () => pickFile().catch(showFileError),
    editMapping: (file: MappedFile) => setState({ step: 'mapping', file }),
    previewFile: (file: MappedFile) => previewFile(file).catch(showFileError),
    importPreview: (preview: ImportPreview) => runAction(() => importPreview(preview)),
    undoImport: (customerIds: string[]) =>
      runAction(() => undoImport(customerIds), { successMessage: 'Import undone' }),
  };
}
