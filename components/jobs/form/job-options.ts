import type { Option } from '@/components/ui/option';
import { MAX_VISIT_COUNT } from '@/constants/limits';
import { formatDuration } from '@/domain/formatter';
import type { JobInput } from '@/domain/jobs/job-input';

const DURATION_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 420, 480, 600, 720];
const ARRIVAL_WINDOW_MINUTES = [0, 30, 60, 120, 180, 240];

/** A saved value can lie between the presets, for example after it was adjusted on site. */
function includeValue(presets: number[], value: number): number[] {
  return [...new Set([...presets, value])].sort((left, right) => left - right);
}

export function getDurationOptions(savedValue: number): Option<number>[] {
  return includeValue(DURATION_MINUTES, savedValue).map((value) => ({
    value,
    label: formatDuration(value),
  }));
}

export function getArrivalWindowOptions(savedValue: number): Option<number>[] {
  return includeValue(ARRIVAL_WINDOW_MINUTES, savedValue).map((value) => ({
    value,
    label: value === 0 ? 'None' : formatDuration(value),
  }));
}

export const REPEAT_LABELS: Record<JobInput['repeat'], string> = {
  none: 'Doesn’t repeat',
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  monthly: 'Monthly',
};

export const REPEAT_OPTIONS = Object.entries(REPEAT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export const VISIT_COUNT_OPTIONS = Array.from({ length: MAX_VISIT_COUNT - 1 }, (_, index) => ({
  value: index + 2,
  label: `${index + 2} visits`,
}));
