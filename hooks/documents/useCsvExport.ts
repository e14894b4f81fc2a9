import { useState } from 'react';

import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { formatCount } from '@/domain/formatter';
import type { CsvExport } from '@/lib/csv/csv-export';
import { writeCsvFile } from '@/lib/csv/export/write-csv-file';
import { type ProgressListener, scaleProgress } from '@/lib/yield-to-ui';

import { useFeedback } from '../useFeedback';

export function useCsvExport() {
  const { files, shareSheet, filePicker } = useServices();
  const format = useFormatter();
  const { runAction, showSuccess } = useFeedback();
  /** Null unless a file with enough rows to need a progress bar is being written. */
  const [progress, setProgress] = useState<number | null>(null);

  function writeExport({ fileName, table }: CsvExport, onProgress: ProgressListener) {
    return writeCsvFile(fileName, table, { directory: files.cache, format, onProgress });
  }

  async function shareExport(csvExport: CsvExport) {
    await writeExport(csvExport, setProgress).finally(() => setProgress(null));
    await shareSheet.shareFile(csvExport.fileName, { mimeType: 'text/csv' });
  }

  async function saveExports(csvExports: CsvExport[]) {
    const directory = await filePicker.pickDirectory();
    if (!directory) return;
    for (const [index, csvExport] of csvExports.entries()) {
      await writeExport(csvExport, scaleProgress(setProgress, index, csvExports.length));
      await directory.copyFromCache(csvExport.fileName);
    }
    showSuccess(`${formatCount(csvExports.length, 'file')} saved`);
  }

  return {
    progress,
    shareExport: (csvExport: CsvExport) => runAction(() => shareExport(csvExport)),
    saveExports: (csvExports: CsvExport[]) =>
      runAction(() => saveExports(csvExports).finally(() => setProgress(null))),
  };
}
