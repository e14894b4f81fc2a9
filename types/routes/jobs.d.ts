import type { FeeKind } from '@/domain/jobs/job-fees';
import type { JobPrefill } from '@/domain/jobs/new-job-input';
import type { InvoicingStep } from '@/hooks/billing/useInvoiceJob';

declare global {
  interface StackRoutes {
    JobDetail: { jobId: string };
    /** jobId is the job to edit. The other parameters prefill a new job. */
    JobForm: { jobId?: string } & JobPrefill;
    /** nextStep runs after the price is saved. */
    JobPrice: { jobId: string; nextStep?: InvoicingStep };
    JobFee: { jobId: string; kind: FeeKind };
    JobPhotos: { jobId: string; initialIndex: number };
  }
}
