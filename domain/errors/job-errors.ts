import type { JobStatus } from '../schemas/job';
import type { NoDetails } from './common-errors';

export interface JobErrors {
  jobStatusConflict: { status: JobStatus };
  jobLockedByInvoice: NoDetails;
  jobCustomerLocked: NoDetails;
  jobHoldsDeposit: { amount: number; date: string };
  tooManyJobPhotos: NoDetails;
}
