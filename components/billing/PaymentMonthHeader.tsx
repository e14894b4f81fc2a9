import { MonthTotalHeader } from '@/components/ui/MonthTotalHeader';
import type { MonthLedger } from '@/domain/billing/payment-lists';
import { calculateRevenue } from '@/domain/billing/revenue';
import { getMonthRange } from '@/domain/dates';

export function PaymentMonthHeader({ ledger }: { ledger: MonthLedger }) {
  const revenue = calculateRevenue(ledger, getMonthRange(`${ledger.month}-01`));
  return <MonthTotalHeader month={ledger.month} amount={revenue} color="success" />;
}
