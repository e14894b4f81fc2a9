import { type Control, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getPlannedDates, type JobInput } from '@/domain/jobs/job-input';

import { ConflictBanners } from '../ConflictBanners';

/**
 * Checks every visit that saving the form would book. It is part of the footer, so it is hidden
 * while the keyboard needs that space.
 */
export function LiveConflictBanners({ control }: { control: Control<JobInput> }) {
  const [id, date, time, durationMin, truckId, crewIds, repeat, visitCount] = useWatch({
    control,
    name: ['id', 'date', 'time', 'durationMin', 'truckId', 'crewIds', 'repeat', 'visitCount'],
  });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const bookings = getPlannedDates({ date, repeat, visitCount }).map((visitDate) => ({
    id,
    start: `${visitDate}T${time}`,
    durationMin,
    truckId,
    crewIds,
  }));

  return isKeyboardVisible ? null : <ConflictBanners bookings={bookings} />;
}
