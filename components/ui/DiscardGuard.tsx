import { usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useServices } from '@/context/services-context';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RecordForm } from '@/hooks/useRecordForm';

/** Asks before Back, a swipe or Android's back button closes a form with unsaved changes. */
export function DiscardGuard<Values extends FieldValues>({ form }: { form: RecordForm<Values> }) {
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const { isDirty } = useFormState({ control: form.control });

  function confirmDiscard() {
    return dialogs.confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  // isDirty is one render behind when a form navigates directly after saving.
  usePreventRemove(isDirty, async ({ data }) => {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return null;
}
