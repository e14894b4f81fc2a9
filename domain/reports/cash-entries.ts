import { isPayment } from '../billing/payment-lists';
import { compareByDate } from '../compare-by-date';
import { type DateRange, isInRange } from '../dates';
import {
  getInvoicePayments,
  getInvoiceRefunds,
  getJobDepositRefunds,
  getJobDeposits,
} from '../indexes';
import { findRecord, getRecord, sumBy } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import type { Payment, Refund } from '../schemas/payment';
import type { ReportEntry } from './figures';
import { calculateTaxWithin, getSaleTotals } from './sale-totals';

/** value includes tax and excludes any tip. Both are negative for a refund. */
export interface SaleEntry extends ReportEntry {
  tax: number;
  /** The invoice, or the job of a deposit that is not invoiced yet. */
  sale: Invoice | Job;
}

export interface CashEntry extends SaleEntry {
  type: 'payment' | 'refund';
  record: Payment | Refund;
  job: Job | undefined;
}

export function findSale(document: BusinessDocument, { invoiceId, jobId }: Payment | Refund) {
  const depositJob = findRecord(document.jobs, jobId);
  if (depositJob && !depositJob.invoiceId) return { sale: depositJob, job: depositJob };
  const invoice = getRecord(document.invoices, invoiceId ?? depositJob?.invoiceId ?? '');
  return { sale: invoice, job: findRecord(document.jobs, invoice.jobId) };
}

function calculateNetPaidBefore(
  { payments, refunds }: BusinessDocument,
  sale: Invoice | Job,
  date: string,
): number {
  const sumEarlier = (records: readonly (Payment | Refund)[]) =>
    sumBy(records, (record) => (record.date < date ? record.amount : 0));
  if (!('total' in sale)) {
    return (
      sumEarlier(getJobDeposits(payments, sale.id)) -
      sumEarlier(getJobDepositRefunds(refunds, sale.id))
    );
  }
  return (
    sumEarlier(getInvoicePayments(payments, sale.id)) -
    sumEarlier(getInvoiceRefunds(refunds, sale.id)) -
    (sale.jobId ? sumEarlier(getJobDepositRefunds(refunds, sale.jobId)) : 0)
  );
}

/**
 * Lists the payments, deposits and refunds dated in range, oldest first. The tax of an entry is
 * the change that it makes to round(net paid × tax ÷ total), so a sale's entries sum to its tax.
 */
export function listCashEntries(document: BusinessDocument, range: DateRange): CashEntry[] {
  const isDatedInRange = ({ date }: Payment | Refund) => isInRange(date, range);
  const records = [
    ...document.payments.filter(isDatedInRange),
    ...document.refunds.filter(isDatedInRange),
  ].sort(compareByDate);
  const netPaidBySale = new Map<Invoice | Job, number>();

  return records.map((record) => {
    const { sale, job } = findSale(document, record);
    const type = isPayment(record) ? 'payment' : 'refund';
    const value = type === 'payment' ? record.amount : -record.amount;
    const netPaid = netPaidBySale.get(sale) ?? calculateNetPaidBefore(document, sale, range.from);
    netPaidBySale.set(sale, netPaid + value);

    const totals = getSaleTotals(sale);
    const tax = calculateTaxWithin(netPaid + value, totals) - calculateTaxWithin(netPaid, totals);
    return { type, recordId: record.id, date: record.date, value, tax, sale, record, job };
  });
}
