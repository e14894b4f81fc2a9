import Papa from 'papaparse';

import { createFakeFiles } from '@/dev/fakes/fake-files';
import { createSampleDocument } from '@/dev/sample-data';
import { sumBy } from '@/domain/aggregation';
import { calculateOutstandingBalance } from '@/domain/billing/balances';
import { calculateReport } from '@/domain/reports/report';
import {
  createCustomer,
  createDocument,
  createExpense,
  createInvoice,
  createPayment,
  createRefund,
  NOW,
} from '@/test/helpers/factories';

import { listCsvExports } from './csv-export';
import { parseCustomerCsv } from './customer-import';
import { writeCsvFile } from './export/write-csv-file';

const TODAY = '2027-03-23';
const RANGE = { from: '2027-01-01', to: '2027-03-31' };

async function exportBytes(kind, document, locale = 'en-US') {
  const { cache } = createFakeFiles();
  const { fileName, table } = listCsvExports({ document, range: RANGE, today: TODAY }).find(
    (entry) => entry.kind === kind,
  );
  await writeCsvFile(fileName, table, { directory: cache, format: { currency: 'USD', locale } });
  return Buffer.from(cache.getBytes(fileName));
}

async function exportLines(kind, records, locale = undefined) {
  const bytes = await exportBytes(
    kind,
    createDocument({ customers: [createCustomer()], ...records }),
    locale,
  );
  return bytes.toString().split('\r\n').slice(1, -1);
}

describe('cells', () => {
  test('starts with the UTF-8 byte order mark', async () => {
    expect([...(await exportBytes('customers', createDocument())).subarray(0, 4)]).toEqual([
      0xef, 0xbb, 0xbf, 0x4e,
    ]);
  });

  test.each(['=SUM(A1)', '+A1', '-1+A1', '@A1', '=A1\nB'])(
    'writes the name %j as text',
    async (name) => {
      const [line] = await exportLines('customers', { customers: [createCustomer({ name })] });

      expect(line.startsWith(`"'${name}",`)).toBe(true);
    },
  );

  test('writes a refund as negative numbers', async () => {
    const lines = await exportLines('payments', {
      invoices: [createInvoice({ taxRatePct: 10, status: 'partial' })],
      payments: [createPayment({ amount: 11000, tip: 500 })],
      refunds: [createRefund({ amount: 5500 })],
    });

    expect(lines).toEqual([
      '2027-03-15,Payment,INV-0001,Dana Whitfield,Cash,,100.00,10.00,110.00,5.00,',
      '2027-03-20,Refund,INV-0001,Dana Whitfield,Cash,,-50.00,-5.00,-55.00,0.00,',
    ]);
  });

  test('uses semicolons where the decimal mark is a comma', async () => {
    expect(await exportLines('expenses', { expenses: [createExpense()] }, 'de-DE')).toEqual([
      '2027-03-23;Fuel;;;;;80,00;',
    ]);
  });

  test('lists a void invoice with zero amounts', async () => {
    expect(
      await exportLines('invoices', { invoices: [createInvoice({ status: 'void' })] }),
    ).toEqual([
      '2027-03-15,Invoice,INV-0001,Dana Whitfield,,2027-03-29,Void,No,0,0.00,0.00,0.00,0.00,0.00,0.00',
    ]);
  });

  test('writes customers that import unchanged', async () => {
    const fields = {
      name: 'Élodie "El" Núñez',
      phone: '+1 555 010 0142',
      email: 'e@example.com',
      address: '5 Oak, Elm',
      notes: '- Gate\nDog',
    };

    const bytes = await exportBytes(
      'customers',
      createDocument({ customers: [createCustomer(fields)] }),
    );

    expect((await parseCustomerCsv(bytes)).customers).toEqual([fields]);
  });
});

describe('totals of the sample data', () => {
  const document = createSampleDocument({ jobCount: 600, seed: 1, now: NOW });
  const report = calculateReport(document, RANGE, TODAY);
  const sumFigures = (section, ...keys) =>
    sumBy(
      report[section].filter(({ key }) => keys.includes(key)),
      ({ value }) => value,
    );

  test.each([
    ['payments', 'Amount', sumFigures('profitParts', 'payments', 'refunds')],
    ['payments', 'Sales tax', sumFigures('collectedSales', 'tax')],
    ['invoices', 'Sales tax', sumFigures('invoicedSales', 'tax')],
    ['invoices', 'Before tax', sumFigures('invoicedSales', 'taxable', 'exempt', 'untaxed')],
    ['expenses', 'Amount', -sumFigures('profitParts', 'expenses')],
    ['items', 'Sale price', sumFigures('profitParts', 'resale')],
    ['items', 'Disposal fee', -sumFigures('profitParts', 'itemFees')],
    ['customers', 'Balance today', calculateOutstandingBalance(document)],
  ])('the %s column %s sums to the figure of the report', async (kind, header, expectedSum) => {
    const { data } = Papa.parse((await exportBytes(kind, document)).toString(), {
      header: true,
      skipEmptyLines: true,
    });

    expect(expectedSum).toBeGreaterThan(0);
    expect(sumBy(data, (row) => Math.round(Number(row[header]) * 100))).toBe(expectedSum);
  });
});

test('counts the rows that each file has', () => {
  const document = createSampleDocument({ jobCount: 150, seed: 1, now: NOW });

  const tables = listCsvExports({ document, range: RANGE, today: TODAY }).map(({ table }) => table);

  expect(tables.map((table) => table.rowCount)).toEqual(
    tables.map((table) => table.listRows().length),
  );
});
