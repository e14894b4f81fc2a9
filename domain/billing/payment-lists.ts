import { createGroupLookup, groupBy, sumAmounts, sumBy } from '../aggregation';
import { getMonthPart } from '../dates';
import type { BusinessDocument } from '../schemas/document';
import type { Payment } from '../schemas/payment';
import { sortNewestFirst } from '../sorting';
import { getCustomerLedger, type Ledger, type LedgerEntry } from './ledger';

export const getBatchPayments = createGroupLookup<Payment>((payment) => payment.batchId);

/** Every part of the payment's batch, or the payment alone. */
export function getPaymentParts(
  payments: readonly Payment[],
  payment: Payment,
): readonly Payment[] {
  return payment.batchId ? getBatchPayments(payments, payment.batchId) : [payment];
}

export function sumPaymentParts(parts: readonly Payment[]) {
  const amount = sumAmounts(parts);
  const tip = sumBy(parts, (part) => part.tip);
  return { amount, tip, total: amount + tip };
}

/** Newest first. */
export function listLedgerEntries({ payments, refunds }: Ledger): LedgerEntry[] {
  return sortNewestFirst([...payments, ...refunds]);
}

/** The customer's payments, deposits and refunds, newest first. */
export function getCustomerPayments(document: BusinessDocument, customerId: string): LedgerEntry[] {
  return listLedgerEntries(getCustomerLedger(document, customerId));
}

export interface MonthLedger extends Ledger {
  /** `YYYY-MM` */
  month: string;
}

/** Newest month first. */
export function groupLedgerByMonth({ payments, refunds }: Ledger): MonthLedger[] {
  const getMonth = ({ date }: LedgerEntry) => getMonthPart(date);
  const paymentsByMonth = groupBy(payments, getMonth);
  const refundsByMonth = groupBy(refunds, getMonth);
  return [...new Set([...paymentsByMonth.keys(), ...refundsByMonth.keys()])]
    .sort()
    .reverse()
    .map((month) => ({
      month,
      payments: paymentsByMonth.get(month) ?? [],
      refunds: refundsByMonth.get(month) ?? [],
    }));
}
