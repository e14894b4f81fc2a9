import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useMenu } from '@/components/ui/Menu';
import { useServices } from '@/context/services-context';
import { findRecord } from '@/domain/records';
import type { BusinessDocument } from '@/domain/schemas/document';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useFeedback } from '@/hooks/useFeedback';
import { type FormDraft, loadDrafts, removeDrafts } from '@/lib/storage/form-drafts';

/** The form for a job's price has no customer field. */
function findCustomerName(
  { customers, jobs }: BusinessDocument,
  { routeParams, values }: Pick<FormDraft, 'routeParams' | 'values'>,
) {
  const customerId = values.customerId ?? findRecord(jobs, String(routeParams.jobId))?.customerId;
  return findRecord(customers, String(customerId))?.name;
}

/** Offers, at launch, the drafts that useFormDraft stored. Closing the sheet keeps them. */
export function DraftPrompt() {
  const { keyValueStore } = useServices();
  const navigation = useAppNavigation();
  const getDocument = useDocumentGetter();
  const showMenu = useMenu();
  const { runAction } = useFeedback();

  const offerDrafts = useEffectEvent((drafts: FormDraft[]) => {
    if (drafts.length === 0) return;
    const resumeItems = drafts.map(({ kind, routeName, routeParams, values }) => ({
      label: `Continue the ${kind}`,
      detail: findCustomerName(getDocument(), { routeParams, values }),
      icon: 'edit-3' as const,
      onPress: () =>
        navigation.dispatch(StackActions.push(routeName, { ...routeParams, draftValues: values })),
    }));
    const discardItem = {
      label: 'Discard',
      icon: 'trash-2' as const,
      isDestructive: true,
      onPress: () =>
        runAction(() =>
          removeDrafts(
            keyValueStore,
            drafts.map(({ kind }) => kind),
          ),
        ),
    };
    showMenu('You have unsaved work', [...resumeItems, discardItem]);
  });

  useEffect(() => {
    // An unreadable draft stays stored, and the next launch reads it again.
    loadDrafts(keyValueStore).then(
      (drafts) => offerDrafts(drafts),
      () => undefined,
    );
  }, [keyValueStore]);

  return null;
}
