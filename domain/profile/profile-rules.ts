import { getCurrencyDecimalCount } from '../currencies';
import { DomainError } from '../errors/domain-error';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { BusinessProfile } from '../schemas/profile';
import { parsePaymentLink } from './payment-link';

export function isCurrencyLocked({ invoices, payments, expenses }: BusinessDocument): boolean {
  return invoices.length + payments.length + expenses.length > 0;
}

function hasStoredPrice({ quotes, jobs, haulItems, priceList }: BusinessDocument): boolean {
  const priceListEntries = priceList ? [...priceList.loadSteps, ...priceList.extras] : [];
  return (
    [...quotes, ...jobs].some(({ lines }) => lines.length > 0) ||
    haulItems.some(({ disposalFee, salePrice }) => disposalFee !== null || salePrice !== null) ||
    priceListEntries.some(({ price }) => price !== null)
  );
}

function assertCurrencyChangeAllowed(document: BusinessDocument, currency: string): void {
  const currentCurrency = document.profile.currency;
  if (currency === currentCurrency) return;
  if (isCurrencyLocked(document)) {
    throw new DomainError(
      'currencyLocked',
      `currency (${currentCurrency}) is locked by an invoice, payment or expense`,
      {},
    );
  }
  const hasSameDecimals =
    getCurrencyDecimalCount(currency) === getCurrencyDecimalCount(currentCurrency);
  if (!hasSameDecimals && hasStoredPrice(document)) {
    throw new DomainError(
      'currencyDecimalsDiffer',
      `currency (${currency}) has other decimals than the stored prices (${currentCurrency})`,
      { currentCurrency },
    );
  }
}

const COUNTER_ERROR_CODES = [
  ['nextInvoiceNo', 'invoiceCounterLowered'],
  ['nextQuoteNo', 'quoteCounterLowered'],
] as const;

export const updateProfile: Rule<Partial<BusinessProfile>> = (document, changes) => {
  const profile = { ...document.profile, ...changes };
  if (changes.paymentLink) profile.paymentLink = parsePaymentLink(changes.paymentLink);
  assertCurrencyChangeAllowed(document, profile.currency);
  for (const [counter, code] of COUNTER_ERROR_CODES) {
    const minimum = document.profile[counter];
    if (profile[counter] < minimum) {
      throw new DomainError(code, `${counter} (${profile[counter]}) is below ${minimum}`, {
        minimum,
      });
    }
  }
  return { ...document, profile };
};
