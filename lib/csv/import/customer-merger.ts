import {
  getAddressKey,
  type ImportedCustomer,
  listContactKeys,
} from '@/domain/customers/customer-import';
import { getPhoneKey } from '@/domain/text/phone-number';
import { normalizeText } from '@/domain/text/text-search';

import type { RowValues } from './row-reader';

export interface CustomerRow extends RowValues {
  rowNumber: number;
}

function listDistinctValues(values: string[], getKey: (value: string) => string): string[] {
  if (values.length < 2) return values;
  const valuesByKey = new Map<string, string>();
  for (const value of values) {
    const key = getKey(value);
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()];
}

/** Keeps the first phone, email and address of rows, and moves the further ones into the notes. */
export function mergeRows(name: string, rows: RowValues[]): ImportedCustomer {
  const collectValues = (key: Exclude<keyof RowValues, 'name'>, getKey = normalizeText) =>
    listDistinctValues(
      rows.flatMap((row) => row[key]),
      getKey,
    );
  const [phone = '', ...otherPhones] = collectValues('phones', getPhoneKey);
  const [email = '', ...otherEmails] = collectValues('emails');
  const [address = '', ...otherAddresses] = collectValues('addresses');
  const notes = [
    ...collectValues('notes'),
    ...otherPhones.map((value) => `Other phone: ${value}`),
    ...otherEmails.map((value) => `Other email: ${value}`),
    ...otherAddresses.map((value) => `Other address: ${value}`),
  ];
  return { name, phone, email, address, notes: notes.join('\n') };
}

function listRowKeys({ name, phones, emails, addresses }: RowValues): string[] {
  const contactKeys = listContactKeys(name, phones, emails);
  return contactKeys.length > 0 ? contactKeys : addresses.map((text) => getAddressKey(name, text));
}

/** Groups the rows of one customer, also where only a third row links two others (union-find). */
export function createRowGrouper() {
  const rows: CustomerRow[] = [];
  const rowsByKey = new Map<string, CustomerRow>();
  const earlierRows = new Map<CustomerRow, CustomerRow>();

  function findFirstRow(row: CustomerRow): CustomerRow {
    let firstRow = row;
    for (let next = earlierRows.get(row); next; next = earlierRows.get(next)) firstRow = next;
    return firstRow;
  }

  function linkRows(left: CustomerRow, right: CustomerRow) {
    if (left.rowNumber < right.rowNumber) earlierRows.set(right, left);
    if (right.rowNumber < left.rowNumber) earlierRows.set(left, right);
  }

  return {
    addRow(row: CustomerRow) {
      rows.push(row);
      for (const key of listRowKeys(row)) {
        const matchingRow = rowsByKey.get(key);
        if (matchingRow) linkRows(findFirstRow(matchingRow), findFirstRow(row));
        else rowsByKey.set(key, row);
      }
    },
    /** Groups and their rows are in file order. */
    listGroups() {
      const groups = new Map<CustomerRow, [CustomerRow, ...CustomerRow[]]>();
      for (const row of rows) {
        const group = groups.get(findFirstRow(row));
        if (group) group.push(row);
        else groups.set(row, [row]);
      }
      return [...groups.values()];
    },
  };
}
