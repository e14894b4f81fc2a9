import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateNetDeposit } from '@/domain/billing/balances';
import { getDepositLedger } from '@/domain/billing/ledger';
import { calculateTargetBalance, canAcceptDeposit } from '@/domain/billing/payment-rules';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

import { LedgerRows } from './LedgerRows';

/** Renders nothing once the job is invoiced, because the invoice then lists its deposits. */
export function JobDepositsCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const document = useDocument();
  if (job.invoiceId !== null) return null;

  const jobId = job.id;
  const ledger = getDepositLedger(document, jobId);
  const netDeposit = calculateNetDeposit(document, jobId);
  const balance = calculateTargetBalance(document, { invoiceId: null, jobId });
  const acceptsDeposit = canAcceptDeposit(document, job);
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Record deposit',
    onPress: () => navigation.push('PaymentForm', { jobId }),
  };

  if (ledger.payments.length === 0) {
    if (!acceptsDeposit || job.status === 'completed') return null;
    return (
      <SectionCard title="Deposit" action={addAction}>
        <Text variant="detail">Money taken up front counts as paid on the invoice.</Text>
      </SectionCard>
    );
  }
  return (
    <SectionCard title="Deposit" action={acceptsDeposit ? addAction : undefined}>
      <LedgerRows ledger={ledger} />
      <Divider />
      <ValueRow isTotal label="Deposit held" value={formatAmount(netDeposit)} />
      {job.status !== 'cancelled' && <ValueRow label="Left to pay" value={formatAmount(balance)} />}
      {netDeposit > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="corner-up-left"
          label="Refund deposit"
          onPress={() => navigation.push('RefundForm', { jobId })}
        />
      )}
    </SectionCard>
  );
}
