import { calculateOutstandingBalance } from './billing/balances';
import { getOverdueInvoices } from './billing/invoice-lists';
import { calculateRevenue } from './billing/revenue';
import { completeDocument, type CoreDocument } from './core-document';
import { addMonths, getMonthPart, getMonthRange, toDateString } from './dates';
import { isJobBooked } from './jobs/job-status';
import { getUpcomingJobs } from './schedule/active-jobs';
import type { BusinessDocument } from './schemas/document';
import type { Job } from './schemas/job';

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];
const NEXT_JOB_COUNT = 3;

export interface MonthRevenue {
  /** `YYYY-MM` */
  month: string;
  amount: number;
}

function calculateRevenueByMonth(document: BusinessDocument, today: string): MonthRevenue[] {
  const ranges = CHART_MONTH_OFFSETS.map((offset) => getMonthRange(addMonths(today, offset)));
  const firstDate = ranges[0]?.from ?? today;
  const recentRecords = {
    payments: document.payments.filter(({ date }) => date >= firstDate),
    refunds: document.refunds,
  };
  return ranges.map((range) => ({
    month: getMonthPart(range.from),
    amount: calculateRevenue(recentRecords, range),
  }));
}

export function calculateDashboard(coreDocument: CoreDocument, now: Date) {
  const document = completeDocument(coreDocument);
  const today = toDateString(now);
  const revenueByMonth = calculateRevenueByMonth(document, today);

  return {
    monthRevenue: revenueByMonth.at(-1)?.amount ?? 0,
    outstandingBalance: calculateOutstandingBalance(document),
    overdueCount: getOverdueInvoices(document.invoices, today).length,
    todayPickupCount: document.jobs.filter((job) => job.start.startsWith(today) && isJobBooked(job))
      .length,
    revenueByMonth,
  };
}

export type Dashboard = ReturnType<typeof calculateDashboard>;

/** The first unfinished jobs from today onward. */
export function getNextJobs(jobs: readonly Job[], today: string): Job[] {
  return getUpcomingJobs(jobs, today).slice(0, NEXT_JOB_COUNT);
}
