import { MenuButton, type MenuItems } from '@/components/ui/Menu';
import { isJobActive } from '@/domain/jobs/job-status';
import type { Job } from '@/domain/schemas/job';
import { useJobStatusActions } from '@/hooks/jobs/useJobStatusActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { useJobCancellation } from './useJobCancellation';

export function JobMenuButton({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const actions = useJobStatusActions(job);
  const requestCancellation = useJobCancellation(job);
  const { id: jobId, status } = job;
  const isActive = isJobActive(job);

  const items: MenuItems = [
    {
      icon: 'edit-2',
      label: isActive ? 'Edit or reschedule' : 'Edit job',
      onPress: () => navigation.navigate('JobForm', { jobId }),
    },
    status === 'scheduled' && {
      icon: 'check-circle',
      label: 'Start and complete',
      detail: 'For a job that’s already done',
      onPress: actions.startAndCompleteJob,
    },
    status === 'in_progress' && {
      icon: 'rotate-ccw',
      label: 'Mark as not started',
      onPress: () => actions.restoreJob(),
    },
    status === 'completed' &&
      job.invoiceId === null && {
        icon: 'rotate-ccw',
        label: 'Reopen job',
        onPress: actions.reopenJob,
      },
    {
      icon: 'copy',
      label: 'Book again',
      onPress: () => navigation.navigate('JobForm', { copiedJobId: jobId }),
    },
    isActive && {
      icon: 'user-x',
      label: 'Charge a trip fee',
      detail: 'For a no-show',
      onPress: () => navigation.navigate('JobFee', { jobId, kind: 'trip' }),
    },
    isActive && {
      icon: 'x-circle',
      label: 'Cancel job',
      isDestructive: true,
      onPress: requestCancellation,
    },
  ];

  return <MenuButton title="Job" items={items} />;
}
