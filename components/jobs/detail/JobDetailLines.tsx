import { IconLine } from '@/components/ui/IconLine';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatDuration, joinDetails } from '@/domain/formatter';
import { getVisits } from '@/domain/jobs/job-series';
import { formatJobTime } from '@/domain/jobs/job-time';
import { findRecord } from '@/domain/records';
import type { Job } from '@/domain/schemas/job';
import { useDocument } from '@/hooks/useDocument';

import { REPEAT_LABELS } from '../form/job-options';

/** The job's time, assignment, series, PO number and notes. */
export function JobDetailLines({ job }: { job: Job }) {
  const { customers, crewMembers, jobs, trucks } = useDocument();
  const formatter = useFormatter();
  const dateText = formatter.formatRelativeDate(job.start, useToday());
  const timeText = formatJobTime(job, formatter);
  const crewNames = job.crewIds.flatMap((id) => findRecord(crewMembers, id)?.name ?? []).join(', ');
  const assignmentText = joinDetails(findRecord(trucks, job.truckId)?.name, crewNames);
  const customerNotes = findRecord(customers, job.customerId)?.notes;
  const visits = getVisits(jobs, job);

  return (
    <>
      <IconLine
        icon="clock"
        text={
          job.arrivalWindowMin > 0
            ? `${dateText}, ${formatDuration(job.durationMin)} on site\n${timeText}`
            : `${dateText}, ${timeText}`
        }
      />
      <IconLine icon="truck" text={assignmentText || 'No truck or crew assigned'} />
      {visits.length > 0 && (
        <IconLine
          icon="repeat"
          text={joinDetails(
            job.seriesInterval && REPEAT_LABELS[job.seriesInterval],
            `Visit ${visits.indexOf(job) + 1} of ${visits.length}`,
          )}
        />
      )}
      {job.poNumber ? <IconLine icon="hash" text={`PO number ${job.poNumber}`} /> : null}
      {job.notes ? <IconLine icon="info" text={job.notes} /> : null}
      {customerNotes ? <IconLine icon="user" text={customerNotes} /> : null}
    </>
  );
}
