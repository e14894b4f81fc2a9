import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { ImportedCustomer } from '@/domain/customers/customer-import';

import type { RowValues } from './row-reader';

export type SkipReason =
  'missingName' | 'reportText' | 'extraCells' | `${keyof ImportedCustomer}TooLong`;

export const MAX_FIELD_LENGTHS = {
  name: MAX_NAME_LENGTH,
  phone: MAX_NAME_LENGTH,
  email: MAX_NAME_LENGTH,
  address: MAX_DESCRIPTION_LENGTH,
  notes: MAX_NOTES_LENGTH,
} satisfies Record<keyof ImportedCustomer, number>;

const FIELDS = Object.keys(MAX_FIELD_LENGTHS) as (keyof ImportedCustomer)[];

/** Totals, counts, timestamps and page marks. A customer such as "Total Fitness" matches none. */
const FOOTER_PATTERNS = [
  /^(grand |sub-?)?totals?(\W*$|\W+\d|:| for | (customers|clients|contacts|records|rows)\b)/i,
  /^\d+ (customers|clients|contacts|records|rows)\b/i,
  /^((report )?(generated|exported|printed)( (on|at|by|from|with) |.*\d|:)|page \d|end of (report|list|file)|(source|notes?):|# )/i,
  /\b\d{1,2}:\d\d\b|^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}$/,
];

export function findRowSkipReason(
  cells: string[],
  headers: string[],
  values: RowValues,
): SkipReason | null {
  const { name, phones, emails, addresses } = values;
  const firstText = cells.find(Boolean) ?? '';
  const hasDetails = phones.length + emails.length + addresses.length > 0;
  const isFooter =
    !hasDetails && FOOTER_PATTERNS.some((pattern) => pattern.test(name || firstText));
  const isRepeatedHeader = headers.every((header, index) => header === cells[index]);

  if (isFooter || isRepeatedHeader) return 'reportText';
  // An unquoted delimiter has shifted the cells, so their columns are unknown.
  if (cells.length > headers.length && cells.slice(headers.length).some(Boolean))
    return 'extraCells';
  return /[\p{L}\p{N}]/u.test(name) ? null : 'missingName';
}

export function findLengthSkipReason(customer: ImportedCustomer): SkipReason | null {
  const longField = FIELDS.find((field) => customer[field].length > MAX_FIELD_LENGTHS[field]);
  return longField ? `${longField}TooLong` : null;
}
