import { calculateInvoiceBalance, calculatePaidAmount } from '@/domain/billing/balances';
import { getInvoiceDisplayStatus, INVOICE_STATUS_LABELS } from '@/domain/billing/invoice-status';
import { isInRange } from '@/domain/dates';
import { getRecord } from '@/domain/records';
import { getTaxClass } from '@/domain/reports/sale-totals';
import { listInvoicedEntries } from '@/domain/reports/sales-tax';
import type { Invoice } from '@/domain/schemas/invoice';
import { compareByDate } from '@/domain/sorting';

import { createExportTable, type ExportCell, type ExportQuery } from './export-table';

interface InvoiceRow {
  isCredit: boolean;
  invoice: Invoice;
  date: string;
  value: number;
  tax: number;
}

/** A credit leaves these cells empty, so that each invoice counts once in their sums. */
function skipCredits(readCell: (invoice: Invoice) => ExportCell) {
  return ({ isCredit, invoice }: InvoiceRow) => (isCredit ? null : readCell(invoice));
}

/** A void invoice is listed with zero amounts, which explains the gap in the numbers. */
export function createInvoiceTable({ document, range, today }: ExportQuery) {
  const rows: InvoiceRow[] = [
    ...listInvoicedEntries(document, range).map(({ type, sale, date, value, tax }) => ({
      isCredit: type === 'refund',
      invoice: getRecord(document.invoices, sale.id),
      date,
      value,
      tax,
    })),
    ...document.invoices
      .filter(({ status, issueDate }) => status === 'void' && isInRange(issueDate, range))
      .map((invoice) => ({ isCredit: false, invoice, date: invoice.issueDate, value: 0, tax: 0 })),
  ];

  return createExportTable(rows.sort(compareByDate), {
    Date: ({ date }) => date,
    Type: ({ isCredit }) => (isCredit ? 'Credit' : 'Invoice'),
    Invoice: ({ invoice }) => invoice.number,
    Customer: ({ invoice }) => getRecord(document.customers, invoice.customerId).name,
    'PO number': ({ invoice }) => invoice.poNumber,
    'Due date': skipCredits(({ dueDate }) => dueDate),
    Status: skipCredits(
      (invoice) => INVOICE_STATUS_LABELS[getInvoiceDisplayStatus(invoice, today)],
    ),
    'Tax exempt': ({ invoice }) => (getTaxClass(invoice) === 'exempt' ? 'Yes' : 'No'),
    'Tax rate %': ({ invoice }) => invoice.taxRatePct,
    'Before tax': ({ value, tax }) => ({ amount: value - tax }),
    'Sales tax': ({ tax }) => ({ amount: tax }),
    Total: ({ value }) => ({ amount: value }),
    'Paid to date': skipCredits((invoice) => ({ amount: calculatePaidAmount(document, invoice) })),
    'Written off': skipCredits(({ writeOff }) => ({ amount: writeOff?.amount ?? 0 })),
    'Balance today': skipCredits((invoice) => ({
      amount: calculateInvoiceBalance(document, invoice),
    })),
  });
}
