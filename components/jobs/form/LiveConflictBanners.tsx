import { type Control, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { JobInput } from '@/domain/jobs/job-input';
import { getPlannedBookings } from '@/domain/jobs/planned-bookings';
import { useDocumentValue } from '@/hooks/useDocument';

import { ConflictBanners } from '../ConflictBanners';

/**
 * Checks every visit that saving the form can book or move. It is part of the footer, so it is hidden
 * while the keyboard needs that space.
 */
export function LiveConflictBanners({ control }: { control: Control<JobInput> }) {
  const [id, date, time, durationMin, truckId, crewIds, repeat, visitCount] = useWatch({
    control,
    name: ['id', 'date', 'time', 'durationMin', 'truckId', 'crewIds', 'repeat', 'visitCount'],
  });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const jobs = useDocumentValue((document) => document.jobs);
  const input = { id, date, time, durationMin, truckId, crewIds, repeat, visitCount };

  return isKeyboardVisible ? null : <ConflictBanners {...getPlannedBookings(jobs, input)} />;
}
