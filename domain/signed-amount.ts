import type { Formatter } from './formatter';

/** Uses the typographic minus sign, which is harder to overlook than the hyphen of Intl. */
export function formatSignedAmount(amount: number, { formatAmount }: Formatter): string {
  return amount < 0 ? `−${formatAmount(-amount)}` : formatAmount(amount);
}
