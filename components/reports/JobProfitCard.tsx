import { Divider } from '@/components/ui/Divider';
import { SectionCard } from '@/components/ui/SectionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/context/FormatterProvider';
import { calculateJobProfit } from '@/domain/reports/job-profit';
import type { Job } from '@/domain/schemas/job';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function JobProfitCard({ job }: { job: Job }) {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const parts = calculateJobProfit(useDocument(), job);
  const adjustments = [
    { label: 'Refunded, before tax', amount: -parts.refunds },
    { label: 'Written off, before tax', amount: -parts.writeOff },
    { label: 'Resale', amount: parts.resale },
    { label: 'Disposal fees', amount: -parts.itemFees },
    { label: 'Share of dump runs', amount: -parts.disposalShare },
  ].filter(({ amount }) => amount !== 0);
  const addDisposalExpense = {
    label: 'Add dump run',
    onPress: () => navigation.navigate('ExpenseForm', { jobId: job.id }),
  };

  return (
    <SectionCard
      title="Profit"
      action={job.status === 'completed' ? addDisposalExpense : undefined}
    >
      <ValueRow label="Price before tax" value={formatAmount(parts.price)} />
      {adjustments.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatAmount(amount)} />
      ))}
      <Divider />
      <ValueRow label="Job profit" value={formatAmount(parts.profit)} isTotal />
    </SectionCard>
  );
}
