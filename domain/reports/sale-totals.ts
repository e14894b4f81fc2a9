import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import { calculateSubtotal, calculateTotals } from '../totals';
import { calculateProportion } from './proportion';

/** 'untaxed' is a sale at 0% to a customer who is not exempt. */
export type TaxClass = 'taxable' | 'exempt' | 'untaxed';

interface SaleTotals {
  tax: number;
  total: number;
}

export function isInvoice(sale: Invoice | Job): sale is Invoice {
  return 'total' in sale;
}

export function getTaxClass({ taxRatePct, taxExempt }: Invoice | Job): TaxClass {
  if (taxRatePct > 0) return 'taxable';
  return taxExempt ? 'exempt' : 'untaxed';
}

export function getSaleTotals(sale: Invoice | Job): SaleTotals {
  if (!isInvoice(sale)) return calculateTotals(sale);
  // The stored total gives the tax without the decimal arithmetic of calculateTotals.
  return { tax: sale.total - calculateSubtotal(sale.lines) + sale.discount, total: sale.total };
}

/** The sales tax within amount, a part of the sale's total. */
export function calculateTaxWithin(amount: number, { tax, total }: SaleTotals): number {
  return amount === total ? tax : calculateProportion(amount, tax, total);
}
