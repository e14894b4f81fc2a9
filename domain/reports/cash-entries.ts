import {
  calculateNetAmount,
  filterLedger,
  getDepositLedger,
  getInvoiceLedger,
  isPayment,
  type LedgerEntry,
} from '../billing/ledger';
import { findTargetInvoice } from '../billing/payment-targets';
import { type DateRange, isInRange } from '../dates';
import { findRecord, getRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import { compareByDate } from '../sorting';
import type { ReportEntry } from './figures';
import { calculateTaxWithin, getSaleTotals, isInvoice } from './sale-totals';

/** value includes tax and excludes any tip. Both are negative for a refund. */
export interface SaleEntry extends ReportEntry {
  tax: number;
  /** The invoice, or the job of a deposit that is not invoiced yet. */
  sale: Invoice | Job;
}

export interface CashEntry extends SaleEntry {
  type: 'payment' | 'refund';
  record: LedgerEntry;
  job: Job | undefined;
}

export function getSale(document: BusinessDocument, record: LedgerEntry): Invoice | Job {
  return findTargetInvoice(document, record) ?? getRecord(document.jobs, record.jobId ?? '');
}

function calculateNetPaidBefore(document: BusinessDocument, sale: Invoice | Job, date: string) {
  const ledger = isInvoice(sale)
    ? getInvoiceLedger(document, sale)
    : getDepositLedger(document, sale.id);
  return calculateNetAmount(filterLedger(ledger, (entry) => entry.date < date));
}

export function listCashRecords(document: BusinessDocument, range: DateRange): LedgerEntry[] {
  const { payments, refunds } = filterLedger(document, ({ date }) => isInRange(date, range));
  return [...payments, ...refunds];
}

/**
 * Lists the payments, deposits and refunds dated in range, oldest first. The tax of an entry is
 * the change that it makes to round(net paid × tax ÷ total), so a sale's entries sum to its tax.
 */
export function listCashEntries(document: BusinessDocument, range: DateRange): CashEntry[] {
  const records = listCashRecords(document, range).sort(compareByDate);
  const netPaidBySale = new Map<Invoice | Job, number>();

  return records.map((record) => {
    const sale = getSale(document, record);
    const job = isInvoice(sale) ? findRecord(document.jobs, sale.jobId) : sale;
    const type = isPayment(record) ? 'payment' : 'refund';
    const value = type === 'payment' ? record.amount : -record.amount;
    const netPaid = netPaidBySale.get(sale) ?? calculateNetPaidBefore(document, sale, range.from);
    netPaidBySale.set(sale, netPaid + value);

    const totals = getSaleTotals(sale);
    const tax = calculateTaxWithin(netPaid + value, totals) - calculateTaxWithin(netPaid, totals);
    return { type, recordId: record.id, date: record.date, value, tax, sale, record, job };
  });
}
