import { groupAddressColumns, readAddress } from './address-columns';
import { type ColumnMapping, type CustomerField, normalizeHeader } from './column-mapping';
import { hasPhoneOrEmail, isPlaceholder, parseEmailCell, parsePhoneCell } from './contact-cells';

/** Everything that one row says about a customer, most important value first. */
export interface RowValues {
  name: string;
  phones: string[];
  emails: string[];
  addresses: string[];
  notes: string[];
}

const SECONDARY_HEADER_PATTERN = /\b(additional|secondary|alt|alternate|other|cc|[2-9])\b/;

/** Resolves the columns once, and returns the function that reads each row. */
export function createRowReader(headers: readonly string[], columnMapping: ColumnMapping) {
  const normalizedHeaders = headers.map(normalizeHeader);
  const addressGroups = groupAddressColumns(headers, columnMapping);

  const indexesByField = new Map<CustomerField | null, number[]>();
  const getRank = (index: number) =>
    Number(SECONDARY_HEADER_PATTERN.test(normalizedHeaders[index] ?? ''));
  for (const field of new Set(columnMapping)) {
    const indexes = [...columnMapping.keys()].filter((index) => columnMapping[index] === field);
    indexesByField.set(
      field,
      indexes.sort((left, right) => getRank(left) - getRank(right)),
    );
  }

  // Google marks a fax number in the column beside it: "Phone 1 - Label" for "Phone 1 - Value".
  const labelIndexes = normalizedHeaders.map((header) => {
    const prefix = header.replace(/ value$/, '');
    return normalizedHeaders.findIndex(
      (other) => other === `${prefix} label` || other === `${prefix} type`,
    );
  });

  return function readRow(cells: string[]): RowValues {
    function readCells(field: CustomerField): string[] {
      const values: string[] = [];
      for (const index of indexesByField.get(field) ?? []) {
        const cell = cells[index];
        const isFax = field === 'phone' && /fax/i.test(cells[labelIndexes[index] ?? -1] ?? '');
        if (cell && !isFax && !isPlaceholder(cell)) values.push(cell);
      }
      return values;
    }
    // A "Customer" column beside "Name" can hold an account number.
    function pickName(names: string[]): string {
      const name = names.length > 1 && names.find((text) => /\p{L}/u.test(text));
      return (name || (names[0] ?? '')).replace(/\s+/g, ' ');
    }
    const readName = (field: CustomerField) => pickName(readCells(field));

    // A "Contact" column holds a person in some sheets, and a phone or email in others.
    const contactTexts = readCells('contactName');
    const phoneTexts = [...readCells('phone'), ...contactTexts.filter(hasPhoneOrEmail)];
    const emailTexts = [...readCells('email'), ...phoneTexts.filter((text) => text.includes('@'))];

    const person = `${readName('firstName')} ${readName('lastName')}`.trim();
    const contact = pickName(contactTexts.filter((text) => !hasPhoneOrEmail(text))) || person;
    const company = readName('company');
    const name = readName('name') || contact || company;

    const phoneCells = phoneTexts.map(parsePhoneCell);
    const emailCells = emailTexts.map(parseEmailCell);
    const addresses = addressGroups.map((columns) =>
      readAddress(cells, columns, [name, contact, company]),
    );
    const streetAddresses = addresses.filter(({ hasStreet }) => hasStreet);
    const isOtherName = (otherName: string) =>
      !otherName.split(' ').every((word) => name.includes(word));

    return {
      name,
      phones: phoneCells.flatMap(({ values }) => values),
      emails: emailCells.flatMap(({ values }) => values),
      addresses: (streetAddresses.length > 0 ? streetAddresses : addresses)
        .map(({ text }) => text)
        .filter(Boolean),
      notes: [
        ...readCells('notes'),
        ...(isOtherName(company) ? [`Company: ${company}`] : []),
        ...(isOtherName(contact) ? [`Contact: ${contact}`] : []),
        ...phoneCells.flatMap(({ remarks }) => remarks.map((remark) => `Phone: ${remark}`)),
        ...emailCells.flatMap(({ remarks }) => remarks.map((remark) => `Email: ${remark}`)),
      ],
    };
  };
}
