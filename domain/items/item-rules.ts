import * as z from 'zod';

import { assertNotFutureDate } from '../billing/date-checks';
import { DomainError } from '../errors/domain-error';
import {
  assertRecordExists,
  findRecord,
  getRecord,
  removeRecord,
  updateRecord,
  upsertRecord,
} from '../records';
import type { Rule } from '../rule';
import { amountSchema, dateSchema, idSchema } from '../schemas/fields';
import { type HaulItem, haulItemSchema, type ItemFate } from '../schemas/haul-item';

export const itemInputSchema = haulItemSchema.omit({ sold: true, salePrice: true, saleDate: true });
type ItemInput = z.infer<typeof itemInputSchema>;

export const itemSaleSchema = z.object({
  itemId: idSchema,
  salePrice: amountSchema,
  saleDate: dateSchema,
});
type ItemSale = z.infer<typeof itemSaleSchema>;

const UNSOLD_FIELDS = { sold: false, salePrice: null, saleDate: null };

export function getNewItemInput(id: string, jobId: string): ItemInput {
  return {
    id,
    jobId,
    description: '',
    qty: 1,
    fate: 'disposal',
    disposalFee: null,
    photoUri: null,
  };
}

/** Recycled items are sellable because scrap yards pay for metal. */
export function isSellableFate(fate: ItemFate): boolean {
  return fate === 'resale' || fate === 'recycle';
}

export const saveItem: Rule<ItemInput> = (document, input) => {
  assertRecordExists(document.jobs, input.jobId);
  const storedItem = findRecord(document.haulItems, input.id);
  if (storedItem?.sold && input.fate !== storedItem.fate && !isSellableFate(input.fate)) {
    throw new DomainError(
      'itemAlreadySold',
      `sold item ${input.id} cannot have fate ${input.fate}`,
      {},
    );
  }
  const item = { ...UNSOLD_FIELDS, ...storedItem, ...input };
  return { ...document, haulItems: upsertRecord(document.haulItems, item) };
};

export const deleteItem: Rule<{ itemId: string }> = (document, { itemId }) => ({
  ...document,
  haulItems: removeRecord(document.haulItems, itemId),
});

/** Also corrects the price and date of an item that is already sold. */
export const markItemSold: Rule<ItemSale> = (
  document,
  { itemId, salePrice, saleDate },
  { now },
) => {
  const { fate, sold } = getRecord(document.haulItems, itemId);
  if (!sold && !isSellableFate(fate)) {
    throw new DomainError(
      'itemNotSellable',
      `fate (${fate}) of item ${itemId} is not sellable`,
      {},
    );
  }
  assertNotFutureDate(saleDate, now);
  const changes = { sold: true, salePrice, saleDate };
  return { ...document, haulItems: updateRecord(document.haulItems, itemId, changes) };
};

export const markItemUnsold: Rule<{ itemId: string }> = (document, { itemId }) => ({
  ...document,
  haulItems: updateRecord(document.haulItems, itemId, UNSOLD_FIELDS),
});

/** Stores an earlier version of an item, for Undo. */
export const restoreItem: Rule<HaulItem> = (document, item) => ({
  ...document,
  haulItems: upsertRecord(document.haulItems, item),
});
