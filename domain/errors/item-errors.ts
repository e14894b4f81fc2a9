import type { NoDetails } from './common-errors';

export interface ItemErrors {
  itemNotSellable: NoDetails;
  itemAlreadySold: NoDetails;
}
