import { addMinutes } from '../dates';
import type { Formatter } from '../formatter';
import type { Job } from '../schemas/job';

/** The exclusive end, as a wall-clock time. The arrival window does not extend it. */
export function getJobEnd({ start, durationMin }: Pick<Job, 'start' | 'durationMin'>): string {
  return addMinutes(start, durationMin);
}

export function getLatestArrival({ start, arrivalWindowMin }: Job): string {
  return addMinutes(start, arrivalWindowMin);
}

/** `10:30 AM – 12:30 PM`, or `Arriving 10:30 AM – 11:30 AM` for a job with an arrival window. */
export function formatJobTime(job: Job, { formatTime }: Formatter): string {
  return job.arrivalWindowMin > 0
    ? `Arriving ${formatTime(job.start)} – ${formatTime(getLatestArrival(job))}`
    : `${formatTime(job.start)} – ${formatTime(getJobEnd(job))}`;
}

/** `Today, 10:30 AM` */
export function formatJobStart({ start }: Job, today: string, formatter: Formatter): string {
  return `${formatter.formatRelativeDate(start, today)}, ${formatter.formatTime(start)}`;
}
