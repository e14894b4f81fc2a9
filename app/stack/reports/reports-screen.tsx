import { useState } from 'react';

import { BreakdownCard } from '@/components/reports/BreakdownCard';
import { DiversionCard } from '@/components/reports/DiversionCard';
import { PeriodSelector } from '@/components/reports/PeriodSelector';
import { ProfitCard } from '@/components/reports/ProfitCard';
import { ProfitTrendCard } from '@/components/reports/ProfitTrendCard';
import { QuoteOutcomesCard } from '@/components/reports/QuoteOutcomesCard';
import { SalesTaxCard } from '@/components/reports/SalesTaxCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { CardRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount } from '@/domain/formatter';
import { sumValues } from '@/domain/reports/figures';
import { createPeriod } from '@/domain/reports/period';
import { calculateReport } from '@/domain/reports/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function ReportsScreen() {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const today = useToday();
  const [period, setPeriod] = useState(() => createPeriod('month', today));
  const report = calculateReport(useDocument(), period.range, today);
  const cardProps = { report, period };
  const hasProfitEntries = report.profit[0].entries.length > 0;
  const outstanding = sumValues(report.owedByAge);

  return (
    <ScrollScreen
      title="Reports"
      headerActions={
        <IconButton
          icon="share"
          accessibilityLabel="Export this period"
          onPress={() => navigation.navigate('CsvExport', { range: period.range })}
        />
      }
    >
      <PeriodSelector period={period} onChange={setPeriod} />
      {hasProfitEntries ? (
        <ProfitCard {...cardProps} />
      ) : (
        <EmptyState
          icon="bar-chart-2"
          title="No money in or out"
          hint="Payments and expenses add up here."
          action={{
            label: 'Add an expense',
            icon: 'plus',
            variant: 'secondary',
            onPress: () => navigation.navigate('ExpenseForm', {}),
          }}
        />
      )}
      <BreakdownCard {...cardProps} section="profitByTruck" />
      <CardRow
        leading={<IconCircle icon="clock" tone="warning" />}
        title="Who owes what"
        detail={outstanding > 0 ? `${formatAmount(outstanding)} outstanding` : 'Nothing is owed'}
        onPress={() => navigation.navigate('Receivables')}
      />
      <ProfitTrendCard {...cardProps} />
      <DiversionCard {...cardProps} />
      <SalesTaxCard {...cardProps} />
      <BreakdownCard {...cardProps} section="paymentsByMethod" />
      <BreakdownCard {...cardProps} section="expensesByCategory" />
      <BreakdownCard
        {...cardProps}
        section="crewMinutes"
        getDetail={({ entries }) => formatCount(entries.length, 'job')}
      />
      <BreakdownCard {...cardProps} section="crewTips" />
      <QuoteOutcomesCard {...cardProps} />
    </ScrollScreen>
  );
}
