import { PAYMENT_METHOD_LABELS } from '@/domain/billing/payment-methods';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/expenses/expense-labels';
import { formatCount, formatDuration, type Formatter } from '@/domain/formatter';
import { ITEM_FATE_LABELS } from '@/domain/items/item-text';
import { findRecord } from '@/domain/records';
import type { QuoteOutcome } from '@/domain/reports/quote-outcomes';
import type { AgeBucket } from '@/domain/reports/receivables';
import type { Report, ReportSection } from '@/domain/reports/report';
import type { SalesTaxKey } from '@/domain/reports/sales-tax';
import type { BusinessDocument } from '@/domain/schemas/document';

interface SectionFormat {
  title: string;
  /** The label of each key, or the collection whose record ids the keys are. */
  labels: Record<string, string> | 'trucks' | 'crewMembers' | 'customers';
  /** Says how a record's value differs from its face amount. */
  note?: string;
  isAsOfToday?: boolean;
  /** Omitted for amounts. */
  formatValue?: (value: number) => string;
}

const BEFORE_TAX_NOTE = 'Payments are shown before tax.';

const PROFIT_PART_LABELS: Record<Report['profitParts'][number]['key'], string> = {
  payments: 'Payments received',
  refunds: 'Refunds',
  tax: 'Sales tax collected',
  resale: 'Resale',
  expenses: 'Dump fees and expenses',
  itemFees: 'Item disposal fees',
};

const SALES_LABELS: Record<Exclude<SalesTaxKey, 'tax'>, string> = {
  taxable: 'Taxable sales',
  exempt: 'Exempt sales',
  untaxed: 'Other sales without tax',
};

const AGE_LABELS: Record<AgeBucket, string> = {
  notDue: 'Not due yet',
  days1To30: '1–30 days late',
  days31To60: '31–60 days late',
  days61To90: '61–90 days late',
  over90Days: 'Over 90 days late',
};

const QUOTE_OUTCOME_LABELS: Record<QuoteOutcome, string> = {
  won: 'Won',
  open: 'Waiting for an answer',
  lost: 'Declined or expired',
};

export const SECTION_FORMATS: Record<ReportSection, SectionFormat> = {
  profit: { title: 'Profit', labels: { total: 'Profit' }, note: BEFORE_TAX_NOTE },
  profitParts: { title: 'Profit', labels: PROFIT_PART_LABELS },
  profitByTruck: { title: 'Profit by truck', labels: 'trucks', note: BEFORE_TAX_NOTE },
  expensesByCategory: { title: 'Expenses by category', labels: EXPENSE_CATEGORY_LABELS },
  owedByAge: { title: 'Owed by age', labels: AGE_LABELS, isAsOfToday: true },
  owedByCustomer: { title: 'Owed by customer', labels: 'customers', isAsOfToday: true },
  invoicedSales: { title: 'Invoiced', labels: { ...SALES_LABELS, tax: 'Tax invoiced' } },
  collectedSales: { title: 'Collected', labels: { ...SALES_LABELS, tax: 'Tax collected' } },
  paymentsByMethod: { title: 'Payments by method', labels: PAYMENT_METHOD_LABELS },
  crewMinutes: { title: 'Crew hours', labels: 'crewMembers', formatValue: formatDuration },
  crewTips: { title: 'Crew tips', labels: 'crewMembers' },
  quoteOutcomes: {
    title: 'Quotes',
    labels: QUOTE_OUTCOME_LABELS,
    formatValue: (count) => formatCount(count, 'quote'),
  },
  itemsByFate: {
    title: 'Items',
    labels: ITEM_FATE_LABELS,
    formatValue: (count) => formatCount(count, 'item'),
  },
};

export function getFigureLabel(document: BusinessDocument, section: ReportSection, key: string) {
  const { labels } = SECTION_FORMATS[section];
  const label =
    typeof labels === 'string'
      ? findRecord<{ id: string; name: string }>(document[labels], key)?.name
      : labels[key];
  return label ?? 'Unassigned';
}

export function formatSectionValue(section: ReportSection, value: number, formatter: Formatter) {
  return (SECTION_FORMATS[section].formatValue ?? formatter.formatAmount)(value);
}
