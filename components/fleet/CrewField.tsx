import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { useDocumentValue } from '@/hooks/useDocument';
import { useScreenRequest } from '@/hooks/useScreenResult';

import { ResourceChips } from './ResourceChips';

/** The form value is an array of crew member ids. */
export function CrewField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>) {
  const { value, onChange, error, containerRef } = useField<string[], Values>(control, name);
  const crewMembers = useDocumentValue((document) => document.crewMembers);
  const requestResult = useScreenRequest();

  function toggleCrewMember(id: string) {
    onChange(value.includes(id) ? value.filter((crewId) => crewId !== id) : [...value, id]);
  }

  return (
    <FieldFrame ref={containerRef} label="Crew" errorMessage={error?.message}>
      <ResourceChips
        resources={crewMembers}
        selectedIds={value}
        onToggle={toggleCrewMember}
        addLabel="New crew member"
        onAdd={() => requestResult('CrewMemberForm', {}, toggleCrewMember)}
      />
    </FieldFrame>
  );
}
