import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { isInvoiceOpen } from '@/domain/billing/balances';
import type { Invoice } from '@/domain/schemas/invoice';
import type { Job } from '@/domain/schemas/job';
import { useInvoiceJob } from '@/hooks/billing/useInvoiceJob';
import { useJobStatusActions } from '@/hooks/jobs/useJobStatusActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { RestoreJobButton } from './RestoreJobButton';

/** The next step of the job. */
export function JobFooter({ job, invoice }: { job: Job; invoice: Invoice | undefined }) {
  const navigation = useAppNavigation();
  const actions = useJobStatusActions(job);
  const invoiceJob = useInvoiceJob();

  if (job.status === 'scheduled') {
    return <Button icon="play" label="Start job" onPress={actions.startJob} />;
  }
  if (job.status === 'in_progress') {
    return <Button icon="check" label="Complete job" onPress={actions.completeJob} />;
  }
  if (job.status === 'cancelled') return <RestoreJobButton job={job} />;
  if (!invoice) {
    return (
      <Columns>
        <Button
          variant="secondary"
          label="Create invoice"
          onPress={() => invoiceJob(job.id, 'invoice')}
        />
        <Button label="Take payment" onPress={() => invoiceJob(job.id, 'payment')} />
      </Columns>
    );
  }

  const params = { invoiceId: invoice.id };
  return (
    <Columns>
      <Button
        variant="secondary"
        label="View invoice"
        onPress={() => navigation.navigate('InvoiceDetail', params)}
      />
      {isInvoiceOpen(invoice) ? (
        <Button label="Take payment" onPress={() => navigation.navigate('PaymentForm', params)} />
      ) : (
        <Button
          label="Book again"
          onPress={() => navigation.navigate('JobForm', { copiedJobId: job.id })}
        />
      )}
    </Columns>
  );
}
