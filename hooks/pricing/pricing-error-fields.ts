/** The errorFields of a form that contains a PricingEditor. */
export const PRICING_ERROR_FIELDS = {
  discountExceedsSubtotal: 'discount',
  tooManyLines: 'lines',
  totalTooLarge: 'lines',
} as const;
