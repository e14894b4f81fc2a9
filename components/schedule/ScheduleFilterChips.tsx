import { useWindowDimensions } from 'react-native';

import { getResourceOptions } from '@/components/fleet/resource-options';
import { MenuChip } from '@/components/ui/MenuChip';
import type { ScheduleFilter } from '@/domain/schedule/schedule-jobs';
import { useDocumentValue } from '@/hooks/useDocument';

const ICONS_MIN_WINDOW_WIDTH = 360;

interface ScheduleFilterChipsProps {
  filter: ScheduleFilter;
  onChange: (filter: ScheduleFilter) => void;
}

export function ScheduleFilterChips({ filter, onChange }: ScheduleFilterChipsProps) {
  const trucks = useDocumentValue((document) => document.trucks);
  const crewMembers = useDocumentValue((document) => document.crewMembers);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= ICONS_MIN_WINDOW_WIDTH;

  return (
    <>
      <MenuChip
        label="Truck"
        icon={hasIcons ? 'truck' : undefined}
        options={getResourceOptions('All trucks', trucks)}
        value={filter.truckId}
        onChange={(truckId) => onChange({ ...filter, truckId })}
      />
      <MenuChip
        label="Crew"
        icon={hasIcons ? 'users' : undefined}
        options={getResourceOptions('All crew', crewMembers)}
        value={filter.crewMemberId}
        onChange={(crewMemberId) => onChange({ ...filter, crewMemberId })}
      />
    </>
  );
}
