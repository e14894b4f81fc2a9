import { useServices } from '@/context/services-context';

import { useFeedback } from '../useFeedback';

interface DeletionRequest {
  /** The user's word for the record, capitalized, such as `Payment`. */
  recordName: string;
  message: string;
  deleteEntry: () => Promise<unknown>;
}

/** Returns a function that confirms and deletes a payment or refund, and resolves to true if it did. */
export function useEntryDeletion() {
  const { dialogs } = useServices();
  const { runAction } = useFeedback();

  return async function requestDeletion({ recordName, message, deleteEntry }: DeletionRequest) {
    const title = `Delete this ${recordName.toLowerCase()}?`;
    const isConfirmed = await dialogs.confirm({
      title,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && runAction(deleteEntry, { successMessage: `${recordName} deleted` });
  };
}
