import { sumAmounts, sumBy } from '../aggregation';
import { calculateNetAmount, filterLedger, getDepositLedger } from '../billing/ledger';
import { type DateRange, isInRange } from '../dates';
import {
  getCustomerInvoices,
  getCustomerJobs,
  getInvoicePayments,
  getInvoiceRefunds,
  getJobDepositRefunds,
} from '../indexes';
import { findRecord } from '../records';
import type { BusinessDocument } from '../schemas/document';
import type { Invoice } from '../schemas/invoice';
import type { Job } from '../schemas/job';
import type { PaymentMethod } from '../schemas/payment';
import { compareByDate } from '../sorting';

type StatementEntryKind =
  'invoice' | 'payment' | 'deposit' | 'depositRefund' | 'credit' | 'refund' | 'writeOff';

export interface Transaction {
  id: string;
  kind: StatementEntryKind;
  /** The date on which it changes the balance. For a deposit, that is when its job is invoiced. */
  date: string;
  recordDate: string;
  invoice: Invoice;
  method: PaymentMethod | null;
  /** Positive when it raises what the customer owes. */
  amount: number;
}

export interface StatementEntry extends Transaction {
  /** The running balance after this entry. */
  balance: number;
}

export interface Statement {
  openingBalance: number;
  /** Oldest first. */
  entries: StatementEntry[];
  closingBalance: number;
  /** Net deposits on jobs that had no invoice at the end of the range. Outside the balance. */
  heldDeposit: number;
}

export const STATEMENT_ENTRY_LABELS: Record<StatementEntryKind, string> = {
  invoice: 'Invoice',
  payment: 'Payment',
  deposit: 'Deposit applied',
  depositRefund: 'Deposit refunded',
  credit: 'Credit',
  refund: 'Refund paid',
  writeOff: 'Written off',
};

interface DatedRecord {
  id: string;
  date: string;
  amount: number;
  method?: PaymentMethod;
}

/** The invoice's charge and every later change to its balance, oldest first. */
export function listTransactions(document: BusinessDocument, invoice: Invoice): Transaction[] {
  const { id, jobId, issueDate, total, writeOff } = invoice;

  function createTransaction(kind: StatementEntryKind, sign: 1 | -1, record: DatedRecord) {
    const { date: recordDate, method = null } = record;
    const isHeld = (kind === 'deposit' || kind === 'depositRefund') && recordDate < issueDate;
    const date = isHeld ? issueDate : recordDate;
    const amount = sign * record.amount;
    return { id: `${kind}:${record.id}`, kind, date, recordDate, invoice, method, amount };
  }

  const depositRefunds = jobId ? getJobDepositRefunds(document.refunds, jobId) : [];
  return [
    createTransaction('invoice', 1, { id, date: issueDate, amount: total }),
    ...getInvoicePayments(document.payments, id)
      .filter((payment) => payment.amount > 0)
      .map((payment) => createTransaction(payment.jobId ? 'deposit' : 'payment', -1, payment)),
    ...depositRefunds.map((refund) => createTransaction('depositRefund', 1, refund)),
    ...getInvoiceRefunds(document.refunds, id).flatMap((refund) => [
      createTransaction('credit', -1, { ...refund, method: undefined }),
      createTransaction('refund', 1, refund),
    ]),
    ...(writeOff ? [createTransaction('writeOff', -1, { id, ...writeOff })] : []),
  ].sort(compareByDate);
}

function calculateHeldDeposit(document: BusinessDocument, job: Job, date: string): number {
  const invoice = findRecord(document.invoices, job.invoiceId);
  if (invoice && invoice.issueDate <= date) return 0;
  const ledger = getDepositLedger(document, job.id);
  return calculateNetAmount(filterLedger(ledger, (entry) => entry.date <= date));
}

/** When no record is dated after range.to, closingBalance equals calculateCustomerBalance. */
export function calculateStatement(
  document: BusinessDocument,
  customerId: string,
  range: DateRange,
): Statement {
  const transactions = getCustomerInvoices(document.invoices, customerId)
    .filter((invoice) => invoice.status !== 'void')
    .flatMap((invoice) => listTransactions(document, invoice));
  const openingBalance = sumAmounts(transactions.filter(({ date }) => date < range.from));

  let balance = openingBalance;
  const entries = transactions
    .filter(({ date }) => isInRange(date, range))
    .sort(compareByDate)
    .map((transaction) => {
      balance += transaction.amount;
      return { ...transaction, balance };
    });

  const heldDeposit = sumBy(getCustomerJobs(document.jobs, customerId), (job) =>
    calculateHeldDeposit(document, job, range.to),
  );
  return { openingBalance, entries, closingBalance: balance, heldDeposit };
}

/** settledAmount is negative when payments and credits lowered the balance. */
export function summarizeStatement({ entries }: Statement) {
  const invoicedAmount = sumAmounts(entries.filter(({ kind }) => kind === 'invoice'));
  return { invoicedAmount, settledAmount: sumAmounts(entries) - invoicedAmount };
}
