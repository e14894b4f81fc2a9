import { MAX_PHOTOS_PER_JOB } from '@/constants/limits';
import type { JobErrors } from '@/domain/errors/job-errors';

import type { MessageTable } from './message-table';

const STATUS_MESSAGES = {
  scheduled: 'This job hasn’t been started yet.',
  in_progress: 'This job is already in progress.',
  completed: 'This job is already completed.',
  cancelled: 'This job is cancelled. Put it back on the schedule first.',
};

export const jobMessages: MessageTable<JobErrors> = {
  jobStatusConflict: ({ status }) => STATUS_MESSAGES[status],
  jobLockedByInvoice: () => 'This job has been invoiced. Make changes on the invoice instead.',
  jobCustomerLocked: () =>
    'A job with a quote, deposit or invoice stays with its customer. Book a new job instead.',
  jobHoldsDeposit: ({ amount, date }, { formatAmount, formatDate }) =>
    `The job on ${formatDate(date)} holds a ${formatAmount(amount)} deposit. Refund it or charge a cancellation fee first.`,
  tooManyJobPhotos: () => `A job can have up to ${MAX_PHOTOS_PER_JOB} photos.`,
};
