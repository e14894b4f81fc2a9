import fc from 'fast-check';

import {
  allocateAmount,
  getPayableInvoices,
  recordBatchPayment,
} from '@/domain/billing/batch-payment';
import { createInvoice } from '@/domain/billing/create-invoice';
import { editInvoice, getInvoiceInput } from '@/domain/billing/edit-invoice';
import {
  restoreInvoice,
  undoWriteOff,
  voidInvoice,
  writeOffInvoice,
} from '@/domain/billing/invoice-transitions';
import {
  calculatePaymentLimit,
  deletePayment,
  recordPayment,
} from '@/domain/billing/payment-rules';
import { calculateRefundableAmount, deleteRefund, saveRefund } from '@/domain/billing/refund-rules';
import { sumAmounts } from '@/domain/balances';
import { addDays, toDateString, toDateTimeString } from '@/domain/dates';
import { getNewExpenseInput } from '@/domain/expenses/expense-input';
import { deleteExpense, saveExpense } from '@/domain/expenses/expense-rules';
import { getNewItemInput, markItemSold, saveItem } from '@/domain/items/item-rules';
import { chargeJobFee } from '@/domain/jobs/job-fees';
import { toJobInput } from '@/domain/jobs/job-input';
import { saveJobPricing } from '@/domain/jobs/job-pricing';
import { cancelJob, reopenJobs, startAndCompleteJob } from '@/domain/jobs/job-status';
import { getNewJobInput } from '@/domain/jobs/new-job-input';
import { saveJob } from '@/domain/jobs/save-job';
import { updateProfile } from '@/domain/profile/profile-rules';
import { PAYMENT_METHODS } from '@/domain/schemas/payment';
import { createLineItem } from '@/test/helpers/factories';

/** The random values from which an operation builds its input for the current document. */
export const parametersArbitrary = fc.record({
  index: fc.nat(999),
  otherIndex: fc.nat(999),
  amount: fc.integer({ min: 1, max: 90_000 }),
  percent: fc.constantFrom(7, 33, 50, 100, 100, 120),
  daysAgo: fc.constantFrom(0, 0, 0, 1, 20),
  qty: fc.constantFrom(1, 1, 2, 0.5, 2.375),
  taxRatePct: fc.constantFrom(0, 4.35, 8.25, 10),
  flag: fc.boolean(),
});

/** Thrown when the document has no record for an operation to act on. */
export class NoTargetError extends Error {}

function pick(records, index) {
  if (records.length === 0) throw new NoTargetError('records is empty');
  return records[index % records.length];
}

const pickJob = ({ jobs }, { index }) =>
  pick(
    jobs.filter((job) => !job.invoiceId),
    index,
  );
const pickInvoice = ({ invoices }, { index }) => pick(invoices, index);
const getDate = ({ daysAgo }, { now }) => addDays(toDateString(now), -daysAgo);
const getPart = (whole, { percent }) => Math.max(1, Math.floor((whole * percent) / 100));

function createPricing({ amount, qty, taxRatePct, flag }) {
  const lines = [createLineItem({ qty, unitPrice: amount })];
  return { lines, discount: flag ? Math.floor(amount / 7) : 0, taxRatePct };
}

function createCashFields(limit, parameters, context) {
  return {
    amount: getPart(limit, parameters),
    date: getDate(parameters, context),
    method: pick(PAYMENT_METHODS, parameters.otherIndex),
    note: '',
  };
}

function createPaymentInput(document, { id, invoiceId = null, jobId = null }, parameters, context) {
  const target = { id: id ?? context.createId(), invoiceId, jobId };
  const limit = calculatePaymentLimit(document, target);
  return {
    ...target,
    ...createCashFields(limit, parameters, context),
    tip: parameters.flag ? 1001 : 0,
  };
}

function createRefundInput(document, { id, invoiceId = null, jobId = null }, parameters, context) {
  const target = { id: id ?? context.createId(), invoiceId, jobId };
  const limit = calculateRefundableAmount(document, target);
  return { ...target, ...createCashFields(limit, parameters, context) };
}

function createJobInput(document, parameters, context) {
  const { index, otherIndex } = parameters;
  const prefill = {
    customerId: pick(document.customers, index).id,
    date: getDate(parameters, context),
  };
  const { lines, discount } = createPricing(parameters);
  return {
    ...getNewJobInput(document, context.createId(), prefill, toDateTimeString(context.now)),
    lines,
    discount,
    truckId: pick([...document.trucks, { id: null }], otherIndex).id,
    crewIds: document.crewMembers.slice(otherIndex % 4).map(({ id }) => id),
  };
}

function createBatchInput(document, parameters, context) {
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

function createInvoiceInput(document, parameters, context) {
  const input = getInvoiceInput(document, pickInvoice(document, parameters));
  const customerId = pick(document.customers, parameters.otherIndex).id;
  const changes = [
    createPricing(parameters),
    { customerId },
    { issueDate: getDate(parameters, context) },
  ];
  return { ...input, ...pick(changes, parameters.amount) };
}

function createExpenseInput(document, parameters, context) {
  const { amount, index, otherIndex, flag } = parameters;
  return {
    ...getNewExpenseInput(document, {
      id: context.createId(),
      today: getDate(parameters, context),
    }),
    amount,
    category: pick(['disposal', 'disposal', 'fuel'], index),
    truckId: pick([...document.trucks, { id: null }], otherIndex).id,
    jobIds: document.jobs.slice(-1 - (index % 7)).map(({ id }) => id),
    includesItemFees: flag,
  };
}

const getJobTarget = (document, parameters) => ({ jobId: pickJob(document, parameters).id });
const getInvoiceTarget = (document, parameters) => ({
  invoiceId: pickInvoice(document, parameters).id,
});

function bindTarget(createInput, getTarget) {
  return (document, parameters, context) =>
    createInput(document, getTarget(document, parameters), parameters, context);
}

/** Each entry is [relative frequency, rule, (document, parameters, context) => input]. */
export const OPERATIONS = {
  addJob: [6, saveJob, createJobInput],
  moveJob: [
    1,
    saveJob,
    (document, parameters) => ({
      ...toJobInput(pick(document.jobs, parameters.index)),
      customerId: pick(document.customers, parameters.otherIndex).id,
    }),
  ],
  priceJob: [
    3,
    saveJobPricing,
    (document, parameters) => ({
      ...getJobTarget(document, parameters),
      ...createPricing(parameters),
    }),
  ],
  completeJob: [6, startAndCompleteJob, getJobTarget],
  cancelJob: [
    1,
    cancelJob,
    (document, parameters) => ({ ...getJobTarget(document, parameters), scope: 'single' }),
  ],
  reopenJob: [
    1,
    reopenJobs,
    ({ jobs }, { index }) => [{ id: pick(jobs, index).id, status: 'scheduled' }],
  ],
  chargeFee: [
    1,
    chargeJobFee,
    (document, parameters) => ({
      ...getJobTarget(document, parameters),
      kind: 'cancellation',
      amount: 2500,
    }),
  ],
  createInvoice: [
    7,
    createInvoice,
    (document, parameters) => ({
      ...getJobTarget(document, parameters),
      excessSettlement: parameters.flag ? 'tip' : 'refund',
    }),
  ],
  editInvoice: [3, editInvoice, createInvoiceInput],
  voidInvoice: [1, voidInvoice, getInvoiceTarget],
  restoreInvoice: [1, restoreInvoice, getInvoiceTarget],
  writeOffInvoice: [1, writeOffInvoice, getInvoiceTarget],
  undoWriteOff: [1, undoWriteOff, getInvoiceTarget],
  addPayment: [4, recordPayment, bindTarget(createPaymentInput, getInvoiceTarget)],
  addDeposit: [4, recordPayment, bindTarget(createPaymentInput, getJobTarget)],
  editPayment: [
    2,
    recordPayment,
    bindTarget(createPaymentInput, ({ payments }, { index }) => pick(payments, index)),
  ],
  addBatchPayment: [2, recordBatchPayment, createBatchInput],
  deletePayment: [
    1,
    deletePayment,
    ({ payments }, { index }) => ({ paymentId: pick(payments, index).id }),
  ],
  refundInvoice: [3, saveRefund, bindTarget(createRefundInput, getInvoiceTarget)],
  refundDeposit: [2, saveRefund, bindTarget(createRefundInput, getJobTarget)],
  editRefund: [
    1,
    saveRefund,
    bindTarget(createRefundInput, ({ refunds }, { index }) => pick(refunds, index)),
  ],
  deleteRefund: [
    1,
    deleteRefund,
    ({ refunds }, { index }) => ({ refundId: pick(refunds, index).id }),
  ],
  addItem: [
    2,
    saveItem,
    ({ jobs }, { index, flag }, { createId }) => ({
      ...getNewItemInput(createId(), pick(jobs, index).id),
      description: 'Sofa',
      fate: 'recycle',
      disposalFee: flag ? 1500 : null,
    }),
  ],
  sellItem: [
    1,
    markItemSold,
    ({ haulItems }, parameters, context) => ({
      itemId: pick(haulItems, parameters.index).id,
      salePrice: parameters.amount,
      saleDate: getDate(parameters, context),
    }),
  ],
  addExpense: [2, saveExpense, createExpenseInput],
  deleteExpense: [1, deleteExpense, ({ expenses }, { index }) => pick(expenses, index).id],
  // `A1` with counter 1 and `A` with counter 10001 format to the same number.
  changeNumbering: [
    1,
    updateProfile,
    ({ profile }, { flag }) => ({
      invoicePrefix: flag ? 'A1' : 'A',
      nextInvoiceNo: flag ? profile.nextInvoiceNo : Math.max(profile.nextInvoiceNo, 10_001),
    }),
  ],
};
