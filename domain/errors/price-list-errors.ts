export interface PriceListErrors {
  priceNameTaken: { name: string };
  priceListFull: { maxCount: number };
}
