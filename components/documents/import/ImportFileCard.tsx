import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatter';
import type { MappedFile } from '@/hooks/documents/useCustomerImport';
import { type ColumnMapping, NAME_FIELDS } from '@/lib/csv/import/column-mapping';
import { listColumnSamples } from '@/lib/csv/import/column-samples';

import { getColumnTitle } from './import-labels';

const FIELD_GROUPS: Record<string, ColumnMapping> = {
  Name: NAME_FIELDS,
  Phone: ['phone'],
  Email: ['email'],
  Address: ['address', 'city', 'state', 'postalCode'],
  Notes: ['notes'],
};

interface ImportFileCardProps {
  file: MappedFile;
  onPickFile: () => unknown;
  onEditMapping: () => void;
}

/** The file, and the columns that each part of a customer comes from. */
export function ImportFileCard({ file, onPickFile, onEditMapping }: ImportFileCardProps) {
  const { name, table, columnMapping } = file;
  const columns = listColumnSamples(table);

  function listColumnTitles(fields: ColumnMapping): string {
    return columns
      .filter(({ columnIndex }) => fields.includes(columnMapping[columnIndex] ?? null))
      .map(({ columnIndex }) => getColumnTitle(table.headers, columnIndex))
      .join(', ');
  }

  return (
    <Card className="gap-2">
      <Row
        title={name}
        detail={formatCount(table.rows.length, 'row')}
        leading={<IconCircle icon="file-text" />}
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Choose another file"
            variant="link"
            size="small"
            onPress={onPickFile}
          />
        }
      />
      <Divider />
      {Object.entries(FIELD_GROUPS).map(([label, fields]) => (
        <View key={label} className="flex-row items-center gap-3">
          <Text variant="control" className="min-w-16">
            {label}
          </Text>
          <Text variant="detail" numberOfLines={1} className="flex-1">
            {listColumnTitles(fields) || 'No column'}
          </Text>
        </View>
      ))}
      <Button
        label="Match columns"
        icon="sliders"
        variant="secondary"
        size="small"
        className="mt-1"
        onPress={onEditMapping}
      />
    </Card>
  );
}
