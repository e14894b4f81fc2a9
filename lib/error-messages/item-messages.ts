import type { ItemErrors } from '@/domain/errors/item-errors';

import type { MessageTable } from './message-table';

export const itemMessages: MessageTable<ItemErrors> = {
  itemNotSellable: () => 'Only an item kept for resale or recycling can be sold.',
  itemAlreadySold: () => 'This item is sold. Mark it unsold first.',
};
