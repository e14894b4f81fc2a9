import { memo } from 'react';

import { JobRow } from '@/components/jobs/JobRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Job } from '@/domain/schemas/job';
import { useInvoiceJob } from '@/hooks/billing/useInvoiceJob';
import { useCustomerName } from '@/hooks/useRecord';

export const UninvoicedJobCard = memo(function UninvoicedJobCard({ job }: { job: Job }) {
  const invoiceJob = useInvoiceJob();
  const customerName = useCustomerName(job.customerId);

  return (
    <Card>
      <JobRow job={job} variant="summary" isCard={false} />
      <Button
        variant="secondary"
        size="small"
        icon="file-plus"
        label="Create invoice"
        accessibilityLabel={`Create invoice for ${customerName}`}
        onPress={() => invoiceJob(job.id, 'invoice')}
      />
    </Card>
  );
});
