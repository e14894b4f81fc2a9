import { BarChart } from '@/components/ui/BarChart';
import { SectionCard } from '@/components/ui/SectionCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import type { DateRange } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { calculateTrend, type TrendInterval } from '@/domain/reports/profit-trend';
import { formatCompactAmount } from '@/domain/text/compact-amount';

import type { ReportCardProps } from './report-card-props';

/** With more bars than this, only short axis labels fit on a narrow phone. */
const MAX_LABELED_BAR_COUNT = 6;

function getDay(date: string): number {
  return Number(date.slice(8));
}

function getLabels(interval: TrendInterval, { from, to }: DateRange, formatter: Formatter) {
  switch (interval) {
    case 'week': {
      const label = from === to ? String(getDay(from)) : `${getDay(from)}–${getDay(to)}`;
      return { label, shortLabel: label };
    }
    case 'month': {
      const label = formatter.formatShortMonth(from);
      return { label, shortLabel: /^\d+|./u.exec(label)?.[0] ?? label };
    }
    case 'year':
      return { label: from.slice(0, 4), shortLabel: from.slice(2, 4) };
  }
}

export function ProfitTrendCard({ report, period }: ReportCardProps) {
  const formatter = useFormatter();
  const [{ entries }] = report.profit;
  const trend = calculateTrend(entries, period.range);
  if (!trend || entries.length === 0) return null;

  const title = `Profit by ${trend.interval}`;
  const points = trend.points.map(({ range, value }) => ({
    key: range.from,
    value,
    ...getLabels(trend.interval, range, formatter),
  }));
  const maxPoint = points.reduce((left, right) => (right.value > left.value ? right : left));
  const isDense = points.length > MAX_LABELED_BAR_COUNT;
  const describePoint = ({ label, value }: typeof maxPoint) =>
    `${label} ${formatter.formatAmount(value)}`;
  const bars = points.map(({ key, value, label, shortLabel }) => ({
    key,
    value,
    label: isDense ? shortLabel : label,
    valueLabel: isDense ? undefined : formatCompactAmount(value, formatter),
    isHighlighted: key === maxPoint.key,
  }));

  return (
    <SectionCard title={title}>
      <BarChart
        bars={bars}
        accessibilityLabel={`${title}: ${points.map(describePoint).join(', ')}`}
      />
      {isDense && (
        <Text variant="detail">{`Best ${trend.interval}: ${describePoint(maxPoint)}`}</Text>
      )}
    </SectionCard>
  );
}
