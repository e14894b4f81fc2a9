import type { BusinessDocument } from '../schemas/document';
import type { PaymentMethod } from '../schemas/payment';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  cheque: 'Cheque',
  other: 'Other',
};

export function getLastUsedMethod({ payments }: BusinessDocument): PaymentMethod {
  return payments.at(-1)?.method ?? 'cash';
}
