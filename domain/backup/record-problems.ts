import { sumAmounts } from '../aggregation';
import { calculateNetDeposit, calculatePaidAmount } from '../billing/balances';
import { reconcileInvoice } from '../billing/reconcile-invoices';
import type { RecordProblem } from '../errors/backup-errors';
import { getInvoiceRefunds } from '../indexes';
import { findRecord, type Identified } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Pricing } from '../schemas/fields';
import type { Invoice } from '../schemas/invoice';
import { assertValidPricing, calculateTotals } from '../totals';
import type { CollectionName } from './collections';

type ProblemFinders = {
  [Name in CollectionName]?: (
    record: BusinessDocument[Name][number],
    document: BusinessDocument,
  ) => RecordProblem | undefined;
};

function isDangling(records: readonly Identified[], id: string | null): boolean {
  return id !== null && !findRecord(records, id);
}

function findPricingProblem(pricing: Pricing): RecordProblem | undefined {
  try {
    assertValidPricing(pricing);
  } catch {
    return 'totalMismatch';
  }
}

function matchesPayments(invoice: Invoice, document: BusinessDocument): boolean {
  const { id, total, status, writeOff } = invoice;
  const paidAmount = calculatePaidAmount(document, invoice);
  return (
    paidAmount <= total &&
    paidAmount >= sumAmounts(getInvoiceRefunds(document.refunds, id)) &&
    (status !== 'void' || paidAmount === 0) &&
    (!writeOff || writeOff.amount === total - paidAmount) &&
    reconcileInvoice(document, invoice).status === status
  );
}

/** For each collection, finds the first invariant that a record breaks against its document. */
export const PROBLEM_FINDERS: ProblemFinders = {
  quotes(quote, { customers, jobs }) {
    if (isDangling(customers, quote.customerId) || isDangling(jobs, quote.jobId))
      return 'missingReference';
    return findPricingProblem(quote);
  },

  jobs(job, { customers, quotes, trucks, crewMembers, invoices }) {
    const hasDanglingId =
      isDangling(customers, job.customerId) ||
      isDangling(quotes, job.quoteId) ||
      isDangling(trucks, job.truckId) ||
      isDangling(invoices, job.invoiceId) ||
      job.crewIds.some((crewId) => isDangling(crewMembers, crewId));
    if (hasDanglingId) return 'missingReference';
    const invoice = findRecord(invoices, job.invoiceId);
    if (invoice && (invoice.jobId !== job.id || invoice.customerId !== job.customerId))
      return 'invoiceLink';
    return findPricingProblem(job);
  },

  invoices(invoice, document) {
    const { customers, jobs } = document;
    if (isDangling(customers, invoice.customerId) || isDangling(jobs, invoice.jobId))
      return 'missingReference';
    const job = findRecord(jobs, invoice.jobId);
    if (job && job.invoiceId !== invoice.id) return 'invoiceLink';
    if (findPricingProblem(invoice) || calculateTotals(invoice).total !== invoice.total)
      return 'totalMismatch';
    return matchesPayments(invoice, document) ? undefined : 'paymentMismatch';
  },

  payments({ invoiceId, jobId }, { invoices, jobs }) {
    if (!(invoiceId ?? jobId) || isDangling(invoices, invoiceId) || isDangling(jobs, jobId))
      return 'missingReference';
    const job = findRecord(jobs, jobId);
    return job && job.invoiceId !== invoiceId ? 'invoiceLink' : undefined;
  },

  refunds({ invoiceId, jobId }, document) {
    if (isDangling(document.invoices, invoiceId) || isDangling(document.jobs, jobId))
      return 'missingReference';
    if ((invoiceId === null) === (jobId === null)) return 'invalidField';
    return jobId && calculateNetDeposit(document, jobId) < 0 ? 'paymentMismatch' : undefined;
  },

  haulItems: ({ jobId }, { jobs }) => (isDangling(jobs, jobId) ? 'missingReference' : undefined),

  expenses({ truckId, amount, disposal }, { trucks, jobs }) {
    const shares = disposal?.shares ?? [];
    if (isDangling(trucks, truckId) || shares.some(({ jobId }) => isDangling(jobs, jobId)))
      return 'missingReference';
    return shares.length > 0 && sumAmounts(shares) !== amount ? 'totalMismatch' : undefined;
  },
};
