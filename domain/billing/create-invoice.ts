import { getPaymentTermsDays, isExemptSale } from '../customers/customer-terms';
import { addDays, toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';
import { getJobDeposits } from '../indexes';
import { getPricingFields } from '../jobs/job-pricing';
import { formatDocumentNumber } from '../numbering';
import { getRecord, updateRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import { type ExcessSettlement, settleExcessDeposit } from './excess-deposit';
import { reconcileInvoices } from './reconcile-invoices';

/** Skips issued numbers, which a prefix change can repeat: `A1` + `0001` equals `A` + `10001`. */
function findUnusedCounter({ profile, invoices }: BusinessDocument): number {
  const issuedNumbers = new Set(invoices.map(({ number }) => number));
  let counter = profile.nextInvoiceNo;
  while (issuedNumbers.has(formatDocumentNumber(profile.invoicePrefix, counter))) counter++;
  return counter;
}

function assertJobInvoiceable({ id, status, lines }: Job): void {
  if (status !== 'completed') {
    throw new DomainError(
      'jobNotCompleted',
      `status (${status}) of job ${id} is not completed`,
      {},
    );
  }
  if (lines.length === 0) throw new DomainError('invoiceHasNoLines', `job ${id} has no lines`, {});
}

function linkDeposits({ payments }: BusinessDocument, jobId: string, invoiceId: string) {
  if (getJobDeposits(payments, jobId).length === 0) return payments;
  return payments.map((payment) => (payment.jobId === jobId ? { ...payment, invoiceId } : payment));
}

/** Returns document itself when the job already has an invoice. */
export const createInvoice: Rule<{ jobId: string; excessSettlement?: ExcessSettlement }> = (
  document,
  { jobId, excessSettlement },
  context,
) => {
  const job = getRecord(document.jobs, jobId);
  if (job.invoiceId !== null) return document;
  assertJobInvoiceable(job);

  const { profile } = document;
  const customer = getRecord(document.customers, job.customerId);
  const counter = findUnusedCounter(document);
  const issueDate = toDateString(context.now);
  const invoice: Invoice = {
    id: context.createId(),
    number: formatDocumentNumber(profile.invoicePrefix, counter),
    customerId: customer.id,
    jobId,
    ...getPricingFields(job),
    taxExempt: isExemptSale(job, customer),
    total: 0,
    issueDate,
    dueDate: addDays(issueDate, getPaymentTermsDays(profile, customer)),
    status: 'unpaid',
    reminderNotificationId: null,
    billToName: customer.name,
    billToAddress: customer.address,
    notes: '',
    poNumber: job.poNumber,
    sentAt: null,
    writeOff: null,
  };

  const settledDocument = settleExcessDeposit(
    document,
    { job, settlement: excessSettlement },
    context,
  );
  const linkedDocument = {
    ...settledDocument,
    profile: { ...profile, nextInvoiceNo: counter + 1 },
    jobs: updateRecord(document.jobs, jobId, { invoiceId: invoice.id }),
    payments: linkDeposits(settledDocument, jobId, invoice.id),
  };
  return reconcileInvoices(linkedDocument, [invoice]);
};
