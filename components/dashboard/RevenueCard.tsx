import { BarChart } from '@/components/ui/BarChart';
import { SectionCard } from '@/components/ui/SectionCard';
import { useFormatter } from '@/context/FormatterProvider';
import type { MonthRevenue } from '@/domain/dashboard';
import { formatCompactAmount } from '@/domain/text/compact-amount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RevenueCard({ revenueByMonth }: { revenueByMonth: MonthRevenue[] }) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const bars = revenueByMonth.map(({ month, amount }, index) => ({
    key: month,
    label: formatter.formatShortMonth(`${month}-01`),
    value: amount,
    valueLabel: formatCompactAmount(amount, formatter),
    isHighlighted: index === revenueByMonth.length - 1,
  }));
  const summary = bars.map(({ label, value }) => `${label} ${formatter.formatAmount(value)}`);

  return (
    <SectionCard
      title="Revenue"
      action={{
        label: 'Reports',
        accessibilityLabel: 'View reports',
        onPress: () => navigation.navigate('Reports'),
      }}
    >
      <BarChart bars={bars} accessibilityLabel={`Revenue by month: ${summary.join(', ')}`} />
    </SectionCard>
  );
}
