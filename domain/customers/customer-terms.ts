import type { Customer } from '../schemas/customer';
import type { BusinessProfile } from '../schemas/profile';

/** The tax fields of a new quote or job for this customer. */
export function getDefaultTax(profile: BusinessProfile, customer: Customer | undefined) {
  const taxExempt = customer?.taxExempt ?? false;
  return { taxExempt, taxRatePct: taxExempt ? 0 : profile.taxRatePct };
}

/** The tax fields of a form that change with its customer. A rate changes only with the exemption. */
export function getTaxChanges(
  profile: BusinessProfile,
  { taxExempt }: { taxExempt: boolean },
  customer: Customer,
) {
  return customer.taxExempt === taxExempt ? {} : getDefaultTax(profile, customer);
}

/** A rate that the owner entered overrides an exemption, and a 0% sale follows its customer. */
export function isExemptSale(
  { taxExempt, taxRatePct }: { taxExempt: boolean; taxRatePct: number },
  customer: Customer,
): boolean {
  return taxRatePct === 0 && (taxExempt || customer.taxExempt);
}

export function getPaymentTermsDays(profile: BusinessProfile, customer: Customer): number {
  return customer.paymentTermsDays ?? profile.paymentTermsDays;
}
