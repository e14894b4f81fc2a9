import { View } from 'react-native';

import { ReportEntryRow } from '@/components/reports/ReportEntryRow';
import {
  formatSectionValue,
  getFigureLabel,
  SECTION_FORMATS,
} from '@/components/reports/section-formats';
import { EmptyState } from '@/components/ui/EmptyState';
import { Figure } from '@/components/ui/Figure';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/context/ClockProvider';
import { useFormatter } from '@/context/FormatterProvider';
import { formatCount, joinDetails } from '@/domain/formatter';
import { getFigure } from '@/domain/reports/figures';
import { formatPeriod } from '@/domain/reports/period';
import { calculateReport } from '@/domain/reports/report';
import { compareByDate } from '@/domain/sorting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocument } from '@/hooks/useDocument';

export function ReportEntriesScreen({ route }: StackScreenProps<'ReportEntries'>) {
  const { period, section, figureKey } = route.params;
  const navigation = useAppNavigation();
  const document = useDocument();
  const formatter = useFormatter();
  const today = useToday();
  const figure = getFigure(calculateReport(document, period.range, today)[section], figureKey);
  const entries = [...figure.entries].sort(compareByDate).reverse();
  const { title, note, isAsOfToday } = SECTION_FORMATS[section];
  const periodText = isAsOfToday ? 'As of today' : formatPeriod(period, formatter);

  const header = (
    <View className="gap-0.5">
      <Text variant="row">{getFigureLabel(document, section, figureKey)}</Text>
      <Figure value={formatSectionValue(section, figure.value, formatter)} />
      <Text variant="detail">{joinDetails(periodText, formatCount(entries.length, 'record'))}</Text>
      {note && <Text variant="detail">{note}</Text>}
    </View>
  );

  return (
    <Screen title={title}>
      <RecordList
        data={entries}
        keyExtractor={({ type, recordId }) => `${type} ${recordId}`}
        renderItem={({ item }) => (
          <ReportEntryRow document={document} section={section} entry={item} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="inbox"
            title="No records"
            hint="Nothing counts toward this figure."
            action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
