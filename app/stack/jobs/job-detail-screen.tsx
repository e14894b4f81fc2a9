import { InvoiceRow } from '@/components/billing/InvoiceRow';
import { JobDepositsCard } from '@/components/billing/JobDepositsCard';
import { JobItemsCard } from '@/components/items/JobItemsCard';
import { ConflictBanners } from '@/components/jobs/ConflictBanners';
import { JobDurationCard } from '@/components/jobs/detail/JobDurationCard';
import { JobFooter } from '@/components/jobs/detail/JobFooter';
import { JobMenuButton } from '@/components/jobs/detail/JobMenuButton';
import { JobPriceCard } from '@/components/jobs/detail/JobPriceCard';
import { JobProgress } from '@/components/jobs/detail/JobProgress';
import { JobSummaryCard } from '@/components/jobs/detail/JobSummaryCard';
import { JobPhotosCard } from '@/components/jobs/photos/JobPhotosCard';
import { JobProfitCard } from '@/components/reports/JobProfitCard';
import { Banner } from '@/components/ui/Banner';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { getProgressStep } from '@/domain/jobs/job-progress';
import { isJobActive } from '@/domain/jobs/job-status';
import { useRecord } from '@/hooks/useRecord';

export function JobDetailScreen({ route }: StackScreenProps<'JobDetail'>) {
  const job = useRecord('jobs', route.params.jobId);
  const invoice = useRecord('invoices', job?.invoiceId);
  if (!job) return <MissingRecordScreen recordName="Job" />;

  const progressStep = getProgressStep(job, invoice);
  const isCompleted = job.status === 'completed';
  const hasProfit = isCompleted || (isJobActive(job) && job.lines.length > 0);

  return (
    <ScrollScreen
      title="Job"
      headerActions={<JobMenuButton job={job} />}
      footer={<JobFooter job={job} invoice={invoice} />}
    >
      {progressStep ? (
        <JobProgress currentStep={progressStep} />
      ) : (
        <Banner tone="neutral" icon="x-circle" title="Cancelled" />
      )}
      {isJobActive(job) && <ConflictBanners booking={job} />}
      <JobSummaryCard job={job} />
      <JobPriceCard job={job} />
      {invoice && <InvoiceRow invoice={invoice} showsCustomer={false} />}
      {isCompleted && <JobDurationCard job={job} />}
      <JobItemsCard job={job} />
      <JobPhotosCard job={job} />
      <JobDepositsCard job={job} />
      {hasProfit && <JobProfitCard job={job} />}
    </ScrollScreen>
  );
}
