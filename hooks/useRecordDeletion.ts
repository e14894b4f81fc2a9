import { useServices } from '@/context/services-context';

import { useAppNavigation } from './useAppNavigation';
import { type SuccessOptions, useFeedback } from './useFeedback';

interface DeletionRequest extends SuccessOptions {
  title: string;
  message: string;
  deleteRecord: () => Promise<unknown>;
  /** Runs before the screen closes. */
  onDeleted?: () => void;
}

/** Returns a function that asks for confirmation, deletes the screen's record and closes it. */
export function useRecordDeletion() {
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();

  return async function confirmDeletion(request: DeletionRequest) {
    const { title, message, deleteRecord, onDeleted, ...successOptions } = request;
    const isConfirmed = await dialogs.confirm({
      title,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await runAction(deleteRecord, successOptions))) return;

    onDeleted?.();
    navigation.goBack();
  };
}
