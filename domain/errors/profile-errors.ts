import type { NoDetails } from './common-errors';

export interface ProfileErrors {
  currencyLocked: NoDetails;
  currencyDecimalsDiffer: { currentCurrency: string };
  invoiceCounterLowered: { minimum: number };
  quoteCounterLowered: { minimum: number };
}
