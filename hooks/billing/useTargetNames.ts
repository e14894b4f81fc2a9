import {
  findTargetCustomerId,
  findTargetInvoice,
  type PaymentTarget,
} from '@/domain/billing/payment-targets';
import { useCustomerName } from '@/hooks/useRecord';

import { useDocumentValue } from '../useDocument';

/** invoiceNumber is undefined for the deposit of a job that has no invoice yet. */
export function useTargetNames(target: PaymentTarget) {
  const invoiceNumber = useDocumentValue((document) => findTargetInvoice(document, target)?.number);
  const customerId = useDocumentValue((document) => findTargetCustomerId(document, target));
  const customerName = useCustomerName(customerId);
  return { invoiceNumber, customerName };
}
