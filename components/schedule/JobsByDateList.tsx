import type { ReactElement } from 'react';

import { JobRow } from '@/components/jobs/JobRow';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { joinDetails } from '@/domain/formatter';
import { insertDateHeadings } from '@/domain/schedule/schedule-jobs';
import type { Job } from '@/domain/schemas/job';

function DateHeading({ date }: { date: string }) {
  const { formatLongDate } = useFormatter();
  const isToday = useToday() === date;
  return (
    <Text variant="label" role="heading" color={isToday ? 'link' : 'muted'} className="pt-1">
      {joinDetails(isToday && 'Today', formatLongDate(date))}
    </Text>
  );
}

interface JobsByDateListProps {
  /** Sorted by start. */
  jobs: readonly Job[];
  header?: ReactElement;
  emptyState: ReactElement;
  /** The list opens at the first heading on or after this date. */
  initialDate?: string;
}

export function JobsByDateList({
  jobs,
  header,
  emptyState,
  initialDate = '',
}: JobsByDateListProps) {
  const entries = insertDateHeadings(jobs);
  const initialIndex = entries.findIndex(
    (entry) => typeof entry === 'string' && entry >= initialDate,
  );

  return (
    <RecordList
      data={entries}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      // Rows above initialIndex are measured later, which would otherwise shift the visible ones.
      maintainVisibleContentPosition={{ disabled: initialIndex <= 0 }}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) =>
        typeof item === 'string' ? <DateHeading date={item} /> : <JobRow job={item} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
