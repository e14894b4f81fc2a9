import { useEffect } from 'react';

import { useToday } from '@/context/ClockProvider';
import {
  allocateAmount,
  batchInputSchema,
  getBatchInput,
  getPayableInvoices,
} from '@/domain/billing/batch-payment';
import { useDocumentSnapshot } from '@/hooks/useDocument';

import { useRecordForm } from '../useRecordForm';
import { PAYMENT_ERROR_FIELDS } from './payment-error-fields';

/** A form whose allocations are refilled, oldest invoice first, whenever its amount changes. */
export function useBatchPaymentForm(batch: { customerId: string; batchId: string }) {
  const document = useDocumentSnapshot();
  const today = useToday();
  const payableInvoices = getPayableInvoices(document, batch);
  const defaultValues = getBatchInput(document, batch, today);
  const form = useRecordForm({
    schema: batchInputSchema,
    defaultValues,
    errorFields: PAYMENT_ERROR_FIELDS,
  });

  useEffect(() => {
    let allocatedAmount = form.getValues('amount');
    return form.subscribe({
      name: 'amount',
      formState: { values: true },
      callback({ values: { amount } }) {
        if (Object.is(amount, allocatedAmount)) return;
        allocatedAmount = amount;
        allocateAmount(payableInvoices, amount || 0).forEach((allocation, index) =>
          form.changeValue(`allocations.${index}.amount`, allocation.amount),
        );
      },
    });
  }, [form, payableInvoices]);

  return { form, payableInvoices };
}
