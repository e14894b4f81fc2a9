import {
  findTargetCustomerId,
  findTargetInvoice,
  type PaymentTarget,
} from '@/domain/billing/payment-targets';
import { findRecord } from '@/domain/records';

import { useDocumentValue } from '../useDocument';

/** invoiceNumber is undefined for the deposit of a job that has no invoice yet. */
export function useTargetNames(target: PaymentTarget) {
  const invoiceNumber = useDocumentValue((document) => findTargetInvoice(document, target)?.number);
  const customerName = useDocumentValue(
    (document) =>
      findRecord(document.customers, findTargetCustomerId(document, target))?.name ?? '',
  );
  return { invoiceNumber, customerName };
}
