import { ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount, joinDetails } from '@/domain/formatter';
import {
  type Booking,
  type Conflict,
  findConflicts,
  findSeriesConflicts,
} from '@/domain/jobs/job-conflicts';
import { formatJobStart, getJobEnd } from '@/domain/jobs/job-time';
import { findRecord } from '@/domain/records';
import { useDocument } from '@/hooks/useDocument';

const MAX_BANNER_COUNT = 3;

function formatTitle({ resourceNames }: Conflict): string {
  const leadingNames = resourceNames.slice(0, -1).join(', ');
  return leadingNames
    ? `${leadingNames} and ${resourceNames.at(-1)} are already booked`
    : `${resourceNames[0]} is already booked`;
}

interface ConflictBannersProps {
  booking: Booking;
  laterVisits?: Booking[];
}

/** Warns of each job that shares a truck or crew member with a booking at the same time. */
export function ConflictBanners({ booking, laterVisits }: ConflictBannersProps) {
  const document = useDocument();
  const formatter = useFormatter();
  const today = useToday();
  const laterConflicts = findSeriesConflicts(document, laterVisits ?? []);
  const conflicts = [...findConflicts(document, booking), ...laterConflicts];
  const hiddenCount = conflicts.length - MAX_BANNER_COUNT;

  function formatDetail({ job }: Conflict): string {
    return joinDetails(
      findRecord(document.customers, job.customerId)?.name,
      `${formatJobStart(job, today, formatter)} – ${formatter.formatTime(getJobEnd(job))}`,
    );
  }

  if (conflicts.length === 0) return null;
  return (
    <ScrollView nestedScrollEnabled className="max-h-40 grow-0" contentContainerClassName="gap-2">
      {conflicts.slice(0, MAX_BANNER_COUNT).map((conflict, index) => (
        <Banner
          key={index}
          title={`${formatTitle(conflict)}${laterConflicts.includes(conflict) ? ' on a later visit' : ''}`}
          detail={formatDetail(conflict)}
        />
      ))}
      {hiddenCount > 0 && (
        <Banner title={`And ${formatCount(hiddenCount, 'more double booking')}`} />
      )}
    </ScrollView>
  );
}
