import { toDateString } from '../dates';
import { DomainError } from '../errors/domain-error';

export function assertNotFutureDate(date: string, now: Date): void {
  const today = toDateString(now);
  if (date <= today) return;
  throw new DomainError('dateInFuture', `date (${date}) is after today (${today})`, {});
}
