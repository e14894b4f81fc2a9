import type { DateRange } from '../dates';
import type { BusinessDocument } from '../schemas/document';
import { ITEM_FATES } from '../schemas/haul-item';
import { PAYMENT_METHODS } from '../schemas/payment';
import { listCashEntries } from './cash-entries';
import { calculateCrewMinutes, calculateCrewTips } from './crew';
import { createFixedFigures } from './figures';
import { listItemEntries } from './item-entries';
import { calculateProfitSections } from './profit';
import { calculateQuoteOutcomes } from './quote-outcomes';
import { calculateReceivables } from './receivables';
import { createSalesTaxFigures, listInvoicedEntries } from './sales-tax';

/** Calculates every section of the report. Each is a list of figures with their entries. */
export function calculateReport(document: BusinessDocument, range: DateRange, today: string) {
  const cashEntries = listCashEntries(document, range);
  const itemEntries = listItemEntries(document, range);

  return {
    ...calculateProfitSections(document, range, cashEntries, itemEntries),
    ...calculateReceivables(document, today),
    invoicedSales: createSalesTaxFigures(listInvoicedEntries(document, range)),
    collectedSales: createSalesTaxFigures(cashEntries),
    paymentsByMethod: createFixedFigures(
      PAYMENT_METHODS,
      cashEntries.filter(({ type, value }) => type === 'payment' && value > 0),
      ({ record }) => record.method,
    ),
    crewMinutes: calculateCrewMinutes(document.jobs, range),
    crewTips: calculateCrewTips(cashEntries),
    quoteOutcomes: calculateQuoteOutcomes(document.quotes, range, today),
    itemsByFate: createFixedFigures(ITEM_FATES, itemEntries.hauled, ({ item }) => item.fate),
  };
}

export type Report = ReturnType<typeof calculateReport>;
export type ReportSection = keyof Report;
