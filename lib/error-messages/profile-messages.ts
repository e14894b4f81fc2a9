import type { ProfileErrors } from '@/domain/errors/profile-errors';

import type { MessageTable } from './message-table';

export const CURRENCY_LOCKED_MESSAGE =
  'The currency is locked because you have invoices, payments or expenses in it.';

const describeLoweredCounter = ({ minimum }: { minimum: number }) =>
  `Enter ${minimum} or more, so that no number is used twice.`;

export const profileMessages: MessageTable<ProfileErrors> = {
  currencyLocked: () => CURRENCY_LOCKED_MESSAGE,
  currencyDecimalsDiffer: ({ currentCurrency }) =>
    `You have prices saved in ${currentCurrency}. Choose a currency with the same number of decimals.`,
  invalidPaymentLink: () =>
    'Enter a web link, such as venmo.com/u/your-name. Put a username or email under How to pay.',
  invoiceCounterLowered: describeLoweredCounter,
  quoteCounterLowered: describeLoweredCounter,
};
