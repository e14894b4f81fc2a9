import { isPayment } from '../billing/ledger';
import { type DateRange, getDatePart } from '../dates';
import { calculateEvenPart } from '../expenses/shares';
import { getJobsStartingInRange } from '../schedule/schedule-jobs';
import type { Job } from '../schemas/job';
import type { CashEntry } from './cash-entries';
import { createRankedFigures, type ReportEntry, type ReportFigure } from './figures';

interface CrewEntry extends ReportEntry {
  crewMemberId: string | null;
}

const NO_CREW = [null];

function getCrewIds(job: Job | undefined): readonly (string | null)[] {
  return job?.crewIds.length ? job.crewIds : NO_CREW;
}

/** The minutes of each crew member, with one entry for each completed job dated in range. */
export function calculateCrewMinutes(jobs: readonly Job[], range: DateRange): ReportFigure[] {
  const entries: CrewEntry[] = [];
  for (const job of getJobsStartingInRange(jobs, range)) {
    if (job.status !== 'completed') continue;
    const date = getDatePart(job.start);
    for (const crewMemberId of getCrewIds(job)) {
      entries.push({ type: 'job', recordId: job.id, date, value: job.durationMin, crewMemberId });
    }
  }
  return createRankedFigures(entries, ({ crewMemberId }) => crewMemberId);
}

/** Splits each tip evenly over the crew of its job. The figures sum to all of the tips. */
export function calculateCrewTips(cashEntries: readonly CashEntry[]): ReportFigure[] {
  const entries: CrewEntry[] = [];
  for (const { record, job, date } of cashEntries) {
    if (!isPayment(record) || record.tip === 0) continue;
    getCrewIds(job).forEach((crewMemberId, index, crewIds) => {
      const value = calculateEvenPart(record.tip, crewIds.length, index);
      entries.push({ type: 'payment', recordId: record.id, date, value, crewMemberId });
    });
  }
  return createRankedFigures(entries, ({ crewMemberId }) => crewMemberId);
}
