import { sumAmounts, sumBy } from '../aggregation';
import { calculateRefundedAmount } from '../billing/balances';
import { getJobDisposalShares } from '../expenses/disposal-costs';
import { getJobItems } from '../indexes';
import { calculateItemTotals } from '../items/item-log';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Job } from '../schemas/job';
import { getCountedFee } from './item-entries';
import { calculateTaxWithin, getSaleTotals } from './sale-totals';

/** All three exclude tax. The invoice replaces the job's price, since it can be edited. */
function calculateSaleParts(document: BusinessDocument, job: Job) {
  const invoice = findRecord(document.invoices, job.invoiceId);
  if (job.status === 'cancelled' || invoice?.status === 'void') {
    return { price: 0, refunds: 0, writeOff: 0 };
  }
  const totals = getSaleTotals(invoice ?? job);
  const removeTax = (amount: number) => amount - calculateTaxWithin(amount, totals);
  const refunded = invoice ? calculateRefundedAmount(document, invoice) : 0;

  const price = removeTax(totals.total);
  const afterRefunds = removeTax(totals.total - refunded);
  const afterWriteOff = removeTax(totals.total - refunded - (invoice?.writeOff?.amount ?? 0));
  return { price, refunds: price - afterRefunds, writeOff: afterRefunds - afterWriteOff };
}

/** Every part is zero or positive; only profit can be negative. */
export function calculateJobProfit(document: BusinessDocument, job: Job) {
  const { price, refunds, writeOff } = calculateSaleParts(document, job);
  const items = getJobItems(document.haulItems, job.id);
  const resale = calculateItemTotals(items).sales;
  const itemFees = sumBy(items, (item) => getCountedFee(document, item));
  const disposalShare = sumAmounts(getJobDisposalShares(document.expenses, job.id));
  const profit = price - refunds - writeOff + resale - itemFees - disposalShare;
  return { price, refunds, writeOff, resale, itemFees, disposalShare, profit };
}
