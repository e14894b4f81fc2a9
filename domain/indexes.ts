import { createGroupLookup } from './aggregation';
import { getDatePart } from './dates';
import type { HaulItem } from './schemas/haul-item';
import type { Invoice } from './schemas/invoice';
import type { Job } from './schemas/job';
import type { Payment, Refund } from './schemas/payment';
import type { Quote } from './schemas/quote';

export const getCustomerQuotes = createGroupLookup<Quote>((quote) => quote.customerId);
export const getCustomerJobs = createGroupLookup<Job>((job) => job.customerId);
export const getCustomerInvoices = createGroupLookup<Invoice>((invoice) => invoice.customerId);
export const getJobsOnDate = createGroupLookup<Job>((job) => getDatePart(job.start));
export const getJobItems = createGroupLookup<HaulItem>((item) => item.jobId);
export const getJobDeposits = createGroupLookup<Payment>((payment) => payment.jobId);
export const getJobDepositRefunds = createGroupLookup<Refund>((refund) => refund.jobId);
export const getInvoicePayments = createGroupLookup<Payment>((payment) => payment.invoiceId);
export const getInvoiceRefunds = createGroupLookup<Refund>((refund) => refund.invoiceId);
