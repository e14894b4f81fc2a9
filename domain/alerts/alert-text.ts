import { sumBy } from '../aggregation';
import { sumInvoiceBalances } from '../billing/balances';
import { countDaysBetween, getDatePart } from '../dates';
import { formatRenewal } from '../fleet/fleet-text';
import { formatCount, type Formatter, joinDetails } from '../formatter';
import { memoizeByIdentity } from '../memoize';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Pricing } from '../schemas/fields';
import { calculateTotals } from '../totals';
import type { Alert } from './alerts';

interface TextContext {
  document: BusinessDocument;
  today: string;
  formatter: Formatter;
}

/** Cached for each record, because the Dashboard sums these after every commit. */
const getTotal = memoizeByIdentity((pricing: Pricing) => calculateTotals(pricing).total);

export function formatAlertTitle(alert: Alert): string {
  if (alert.kind === 'backupDue') return 'Time to back up';
  const count = alert.records.length;
  const titles = {
    overdueInvoices: `${formatCount(count, 'invoice')} overdue`,
    uninvoicedJobs: `${formatCount(count, 'job')} to invoice`,
    unsentInvoices: `${formatCount(count, 'invoice')} not sent`,
    unfinishedJobs: `${formatCount(count, 'past job')} not finished`,
    unassignedJobs: `${formatCount(count, 'job needs', 'jobs need')} a truck or crew`,
    expiringQuotes: `${formatCount(count, 'quote')} about to expire`,
    truckRenewals: `${formatCount(count, 'truck renewal')} due`,
  };
  return titles[alert.kind];
}

/** Describes the alert by its total and by its first record. */
export function formatAlertDetail(
  alert: Alert,
  { document, today, formatter }: TextContext,
): string {
  const { formatAmount, formatShortDate } = formatter;

  function formatDay(dateOrDateTime = today) {
    const date = getDatePart(dateOrDateTime);
    return date === today ? 'today' : formatShortDate(date, today);
  }

  function formatTotal(records: readonly Pricing[]) {
    const total = sumBy(records, getTotal);
    return total > 0 && formatAmount(total);
  }

  if (alert.kind === 'backupDue') {
    const { daysSinceBackup } = alert;
    return daysSinceBackup === null
      ? 'Your records are only on this phone'
      : `Last backup ${daysSinceBackup} days ago`;
  }
  const isSingle = alert.records.length === 1;

  switch (alert.kind) {
    case 'overdueInvoices': {
      const dayText = formatCount(
        countDaysBetween(alert.records[0]?.dueDate ?? today, today),
        'day',
      );
      return joinDetails(
        formatAmount(sumInvoiceBalances(document, alert.records)),
        isSingle ? `${dayText} late` : `oldest ${dayText}`,
      );
    }
    case 'unsentInvoices':
      return `${formatAmount(sumInvoiceBalances(document, alert.records))} unpaid`;
    case 'uninvoicedJobs':
      return joinDetails(
        formatTotal(alert.records) || 'No price yet',
        `${isSingle ? 'finished' : 'latest'} ${formatDay(alert.records[0]?.start)}`,
      );
    case 'unfinishedJobs':
    case 'unassignedJobs': {
      const [job] = alert.records;
      const customerName = findRecord(document.customers, job?.customerId)?.name;
      return isSingle
        ? joinDetails(customerName, formatDay(job?.start))
        : `Earliest ${formatDay(job?.start)}`;
    }
    case 'expiringQuotes':
      return joinDetails(
        formatTotal(alert.records),
        `${isSingle ? 'ends' : 'first ends'} ${formatDay(alert.records[0]?.validUntil)}`,
      );
    case 'truckRenewals': {
      const [renewal] = alert.records;
      return joinDetails(renewal?.truck.name, renewal && formatRenewal(renewal, today, formatter));
    }
  }
}
