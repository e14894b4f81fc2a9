import { deleteItem, markItemUnsold, restoreItem } from '@/domain/items/item-rules';
import type { HaulItem } from '@/domain/schemas/haul-item';
import { useRecordDeletion } from '@/hooks/useRecordDeletion';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useFeedback } from '../useFeedback';

export function useItemActions(item: HaulItem) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const confirmDeletion = useRecordDeletion();
  const { runAction } = useFeedback();
  const itemId = item.id;
  const onUndo = () => commit(restoreItem, item);

  const requestDeletion = () =>
    confirmDeletion({
      title: 'Delete this item?',
      message: 'It leaves the job, and any sale or disposal fee leaves your reports.',
      deleteRecord: () => commit(deleteItem, { itemId }),
      successMessage: 'Item deleted',
      onUndo,
    });

  return {
    openForm: () => navigation.navigate('ItemForm', { jobId: item.jobId, itemId }),
    openSaleForm: () => navigation.navigate('ItemSaleForm', { itemId }),
    markUnsold: () =>
      runAction(() => commit(markItemUnsold, { itemId }), {
        successMessage: 'Marked as unsold',
        onUndo,
      }),
    requestDeletion,
  };
}
