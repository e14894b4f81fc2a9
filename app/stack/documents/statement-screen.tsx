import { useState } from 'react';
import { View } from 'react-native';

import { StatementEntryRow } from '@/components/documents/StatementEntryRow';
import { StatementSummary } from '@/components/documents/StatementSummary';
import { PeriodSelector } from '@/components/reports/PeriodSelector';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/context/ClockProvider';
import { calculateStatement } from '@/domain/customers/statement';
import { findRecord } from '@/domain/records';
import { createPeriod } from '@/domain/reports/period';
import { useSharePdf } from '@/hooks/documents/useSharePdf';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function StatementScreen({ route }: StackScreenProps<'Statement'>) {
  const { customerId } = route.params;
  const navigation = useAppNavigation();
  const document = useDocument();
  const sharePdf = useSharePdf();
  const today = useToday();
  const [period, setPeriod] = useState(() => createPeriod('month', today));

  const customer = findRecord(document.customers, customerId);
  if (!customer) return <MissingRecordScreen recordName="Customer" />;

  const statement = calculateStatement(document, customerId, period.range);
  const source = { kind: 'statement', customerId, range: period.range } as const;

  return (
    <Screen
      title="Statement"
      footer={
        <Columns>
          <Button
            label="Preview"
            icon="eye"
            variant="secondary"
            onPress={() => navigation.navigate('PdfPreview', { source })}
          />
          <Button label="Send" icon="share" onPress={() => sharePdf(source)} />
        </Columns>
      }
    >
      <RecordList
        data={statement.entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StatementEntryRow entry={item} />}
        ListHeaderComponent={
          <View className="gap-3">
            <PeriodSelector period={period} onChange={setPeriod} />
            <StatementSummary customerName={customer.name} statement={statement} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title="No activity in this period"
            hint="Choose another period to see invoices and payments."
          />
        }
      />
    </Screen>
  );
}
