import { usePreventRemove } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useMenu } from '@/components/ui/Menu';
import { RecordList } from '@/components/ui/RecordList';
import { CardRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { MappedFile } from '@/hooks/documents/useCustomerImport';
import { assignColumn, type CustomerField, hasNameColumn } from '@/lib/csv/import/column-mapping';
import { listColumnSamples } from '@/lib/csv/import/column-samples';
import { MISSING_NAME_COLUMN_MESSAGE } from '@/lib/error-messages/csv-messages';

import { FIELD_LABELS, getColumnTitle } from './import-labels';

const FIELD_CHOICES = [null, ...(Object.keys(FIELD_LABELS) as CustomerField[])];

function getFieldLabel(field: CustomerField | null): string {
  return field ? FIELD_LABELS[field] : 'Don’t import';
}

interface ImportMappingStepProps {
  file: MappedFile;
  onChange: (file: MappedFile) => void;
  onDone: (file: MappedFile) => unknown;
  onPickFile: () => unknown;
}

export function ImportMappingStep({ file, onChange, onDone, onPickFile }: ImportMappingStepProps) {
  const showMenu = useMenu();
  const { table, columnMapping } = file;
  const hasName = hasNameColumn(columnMapping);
  // This step is not a route, so Back would otherwise close the whole import.
  usePreventRemove(hasName, () => onDone(file));

  const columns = listColumnSamples(table).map(({ columnIndex, sample }) => ({
    columnIndex,
    sample,
    title: getColumnTitle(table.headers, columnIndex),
    field: columnMapping[columnIndex] ?? null,
  }));

  function showFieldMenu(columnIndex: number, title: string, selectedField: CustomerField | null) {
    const items = FIELD_CHOICES.map((field) => ({
      label: getFieldLabel(field),
      isSelected: field === selectedField,
      onPress: () =>
        onChange({ ...file, columnMapping: assignColumn(columnMapping, columnIndex, field) }),
    }));
    showMenu(`Import “${title}” as`, items);
  }

  return (
    <Screen
      title="Match columns"
      footer={
        hasName ? (
          <Button label="Show preview" onPress={() => onDone(file)} />
        ) : (
          <Button label="Choose another file" variant="secondary" onPress={onPickFile} />
        )
      }
    >
      <RecordList
        data={columns}
        keyExtractor={({ columnIndex }) => String(columnIndex)}
        renderItem={({ item }) => (
          <CardRow
            title={item.title}
            detail={item.sample}
            badge={{ label: getFieldLabel(item.field), tone: item.field ? 'success' : 'neutral' }}
            trailing={<Icon name="chevron-down" color="muted" />}
            accessibilityLabel={`${item.title}, ${getFieldLabel(item.field)}`}
            onPress={() => showFieldMenu(item.columnIndex, item.title, item.field)}
          />
        )}
        ListHeaderComponent={
          hasName ? (
            <Text color="muted">Tap a column to change where it goes.</Text>
          ) : (
            <Banner title="Which column has the names?" detail={MISSING_NAME_COLUMN_MESSAGE} />
          )
        }
      />
    </Screen>
  );
}
