import type { BackupErrors } from './backup-errors';
import type { BillingErrors } from './billing-errors';
import type { CommonErrors } from './common-errors';
import type { CsvErrors } from './csv-errors';
import type { ExpenseErrors } from './expense-errors';
import type { ItemErrors } from './item-errors';
import type { JobErrors } from './job-errors';
import type { PriceListErrors } from './price-list-errors';
import type { ProfileErrors } from './profile-errors';
import type { QuoteErrors } from './quote-errors';

/** Maps each error code to the values that its user-facing message needs. */
export type ErrorDetails = BackupErrors &
  BillingErrors &
  CommonErrors &
  CsvErrors &
  ExpenseErrors &
  ItemErrors &
  JobErrors &
  PriceListErrors &
  ProfileErrors &
  QuoteErrors;

export type ErrorCode = keyof ErrorDetails;

/** A rejected operation. message is for developers; the user's text is in lib/error-messages. */
export class DomainError<Code extends ErrorCode = ErrorCode> extends Error {
  override readonly name = 'DomainError';
  readonly code: Code;
  readonly details: ErrorDetails[Code];

  constructor(code: Code, message: string, details: ErrorDetails[Code], options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  code: Code,
): error is DomainError<Code> {
  return error instanceof DomainError && error.code === code;
}
