import { toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';
import { mergeChanges } from '../record-changes';
import { getRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import { calculateInvoiceBalance } from './balances';
import { assertInvoiceEditable, hasInvoicePayments, isInvoiceEditable } from './invoice-locks';
import { reconcileInvoices } from './reconcile-invoices';

export type InvoiceTransition = Rule<{ invoiceId: string }>;

function createTransition(
  getChanges: (invoice: Invoice, document: BusinessDocument, now: Date) => Partial<Invoice>,
): InvoiceTransition {
  return (document, { invoiceId }, { now }) => {
    const invoice = getRecord(document.invoices, invoiceId);
    return reconcileInvoices(document, [mergeChanges(invoice, getChanges(invoice, document, now))]);
  };
}

/** Changes nothing for an invoice that is already sent, void or written off. */
export const markInvoiceSent = createTransition((invoice, _document, now) =>
  isInvoiceEditable(invoice) ? { sentAt: invoice.sentAt ?? now.toISOString() } : {},
);

export const markInvoiceUnsent = createTransition(() => ({ sentAt: null }));

export const voidInvoice = createTransition((invoice, document) => {
  if (invoice.status === 'void') return {};
  assertInvoiceEditable(invoice);
  if (hasInvoicePayments(document, invoice)) {
    throw new DomainError('invoiceHasPayments', `invoice ${invoice.number} has payments`, {});
  }
  return { status: 'void' };
});

export const restoreInvoice = createTransition(({ status }) =>
  status === 'void' ? { status: 'unpaid' } : {},
);

/** Writes off the whole balance, dated today. */
export const writeOffInvoice = createTransition((invoice, document, now) => {
  if (invoice.writeOff) return {};
  assertInvoiceEditable(invoice);
  const amount = calculateInvoiceBalance(document, invoice);
  if (amount === 0) {
    throw new DomainError('invoiceHasNoBalance', `balance of invoice ${invoice.number} is 0`, {});
  }
  return { writeOff: { amount, date: toDateString(now) } };
});

export const undoWriteOff = createTransition(() => ({ writeOff: null }));
