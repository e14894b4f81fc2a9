import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useServices } from '@/context/services-context';
import { type DraftKind, type FormDraft, removeDrafts, saveDraft } from '@/lib/storage/form-drafts';

import { useAppNavigation } from './useAppNavigation';
import type { RecordForm } from './useRecordForm';

const SAVE_DELAY_MS = 500;

/** DraftPrompt adds draftValues to the parameters of the route that it reopens. */
type DraftParams = FormDraft['routeParams'] & { draftValues?: FormDraft['values'] };

/**
 * Stores the unsaved values of form, so that DraftPrompt can offer them after the process is
 * killed. Saving the form or leaving its screen removes the draft. Values must be JSON.
 */
export function useFormDraft<Values extends FieldValues>(
  form: RecordForm<Values>,
  kind: DraftKind,
) {
  const { keyValueStore, lifecycle } = useServices();
  const navigation = useAppNavigation();
  const route = useRoute();
  const { draftValues, ...routeParams }: DraftParams = { ...route.params };
  // A form that was never changed must not remove the draft of an earlier launch.
  const ownsDraftRef = useRef(false);

  // A failed write is ignored: the values are still in the form, and saving it reports the error.
  const clearDraft = useEffectEvent(() => {
    if (ownsDraftRef.current) removeDrafts(keyValueStore, [kind]).catch(() => undefined);
    ownsDraftRef.current = false;
  });

  const syncDraft = useEffectEvent(() => {
    if (!form.hasUnsavedChanges()) return clearDraft();
    ownsDraftRef.current = true;
    const draft = { kind, routeName: route.name, routeParams, values: form.getValues() };
    saveDraft(keyValueStore, draft).catch(() => undefined);
  });

  const restoreDraft = useEffectEvent(() => {
    if (!draftValues) return;
    ownsDraftRef.current = true;
    form.reset({ ...form.getValues(), ...draftValues }, { keepDefaultValues: true });
  });

  const { subscribe, hasUnsavedChanges } = form;
  const isUnchanged = useEffectEvent(() => !hasUnsavedChanges());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The screen also unmounts after a render error, which must keep the draft.
    let isLeaving = false;

    function handleChange() {
      isLeaving = false;
      clearTimeout(timer);
      if (isUnchanged()) clearDraft();
      timer = setTimeout(() => syncDraft(), SAVE_DELAY_MS);
    }

    restoreDraft();
    const unsubscribers = [
      subscribe({ formState: { values: true, isDirty: true }, callback: handleChange }),
      lifecycle.subscribe((state) => state === 'background' && syncDraft()),
      navigation.addListener('beforeRemove', () => {
        isLeaving = true;
      }),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      if (isLeaving) clearDraft();
    };
  }, [lifecycle, navigation, subscribe]);
}
