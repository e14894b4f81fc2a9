import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/context/FormatterProvider';
import { formatPeriod } from '@/domain/reports/period';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { FigureRow } from './FigureRow';
import type { ReportCardProps } from './report-card-props';

const ALWAYS_SHOWN_PARTS = ['payments', 'expenses'];

export function ProfitCard({ report, period }: ReportCardProps) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const [{ key: figureKey, value }] = report.profit;
  const label =
    period.kind === 'custom'
      ? 'Profit for these dates'
      : `Profit in ${formatPeriod(period, formatter)}`;
  const valueText = formatter.formatAmount(value);
  const parts = report.profitParts.filter(
    ({ key, entries }) => entries.length > 0 || ALWAYS_SHOWN_PARTS.includes(key),
  );

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`${label} ${valueText}`}
        onPress={() =>
          navigation.navigate('ReportEntries', { period, section: 'profit', figureKey })
        }
        className="active:opacity-60"
      >
        <Text variant="detail">{label}</Text>
        <Figure value={valueText} color={value < 0 ? 'danger' : 'foreground'} />
      </Pressable>
      <Divider />
      <View className="-my-2.5">
        {parts.map((figure) => (
          <FigureRow key={figure.key} period={period} section="profitParts" figure={figure} />
        ))}
      </View>
    </Card>
  );
}
