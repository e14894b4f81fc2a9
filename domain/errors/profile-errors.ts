import type { NoDetails } from './common-errors';

export interface ProfileErrors {
  currencyLocked: NoDetails;
  currencyDecimalsDiffer: { currentCurrency: string };
  invalidPaymentLink: NoDetails;
  invoiceCounterLowered: { minimum: number };
  quoteCounterLowered: { minimum: number };
}
