import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyState, NoMatchState } from '@/components/ui/EmptyState';
import { isJobBooked } from '@/domain/jobs/job-status';
import { findRecord } from '@/domain/records';
import type { ScheduleFilter } from '@/domain/schedule/schedule-jobs';
import { createScheduleTimeline } from '@/domain/schedule/schedule-timeline';
import type { Job } from '@/domain/schemas/job';
import { useDocumentValue } from '@/hooks/useDocument';
import { useRecord } from '@/hooks/useRecord';

import { JobsByDateList } from './JobsByDateList';
import { ScheduleTimelineView } from './ScheduleTimelineView';

interface ScheduleContentProps {
  view: 'timeline' | 'dayList' | 'weekList';
  date: string;
  /** The jobs of the view's day or week that match filter. */
  jobs: readonly Job[];
  filter: ScheduleFilter;
  onClearFilter: () => void;
  onAddJob: () => void;
}

export function ScheduleContent({
  view,
  date,
  jobs,
  filter,
  onClearFilter,
  onAddJob,
}: ScheduleContentProps) {
  const trucks = useDocumentValue((document) => document.trucks);
  const crewMember = useRecord('crewMembers', filter.crewMemberId);
  const hasBookedJobs = jobs.some(isJobBooked);

  // An empty timeline is useful only for a truck's free slots, which a crew filter would misstate.
  if (view === 'timeline' && (hasBookedJobs || (trucks.length > 0 && !crewMember))) {
    return (
      <>
        {!hasBookedJobs && (
          <View className="px-5 pb-3">
            <Banner
              tone="success"
              icon="calendar"
              title="Nothing booked. Tap a time to add a job."
            />
          </View>
        )}
        <ScheduleTimelineView timeline={createScheduleTimeline({ date, jobs, trucks, filter })} />
      </>
    );
  }

  const periodText = view === 'weekList' ? 'this week' : 'on this day';
  const filterText = [crewMember?.name, findRecord(trucks, filter.truckId)?.name]
    .filter(Boolean)
    .join(' on ');
  const emptyState = filterText ? (
    <NoMatchState
      hint={`No jobs for ${filterText} ${periodText}.`}
      clearLabel="Clear filters"
      onClear={onClearFilter}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title="Nothing booked"
      hint={`There are no pickups ${periodText}.`}
      action={{ label: 'Book a job', icon: 'plus', onPress: onAddJob }}
    />
  );
  return (
    <JobsByDateList
      jobs={jobs}
      initialDate={view === 'weekList' ? date : undefined}
      emptyState={emptyState}
    />
  );
}
