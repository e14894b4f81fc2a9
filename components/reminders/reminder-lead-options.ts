import type { Option } from '@/components/ui/option';
import type { Job } from '@/domain/schemas/job';

export const REMINDER_LEAD_OPTIONS: Option<Job['reminderLeadMin']>[] = [
  { value: 0, label: 'At the start time' },
  { value: 30, label: '30 minutes before' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
];
