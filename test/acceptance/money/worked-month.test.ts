import { getRecord } from '@/domain/records';
import { calculateDiversion } from '@/domain/reports/diversion';
import { calculateJobProfit } from '@/domain/reports/job-profit';
import { calculateTrend } from '@/domain/reports/profit-trend';
import { summarizeQuoteOutcomes } from '@/domain/reports/quote-outcomes';
import { calculateReport } from '@/domain/reports/report';
import { WORKED_MONTH } from '@/test/fixtures/worked-month';
import { assertImportable } from '@/test/helpers/assert-importable';

// Every expected value was calculated by hand from the fixture. The tax within each payment and
// refund is the change in round(net paid × tax ÷ total):
//
//   date   record              amount  round(net paid × tax ÷ total)        tax  before tax
//   02-25  deposit, invoice 1  100.00  100.00 × 28.88 ÷ 378.88 =  7.62     7.62       92.38
//   03-02  invoice 1           278.88  378.88 × 28.88 ÷ 378.88 = 28.88    21.26      257.62
//   03-03  invoice 7            50.00   50.00 ×  8.25 ÷ 108.25 =  3.81     3.81       46.19
//   03-06  invoice 2           100.00  100.00 × 20.63 ÷ 270.63 =  7.62     7.62       92.38
//   03-10  refund, invoice 1   −50.00  328.88 × 28.88 ÷ 378.88 = 25.07    −3.81      −46.19
//   03-12  invoice 4           162.38  162.38 × 12.38 ÷ 162.38 = 12.38    12.38      150.00
//   03-16  invoice 6            50.00   50.00 × 16.50 ÷ 216.50 =  3.81     3.81       46.19
//   03-20  invoice 3           400.00  exempt                              0.00      400.00
//   03-25  deposit, job 8      150.00  150.00 × 39.19 ÷ 514.19 = 11.43    11.43      138.57
//   03-28  refund, job 8       −30.00  120.00 × 39.19 ÷ 514.19 =  9.15    −2.28      −27.72

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const report = calculateReport(WORKED_MONTH, MARCH, '2027-03-31');

function getValues(figures) {
  return Object.fromEntries(figures.map(({ key, value }) => [key, value]));
}

function getJobProfit(jobId) {
  return calculateJobProfit(WORKED_MONTH, getRecord(WORKED_MONTH.jobs, jobId));
}

test('the fixture satisfies the rules of a backup import', () => {
  expect(() => assertImportable(WORKED_MONTH)).not.toThrow();
});

test('profit has six parts', () => {
  expect(getValues(report.profitParts)).toEqual({
    payments: 119126, // 278.88 + 50 + 100 + 162.38 + 50 + 400 + 150
    refunds: -8000, // 50 + 30
    tax: -5422, // 21.26 + 3.81 + 7.62 − 3.81 + 12.38 + 3.81 + 11.43 − 2.28
    resale: 14500, // dresser 85 + January's bike 60
    expenses: -53735, // 45 + 100.01 + 80 + 300 + 12.34
    itemFees: -3000, // sofa 20 + TV 10; a ticket includes the mattresses' 30
  });
});

test('profit is the sum of its parts', () => {
  // 1191.26 − 80 − 54.22 + 145 − 537.35 − 30
  expect(getValues(report.profit)).toEqual({ total: 63469 });
});

test('profit by truck has an unassigned row', () => {
  expect(getValues(report.profitByTruck)).toEqual({
    'truck-1': 62261, // 257.62 + 46.19 − 46.19 + 400 + 145 − 100.01 − 80
    'truck-2': 17208, // 92.38 + 46.19 + 138.57 − 27.72 − 20 − 45 − 12.34
    unassigned: -16000, // 150 − 10 − 300
  });
});

test('profit by week follows the date of each record', () => {
  const { points } = calculateTrend(report.profit[0].entries, MARCH);

  expect(points.map(({ value }) => value)).toEqual([
    39119, // 257.62 + 46.19 + 92.38 + 60 − 20 − 45
    -8620, // −46.19 + 150 − 10 − 100.01 − 80
    23119, // 46.19 + 400 + 85 − 300
    11085, // 138.57 − 27.72
    -1234,
  ]);
});

test('expenses are grouped by category', () => {
  expect(getValues(report.expensesByCategory)).toEqual({
    disposal: 14501, // 45 + 100.01
    fuel: 8000,
    labor: 30000,
    repairs: 0, // dated February 28
    other: 1234,
  });
});

test('invoiced sales omit the void invoice and subtract the invoice refund', () => {
  expect(getValues(report.invoicedSales)).toEqual({
    taxable: 90381, // 350 + 250 + 150 + 200 − 46.19
    exempt: 60000,
    untaxed: 0,
    tax: 7458, // 28.88 + 20.63 + 12.38 + 16.50 − 3.81
  });
});

test('collected sales follow the payments and refunds', () => {
  expect(getValues(report.collectedSales)).toEqual({
    taxable: 65704, // 257.62 + 46.19 + 92.38 − 46.19 + 150 + 46.19 + 138.57 − 27.72
    exempt: 40000,
    untaxed: 0,
    tax: 5422,
  });
});

test('money owed is grouped by days past due', () => {
  expect(getValues(report.owedByAge)).toEqual({
    notDue: 20000, // invoice 3: 600 − 400
    days1To30: 17063, // invoice 2, 12 days: 270.63 − 100; invoice 6 is written off
    days31To60: 8000, // invoice 8, 44 days
    days61To90: 5825, // invoice 7, 72 days: 108.25 − 50
    over90Days: 4500, // invoice 9, 120 days
  });
});

test('money owed is grouped by customer', () => {
  expect(getValues(report.owedByCustomer)).toEqual({
    ray: 21563, // 170.63 + 45
    trust: 20000,
    pinecrest: 13825, // 80 + 58.25
  });
});

test('payments by method exclude tips', () => {
  expect(getValues(report.paymentsByMethod)).toEqual({
    cash: 32888, // 278.88 + 50
    card: 25000, // 100 + 150
    transfer: 16238,
    cheque: 45000, // 50 + 400
    other: 0,
  });
});

test('each crew member has the jobs and minutes of the completed jobs', () => {
  expect(report.crewMinutes.map(({ key, entries, value }) => [key, entries.length, value])).toEqual(
    [
      ['marcus', 2, 300], // 120 + 180
      ['teo', 3, 255], // 120 + 90 + 45
      ['jess', 3, 195], // 90 + 60 + 45
      ['unassigned', 1, 60],
    ],
  );
});

test('tips are split evenly over the crew', () => {
  // 20.01 over two people, and 5.00 on the job without a crew.
  expect(getValues(report.crewTips)).toEqual({ marcus: 1001, teo: 1000, unassigned: 500 });
});

test('quotes are counted by outcome, without the draft', () => {
  // Lost: two declined and one expired. 2 ÷ 6 = 33.3%.
  expect(getValues(report.quoteOutcomes)).toEqual({ won: 2, open: 1, lost: 3 });
  expect(summarizeQuoteOutcomes(report.quoteOutcomes).wonPercent).toBe(33);
});

test('items are counted by quantity and fate', () => {
  // (1 + 3 + 3) ÷ 12 = 58.3%.
  expect(getValues(report.itemsByFate)).toEqual({ resale: 1, disposal: 5, recycle: 3, donate: 3 });
  expect(calculateDiversion(report.itemsByFate).divertedPercent).toBe(58);
});

test.each([
  ['a refund, resale and included fees', 'job-1', 33880], // 350 − 46.19 + 85 − 50.01
  ['a discount and separate fees', 'job-2', 18500], // 250 − 20 − 45
  ['an exempt customer', 'job-3', 55000], // 600 − 50
  ['a void invoice', 'job-5', 0],
  ['a write-off', 'job-6', 4619], // 200 − (166.50 − 12.69)
  ['a refunded deposit and no invoice', 'job-8', 47500],
])('job profit accounts for %s', (_description, jobId, expectedProfit) => {
  expect(getJobProfit(jobId).profit).toBe(expectedProfit);
});
