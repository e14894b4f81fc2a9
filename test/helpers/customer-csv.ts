import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DIRECTORY = path.join(__dirname, '../fixtures/customer-csv');

export const CUSTOMER_CSV_NAMES = readdirSync(DIRECTORY);

export function readCustomerCsv(fileName) {
  return new Uint8Array(readFileSync(path.join(DIRECTORY, fileName)));
}
