import { memo } from 'react';

import { CardRow, Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { getDatePart } from '@/domain/dates';
import { joinDetails } from '@/domain/formatter';
import { getJobPricing } from '@/domain/jobs/job-pricing';
import { getShortAddress } from '@/domain/jobs/short-address';
import type { Job } from '@/domain/schemas/job';
import { calculateTotals } from '@/domain/totals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

import { JOB_STATUS_BADGES } from './job-status-badges';
import { JobStartTime } from './JobStartTime';

interface JobRowProps {
  job: Job;
  /**
   * day: time, customer, address and truck, for a list of one date.
   * upcoming: as day, with the date when it is not today.
   * history: date, address and total, for a list of one customer.
   * summary: customer, date, address and total, for any other list.
   */
  variant?: 'day' | 'upcoming' | 'history' | 'summary';
  /** False for a row inside a card. */
  isCard?: boolean;
  targetRoute?: 'JobDetail' | 'JobForm';
}

export const JobRow = memo(function JobRow({
  job,
  variant = 'day',
  isCard = true,
  targetRoute = 'JobDetail',
}: JobRowProps) {
  const navigation = useAppNavigation();
  const { formatAmount, formatRelativeDate, formatShortDate } = useFormatter();
  const today = useToday();
  const customer = useRecord('customers', job.customerId);
  const truck = useRecord('trucks', job.truckId);
  const pricing = useDocumentValue((document) => getJobPricing(document, job));

  function getContent() {
    const date = getDatePart(job.start);
    const address = getShortAddress(job.address);
    const title = customer?.name ?? '';
    if (variant === 'day' || variant === 'upcoming') {
      const dateText = variant === 'upcoming' && date !== today && formatRelativeDate(date, today);
      const detail = joinDetails(dateText, address, truck?.name);
      return { title, detail, leading: <JobStartTime start={job.start} /> };
    }
    const value = pricing.lines.length > 0 ? formatAmount(calculateTotals(pricing).total) : '';
    return variant === 'history'
      ? { title: formatShortDate(date, today), detail: address, value }
      : { title, detail: joinDetails(formatRelativeDate(date, today), address), value };
  }

  const Container = isCard ? CardRow : Row;
  return (
    <Container
      {...getContent()}
      isDetailSingleLine
      badge={JOB_STATUS_BADGES[job.status]}
      onPress={() => navigation.push(targetRoute, { jobId: job.id })}
    />
  );
});
