import fc from 'fast-check';

import { sumAmounts, sumBy } from '@/domain/aggregation';
import {
  calculateCustomerBalance,
  calculateNetDeposit,
  calculateOutstandingBalance,
} from '@/domain/billing/balances';
import { calculateRevenue } from '@/domain/billing/revenue';
import { calculateStatement } from '@/domain/customers/statement';
import { addDays, countDaysBetween } from '@/domain/dates';
import { getFigure, sumValues } from '@/domain/reports/figures';
import { calculateReport } from '@/domain/reports/report';
import { calculateTotals } from '@/domain/totals';
import { assertImportable } from '@/test/helpers/assert-importable';

import { applySteps, FIRST_DATE, stepsArbitrary } from './histories';
import { OPERATIONS } from './operations';

const RUN_OPTIONS = { seed: 20270323, numRuns: 100 };
const EARLIEST_DATE = '2026-01-01';

/** Checks the final state of random histories. earlyRange and lateRange divide wholeRange. */
function assertInvariant(checkState) {
  const property = fc.property(stepsArbitrary, (steps) => {
    const { document, today } = applySteps(steps);
    const middleDate = addDays(FIRST_DATE, Math.floor(countDaysBetween(FIRST_DATE, today) / 2));
    checkState({
      document,
      getReport: (range) => calculateReport(document, range, today),
      wholeRange: { from: EARLIEST_DATE, to: today },
      earlyRange: { from: EARLIEST_DATE, to: addDays(middleDate, -1) },
      lateRange: { from: middleDate, to: today },
    });
  });
  fc.assert(property, RUN_OPTIONS);
}

test('the histories apply every operation', () => {
  const histories = fc.sample(stepsArbitrary, RUN_OPTIONS).map(applySteps);

  const appliedNames = new Set(histories.flatMap((history) => history.appliedNames));

  expect(Object.keys(OPERATIONS).filter((name) => !appliedNames.has(name))).toEqual([]);
});

test('the document passes the validation of a backup import', () => {
  assertInvariant(({ document }) => assertImportable(document));
});

test('no invoice number repeats', () => {
  assertInvariant(({ document: { invoices } }) => {
    expect(new Set(invoices.map(({ number }) => number)).size).toBe(invoices.length);
  });
});

test('customer balances sum to outstanding', () => {
  assertInvariant(({ document }) => {
    const balanceSum = sumBy(document.customers, ({ id }) =>
      calculateCustomerBalance(document, id),
    );

    expect(balanceSum).toBe(calculateOutstandingBalance(document));
  });
});

test.each(['owedByAge', 'owedByCustomer'])('the rows of %s sum to outstanding', (section) => {
  assertInvariant(({ document, getReport, lateRange }) => {
    expect(sumValues(getReport(lateRange)[section])).toBe(calculateOutstandingBalance(document));
  });
});

test('a statement opens with the previous closing balance and closes with the balance owed', () => {
  assertInvariant(({ document, earlyRange, lateRange }) => {
    for (const { id } of document.customers) {
      const { openingBalance, entries, closingBalance } = calculateStatement(
        document,
        id,
        lateRange,
      );

      expect(openingBalance).toBe(calculateStatement(document, id, earlyRange).closingBalance);
      expect(openingBalance + sumAmounts(entries)).toBe(closingBalance);
      expect(closingBalance).toBe(calculateCustomerBalance(document, id));
    }
  });
});

test('statements hold the net deposits of the jobs without an invoice', () => {
  assertInvariant(({ document, wholeRange }) => {
    const statements = document.customers.map(({ id }) =>
      calculateStatement(document, id, wholeRange),
    );
    const uninvoicedJobs = document.jobs.filter(({ invoiceId }) => !invoiceId);

    expect(sumBy(statements, ({ heldDeposit }) => heldDeposit)).toBe(
      sumBy(uninvoicedJobs, ({ id }) => calculateNetDeposit(document, id)),
    );
  });
});

test('the shares of a disposal expense sum to its amount', () => {
  assertInvariant(({ document }) => {
    for (const { amount, disposal } of document.expenses) {
      if (disposal?.shares.length) expect(sumAmounts(disposal.shares)).toBe(amount);
    }
  });
});

test('the crew’s shares sum to the tips', () => {
  assertInvariant(({ document, getReport, wholeRange }) => {
    expect(sumValues(getReport(wholeRange).crewTips)).toBe(
      sumBy(document.payments, ({ tip }) => tip),
    );
  });
});

test.each(['profitByTruck', 'profitParts'])('the rows of %s sum to profit', (section) => {
  assertInvariant(({ getReport, lateRange }) => {
    const report = getReport(lateRange);

    expect(sumValues(report[section])).toBe(sumValues(report.profit));
  });
});

test('collected sales and their tax sum to revenue', () => {
  assertInvariant(({ document, getReport, lateRange }) => {
    expect(sumValues(getReport(lateRange).collectedSales)).toBe(
      calculateRevenue(document, lateRange),
    );
  });
});

test.each([
  ['profit', 'total'],
  ['collectedSales', 'tax'],
  ['invoicedSales', 'tax'],
])('%s.%s of two adjacent periods sums to that of the whole', (section, key) => {
  assertInvariant(({ getReport, earlyRange, lateRange, wholeRange }) => {
    const getValue = (range) => getFigure(getReport(range)[section], key).value;

    expect(getValue(earlyRange) + getValue(lateRange)).toBe(getValue(wholeRange));
  });
});

test('the tax collected on a paid invoice without refunds is its tax', () => {
  assertInvariant(({ document, getReport, wholeRange }) => {
    const { entries } = getFigure(getReport(wholeRange).collectedSales, 'tax');
    const hasRefund = ({ id, jobId }) =>
      document.refunds.some((refund) => refund.invoiceId === id || refund.jobId === jobId);

    for (const invoice of document.invoices) {
      if (invoice.status !== 'paid' || hasRefund(invoice)) continue;
      const paymentIds = document.payments
        .filter(({ invoiceId }) => invoiceId === invoice.id)
        .map(({ id }) => id);
      const invoiceEntries = entries.filter(({ recordId }) => paymentIds.includes(recordId));

      expect(sumValues(invoiceEntries)).toBe(calculateTotals(invoice).tax);
    }
  });
});
