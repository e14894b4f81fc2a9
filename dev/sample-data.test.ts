import { toDateString } from '@/domain/dates';
import { findConflicts } from '@/domain/jobs/job-conflicts';
import { getQuoteStatus } from '@/domain/quotes/quote-status';
import { calculateReceivables } from '@/domain/reports/receivables';
import { assertImportable } from '@/test/helpers/assert-importable';
import { NOW } from '@/test/helpers/factories';

import { createSampleDocument } from './sample-data';

const TODAY = toDateString(NOW);

function createSample(overrides = {}) {
  return createSampleDocument({ jobCount: 150, seed: 1, now: NOW, ...overrides });
}

function getDistinctValues(records, getValue) {
  return [...new Set(records.map(getValue))].sort();
}

test.each([0, 1, 2, 7, 29, 30, 150, 1500])(
  'creates an importable document of %i jobs',
  (jobCount) => {
    const document = createSample({ jobCount });

    expect(document.jobs).toHaveLength(jobCount);
    expect(() => assertImportable(document)).not.toThrow();
  },
);

test('gives equal documents for equal options', () => {
  expect(createSample()).toEqual(createSample());
});

test('gives different documents for different seeds', () => {
  expect(createSample({ seed: 2 }).jobs).not.toEqual(createSample().jobs);
});

test('uses UUIDs as record ids', () => {
  const uuidPattern = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-a[\da-f]{3}-[\da-f]{12}$/;

  expect(createSample().jobs.filter(({ id }) => !uuidPattern.test(id))).toEqual([]);
});

test('uses about 2 KB for each job', () => {
  const kilobytesPerJob = JSON.stringify(createSample({ jobCount: 1500 })).length / 1500 / 1024;

  expect(Math.round(kilobytesPerJob)).toBe(2);
});

test('books no truck or crew member twice', () => {
  const document = createSample({ jobCount: 1500 });

  expect(document.jobs.flatMap((job) => findConflicts(document, job))).toEqual([]);
});

test('dates no payment, refund or expense after today', () => {
  const { payments, refunds, expenses } = createSample({ jobCount: 1500 });

  expect([...payments, ...refunds, ...expenses].filter(({ date }) => date > TODAY)).toEqual([]);
});

describe.each([1, 2, 3, 4, 5])('with seed %i', (seed) => {
  const document = createSample({ seed });

  test('has jobs, invoices and quotes of every status', () => {
    expect({
      jobs: getDistinctValues(document.jobs, ({ status }) => status),
      invoices: getDistinctValues(document.invoices, ({ status, writeOff }) =>
        writeOff ? 'writtenOff' : status,
      ),
      quotes: getDistinctValues(document.quotes, (quote) => getQuoteStatus(quote, TODAY)),
    }).toEqual({
      jobs: ['cancelled', 'completed', 'in_progress', 'scheduled'],
      invoices: ['paid', 'partial', 'unpaid', 'void', 'writtenOff'],
      quotes: ['accepted', 'converted', 'declined', 'draft', 'expired', 'sent'],
    });
  });

  test('has a balance of every age', () => {
    const { owedByAge } = calculateReceivables(document, TODAY);

    expect(owedByAge.filter(({ value }) => value === 0)).toEqual([]);
  });

  test.each([
    ['a tip', 'payments', ({ tip }) => tip > 0],
    ['a deposit without an invoice', 'payments', ({ invoiceId }) => invoiceId === null],
    ['a batch payment', 'payments', ({ batchId }) => batchId !== null],
    ['an invoice refund', 'refunds', ({ invoiceId }) => invoiceId !== null],
  ])('has %s', (_description, collectionName, isMatch) => {
    expect(document[collectionName].some(isMatch)).toBe(true);
  });
});
