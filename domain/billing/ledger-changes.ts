import { sumAmounts } from '../aggregation';
import { DomainError } from '../errors/domain-error';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import { calculateNetDeposit } from './balances';
import { assertInvoiceEditable } from './invoice-locks';
import { calculateNetAmount, filterLedger, type Ledger } from './ledger';
import { findTargetInvoice, getTargetLedgers, type PaymentTarget } from './payment-targets';
import { reconcileInvoices } from './reconcile-invoices';

/** Refunds must not exceed payments, in total or on any date, or a report would go negative. */
function assertRefundsCovered(ledger: Ledger): void {
  const { payments, refunds } = ledger;
  const paidAmount = sumAmounts(payments);
  const refundedAmount = sumAmounts(refunds);
  if (paidAmount < refundedAmount) {
    throw new DomainError(
      'paymentsBelowRefunds',
      `paidAmount (${paidAmount}) is below refundedAmount (${refundedAmount})`,
      { refundedAmount },
    );
  }
  for (const { id, date } of refunds) {
    if (calculateNetAmount(filterLedger(ledger, (entry) => entry.date <= date)) < 0) {
      throw new DomainError(
        'refundBeforePayment',
        `refund ${id} exceeds the payments dated up to ${date}`,
        { date },
      );
    }
  }
}

function assertNoDepositIfCancelled(document: BusinessDocument, { jobId }: PaymentTarget): void {
  const job = findRecord(document.jobs, jobId);
  if (job?.status !== 'cancelled' || calculateNetDeposit(document, job.id) === 0) return;
  throw new DomainError('depositOnCancelledJob', `job ${job.id} is cancelled`, {});
}

export function assertTargetEditable(document: BusinessDocument, target: PaymentTarget): void {
  const invoice = findTargetInvoice(document, target);
  if (invoice) assertInvoiceEditable(invoice);
}

/** Checks a document whose payments or refunds for targets have changed, and updates their invoices. */
export function reconcileTargets(
  document: BusinessDocument,
  targets: readonly PaymentTarget[],
): BusinessDocument {
  for (const target of targets) {
    assertTargetEditable(document, target);
    assertNoDepositIfCancelled(document, target);
    getTargetLedgers(document, target).forEach(assertRefundsCovered);
  }
  const invoices = new Set(targets.flatMap((target) => findTargetInvoice(document, target) ?? []));
  return reconcileInvoices(document, [...invoices]);
}
