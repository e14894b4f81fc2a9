import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { setResourceActive } from '@/domain/fleet/fleet-rules';
import type { Resource, ResourceCollection } from '@/domain/fleet/resources';
import { formatCount, joinDetails } from '@/domain/formatter';
import { formatJobStart } from '@/domain/jobs/job-time';
import { findRecord } from '@/domain/records';
import type { Job } from '@/domain/schemas/job';

import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

const LISTED_JOB_COUNT = 5;

export function useResourceActivation(collection: ResourceCollection, { id, name }: Resource) {
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const today = useToday();
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();

  function setActive(active: boolean) {
    return runAction(() => commit(setResourceActive, { collection, id, active }), {
      successMessage: `${name} ${active ? 'reactivated' : 'deactivated'}`,
      onUndo: () => commit(setResourceActive, { collection, id, active: !active }),
    });
  }

  function formatJob(job: Job): string {
    const customerName = findRecord(getDocument().customers, job.customerId)?.name;
    return joinDetails(formatJobStart(job, today, formatter), customerName);
  }

  function confirmDeactivation(upcomingJobs: readonly Job[]) {
    const jobLines = upcomingJobs.slice(0, LISTED_JOB_COUNT).map(formatJob);
    const unlistedCount = upcomingJobs.length - jobLines.length;
    if (unlistedCount > 0) jobLines.push(`and ${unlistedCount} more`);
    return dialogs.confirm({
      title: `Deactivate ${name}?`,
      message: `${name} stays on ${formatCount(upcomingJobs.length, 'upcoming job')} until you reassign:\n\n${jobLines.join('\n')}`,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
  }

  async function deactivateResource(upcomingJobs: readonly Job[]) {
    if (upcomingJobs.length === 0 || (await confirmDeactivation(upcomingJobs)))
      await setActive(false);
  }

  return { deactivateResource, reactivateResource: () => setActive(true) };
}
