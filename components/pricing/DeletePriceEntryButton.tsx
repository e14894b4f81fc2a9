import { IconButton } from '@/components/ui/IconButton';
import { deletePriceEntry } from '@/domain/pricing/price-list-rules';
import { useCommit } from '@/hooks/useCommit';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';

interface DeletePriceEntryButtonProps {
  entryId: string;
  description: string;
  /** Runs before the screen closes. */
  onDeleted: () => void;
}

/** The header button that deletes a load step or an extra from the price list. */
export function DeletePriceEntryButton({
  entryId,
  description,
  onDeleted,
}: DeletePriceEntryButtonProps) {
  const commit = useCommit();
  const confirmDeletion = useRecordDeletion();

  const requestDeletion = () =>
    confirmDeletion({
      title: `Delete “${description}”?`,
      message: 'Quotes, jobs and invoices that use it stay as they are.',
      deleteRecord: () => commit(deletePriceEntry, entryId),
      successMessage: 'Deleted from your price book',
      onDeleted,
    });

  return (
    <IconButton
      icon="trash-2"
      color="danger"
      accessibilityLabel="Delete"
      onPress={requestDeletion}
    />
  );
}
