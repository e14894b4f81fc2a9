import { DomainError, type ErrorCode, type ErrorDetails } from '@/domain/errors/domain-error';
import type { Formatter } from '@/domain/formatter';

import { backupMessages } from './backup-messages';
import { billingMessages } from './billing-messages';
import { commonMessages } from './common-messages';
import { csvMessages } from './csv-messages';
import { expenseMessages } from './expense-messages';
import { itemMessages } from './item-messages';
import { jobMessages } from './job-messages';
import type { MessageTable } from './message-table';
import { priceListMessages } from './price-list-messages';
import { profileMessages } from './profile-messages';
import { quoteMessages } from './quote-messages';

const messages: MessageTable<ErrorDetails> = {
  ...backupMessages,
  ...billingMessages,
  ...commonMessages,
  ...csvMessages,
  ...expenseMessages,
  ...itemMessages,
  ...jobMessages,
  ...priceListMessages,
  ...profileMessages,
  ...quoteMessages,
};

function describeDomainError<Code extends ErrorCode>(
  error: DomainError<Code>,
  formatter: Formatter,
): string {
  return messages[error.code](error.details, formatter);
}

/** Returns the text that the user reads for any thrown value. */
export function describeError(error: unknown, formatter: Formatter): string {
  return error instanceof DomainError
    ? describeDomainError<ErrorCode>(error, formatter)
    : 'That didn’t work. Please try again.';
}
