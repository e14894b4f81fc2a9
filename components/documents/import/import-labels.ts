import type { CustomerField } from '@/lib/csv/import/column-mapping';
import { MAX_FIELD_LENGTHS, type SkipReason } from '@/lib/csv/import/skip-reasons';

export const IMPORT_TITLE = 'Import customers';

export const FIELD_LABELS: Record<CustomerField, string> = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  contactName: 'Contact person',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  city: 'City',
  state: 'State',
  postalCode: 'ZIP code',
  notes: 'Notes',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  missingName: 'No name',
  reportText: 'A heading or footer, not a customer',
  extraCells: 'More cells than there are columns',
  nameTooLong: `Name is over ${MAX_FIELD_LENGTHS.name} characters`,
  phoneTooLong: `Phone is over ${MAX_FIELD_LENGTHS.phone} characters`,
  emailTooLong: `Email is over ${MAX_FIELD_LENGTHS.email} characters`,
  addressTooLong: `Address is over ${MAX_FIELD_LENGTHS.address} characters`,
  notesTooLong: `Notes are over ${MAX_FIELD_LENGTHS.notes} characters`,
};

export function getColumnTitle(headers: readonly string[], columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}
