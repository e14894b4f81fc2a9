import type { CollectionName } from '@/domain/backup/collections';
import { findRecord } from '@/domain/records';
import type { BusinessDocument } from '@/domain/schemas/document';

import { useDocumentValue } from './useDocument';

/** Reads one record, and re-renders only when it changes. Undefined when no record has id. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
) {
  return useDocumentValue((document) =>
    findRecord<BusinessDocument[Name][number]>(document[collection], id),
  );
}

/** An empty string when no customer has customerId. */
export function useCustomerName(customerId: string | undefined): string {
  return useDocumentValue(({ customers }) => findRecord(customers, customerId)?.name ?? '');
}
