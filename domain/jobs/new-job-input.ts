import { DEFAULT_JOB_DURATION_MIN } from '@/constants/defaults';

import { getDefaultTax } from '../customers/customer-terms';
import { addDays, addMinutes, getDatePart, getTimePart } from '../dates';
import { findOnlyActiveId, isResourceActive } from '../fleet/resources';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { isFeeLine } from './job-fees';
import { DEFAULT_VISIT_COUNT, type JobInput } from './job-input';
import { getJobPricing, getPricingFields } from './job-pricing';
import { suggestCrewIds } from './truck-crew';

const DEFAULT_TIME = '09:00';
const FIRST_SUGGESTED_TIME = '07:00';
const LAST_SUGGESTED_TIME = '18:00';

export interface JobPrefill {
  customerId?: string;
  quoteId?: string;
  copiedJobId?: string;
  date?: string;
  time?: string;
  truckId?: string;
}

/** The next full hour during working hours, and otherwise the next morning. */
function suggestStart(currentMinute: string, date: string | undefined) {
  const today = getDatePart(currentMinute);
  const currentTime = getTimePart(currentMinute);
  if (date !== undefined && date !== today) return { date, time: DEFAULT_TIME };
  if (currentTime < FIRST_SUGGESTED_TIME) return { date: today, time: DEFAULT_TIME };
  if (currentTime >= LAST_SUGGESTED_TIME) {
    return date ? { date, time: currentTime } : { date: addDays(today, 1), time: DEFAULT_TIME };
  }
  return { date: today, time: `${getTimePart(addMinutes(currentMinute, 60)).slice(0, 2)}:00` };
}

/** The discount, PO number, tax rate and any fee were specific to the earlier job. */
function getCopiedFields(document: BusinessDocument, job: Job): Partial<JobInput> {
  const { trucks, crewMembers } = document;
  return {
    address: job.address,
    durationMin: job.durationMin,
    arrivalWindowMin: job.arrivalWindowMin,
    truckId: isResourceActive(trucks, job.truckId) ? job.truckId : null,
    crewIds: job.crewIds.filter((id) => isResourceActive(crewMembers, id)),
    lines: getJobPricing(document, job).lines.filter((line) => !isFeeLine(line)),
    notes: job.notes,
  };
}

export function getNewJobInput(
  document: BusinessDocument,
  id: string,
  prefill: JobPrefill,
  currentMinute: string,
): JobInput {
  const quote = findRecord(document.quotes, prefill.quoteId);
  const copiedJob = findRecord(document.jobs, prefill.copiedJobId);
  const customer = findRecord(document.customers, (quote ?? copiedJob ?? prefill).customerId);
  const start = suggestStart(currentMinute, prefill.date);

  return {
    id,
    customerId: customer?.id ?? '',
    quoteId: quote?.id ?? null,
    address: quote?.address || (customer?.address ?? ''),
    date: start.date,
    time: prefill.time ?? start.time,
    durationMin: DEFAULT_JOB_DURATION_MIN,
    arrivalWindowMin: 0,
    truckId: prefill.truckId ?? findOnlyActiveId(document.trucks),
    crewIds: suggestCrewIds(document, prefill.truckId, start.date),
    lines: [],
    discount: 0,
    ...getDefaultTax(document.profile, customer),
    reminderLeadMin: document.profile.defaultReminderLeadMin,
    notes: '',
    poNumber: '',
    repeat: 'none',
    visitCount: DEFAULT_VISIT_COUNT,
    ...(quote && getPricingFields(quote)),
    ...(copiedJob && getCopiedFields(document, copiedJob)),
  };
}
