import { MAX_DURATION_MIN } from '@/constants/limits';

import { getRecord } from '../records';
import type { Rule } from '../rule';
import { updateJob } from './job-changes';

const DURATION_STEP_MIN = 15;

/** Relative, so that queued presses accumulate. A step beyond the limits changes nothing. */
export const stepJobDuration: Rule<{ jobId: string; direction: 1 | -1 }> = (
  document,
  { jobId, direction },
) => {
  const job = getRecord(document.jobs, jobId);
  const durationMin = job.durationMin + direction * DURATION_STEP_MIN;
  if (durationMin <= 0 || durationMin > MAX_DURATION_MIN) return document;
  return updateJob(document, job, { durationMin });
};
