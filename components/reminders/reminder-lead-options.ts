import { REMINDER_LEAD_MINUTES } from '@/domain/schemas/fields';

const LABELS = {
  0: 'At the start time',
  30: '30 minutes before',
  60: '1 hour before',
  1440: '1 day before',
};

export const REMINDER_LEAD_OPTIONS = REMINDER_LEAD_MINUTES.map((value) => ({
  value,
  label: LABELS[value],
}));
