import { MonthTotalHeader } from '@/components/ui/MonthTotalHeader';
import type { MonthLedger } from '@/domain/billing/payment-lists';
import { getMonthRange } from '@/domain/dates';
import { calculateRevenue } from '@/domain/revenue';

export function PaymentMonthHeader({ ledger }: { ledger: MonthLedger }) {
  const revenue = calculateRevenue(ledger, getMonthRange(`${ledger.month}-01`));
  return <MonthTotalHeader month={ledger.month} amount={revenue} color="success" />;
}
