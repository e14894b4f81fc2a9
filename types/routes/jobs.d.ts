import type { JobPrefill } from '@/domain/jobs/new-job-input';

declare global {
  interface StackRoutes {
    JobDetail: { jobId: string };
    /** jobId is the job to edit. The other parameters prefill a new job. */
    JobForm: { jobId?: string } & JobPrefill;
    /** nextStep runs after the price is saved. */
    JobPrice: { jobId: string; nextStep?: 'invoice' | 'payment' };
    JobFee: { jobId: string; kind: 'trip' | 'cancellation' };
    JobPhotos: { jobId: string; initialIndex: number };
  }
}
