import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';

export const PROGRESS_STEPS = ['scheduled', 'in_progress', 'completed', 'paid'] as const;
export type ProgressStep = (typeof PROGRESS_STEPS)[number];

/** Null for a cancelled job. */
export function getProgressStep({ status }: Job, invoice?: Invoice): ProgressStep | null {
  if (status === 'cancelled') return null;
  return invoice?.status === 'paid' ? 'paid' : status;
}
