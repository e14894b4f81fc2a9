import type { NoDetails } from './common-errors';

export interface FleetErrors {
  itemNotSellable: NoDetails;
  itemAlreadySold: NoDetails;
}
