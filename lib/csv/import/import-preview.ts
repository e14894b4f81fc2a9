import { type ImportedCustomer, isExistingCustomer } from '@/domain/customers/customer-import';
import type { Customer } from '@/domain/schemas/customer';
import { type ProgressListener, scaleProgress } from '@/lib/yield-to-ui';

import { processItems } from '../../batches';
import { extractCustomers, type MergedRow, type SkippedRow } from '../customer-import';
import type { ColumnMapping } from './column-mapping';
import type { CsvTable } from './csv-table';

export interface ImportPreview {
  newCustomers: (ImportedCustomer & { id: string })[];
  duplicates: (ImportedCustomer | MergedRow)[];
  skippedRows: SkippedRow[];
}

interface PreviewOptions {
  existingCustomers: readonly Customer[];
  createId: () => string;
  onProgress: ProgressListener;
}

/** Assigns the ids here, so that a repeated commit of one preview adds nothing. */
export async function createImportPreview(
  table: CsvTable,
  columnMapping: ColumnMapping,
  { existingCustomers, createId, onProgress }: PreviewOptions,
): Promise<ImportPreview> {
  const { customers, mergedRows, skippedRows } = await extractCustomers(
    table,
    columnMapping,
    scaleProgress(onProgress, 0, 2),
  );
  const newCustomers: ImportPreview['newCustomers'] = [];
  const duplicates: ImportPreview['duplicates'] = [];
  await processItems(
    customers,
    (customer) => {
      const candidate = { id: createId(), ...customer };
      if (isExistingCustomer(existingCustomers, candidate)) duplicates.push(customer);
      else newCustomers.push(candidate);
    },
    scaleProgress(onProgress, 1, 2),
  );
  return { newCustomers, duplicates: duplicates.concat(mergedRows), skippedRows };
}
