import type { Formatter } from '../formatter';
import type { LineItem } from '../schemas/fields';
import { UNIT_PLURALS } from './units';

/** `2 loads`. A unit that is not in UNIT_PLURALS is printed as stored. */
export function formatLineQuantity({ qty, unit }: LineItem, formatter: Formatter): string {
  const unitText = qty === 1 ? unit : (UNIT_PLURALS.get(unit) ?? unit);
  return `${formatter.formatDecimal(qty)} ${unitText}`.trim();
}

/** `2 loads × $150.00` */
export function formatLineDetail(line: LineItem, formatter: Formatter): string {
  return `${formatLineQuantity(line, formatter)} × ${formatter.formatAmount(line.unitPrice)}`;
}

/** `1/2 truck load and 1 more`, or an empty string when lines is empty. */
export function summarizeLines(lines: readonly LineItem[]): string {
  const description = lines[0]?.description ?? '';
  return lines.length > 1 ? `${description} and ${lines.length - 1} more` : description;
}
