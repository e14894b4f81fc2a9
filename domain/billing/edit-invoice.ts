import type * as z from 'zod';

import { isExemptSale } from '../customers/customer-terms';
import { DomainError } from '../errors/domain-error';
import { mergeChanges } from '../record-changes';
import { findRecord, getRecord, updateRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import { nameSchema } from '../schemas/fields';
import { type Invoice, invoiceSchema } from '../schemas/invoice';
import { assertValidPricing } from '../totals';
import { getBillToName } from './bill-to-name';
import { assertNotFutureDate } from './date-checks';
import { assertInvoiceEditable, hasInvoicePayments } from './invoice-locks';
import { reconcileInvoices } from './reconcile-invoices';

export const invoiceInputSchema = invoiceSchema
  .pick({
    id: true,
    customerId: true,
    lines: true,
    discount: true,
    taxRatePct: true,
    taxExempt: true,
    issueDate: true,
    dueDate: true,
    billToAddress: true,
    poNumber: true,
    notes: true,
  })
  .extend({ billToName: nameSchema });
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

export function toInvoiceInput(document: BusinessDocument, invoice: Invoice): InvoiceInput {
  return invoiceInputSchema.parse({ ...invoice, billToName: getBillToName(document, invoice) });
}

function assertValidInput(input: InvoiceInput, now: Date): void {
  const { id, lines, issueDate, dueDate } = input;
  if (lines.length === 0)
    throw new DomainError('invoiceHasNoLines', `invoice ${id} has no lines`, {});
  assertValidPricing(input);
  assertNotFutureDate(issueDate, now);
  if (dueDate < issueDate) {
    throw new DomainError(
      'dueDateBeforeIssueDate',
      `dueDate (${dueDate}) is before issueDate (${issueDate})`,
      {},
    );
  }
}

/** The job moves with its invoice, and the quote with its job. */
function moveJobToCustomer(document: BusinessDocument, invoice: Invoice, customerId: string) {
  if (hasInvoicePayments(document, invoice)) {
    throw new DomainError('invoiceCustomerLocked', `invoice ${invoice.number} has payments`, {});
  }
  const changes = { customerId };
  const job = findRecord(document.jobs, invoice.jobId);
  if (!job) return document;
  return {
    ...document,
    jobs: updateRecord(document.jobs, job.id, changes),
    quotes: job.quoteId ? updateRecord(document.quotes, job.quoteId, changes) : document.quotes,
  };
}

export const editInvoice: Rule<InvoiceInput> = (document, input, { now }) => {
  const invoice = getRecord(document.invoices, input.id);
  assertInvoiceEditable(invoice);
  assertValidInput(input, now);

  const taxExempt = isExemptSale(input, getRecord(document.customers, input.customerId));
  const editedInvoice = mergeChanges(invoice, { ...input, taxExempt });
  if (input.customerId === invoice.customerId) return reconcileInvoices(document, [editedInvoice]);

  const movedDocument = moveJobToCustomer(document, invoice, input.customerId);
  return reconcileInvoices(movedDocument, [{ ...editedInvoice, sentAt: null }]);
};
