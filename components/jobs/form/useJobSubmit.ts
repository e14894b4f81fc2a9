import { useMenu } from '@/components/ui/Menu';
import type { JobInput } from '@/domain/jobs/job-input';
import { getLaterVisits, type SeriesScope } from '@/domain/jobs/job-series';
import { isJobActive } from '@/domain/jobs/job-status';
import { saveJob } from '@/domain/jobs/save-job';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useDocumentGetter } from '@/hooks/useDocument';
import type { RecordForm } from '@/hooks/useRecordForm';

import { getSeriesScopeItems } from '../series-scope-items';

/** Returns a function that saves the form, after asking for the scope of a change to a series. */
export function useJobSubmit(form: RecordForm<JobInput>, job: Job | undefined) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const showMenu = useMenu();

  function saveInScope(scope: SeriesScope) {
    const { id, repeat, visitCount } = form.getValues();
    return form.submit((input) => commit(saveJob, { ...input, scope }), {
      successMessage: repeat === 'none' ? 'Job saved' : `${visitCount} visits booked`,
      onSaved: () => (job ? navigation.goBack() : navigation.replace('JobDetail', { jobId: id })),
    });
  }

  return function submitJob() {
    const laterVisits =
      job && isJobActive(job) ? getLaterVisits(getDocument().jobs, job, 'scheduled') : [];
    if (laterVisits.length === 0 || !form.hasUnsavedChanges()) return saveInScope('single');
    const items = getSeriesScopeItems(laterVisits.length, saveInScope);
    return showMenu('Change which visits?', items);
  };
}
