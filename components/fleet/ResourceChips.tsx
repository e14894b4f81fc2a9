import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import {
  formatResourceName,
  getSelectableResources,
  type Resource,
} from '@/domain/fleet/resources';

const COLLAPSED_CHIP_COUNT = 8;

interface ResourceChipsProps {
  resources: readonly Resource[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
  addLabel: string;
  onAdd: () => void;
}

/** One chip for each selectable truck or crew member, and one that adds another. */
export function ResourceChips({
  resources,
  selectedIds,
  onToggle,
  addLabel,
  onAdd,
}: ResourceChipsProps) {
  // A resource that was assigned when the form opened stays listed after it is deselected.
  const [initialIds] = useState(selectedIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const assignedIds = [...initialIds, ...selectedIds];
  const options = getSelectableResources(resources, assignedIds);
  const visibleOptions = options.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || assignedIds.includes(id),
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {visibleOptions.map((resource) => (
        <Chip
          key={resource.id}
          role="checkbox"
          label={formatResourceName(resource)}
          isSelected={selectedIds.includes(resource.id)}
          onPress={() => onToggle(resource.id)}
        />
      ))}
      {visibleOptions.length < options.length && (
        <Chip
          label={`Show all ${options.length}`}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Chip
        icon="plus"
        label="New"
        accessibilityLabel={addLabel}
        className="border-dashed"
        onPress={onAdd}
      />
    </View>
  );
}
