import { MAX_AMOUNT } from '@/constants/limits';
import { getInvoicePayments } from '@/domain/indexes';
import type { BusinessDocument } from '@/domain/schemas/document';

const NAME_LENGTH = 60;
const NAME_SUFFIX = ' Wolfeschlegelstein-Montgomery Property Management Group Inc';
const LARGEST_PRICING = {
  lines: [
    {
      description: 'Whole estate cleanout, including the barn and both garages',
      qty: 1,
      unit: 'load',
      unitPrice: MAX_AMOUNT,
    },
  ],
  discount: 0,
  taxRatePct: 0,
};

function lengthenName<Named extends { name: string }>(record: Named): Named {
  return { ...record, name: (record.name + NAME_SUFFIX).slice(0, NAME_LENGTH).trim() };
}

/** Gives every name 60 characters, and each record whose balance allows it the largest amount. */
export function createExtremeDocument(document: BusinessDocument): BusinessDocument {
  const lastPaidInvoice = document.invoices.findLast(
    ({ id, status }) => status === 'paid' && getInvoicePayments(document.payments, id).length === 1,
  );

  return {
    ...document,
    profile: lengthenName(document.profile),
    customers: document.customers.map(lengthenName),
    trucks: document.trucks.map(lengthenName),
    crewMembers: document.crewMembers.map(lengthenName),
    quotes: document.quotes.map((quote) => ({ ...quote, ...LARGEST_PRICING })),
    jobs: document.jobs.map((job) => (job.invoiceId ? job : { ...job, ...LARGEST_PRICING })),
    invoices: document.invoices.map((invoice) =>
      invoice === lastPaidInvoice || (invoice.status === 'unpaid' && !invoice.writeOff)
        ? { ...invoice, ...LARGEST_PRICING, total: MAX_AMOUNT }
        : invoice,
    ),
    payments: document.payments.map((payment) =>
      payment.invoiceId === lastPaidInvoice?.id ? { ...payment, amount: MAX_AMOUNT } : payment,
    ),
    haulItems: document.haulItems.map((item) =>
      item.sold ? { ...item, salePrice: MAX_AMOUNT } : item,
    ),
    expenses: document.expenses.map((expense) =>
      expense.disposal ? expense : { ...expense, amount: MAX_AMOUNT },
    ),
  };
}
