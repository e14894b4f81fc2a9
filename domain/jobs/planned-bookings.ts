import { getChangedFields } from '../record-changes';
import { findRecord } from '../records';
import type { Job } from '../schemas/job';
import type { Booking } from './job-conflicts';
import { getPlannedDates, type JobInput } from './job-input';
import { getLaterVisits, getMovedVisitStart } from './job-series';

type BookingInput = Omit<Booking, 'start'> &
  Pick<JobInput, 'date' | 'time' | 'repeat' | 'visitCount'>;

/** The later visits as the scope 'following' would leave them. Empty if none would change. */
function getMovedBookings(jobs: readonly Job[], booking: Booking): Booking[] {
  const job = findRecord(jobs, booking.id);
  if (!job) return [];
  const changes = getChangedFields<Job>(job, booking);
  if (Object.keys(changes).length === 0) return [];
  return getLaterVisits(jobs, job, 'scheduled').map((visit) => ({
    ...visit,
    ...changes,
    start: getMovedVisitStart(visit, job.start, booking.start),
  }));
}

/** The job's own booking, and the later visits that saving input can add or change. */
export function getPlannedBookings(jobs: readonly Job[], input: BookingInput) {
  const { id, durationMin, truckId, crewIds, time } = input;
  const createBooking = (date: string) => ({
    id,
    start: `${date}T${time}`,
    durationMin,
    truckId,
    crewIds,
  });
  const booking = createBooking(input.date);
  const addedVisits = getPlannedDates(input).slice(1).map(createBooking);
  return { booking, laterVisits: [...addedVisits, ...getMovedBookings(jobs, booking)] };
}
