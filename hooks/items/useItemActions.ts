import { useServices } from '@/context/services-context';
import { deleteItem, markItemUnsold, restoreItem } from '@/domain/items/item-rules';
import type { HaulItem } from '@/domain/schemas/haul-item';

import { useAppNavigation } from '../useAppNavigation';
import { useCommit } from '../useCommit';
import { useFeedback } from '../useFeedback';

export function useItemActions(item: HaulItem) {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const { dialogs } = useServices();
  const { runAction } = useFeedback();
  const itemId = item.id;
  const undo = () => commit(restoreItem, item);

  async function requestDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this item?',
      message: 'It leaves the job, and any sale or disposal fee leaves your reports.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() => commit(deleteItem, { itemId }), {
      successMessage: 'Item deleted',
      undo,
    });
    if (isDeleted) navigation.goBack();
  }

  return {
    openForm: () => navigation.navigate('ItemForm', { jobId: item.jobId, itemId }),
    openSaleForm: () => navigation.navigate('ItemSaleForm', { itemId }),
    markUnsold: () =>
      runAction(() => commit(markItemUnsold, { itemId }), {
        successMessage: 'Marked as unsold',
        undo,
      }),
    requestDeletion,
  };
}
