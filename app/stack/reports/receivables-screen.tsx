import { View } from 'react-native';

import { FigureBars } from '@/components/reports/FigureBars';
import { getFigureLabel } from '@/components/reports/section-formats';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { RecordList } from '@/components/ui/RecordList';
import { CardRow } from '@/components/ui/Row';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount } from '@/domain/formatter';
import { type ReportFigure, sumValues } from '@/domain/reports/figures';
import { createPeriod } from '@/domain/reports/period';
import { calculateReceivables } from '@/domain/reports/receivables';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';
import type { ColorName } from '@/theme';

const TITLE = 'Who owes what';
const AGE_COLORS: Record<string, ColorName> = { notDue: 'brand', days1To30: 'warning' };

export function ReceivablesScreen() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const document = useDocument();
  const { formatAmount } = useFormatter();
  const today = useToday();
  const period = createPeriod('month', today);
  const { owedByAge, owedByCustomer } = calculateReceivables(document, today);

  if (owedByCustomer.length === 0) {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon="check-circle"
          title="Nothing is owed"
          hint="Unpaid invoices show here by age."
          action={{
            label: 'View invoices',
            variant: 'secondary',
            onPress: () => openTab({ screen: 'Invoices', params: { filter: 'all' } }),
          }}
        />
      </ScrollScreen>
    );
  }

  function renderCustomer({ item: { key, value, entries } }: { item: ReportFigure }) {
    const name = getFigureLabel(document, 'owedByCustomer', key);
    return (
      <CardRow
        leading={<Avatar name={name} />}
        title={name}
        detail={formatCount(entries.length, 'invoice')}
        value={formatAmount(value)}
        onPress={() =>
          navigation.navigate('ReportEntries', {
            period,
            section: 'owedByCustomer',
            figureKey: key,
          })
        }
      />
    );
  }

  const header = (
    <View className="gap-4">
      <Card>
        <View>
          <Text variant="detail">Outstanding today</Text>
          <Figure value={formatAmount(sumValues(owedByAge))} />
        </View>
        <Divider />
        <FigureBars
          period={period}
          section="owedByAge"
          figures={owedByAge}
          getColor={({ key }) => AGE_COLORS[key] ?? 'danger'}
        />
      </Card>
      <Text variant="section" role="heading">
        By customer
      </Text>
    </View>
  );

  return (
    <Screen title={TITLE}>
      <RecordList
        data={owedByCustomer}
        keyExtractor={({ key }) => key}
        renderItem={renderCustomer}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
