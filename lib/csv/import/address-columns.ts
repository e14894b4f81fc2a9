import { type ColumnMapping, normalizeHeader } from './column-mapping';
import { isPlaceholder } from './contact-cells';

type AddressField = 'address' | 'city' | 'state' | 'postalCode';

/** The column indexes of one address, such as the billing address. */
export type AddressColumns = Record<AddressField, number[]>;

const QUALIFIER_PATTERN =
  /\b(bill|ship|service|home|business|work|other|mail|property|pickup|job)|^address (\d+) [a-z]/;

const LATER_LINE_PATTERN = /[2-9]$|\b(apt|apartment|suite|unit|extended|box)\b/;

/** `Billing Street 2` gives `bill`, `Address_2 City` gives `2`, and `Address 2` gives nothing. */
function getQualifier(header = ''): string {
  const [, word, number] = QUALIFIER_PATTERN.exec(normalizeHeader(header)) ?? [];
  return word ?? number ?? '';
}

export function groupAddressColumns(
  headers: readonly string[],
  columnMapping: ColumnMapping,
): AddressColumns[] {
  const groups = new Map<string, AddressColumns>();
  const isLaterLine = (index: number) =>
    LATER_LINE_PATTERN.test(normalizeHeader(headers[index] ?? ''));
  const streetQualifiers = headers
    .filter((_header, index) => columnMapping[index] === 'address' && !isLaterLine(index))
    .map(getQualifier);
  let qualifier = streetQualifiers[0] ?? '';

  columnMapping.forEach((field, index) => {
    if (field !== 'address' && field !== 'city' && field !== 'state' && field !== 'postalCode') {
      return;
    }
    // In "Service address, Apt, City" the last two belong to the street before them.
    const ownQualifier = getQualifier(headers[index]);
    if (streetQualifiers.includes(ownQualifier)) qualifier = ownQualifier;
    const group = groups.get(qualifier) ?? { address: [], city: [], state: [], postalCode: [] };
    group[field].push(index);
    groups.set(qualifier, group);
  });
  for (const { address } of groups.values()) {
    address.sort((left, right) => Number(isLaterLine(left)) - Number(isLaterLine(right)));
  }
  return [...groups.values()];
}

function containsWords(text: string, words: string): boolean {
  const padWords = (value: string) => ` ${value.replace(/[\s,]+/g, ' ').toLowerCase()} `;
  return padWords(text).includes(padWords(words));
}

/** Joins the parts on one line. names are removed, since QuickBooks starts with them. */
export function readAddress(cells: string[], columns: AddressColumns, names: string[]) {
  const readParts = (indexes: number[]) =>
    indexes
      .map((index) => (cells[index] ?? '').split(':::')[0] ?? '')
      .filter(Boolean)
      .map((cell) => cell.split('\n').map((line) => line.trim().replace(/,$/, '')))
      .map((lines) => lines.filter((line) => !names.includes(line) && !isPlaceholder(line)))
      .map((lines) => lines.join(', '))
      .filter(Boolean);

  let streets = readParts(columns.address);
  let [city, state, postalCode] = [columns.city, columns.state, columns.postalCode].map(
    (indexes) => readParts(indexes)[0],
  );
  // Google and Outlook write the whole address beside its parts.
  const wholeAddress = streets.find(
    (street) =>
      (city && street.includes(`, ${city}`)) ||
      streets.some((other) => other !== street && street.startsWith(`${other},`)),
  );
  if (wholeAddress) {
    const isMissing = (part?: string) => part && !containsWords(wholeAddress, part);
    streets = [wholeAddress, ...streets.filter(isMissing)];
    [city, state, postalCode] = [city, state, postalCode].map((part) =>
      isMissing(part) ? part : '',
    );
  }
  const region = [state, postalCode].filter(Boolean).join(' ');
  return {
    text: [...streets, city, region].filter(Boolean).join(', '),
    hasStreet: streets.length > 0,
  };
}
