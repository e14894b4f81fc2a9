import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { calculateStatement, STATEMENT_ENTRY_LABELS } from '@/domain/customers/statement';
import type { DateRange } from '@/domain/dates';
import { joinDetails } from '@/domain/formatter';
import { getRecord } from '@/domain/records';
import { createPeriodFromRange, formatPeriod } from '@/domain/reports/period';

import { markup } from './markup';
import type { PageContent } from './page';
import { renderPaymentOptions } from './payment-options';
import type { PdfContext } from './pdf-context';
import { renderAmount, renderFieldPanel, renderSummary, renderTable } from './sections';

interface StatementRow {
  date: string;
  text: string;
  amount: number | null;
  balance: number;
}

export async function createStatementPage(
  { customerId, range }: { customerId: string; range: DateRange },
  { document, formatter, today }: PdfContext,
): Promise<PageContent> {
  const { formatAmount, formatDate } = formatter;
  const customer = getRecord(document.customers, customerId);
  const statement = calculateStatement(document, customerId, range);
  const { openingBalance, closingBalance, heldDeposit } = statement;
  const rows: StatementRow[] = [
    { date: range.from, text: 'Opening balance', amount: null, balance: openingBalance },
    ...statement.entries.map(({ kind, invoice, method, date, amount, balance }) => {
      const text = joinDetails(
        STATEMENT_ENTRY_LABELS[kind],
        invoice.number,
        method && PAYMENT_METHOD_LABELS[method],
        kind === 'invoice' && invoice.poNumber && `PO number ${invoice.poNumber}`,
      );
      return { date, text, amount, balance };
    }),
  ];

  return {
    name: `Statement ${range.to} ${customer.name}`,
    heading: 'Statement',
    subheading: formatPeriod(createPeriodFromRange(range), formatter),
    body: [
      renderFieldPanel([
        { label: 'Statement for', value: customer.name, detail: customer.address },
        { label: 'From', value: formatDate(range.from) },
        { label: 'To', value: formatDate(range.to) },
        { label: 'Prepared', value: formatDate(today) },
      ]),
      renderTable<StatementRow>(
        [
          { label: 'Date', kind: 'date', renderCell: ({ date }) => formatDate(date) },
          { label: 'Activity', kind: 'text', renderCell: ({ text }) => text },
          {
            label: 'Amount',
            kind: 'number',
            renderCell: ({ amount }) => amount !== null && formatAmount(amount),
          },
          {
            label: 'Balance',
            kind: 'number',
            prefix: 'Balance',
            renderCell: ({ balance }) => formatAmount(balance),
          },
        ],
        rows,
      ),
      renderSummary(
        [
          renderAmount('Closing balance', formatAmount(closingBalance), 'result'),
          heldDeposit > 0 && [
            renderAmount('Deposit held', formatAmount(heldDeposit)),
            markup`<p class="detail">Not part of the balance. It counts as paid when its job is invoiced.</p>`,
          ],
        ],
        closingBalance > 0 && (await renderPaymentOptions(document.profile)),
      ),
    ],
  };
}
