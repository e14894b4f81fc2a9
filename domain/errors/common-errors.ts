export type NoDetails = Record<string, never>;

export interface CommonErrors {
  recordNotFound: { id: string };
  discountExceedsSubtotal: { subtotal: number };
  totalTooLarge: NoDetails;
  tooManyLines: NoDetails;
  customerHasHistory: NoDetails;
  saveFailed: NoDetails;
}
