import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import type { RecordForm } from './useRecordForm';

/**
 * Reloads the unedited fields of form when a screen above changes record. Saving their stale
 * values would revert that change.
 */
export function useFormRebase<StoredRecord, Values extends FieldValues>(
  form: RecordForm<Values>,
  record: StoredRecord | undefined,
  toValues: (record: StoredRecord) => Values,
) {
  const loadedRecordRef = useRef(record);

  const rebaseForm = useEffectEvent(() => {
    if (!record || record === loadedRecordRef.current) return;
    loadedRecordRef.current = record;
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name]) => form.control.getFieldState(name as FieldPath<Values>).isDirty,
    );
    const storedValues = toValues(record);
    form.reset(storedValues);
    form.reset(
      { ...storedValues, ...Object.fromEntries(editedEntries) },
      { keepDefaultValues: true },
    );
  });

  useEffect(() => rebaseForm(), [record]);
}
