import type { Invoice } from '@/domain/schemas/invoice';
import type { Job } from '@/domain/schemas/job';

import type { SampleContext } from './context';
import { createCustomerSelector, isCommercial } from './customers';
import { addHaulItems } from './haul-items';
import { addInvoice, DEPOSIT_AMOUNT, settleInvoice } from './invoices';
import { addJob, addJobSeries, countSeriesJobs } from './jobs';
import { createOutcomeSelector } from './outcomes';
import { addMonthlyPayments, addPayment } from './payments';
import { addConvertedQuote, addUnconvertedQuote } from './quotes';
import { getCyclicItem } from './random';
import { createJobSlots } from './schedule';

const UNCONVERTED_QUOTE_INTERVAL = 9;

/** Gives one upcoming job a held deposit, and leaves another without a truck or crew. */
function varyUpcomingJobs(context: SampleContext): void {
  const today = context.getDate(0);
  const isUpcoming = (job: Job) => job.start > `${today}T23:59`;
  const [depositJob, unassignedJob] = context.document.jobs.filter(isUpcoming);
  if (depositJob) {
    const date = context.getDate(-1);
    addPayment(context, { invoiceId: null, jobId: depositJob.id, amount: DEPOSIT_AMOUNT, date });
  }
  if (unassignedJob) Object.assign(unassignedJob, { truckId: null, crewIds: [] });
}

/** Adds jobCount jobs, with the customers, quotes, items, invoices and payments that go with them. */
export function addJobsWithRecords(context: SampleContext, jobCount: number): void {
  const { document, random } = context;
  const seriesJobCount = countSeriesJobs(jobCount);
  const slots = createJobSlots(jobCount - seriesJobCount);
  const selectCustomer = createCustomerSelector(context, slots);
  const selectOutcome = createOutcomeSelector(random, slots[0]?.dayOffset ?? 0);
  const commercialInvoices: Invoice[] = [];

  slots.forEach((slot, jobIndex) => {
    const { dayOffset } = slot;
    const customer = selectCustomer(slot, jobIndex);
    const job = addJob(context, slot, customer);
    if (jobIndex % 3 === 1) addConvertedQuote(context, job, dayOffset);
    if (jobIndex % UNCONVERTED_QUOTE_INTERVAL === 0 && dayOffset < -40) {
      addUnconvertedQuote(context, dayOffset, jobIndex % 2 === 0 ? 'declined' : 'sent');
    }
    if (job.status === 'scheduled') return;

    const isPastResidentialJob = dayOffset < 0 && !isCommercial(customer);
    const outcome = isPastResidentialJob ? selectOutcome(dayOffset) : 'paid';
    if (outcome === 'cancelled') {
      job.status = 'cancelled';
      return;
    }
    addHaulItems(context, job, dayOffset);
    if (job.status === 'in_progress' || outcome === 'uninvoiced') return;

    const invoice = addInvoice(context, job, customer, dayOffset);
    if (isCommercial(customer)) commercialInvoices.push(invoice);
    else settleInvoice(context, invoice, outcome, dayOffset);
  });

  addMonthlyPayments(context, commercialInvoices);
  varyUpcomingJobs(context);
  if (seriesJobCount > 0) addJobSeries(context, getCyclicItem(document.customers, 0));
}
