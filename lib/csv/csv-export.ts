import { createFileName } from '@/lib/file-name';

import { createCustomerTable } from './export/customer-table';
import { createExpenseTable } from './export/expense-table';
import type { ExportQuery, ExportTable } from './export/export-table';
import { createInvoiceTable } from './export/invoice-table';
import { createItemTable } from './export/item-table';
import { createPaymentTable } from './export/payment-table';

export type ExportKind = 'invoices' | 'payments' | 'expenses' | 'items' | 'customers';

export interface CsvExport {
  kind: ExportKind;
  fileName: string;
  table: ExportTable;
}

export function listCsvExports(query: ExportQuery): CsvExport[] {
  const { from, to } = query.range;
  function createCsvExport(kind: ExportKind, table: ExportTable): CsvExport {
    return { kind, table, fileName: createFileName(`${kind} ${from} to ${to}`, 'csv') };
  }
  return [
    createCsvExport('invoices', createInvoiceTable(query)),
    createCsvExport('payments', createPaymentTable(query)),
    createCsvExport('expenses', createExpenseTable(query)),
    createCsvExport('items', createItemTable(query)),
    createCsvExport('customers', createCustomerTable(query)),
  ];
}
