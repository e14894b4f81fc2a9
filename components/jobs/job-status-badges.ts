import type { BadgeProps } from '@/components/ui/Badge';
import type { JobStatus } from '@/domain/schemas/job';

export const JOB_STATUS_BADGES: Record<JobStatus, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
