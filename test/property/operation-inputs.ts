import fc from 'fast-check';

import { sumAmounts } from '@/domain/aggregation';
import { allocateAmount, getPayableInvoices } from '@/domain/billing/batch-payment';
import { toInvoiceInput } from '@/domain/billing/edit-invoice';
import { calculatePaymentLimit } from '@/domain/billing/payment-rules';
import { calculateRefundableAmount } from '@/domain/billing/refund-rules';
import { addDays, toDateString, toDateTimeString } from '@/domain/dates';
import { getNewExpenseInput } from '@/domain/expenses/expense-input';
import { getNewJobInput } from '@/domain/jobs/new-job-input';
import { PAYMENT_METHODS } from '@/domain/schemas/payment';
import { createLineItem } from '@/test/helpers/factories';

/** The random values from which an operation builds its input for the current document. */
export const parametersArbitrary = fc.record({
  index: fc.nat(999),
  otherIndex: fc.nat(999),
  amount: fc.integer({ min: 1, max: 90_000 }),
  percent: fc.constantFrom(7, 33, 50, 100, 100, 120),
  ageDayCount: fc.constantFrom(0, 0, 0, 1, 20),
  qty: fc.constantFrom(1, 1, 2, 0.5, 2.375),
  taxRatePct: fc.constantFrom(0, 4.35, 8.25, 10),
  isVariant: fc.boolean(),
});

/** Thrown when the document has no record for an operation to act on. */
export class NoTargetError extends Error {}

export function pickItem(records, index) {
  if (records.length === 0) throw new NoTargetError('records is empty');
  return records[index % records.length];
}

export const pickJob = ({ jobs }, { index }) =>
  pickItem(
    jobs.filter((job) => !job.invoiceId),
    index,
  );
export const pickInvoice = ({ invoices }, { index }) => pickItem(invoices, index);
export const getDate = ({ ageDayCount }, { now }) => addDays(toDateString(now), -ageDayCount);
const calculatePercentage = (amount, { percent }) =>
  Math.max(1, Math.floor((amount * percent) / 100));

export function createPricing({ amount, qty, taxRatePct, isVariant }) {
  const lines = [createLineItem({ qty, unitPrice: amount })];
  return { lines, discount: isVariant ? Math.floor(amount / 7) : 0, taxRatePct };
}

function createCashFields(limit, parameters, context) {
  return {
    amount: calculatePercentage(limit, parameters),
    date: getDate(parameters, context),
    method: pickItem(PAYMENT_METHODS, parameters.otherIndex),
    note: '',
  };
}

export function createPaymentInput(
  document,
  { id, invoiceId = null, jobId = null },
  parameters,
  context,
) {
  const target = { id: id ?? context.createId(), invoiceId, jobId };
  const limit = calculatePaymentLimit(document, target);
  return {
    ...target,
    ...createCashFields(limit, parameters, context),
    tip: parameters.isVariant ? 1001 : 0,
  };
}

export function createRefundInput(
  document,
  { id, invoiceId = null, jobId = null },
  parameters,
  context,
) {
  const target = { id: id ?? context.createId(), invoiceId, jobId };
  const limit = calculateRefundableAmount(document, target);
  return { ...target, ...createCashFields(limit, parameters, context) };
}

export function createJobInput(document, parameters, context) {
  const { index, otherIndex } = parameters;
  const prefill = {
    customerId: pickItem(document.customers, index).id,
    date: getDate(parameters, context),
  };
  const { lines, discount } = createPricing(parameters);
  return {
    ...getNewJobInput(document, context.createId(), prefill, toDateTimeString(context.now)),
    lines,
    discount,
    truckId: pickItem([...document.trucks, { id: null }], otherIndex).id,
    crewIds: document.crewMembers.slice(otherIndex % 4).map(({ id }) => id),
  };
}

export function createBatchInput(document, parameters, context) {
  const batch = {
    batchId: context.createId(),
    customerId: pickInvoice(document, parameters).customerId,
  };
  const payableInvoices = getPayableInvoices(document, batch);
  const fields = createCashFields(sumAmounts(payableInvoices), parameters, context);
  return {
    ...batch,
    ...fields,
    tip: 0,
    allocations: allocateAmount(payableInvoices, fields.amount),
  };
}

export function createInvoiceInput(document, parameters, context) {
  const input = toInvoiceInput(document, pickInvoice(document, parameters));
  const customerId = pickItem(document.customers, parameters.otherIndex).id;
  const changes = [
    createPricing(parameters),
    { customerId },
    { issueDate: getDate(parameters, context) },
  ];
  return { ...input, ...pickItem(changes, parameters.amount) };
}

export function createExpenseInput(document, parameters, context) {
  const { amount, index, otherIndex, isVariant } = parameters;
  return {
    ...getNewExpenseInput(document, {
      id: context.createId(),
      today: getDate(parameters, context),
    }),
    amount,
    category: pickItem(['disposal', 'disposal', 'fuel'], index),
    truckId: pickItem([...document.trucks, { id: null }], otherIndex).id,
    jobIds: document.jobs.slice(-1 - (index % 7)).map(({ id }) => id),
    includesItemFees: isVariant,
  };
}
