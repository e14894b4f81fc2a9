import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/services-context';
import { deletePriceEntry } from '@/domain/pricing/price-list-rules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCommit } from '@/hooks/useCommit';
import { useFeedback } from '@/hooks/useFeedback';

interface DeleteEntryButtonProps {
  entryId: string;
  description: string;
  /** Runs before the screen closes. */
  onDeleted: () => void;
}

/** The header button that deletes a load step or an extra from the price list. */
export function DeleteEntryButton({ entryId, description, onDeleted }: DeleteEntryButtonProps) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();

  async function requestDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${description}”?`,
      message: 'Quotes, jobs and invoices that use it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() => commit(deletePriceEntry, entryId), {
      successMessage: 'Deleted from your price book',
    });
    if (!isDeleted) return;
    onDeleted();
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-2"
      color="danger"
      accessibilityLabel="Delete"
      onPress={requestDeletion}
    />
  );
}
