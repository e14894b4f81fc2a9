import { memo } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { CardRow } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { getShortAddress } from '@/domain/jobs/short-address';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCustomerName } from '@/hooks/useRecord';

/** A choice of the job picker. It replaces the picker with the item form of job. */
export const ItemJobRow = memo(function ItemJobRow({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const customerName = useCustomerName(job.customerId);

  return (
    <CardRow
      leading={<Avatar name={customerName} />}
      title={customerName}
      detail={joinDetails(formatRelativeDate(job.start, today), getShortAddress(job.address))}
      onPress={() => navigation.replace('ItemForm', { jobId: job.id })}
    />
  );
});
