import { type Control, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateNetDeposit } from '@/domain/billing/balances';
import { calculateFeeTotals, type FeeKind } from '@/domain/jobs/job-fees';
import type { Job } from '@/domain/schemas/job';
import { useDocumentValue } from '@/hooks/useDocument';

interface FeeSummaryProps {
  control: Control<{ amount: number }>;
  job: Job;
  kind: FeeKind;
}

export function FeeSummary({ control, job, kind }: FeeSummaryProps) {
  const { formatAmount, formatDecimal } = useFormatter();
  const amount = useWatch({ control, name: 'amount' }) || 0;
  const deposit = useDocumentValue((document) => calculateNetDeposit(document, job.id));
  const { tax, total, balance } = calculateFeeTotals(job, kind, amount, deposit);

  return (
    <Card className="gap-2.5">
      {job.taxRatePct > 0 && (
        <ValueRow label={`Tax ${formatDecimal(job.taxRatePct)}%`} value={formatAmount(tax)} />
      )}
      <ValueRow isTotal label="Total" value={formatAmount(total)} />
      {deposit > 0 && (
        <>
          <ValueRow label="Deposit held" value={formatAmount(deposit)} />
          <ValueRow
            label={balance < 0 ? 'Deposit left over' : 'Left to pay'}
            value={formatAmount(Math.abs(balance))}
          />
        </>
      )}
    </Card>
  );
}
