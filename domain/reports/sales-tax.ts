import { groupBy, sumAmounts } from '../aggregation';
import { type DateRange, isInRange } from '../dates';
import { getInvoiceRefunds } from '../indexes';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Refund } from '../schemas/payment';
import { compareByDate } from '../sorting';
import type { SaleEntry } from './cash-entries';
import { createFigure, replaceValue, type ReportFigure } from './figures';
import { calculateTaxWithin, getSaleTotals, getTaxClass, type TaxClass } from './sale-totals';

export type SalesTaxKey = TaxClass | 'tax';

const TAX_CLASSES: TaxClass[] = ['taxable', 'exempt', 'untaxed'];

function createInvoiceEntry(invoice: Invoice): SaleEntry {
  const { id: recordId, issueDate: date, total: value } = invoice;
  return { type: 'invoice', recordId, date, value, tax: getSaleTotals(invoice).tax, sale: invoice };
}

/** The invoiced tax after refunds is the tax within the total that they leave. */
function createCreditEntry(document: BusinessDocument, refund: Refund, sale: Invoice): SaleEntry {
  const refunds = [...getInvoiceRefunds(document.refunds, sale.id)].sort(compareByDate);
  const totals = getSaleTotals(sale);
  const remainder = sale.total - sumAmounts(refunds.slice(0, refunds.indexOf(refund)));
  const tax =
    calculateTaxWithin(remainder - refund.amount, totals) - calculateTaxWithin(remainder, totals);
  return {
    type: 'refund',
    recordId: refund.id,
    date: refund.date,
    value: -refund.amount,
    tax,
    sale,
  };
}

/** Lists the invoices issued in range that are not void, then the invoice refunds dated in it. */
export function listInvoicedEntries(document: BusinessDocument, range: DateRange): SaleEntry[] {
  const entries = document.invoices
    .filter(({ issueDate, status }) => isInRange(issueDate, range) && status !== 'void')
    .map(createInvoiceEntry);
  for (const refund of document.refunds) {
    const invoice =
      isInRange(refund.date, range) && findRecord(document.invoices, refund.invoiceId);
    if (invoice) entries.push(createCreditEntry(document, refund, invoice));
  }
  return entries;
}

/** The sales before tax of each tax class, then the tax. */
export function createSalesTaxFigures(entries: readonly SaleEntry[]): ReportFigure<SalesTaxKey>[] {
  const entriesByClass = groupBy(entries, ({ sale }) => getTaxClass(sale));
  const salesFigures = TAX_CLASSES.map((taxClass) =>
    createFigure(
      taxClass,
      (entriesByClass.get(taxClass) ?? []).map((entry) =>
        replaceValue(entry, entry.value - entry.tax),
      ),
    ),
  );
  const taxEntries = entries.filter(({ tax }) => tax !== 0);
  return [
    ...salesFigures,
    createFigure(
      'tax',
      taxEntries.map((entry) => replaceValue(entry, entry.tax)),
    ),
  ];
}
