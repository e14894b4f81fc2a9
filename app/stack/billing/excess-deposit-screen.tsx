import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateNetDeposit } from '@/domain/billing/balances';
import { calculateExcessDeposit } from '@/domain/billing/excess-deposit';
import { getRecord } from '@/domain/records';
import { calculateTotals } from '@/domain/totals';
import { useInvoiceJob } from '@/hooks/billing/useInvoiceJob';
import { useDocumentSnapshot } from '@/hooks/useDocument';

export function ExcessDepositScreen({ route }: StackScreenProps<'ExcessDeposit'>) {
  const { jobId, nextStep } = route.params;
  const invoiceJob = useInvoiceJob();
  const { formatAmount } = useFormatter();
  const document = useDocumentSnapshot();
  const job = getRecord(document.jobs, jobId);
  const excessText = formatAmount(calculateExcessDeposit(document, job));

  const footer = (
    <>
      <Button
        variant="secondary"
        label={`Keep ${excessText} as a tip`}
        onPress={() => invoiceJob(jobId, nextStep, 'tip')}
      />
      <Button
        label={`Refund ${excessText}`}
        onPress={() => invoiceJob(jobId, nextStep, 'refund')}
      />
    </>
  );
  return (
    <ScrollScreen title="Settle the deposit" footer={footer}>
      <EmptyState
        icon="dollar-sign"
        title="The deposit is more than the price"
        hint="Give the difference back, or keep it if the customer meant it as a tip. The invoice is then paid in full."
      />
      <Card className="gap-2.5">
        <ValueRow label="Deposit held" value={formatAmount(calculateNetDeposit(document, jobId))} />
        <ValueRow label="Final price" value={formatAmount(calculateTotals(job).total)} />
        <Divider />
        <ValueRow isTotal label="Difference" value={excessText} />
      </Card>
    </ScrollScreen>
  );
}
