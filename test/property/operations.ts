import { recordBatchPayment } from '@/domain/billing/batch-payment';
import { createInvoice } from '@/domain/billing/create-invoice';
import { editInvoice } from '@/domain/billing/edit-invoice';
import {
  restoreInvoice,
  undoWriteOff,
  voidInvoice,
  writeOffInvoice,
} from '@/domain/billing/invoice-transitions';
import { deletePayment, recordPayment } from '@/domain/billing/payment-rules';
import { deleteRefund, saveRefund } from '@/domain/billing/refund-rules';
import { deleteExpense, saveExpense } from '@/domain/expenses/expense-rules';
import { getNewItemInput, markItemSold, saveItem } from '@/domain/items/item-rules';
import { chargeJobFee } from '@/domain/jobs/job-fees';
import { toJobInput } from '@/domain/jobs/job-input';
import { saveJobPricing } from '@/domain/jobs/job-pricing';
import { cancelJob, reopenJobs, startAndCompleteJob } from '@/domain/jobs/job-status';
import { saveJob } from '@/domain/jobs/save-job';
import { updateProfile } from '@/domain/profile/profile-rules';

import {
  createBatchInput,
  createExpenseInput,
  createInvoiceInput,
  createJobInput,
  createPaymentInput,
  createPricing,
  createRefundInput,
  getDate,
  pickItem,
  pickInvoice,
  pickJob,
} from './operation-inputs';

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
      ...toJobInput(pickItem(document.jobs, parameters.index)),
      customerId: pickItem(document.customers, parameters.otherIndex).id,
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
    ({ jobs }, { index }) => [{ id: pickItem(jobs, index).id, status: 'scheduled' }],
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
      excessSettlement: parameters.isVariant ? 'tip' : 'refund',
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
    bindTarget(createPaymentInput, ({ payments }, { index }) => pickItem(payments, index)),
  ],
  addBatchPayment: [2, recordBatchPayment, createBatchInput],
  deletePayment: [
    1,
    deletePayment,
    ({ payments }, { index }) => ({ paymentId: pickItem(payments, index).id }),
  ],
  refundInvoice: [3, saveRefund, bindTarget(createRefundInput, getInvoiceTarget)],
  refundDeposit: [2, saveRefund, bindTarget(createRefundInput, getJobTarget)],
  editRefund: [
    1,
    saveRefund,
    bindTarget(createRefundInput, ({ refunds }, { index }) => pickItem(refunds, index)),
  ],
  deleteRefund: [
    1,
    deleteRefund,
    ({ refunds }, { index }) => ({ refundId: pickItem(refunds, index).id }),
  ],
  addItem: [
    2,
    saveItem,
    ({ jobs }, { index, isVariant }, { createId }) => ({
      ...getNewItemInput(createId(), pickItem(jobs, index).id),
      description: 'Sofa',
      fate: 'recycle',
      disposalFee: isVariant ? 1500 : null,
    }),
  ],
  sellItem: [
    1,
    markItemSold,
    ({ haulItems }, parameters, context) => ({
      itemId: pickItem(haulItems, parameters.index).id,
      salePrice: parameters.amount,
      saleDate: getDate(parameters, context),
    }),
  ],
  addExpense: [2, saveExpense, createExpenseInput],
  deleteExpense: [1, deleteExpense, ({ expenses }, { index }) => pickItem(expenses, index).id],
  // `A1` with counter 1 and `A` with counter 10001 format to the same number.
  changeNumbering: [
    1,
    updateProfile,
    ({ profile }, { isVariant }) => ({
      invoicePrefix: isVariant ? 'A1' : 'A',
      nextInvoiceNo: isVariant ? profile.nextInvoiceNo : Math.max(profile.nextInvoiceNo, 10_001),
    }),
  ],
};
