import { normalizeText } from '@/domain/text/text-search';

export type CustomerField =
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'contactName'
  | 'company'
  | 'phone'
  | 'email'
  | 'address'
  | 'city'
  | 'state'
  | 'postalCode'
  | 'notes';

/** The field that each column fills, by column index. Null ignores the column. */
export type ColumnMapping = readonly (CustomerField | null)[];

export const NAME_FIELDS: ColumnMapping = [
  'name',
  'firstName',
  'lastName',
  'contactName',
  'company',
];

/** Tested in order against a normalized header. The first match decides. */
const HEADER_PATTERNS: [RegExp, CustomerField | null][] = [
  [/^(is|has|do not|send|accepts?) |\b(fax|pager|telex|tty|assistants?|ext|extension)\b/, null],
  [/\b(label|type|status|country|date|since|opt|consent|marketing|subscri\w+|verified)\b/, null],
  [/\b(yomi|phonetic|web|website|ip|prefer\w+ contact|sent|enabled?)\b/, null],
  [
    /\b(notes?|comments?|memo|remarks?|instructions|notas|notizen)\b|^(description|details)$/,
    'notes',
  ],
  [
    /^((customer|client|contact|billing) )?((first|given|f|fore) ?name|first)$|^(vorname|prenom)$/,
    'firstName',
  ],
  [
    /^((customer|client|contact|billing) )?((last|family|l|sur) ?name|last)$|^(nachname|apellidos?)$/,
    'lastName',
  ],
  [/^(customer|client|display)s?( full| display)? ?names?$|^name of (customer|client)$/, 'name'],
  [
    /^(names?|customers?|clients?|cust( name)?|who|(home ?)?owner( name)?|nombre|nom|cliente|kunde)$/,
    'name',
  ],
  [/^(customer|client|name) (or )?(company|business|job|name)( name)?$/, 'name'],
  [/^(first (and )?last|last first)( name)?$/, 'name'],
  [/^(contact )?full ?name$|^((primary|main) )?contact( name| person)?$/, 'contactName'],
  [/^(company|business|organi[sz]ation|account)( \d)?( ?name)?$|^(firma|empresa)$/, 'company'],
  [/^contact (info|information|details)$|^(phone (or )?e ?mail|e ?mail (or )?phone)$/, 'phone'],
  [/\b(e ?mails?( ?address)?|correo|courriel)\b(?!.*name)|^mail$/, 'email'],
  [/\b(\w*phones?( ?number)?|mobile|cell|cellular|tel|ph|telefono?|celular)\b/, 'phone'],
  [/^((home|work|office|contact|main|primary|best) (number|no)|number|home|work)$/, 'phone'],
  [/\b(name|id)$|^address.* billing$/, null],
  [/\b(city|town|suburb|locality|ciudad|ville|ort)\b/, 'city'],
  [/\b(state|province|region|prov)$|^st$/, 'state'],
  [/\b(zip|zipcode|post ?code|postal|plz)\b(?! address)/, 'postalCode'],
  [
    /\b(address(es)?|addr|addy|street|apt|apartment|suite|unit|adresse|direccion|strasse)\b/,
    'address',
  ],
  [
    /^(bill|ship) to( \d)?$|^((job|service|pickup) )?(location|site)$|^(property|where)$/,
    'address',
  ],
];

const MAX_HEADER_LENGTH = 60;

/** `Address_1 postalCode (US)` gives `address 1 postal code`. */
export function normalizeHeader(header: string): string {
  return normalizeText(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/\(.*\)|'/g, '')
    .replace(/#/g, ' no ')
    .replace(/\d+/g, ' $& ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** True for text that holds an email address, a phone number or a house number. */
export function isDataText(text: string): boolean {
  return /@|\d{3}|^\d/.test(text);
}

function detectField(header: string): CustomerField | null {
  if (header.length > MAX_HEADER_LENGTH || isDataText(header)) return null;
  const normalizedHeader = normalizeHeader(header);
  return HEADER_PATTERNS.find(([pattern]) => pattern.test(normalizedHeader))?.[1] ?? null;
}

export function detectColumnMapping(headers: readonly string[]): ColumnMapping {
  const fields = headers.map(detectField);
  // Beside "Surname" and no first name column, "Name" is the first name.
  const lacksFirstName = fields.includes('lastName') && !fields.includes('firstName');
  return fields.map((field) => (lacksFirstName && field === 'name' ? 'firstName' : field));
}

export function hasNameColumn(columnMapping: ColumnMapping): boolean {
  return columnMapping.some((field) => NAME_FIELDS.includes(field));
}

/** A name field reads one column, so assigning it sets its previous column to null. */
export function assignColumn(
  columnMapping: ColumnMapping,
  columnIndex: number,
  field: CustomerField | null,
): ColumnMapping {
  return columnMapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && NAME_FIELDS.includes(field) ? null : currentField;
  });
}
