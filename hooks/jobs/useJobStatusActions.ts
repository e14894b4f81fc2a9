import type { SeriesScope } from '@/domain/jobs/job-series';
import {
  cancelJob,
  completeJob,
  getJobsToCancel,
  reopenJobs,
  startAndCompleteJob,
  startJob,
} from '@/domain/jobs/job-status';
import type { Rule } from '@/domain/rule';
import type { Job, JobStatus } from '@/domain/schemas/job';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';

/** Each action reports its own outcome, and each forward transition offers Undo. */
export function useJobStatusActions(job: Job) {
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const { runAction, showSuccess } = useFeedback();
  const jobId = job.id;

  function advanceStatus(rule: Rule<{ jobId: string }>, successMessage: string) {
    const onUndo = () => commit(reopenJobs, [job]);
    return runAction(() => commit(rule, { jobId }), { successMessage, onUndo });
  }

  function revertStatus(jobs: Job[], status: JobStatus, successMessage: string) {
    const targets = jobs.map(({ id }) => ({ id, status }));
    return runAction(() => commit(reopenJobs, targets), { successMessage });
  }

  async function cancelInScope(scope: SeriesScope) {
    const previousJobs = getJobsToCancel(getDocument(), { jobId, scope });
    await commit(cancelJob, { jobId, scope });
    const subject = previousJobs.length > 1 ? `${previousJobs.length} visits` : 'Job';
    showSuccess(`${subject} cancelled`, () => commit(reopenJobs, previousJobs));
  }

  return {
    startJob: () => advanceStatus(startJob, 'Job started'),
    completeJob: () => advanceStatus(completeJob, 'Job completed'),
    startAndCompleteJob: () => advanceStatus(startAndCompleteJob, 'Job completed'),
    cancelJob: (scope: SeriesScope) => runAction(() => cancelInScope(scope)),
    restoreJob: (laterVisits: Job[] = []) =>
      revertStatus([job, ...laterVisits], 'scheduled', 'Back on the schedule'),
    reopenJob: () => revertStatus([job], 'in_progress', 'Job reopened'),
  };
}
