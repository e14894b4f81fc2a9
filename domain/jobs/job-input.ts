import * as z from 'zod';

import { MAX_VISIT_COUNT } from '@/constants/limits';

import { getDatePart, getTimePart } from '../dates';
import { dateSchema, timeSchema } from '../schemas/fields';
import { type Job, jobSchema, SERIES_INTERVALS } from '../schemas/job';
import { getVisitDates } from './job-series';

export const DEFAULT_VISIT_COUNT = 4;

const editableJobSchema = jobSchema.pick({
  id: true,
  customerId: true,
  quoteId: true,
  address: true,
  durationMin: true,
  arrivalWindowMin: true,
  truckId: true,
  crewIds: true,
  lines: true,
  discount: true,
  taxRatePct: true,
  taxExempt: true,
  reminderLeadMin: true,
  notes: true,
  poNumber: true,
});

export const jobInputSchema = editableJobSchema.extend({
  date: dateSchema,
  time: timeSchema,
  repeat: z.enum(['none', ...SERIES_INTERVALS]),
  /** Includes the first visit. Unused while repeat is 'none'. */
  visitCount: z.int().min(2).max(MAX_VISIT_COUNT),
});
export type JobInput = z.infer<typeof jobInputSchema>;

export function toJobInput(job: Job): JobInput {
  return {
    ...editableJobSchema.parse(job),
    date: getDatePart(job.start),
    time: getTimePart(job.start),
    repeat: 'none',
    visitCount: DEFAULT_VISIT_COUNT,
  };
}

/** The dates that saving would book. */
export function getPlannedDates({
  date,
  repeat,
  visitCount,
}: Pick<JobInput, 'date' | 'repeat' | 'visitCount'>): string[] {
  return repeat === 'none' ? [date] : getVisitDates(date, repeat, visitCount);
}
