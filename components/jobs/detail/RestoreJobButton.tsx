import { Button } from '@/components/ui/Button';
import { useMenu } from '@/components/ui/Menu';
import { getLaterVisits } from '@/domain/jobs/job-series';
import type { Job } from '@/domain/schemas/job';
import { useJobStatusActions } from '@/hooks/jobs/useJobStatusActions';
import { useDocumentGetter } from '@/hooks/useDocument';

import { getSeriesScopeItems } from '../series-scope-items';

/** Returns a cancelled job to the schedule, optionally with the later cancelled visits. */
export function RestoreJobButton({ job }: { job: Job }) {
  const getDocument = useDocumentGetter();
  const { restoreJob } = useJobStatusActions(job);
  const showMenu = useMenu();

  function requestRestoration() {
    const laterVisits = getLaterVisits(getDocument().jobs, job, 'cancelled');
    if (laterVisits.length === 0) return restoreJob();
    const items = getSeriesScopeItems(laterVisits.length, (scope) =>
      restoreJob(scope === 'following' ? laterVisits : []),
    );
    return showMenu('Put back which visits?', items);
  }

  return <Button icon="rotate-ccw" label="Put back on schedule" onPress={requestRestoration} />;
}
