import type { PriceListErrors } from '@/domain/errors/price-list-errors';

import type { MessageTable } from './message-table';

export const priceListMessages: MessageTable<PriceListErrors> = {
  priceNameTaken: ({ name }) => `“${name}” is already in your price book.`,
  priceListFull: ({ maxCount }) => `You can have up to ${maxCount}. Delete one to add another.`,
};
