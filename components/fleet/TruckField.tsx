import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { useDocumentValue } from '@/hooks/useDocument';
import { useScreenRequest } from '@/hooks/useScreenResult';

import { ResourceChips } from './ResourceChips';

interface TruckFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  onTruckChange?: (truckId: string, previousTruckId: string | null) => void;
}

/** The form value is a truck id, or null. Pressing the selected truck clears it. */
export function TruckField<Values extends FieldValues>({
  control,
  name,
  onTruckChange,
}: TruckFieldProps<Values>) {
  const { value, onChange, error, containerRef } = useField<string | null, Values>(control, name);
  const trucks = useDocumentValue((document) => document.trucks);
  const requestResult = useScreenRequest();

  function toggleTruck(truckId: string) {
    if (truckId === value) return onChange(null);
    onChange(truckId);
    onTruckChange?.(truckId, value);
  }

  return (
    <FieldFrame ref={containerRef} label="Truck" errorMessage={error?.message}>
      <ResourceChips
        resources={trucks}
        selectedIds={value ? [value] : []}
        onToggle={toggleTruck}
        addLabel="New truck"
        onAdd={() => requestResult('TruckForm', {}, onChange)}
      />
    </FieldFrame>
  );
}
