import { addMinutes } from '@/domain/dates';
import type { Customer } from '@/domain/schemas/customer';
import type { Job, JobStatus } from '@/domain/schemas/job';

import { CREW_SIZE } from './business';
import type { SampleContext } from './context';
import { createAddress, isCommercial } from './customers';
import { JOB_NOTES } from './names';
import { createPricing } from './pricing';
import { getCyclicItem } from './random';
import type { JobSlot } from './schedule';

const SERIES_VISIT_COUNT = 2;

function getStatusAtTime(start: string, slot: JobSlot, currentDateTime: string): JobStatus {
  if (slot.dayOffset < 0) return 'completed';
  if (start > currentDateTime) return 'scheduled';
  return addMinutes(start, slot.durationMin) > currentDateTime ? 'in_progress' : 'completed';
}

export function addJob(context: SampleContext, slot: JobSlot, customer: Customer): Job {
  const { document, random } = context;
  const start = `${context.getDate(slot.dayOffset)}T${slot.time}`;
  const firstCrewIndex = slot.truckIndex * CREW_SIZE;
  const crew = document.crewMembers.slice(firstCrewIndex, firstCrewIndex + CREW_SIZE);
  const isAtOtherSite = isCommercial(customer) && slot.dayOffset !== 0 && random.nextBoolean(0.5);
  const job: Job = {
    id: random.createId(),
    customerId: customer.id,
    quoteId: null,
    address: isAtOtherSite ? createAddress(random) : customer.address,
    start,
    durationMin: slot.durationMin,
    truckId: getCyclicItem(document.trucks, slot.truckIndex).id,
    crewIds: crew.map(({ id }) => id),
    ...createPricing(context, customer),
    status: getStatusAtTime(start, slot, context.currentDateTime),
    reminderLeadMin: document.profile.defaultReminderLeadMin,
    notificationId: null,
    invoiceId: null,
    notes: random.nextBoolean(slot.dayOffset < 0 ? 0.3 : 0.7) ? random.pickItem(JOB_NOTES) : '',
    poNumber: isCommercial(customer) ? `PO-${random.nextInteger(1000, 9999)}` : '',
    arrivalWindowMin: slot.dayOffset !== 0 && random.nextBoolean(0.2) ? 60 : 0,
    seriesId: null,
    photos: [],
    printsPhotos: false,
  };
  document.jobs.push(job);
  return job;
}

/** Adds weekly visits, late in the day so that they overlap no other job. */
export function addJobSeries(context: SampleContext, customer: Customer): void {
  const seriesId = context.random.createId();
  let firstVisit: Job | undefined;
  for (let index = 0; index < SERIES_VISIT_COUNT; index++) {
    const slot = { dayOffset: 6 + index * 7, truckIndex: 0, time: '17:00', durationMin: 60 };
    const job = addJob(context, slot, customer);
    firstVisit ??= job;
    Object.assign(job, firstVisit, {
      id: job.id,
      start: job.start,
      seriesId,
      seriesInterval: 'weekly',
    });
  }
}

/** The number of jobs that addJobSeries contributes to a document of jobCount jobs. */
export function countSeriesJobs(jobCount: number): number {
  return jobCount >= 30 ? SERIES_VISIT_COUNT : 0;
}
