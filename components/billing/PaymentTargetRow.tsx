import { JobRow } from '@/components/jobs/JobRow';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import type { Payment } from '@/domain/schemas/payment';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useRecord';

import { getInvoiceBadge } from './invoice-badge';

/** The invoice that a payment was applied to, or the job that holds it as a deposit. */
export function PaymentTargetRow({ payment }: { payment: Payment }) {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const today = useToday();
  const invoice = useRecord('invoices', payment.invoiceId);
  const job = useRecord('jobs', payment.jobId);
  if (!invoice) return job && <JobRow job={job} variant="history" isCard={false} />;

  return (
    <Row
      title={invoice.number}
      detail={`Total ${formatAmount(invoice.total)}`}
      value={formatAmount(payment.amount)}
      badge={getInvoiceBadge(invoice, today)}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
