import { getOpenInvoices } from '../billing/balances';
import { getOverdueInvoices, getUninvoicedJobs } from '../billing/invoice-lists';
import { addDays, countDaysBetween, isInRange, toDateString } from '../dates';
import { getDueRenewals, type TruckRenewal } from '../fleet/truck-renewals';
import { memoizeByIdentity } from '../memoize';
import { isUnansweredStatus } from '../quotes/quote-status';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import type { Quote } from '../schemas/quote';
import { compareStrings } from '../sorting';
import { findUnassignedJobs, findUnfinishedJobs } from './job-alerts';

const QUOTE_NOTICE_DAYS = 7;
const BACKUP_INTERVAL_DAYS = 14;

type RecordAlert =
  | { kind: 'overdueInvoices' | 'unsentInvoices'; records: Invoice[] }
  | { kind: 'uninvoicedJobs' | 'unfinishedJobs' | 'unassignedJobs'; records: Job[] }
  | { kind: 'expiringQuotes'; records: Quote[] }
  | { kind: 'truckRenewals'; records: TruckRenewal[] };
export type RecordAlertKind = RecordAlert['kind'];
export type AlertRecord = RecordAlert['records'][number];

/** daysSinceBackup is null when no backup was ever made. */
export type Alert = RecordAlert | { kind: 'backupDue'; daysSinceBackup: number | null };

interface AlertContext {
  today: string;
  /** An ISO instant. */
  lastBackupAt: string | null;
}

const getUnansweredQuotes = memoizeByIdentity((quotes: readonly Quote[]) =>
  quotes.filter(({ status }) => isUnansweredStatus(status)),
);

function findExpiringQuotes(quotes: readonly Quote[], today: string): Quote[] {
  const range = { from: today, to: addDays(today, QUOTE_NOTICE_DAYS) };
  return getUnansweredQuotes(quotes)
    .filter(({ validUntil }) => isInRange(validUntil, range))
    .sort((left, right) => compareStrings(left.validUntil, right.validUntil));
}

/** Before the first backup, the interval runs from the creation of the first customer. */
function findBackupAlerts(
  document: BusinessDocument,
  { today, lastBackupAt }: AlertContext,
): Alert[] {
  const intervalStart = lastBackupAt ?? document.customers[0]?.createdAt;
  if (!intervalStart) return [];
  const dayCount = countDaysBetween(toDateString(new Date(intervalStart)), today);
  if (dayCount < BACKUP_INTERVAL_DAYS) return [];
  return [{ kind: 'backupDue', daysSinceBackup: lastBackupAt ? dayCount : null }];
}

/** Returns at most one alert of each kind, most urgent first. No alert has empty records. */
export function findAlerts(document: BusinessDocument, context: AlertContext): Alert[] {
  const { invoices, jobs, quotes, trucks } = document;
  const { today } = context;
  const alerts: Alert[] = [
    { kind: 'overdueInvoices', records: getOverdueInvoices(invoices, today) },
    { kind: 'uninvoicedJobs', records: getUninvoicedJobs(jobs) },
    ...findBackupAlerts(document, context),
    { kind: 'unsentInvoices', records: getOpenInvoices(invoices).filter(({ sentAt }) => !sentAt) },
    { kind: 'unfinishedJobs', records: findUnfinishedJobs(jobs, today) },
    { kind: 'unassignedJobs', records: findUnassignedJobs(document, today) },
    { kind: 'expiringQuotes', records: findExpiringQuotes(quotes, today) },
    { kind: 'truckRenewals', records: getDueRenewals(trucks, today) },
  ];
  return alerts.filter((alert) => alert.kind === 'backupDue' || alert.records.length > 0);
}
