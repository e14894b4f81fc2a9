import { getRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';

/** An imported invoice can have an empty billToName, which selects its customer's current name. */
export function getBillToName({ customers }: BusinessDocument, invoice: Invoice): string {
  return invoice.billToName || getRecord(customers, invoice.customerId).name;
}
