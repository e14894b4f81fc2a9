import type * as z from 'zod';

import { formatCount } from '@/domain/formatter';
import type { NumberTextProblem } from '@/domain/text/number-text';

const limitFormat = new Intl.NumberFormat();

/** Returns the user's text for a failed schema check, which is shown under its field. */
export const describeFieldIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return 'Please fill this in.';
  }
  if (issue.code === 'too_big') {
    const limit = limitFormat.format(issue.maximum);
    if (issue.origin === 'string') return `Keep this to ${limit} characters or fewer.`;
    return issue.origin === 'array' ? `You can have up to ${limit}.` : `Enter ${limit} or less.`;
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
    return issue.inclusive ? `Enter ${issue.minimum} or more.` : 'Enter more than zero.';
  }
  return 'Check this entry.';
};

export function describeNumberProblem(
  problem: NumberTextProblem,
  { decimalCount, maximumText }: { decimalCount: number; maximumText?: string },
): string {
  switch (problem) {
    case 'notANumber':
      return 'Enter a number, using digits only.';
    case 'negative':
      return 'Leave out the minus sign.';
    case 'tooManyDecimals':
      return decimalCount === 0
        ? 'Enter a whole number.'
        : `Use at most ${formatCount(decimalCount, 'decimal')}.`;
    case 'tooLarge':
      return `Enter ${maximumText} or less.`;
  }
}
