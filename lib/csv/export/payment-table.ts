import { isPayment } from '@/domain/billing/ledger';
import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { findRecord, getRecord } from '@/domain/records';
import { type CashEntry, listCashEntries, listCashRecords } from '@/domain/reports/cash-entries';
import { isInvoice } from '@/domain/reports/sale-totals';

import { createExportTable, type ExportQuery } from './export-table';

function getTypeLabel({ type, record }: CashEntry): string {
  if (type === 'refund') return record.jobId ? 'Deposit refund' : 'Refund';
  return record.jobId ? 'Deposit' : 'Payment';
}

export function createPaymentTable({ document, range }: ExportQuery) {
  const { length } = listCashRecords(document, range);
  const rows = { length, listRows: () => listCashEntries(document, range) };
  return createExportTable(rows, {
    Date: ({ date }) => date,
    Type: getTypeLabel,
    Invoice: ({ sale }) => (isInvoice(sale) ? sale.number : null),
    Customer: ({ sale }) => getRecord(document.customers, sale.customerId).name,
    Method: ({ record }) => PAYMENT_METHOD_LABELS[record.method],
    Truck: ({ job }) => findRecord(document.trucks, job?.truckId)?.name ?? null,
    'Before tax': ({ value, tax }) => ({ amount: value - tax }),
    'Sales tax': ({ tax }) => ({ amount: tax }),
    Amount: ({ value }) => ({ amount: value }),
    Tip: ({ record }) => ({ amount: isPayment(record) ? record.tip : 0 }),
    Note: ({ record }) => record.note,
  });
}
